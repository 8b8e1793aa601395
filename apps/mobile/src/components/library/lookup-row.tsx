import type { LookupResult } from "@palmrack/models";
import { joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useOpenItemAction } from "../../actions/library/navigation";
import { useSheet } from "../../hooks/use-sheet";
import { Text } from "../../primitives/text";
import { Row } from "../row";
import { AddMediaSheet } from "./add-media-sheet";
import { FileStatusLabel } from "./file-status";
import { LibraryArtwork } from "./library-artwork";

const ARTWORK_WIDTH = 72;

/** Opens the add sheet, or the item when the library already holds it. */
export function LookupRow({
	connectionId,
	result,
	sourceName,
}: {
	connectionId: string;
	result: LookupResult;
	/** Names the connection in a list that mixes several. */
	sourceName?: string;
}) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const openItemAction = useOpenItemAction(connectionId, result.libraryItemId);
	const openAddSheet = () =>
		openSheet(<AddMediaSheet connectionId={connectionId} result={result} />);
	return (
		<Row
			title={result.title}
			subtitle={joinFacts(sourceName, result.year, result.disambiguation)}
			leading={
				<LibraryArtwork
					connectionId={connectionId}
					artwork={result.poster}
					width={ARTWORK_WIDTH}
				/>
			}
			hasChevron
			onPress={openItemAction?.run ?? openAddSheet}
		>
			{openItemAction && (
				<FileStatusLabel
					status="downloaded"
					label={t("library.add.inLibrary")}
				/>
			)}
			<Text variant="caption" tone="secondary" numberOfLines={2}>
				{result.overview}
			</Text>
		</Row>
	);
}
