import type { LibraryItem } from "@palmrack/models";
import { joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import type { Action } from "../../actions/action";
import { useDeleteItemAction } from "../../actions/library/items";
import { useToggleMonitoredAction } from "../../actions/library/monitoring";
import {
	useManualSearchAction,
	useOpenItemAction,
	useOpenReleases,
} from "../../actions/library/navigation";
import { useSearchAction } from "../../actions/library/search";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { useSheet } from "../../hooks/use-sheet";
import { getGroupTitle } from "../../labels/library";
import { ContextMenu } from "../sheet/context-menu";
import { Sheet } from "../sheet/sheet";
import { GroupOptions } from "./group-options";
import { LibraryRowArtwork } from "./library-artwork";

export interface LibraryItemProps {
	connectionId: string;
	item: LibraryItem;
}

/** Asks for a season first where releases cannot be searched for a whole item. */
export function useItemManualSearchAction(
	connectionId: string,
	item: LibraryItem,
): Action {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { hasItemReleaseSearch } = useMediaTraits(connectionId);
	const openReleases = useOpenReleases(connectionId);
	const action = useManualSearchAction(
		connectionId,
		{ itemId: item.id },
		item.title,
	);
	const openSeasonSheet = () =>
		openSheet(
			<Sheet
				title={action.label}
				subtitle={t("library.chooseSeason", { title: item.title })}
			>
				<GroupOptions
					connectionId={connectionId}
					itemId={item.id}
					onSelect={(group) =>
						openReleases(
							{ itemId: item.id, groupId: group.id },
							joinFacts(item.title, getGroupTitle(group)),
						)
					}
				/>
			</Sheet>,
		);
	return hasItemReleaseSearch ? action : { ...action, run: openSeasonSheet };
}

export function ItemMenu({ connectionId, item }: LibraryItemProps) {
	const target = { itemId: item.id };
	const openAction = useOpenItemAction(connectionId, item.id);
	const monitorAction = useToggleMonitoredAction(
		connectionId,
		target,
		item.isMonitored,
	);
	const searchAction = useSearchAction(connectionId, target, item.title);
	const manualSearchAction = useItemManualSearchAction(connectionId, item);
	const deleteAction = useDeleteItemAction(connectionId, item);
	return (
		<ContextMenu
			title={item.title}
			subtitle={item.year?.toString()}
			leading={
				<LibraryRowArtwork connectionId={connectionId} artwork={item.poster} />
			}
			groups={[
				[searchAction, manualSearchAction],
				[monitorAction, openAction],
				[deleteAction],
			]}
		/>
	);
}
