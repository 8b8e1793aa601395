import type { DownloadItem } from "@palmrack/models";
import { splitReleaseName } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import type { Action, ActionList } from "../../actions/action";
import {
	useMoveDownloadAction,
	useMoveDownloadToTopAction,
	useOpenDownloadAction,
	useRemoveDownloadAction,
	useToggleDownloadAction,
} from "../../actions/downloads/item-actions";
import { useServiceClient } from "../../hooks/use-connections";
import { DownloadIcon, MoveDownIcon, MoveUpIcon } from "../../primitives/icons";
import { getDownloadQueueResource } from "../../queries/downloads";
import { useResource } from "../../queries/use-resource";
import { IconTile } from "../icon-tile";
import type { ConnectionProps } from "../services/service-tab";
import { ContextMenu } from "../sheet/context-menu";

export interface DownloadProps extends ConnectionProps {
	item: DownloadItem;
}

/** The menu equivalents of dragging the row. */
function useMoveActions({ connection, item }: DownloadProps): ActionList {
	const { t } = useTranslation();
	const downloads = useServiceClient(connection)?.downloads;
	const items =
		useResource(getDownloadQueueResource(connection.id)).data?.items ?? [];
	const moveAction = useMoveDownloadAction(connection.id);
	const moveToTopAction = useMoveDownloadToTopAction(connection.id, item.id);
	const index = items.findIndex(({ id }) => id === item.id);
	const canMove = downloads?.moveItem !== undefined;
	// A finished torrent has left the download queue.
	const canMoveToTop =
		downloads?.moveItemToTop !== undefined && item.progress < 1;
	const createStepAction = (targetIndex: number): Action => ({
		...moveAction,
		run: () => moveAction.run({ itemId: item.id, targetIndex }),
	});
	return [
		canMoveToTop && index > 0 && moveToTopAction,
		canMove &&
			index > 0 && {
				...createStepAction(index - 1),
				label: t("common.moveUp"),
				icon: MoveUpIcon,
			},
		canMove &&
			index < items.length - 1 && {
				...createStepAction(index + 1),
				label: t("common.moveDown"),
				icon: MoveDownIcon,
			},
	];
}

export function DownloadMenu({ connection, item }: DownloadProps) {
	const { title, tags } = splitReleaseName(item.title);
	const groups = [
		[
			useToggleDownloadAction(connection.id, item),
			useOpenDownloadAction(connection.id, item.id),
		],
		useMoveActions({ connection, item }),
		[useRemoveDownloadAction(connection, item)],
	];
	return (
		<ContextMenu
			title={title}
			subtitle={tags}
			leading={<IconTile icon={DownloadIcon} size={48} />}
			groups={groups}
		/>
	);
}
