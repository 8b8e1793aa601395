import type { FileStatus, LibraryEntry, LibraryTarget } from "@palmrack/models";
import {
	formatBytes,
	formatDate,
	formatDuration,
	joinFacts,
} from "@palmrack/utils";
import { StyleSheet } from "react-native-unistyles";
import { useToggleMonitoredAction } from "../../../actions/library/monitoring";
import { useManualSearchAction } from "../../../actions/library/navigation";
import { useSearchAction } from "../../../actions/library/search";
import { FileStatusLabel } from "../../../components/library/file-status";
import { Row } from "../../../components/row";
import { ContextMenu } from "../../../components/sheet/context-menu";
import { useSheet } from "../../../hooks/use-sheet";
import { HStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import { MonitorButton } from "./target-actions";

interface EntryProps {
	connectionId: string;
	target: LibraryTarget;
	entry: LibraryEntry;
	/** Names the entry outside this page, such as "Echo Valley · S01E02". */
	name: string;
}

function EpisodeMenu({ connectionId, target, entry, name }: EntryProps) {
	const searchAction = useSearchAction(connectionId, target, name);
	const manualSearchAction = useManualSearchAction(connectionId, target, name);
	const monitorAction = useToggleMonitoredAction(
		connectionId,
		target,
		entry.isMonitored === true,
	);
	return (
		<ContextMenu
			title={entry.title}
			subtitle={name}
			groups={[[searchAction, manualSearchAction], [monitorAction]]}
		/>
	);
}

/** An episode, or a track. Tracks have no actions, because they are searched and monitored by album. */
export function EntryRow({
	status,
	...props
}: EntryProps & { status: FileStatus }) {
	const { openSheet } = useSheet();
	const { connectionId, target, entry } = props;
	const { title, file, airsAt, durationSeconds, isMonitored } = entry;
	const isEpisode = isMonitored !== undefined;
	return (
		<Row
			title={title}
			leading={
				<Text variant="label" tone="secondary" isNumeric style={styles.number}>
					{entry.number}
				</Text>
			}
			trailing={
				isEpisode && (
					<MonitorButton
						connectionId={connectionId}
						target={target}
						title={title}
						isMonitored={isMonitored}
					/>
				)
			}
			onOpenMenu={
				isEpisode ? () => openSheet(<EpisodeMenu {...props} />) : undefined
			}
		>
			<HStack isWrapping gap={0.75}>
				<FileStatusLabel status={status} label={file?.quality} />
				<Text variant="caption" tone="secondary">
					{joinFacts(
						durationSeconds && formatDuration(durationSeconds),
						file?.sizeBytes
							? formatBytes(file.sizeBytes)
							: airsAt && formatDate(airsAt),
					)}
				</Text>
			</HStack>
		</Row>
	);
}

const styles = StyleSheet.create((theme) => ({
	number: { minWidth: theme.spacing(2.5) },
}));
