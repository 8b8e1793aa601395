import { getFileStatus } from "@palmrack/models";
import { formatBytes, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useOpenItemAction } from "../../actions/library/navigation";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { useSheet } from "../../hooks/use-sheet";
import { describeFileCounts } from "../../labels/library";
import { Row } from "../row";
import { Tile } from "../tile";
import { FileStatusLabel, FileStatusMark } from "./file-status";
import { ItemMenu, type LibraryItemProps } from "./item-menu";
import { LibraryArtwork, LibraryRowArtwork } from "./library-artwork";

function useCellProps({ connectionId, item }: LibraryItemProps) {
	const { openSheet } = useSheet();
	const openAction = useOpenItemAction(connectionId, item.id);
	return {
		title: item.title,
		onPress: openAction?.run,
		onOpenMenu: () =>
			openSheet(<ItemMenu connectionId={connectionId} item={item} />),
	};
}

export function LibraryItemTile({ connectionId, item }: LibraryItemProps) {
	const { t } = useTranslation();
	const { hasGroups } = useMediaTraits(connectionId);
	const cellProps = useCellProps({ connectionId, item });
	const status = getFileStatus(item);
	const statusText = status !== "downloaded" && t(`library.status.${status}`);
	const hasFileCounts = hasGroups && item.expectedCount > 0;
	return (
		<Tile
			{...cellProps}
			subtitle={joinFacts(
				item.year,
				hasFileCounts ? `${item.fileCount}/${item.expectedCount}` : statusText,
			)}
			artwork={
				<LibraryArtwork connectionId={connectionId} artwork={item.poster}>
					<FileStatusMark status={status} />
				</LibraryArtwork>
			}
		/>
	);
}

/** `sourceName` names the connection in a list that mixes several. */
export function LibraryItemRow({
	connectionId,
	item,
	sourceName,
}: LibraryItemProps & { sourceName?: string }) {
	const { mediaType } = useMediaTraits(connectionId);
	const cellProps = useCellProps({ connectionId, item });
	return (
		<Row
			{...cellProps}
			subtitle={joinFacts(
				sourceName,
				item.year,
				item.sizeBytes && formatBytes(item.sizeBytes),
			)}
			leading={
				<LibraryRowArtwork connectionId={connectionId} artwork={item.poster} />
			}
		>
			<FileStatusLabel
				status={getFileStatus(item)}
				label={describeFileCounts(mediaType, item)}
			/>
		</Row>
	);
}
