import { getFileStatus, type LibraryGroup } from "@palmrack/models";
import { formatBytes, joinFacts } from "@palmrack/utils";
import { useRouter } from "expo-router";
import {
	FileStatusLabel,
	fileStatusAppearances,
} from "../../../components/library/file-status";
import { LibraryRowArtwork } from "../../../components/library/library-artwork";
import { Row } from "../../../components/row";
import { useMediaTraits } from "../../../hooks/use-media-traits";
import { describeFileCounts, getGroupTitle } from "../../../labels/library";
import { ProgressBar } from "../../../primitives/progress-bar";
import { HStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import { MonitorButton } from "./target-actions";

interface GroupRowProps {
	connectionId: string;
	itemId: string;
	group: LibraryGroup;
}

export function GroupRow({ connectionId, itemId, group }: GroupRowProps) {
	const router = useRouter();
	const { mediaType } = useMediaTraits(connectionId);
	const target = { itemId, groupId: group.id };
	const title = getGroupTitle(group);
	const status = getFileStatus(group);
	const isAlbum = group.seasonNumber === undefined;
	return (
		<Row
			title={title}
			leading={
				isAlbum && (
					<LibraryRowArtwork
						connectionId={connectionId}
						artwork={group.cover}
					/>
				)
			}
			trailing={
				<MonitorButton
					connectionId={connectionId}
					target={target}
					title={title}
					isMonitored={group.isMonitored}
				/>
			}
			hasChevron
			onPress={() =>
				router.push({
					pathname: "/services/[connectionId]/library/items/[itemId]/[groupId]",
					params: { connectionId, ...target },
				})
			}
		>
			<HStack isWrapping>
				<FileStatusLabel
					status={status}
					label={describeFileCounts(mediaType, group)}
				/>
				<Text variant="caption" tone="secondary">
					{joinFacts(
						group.year,
						group.sizeBytes && formatBytes(group.sizeBytes),
					)}
				</Text>
			</HStack>
			{status === "partial" && (
				<ProgressBar
					progress={group.fileCount / group.expectedCount}
					tone={fileStatusAppearances[status].tone}
				/>
			)}
		</Row>
	);
}
