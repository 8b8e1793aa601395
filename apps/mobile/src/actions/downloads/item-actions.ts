import {
	type Connection,
	type DownloadItem,
	isDownloadStopped,
} from "@palmrack/models";
import { filterPausedItemIds } from "@palmrack/state";
import { splitReleaseName } from "@palmrack/utils";
import { partition } from "es-toolkit";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useServiceClient } from "../../hooks/use-connections";
import {
	AscendingIcon,
	DeleteIcon,
	DragIcon,
	InfoIcon,
	PauseIcon,
	PlayIcon,
} from "../../primitives/icons";
import { getDownloadQueueResource } from "../../queries/downloads";
import { createOptimisticUpdate } from "../../queries/optimistic-updates";
import type { Action } from "../action";
import { useServiceAction } from "../use-service-action";

const DELETE_DATA_OPTION_ID = "deleteData";

export interface DownloadMove {
	itemId: string;
	targetIndex: number;
}

function createItemsUpdate(
	connectionId: string,
	updateItems: (items: DownloadItem[]) => DownloadItem[],
) {
	return createOptimisticUpdate(
		getDownloadQueueResource(connectionId),
		(queue) => ({ ...queue, items: updateItems(queue.items) }),
	);
}

function markStopped(item: DownloadItem, isStopped: boolean): DownloadItem {
	if (isDownloadStopped(item) === isStopped) {
		return item;
	}
	const isFinished = item.progress === 1;
	if (!isStopped) {
		return { ...item, state: isFinished ? "seeding" : "queued" };
	}
	return {
		...item,
		state: isFinished ? "completed" : "paused",
		downloadBytesPerSecond: 0,
		uploadBytesPerSecond: 0,
		etaSeconds: undefined,
	};
}

function applyMove(
	items: DownloadItem[],
	{ itemId, targetIndex }: DownloadMove,
): DownloadItem[] {
	const [movedItems, otherItems] = partition(items, ({ id }) => id === itemId);
	otherItems.splice(targetIndex, 0, ...movedItems);
	return otherItems;
}

export function useOpenDownloadAction(
	connectionId: string,
	itemId: string,
): Action {
	const { t } = useTranslation();
	const router = useRouter();
	return {
		label: t("downloads.details"),
		icon: InfoIcon,
		run: () =>
			router.push({
				pathname: "/services/[connectionId]/downloads/[itemId]",
				params: { connectionId, itemId },
			}),
	};
}

/** Pauses a running item, and resumes a stopped one. */
export function useToggleDownloadAction(
	connectionId: string,
	item: DownloadItem,
): Action {
	const { t } = useTranslation();
	const isStopped = isDownloadStopped(item);
	const toggleItem = (current: DownloadItem) =>
		current.id === item.id ? markStopped(current, !isStopped) : current;
	return useServiceAction({
		connectionId,
		key: ["toggleDownload", item.id],
		label: t(isStopped ? "downloads.resume" : "downloads.pause"),
		icon: isStopped ? PlayIcon : PauseIcon,
		getOptimisticUpdates: () => [
			createItemsUpdate(connectionId, (items) => items.map(toggleItem)),
		],
		async mutate({ getCapability, runtime }) {
			const downloads = getCapability("downloads");
			await (isStopped
				? downloads.resumeItem(item.id)
				: downloads.pauseItem(item.id));
			filterPausedItemIds(runtime.store, connectionId, (id) => id !== item.id);
		},
	});
}

/** Only for a client with `moveItem`. */
export function useMoveDownloadAction(
	connectionId: string,
): Action<DownloadMove> {
	const { t } = useTranslation();
	return useServiceAction<DownloadMove>({
		connectionId,
		key: ["moveDownload"],
		label: t("downloads.move"),
		icon: DragIcon,
		getOptimisticUpdates: (move) => [
			createItemsUpdate(connectionId, (items) => applyMove(items, move)),
		],
		mutate: async ({ getCapability }, { itemId, targetIndex }) =>
			getCapability("downloads").moveItem?.(itemId, targetIndex),
	});
}

/** Only for a client with `moveItemToTop`. */
export function useMoveDownloadToTopAction(
	connectionId: string,
	itemId: string,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["moveDownload"],
		label: t("downloads.moveToTop"),
		icon: AscendingIcon,
		getOptimisticUpdates: () => [
			createItemsUpdate(connectionId, (items) =>
				applyMove(items, { itemId, targetIndex: 0 }),
			),
		],
		mutate: async ({ getCapability }) =>
			getCapability("downloads").moveItemToTop?.(itemId),
	});
}

export function useRemoveDownloadAction(
	connection: Connection,
	item: DownloadItem,
): Action {
	const { t } = useTranslation();
	const canDeleteData =
		useServiceClient(connection)?.downloads?.removeItemWithData !== undefined;
	return useServiceAction({
		connectionId: connection.id,
		key: ["removeDownload", item.id],
		label: t("common.remove"),
		icon: DeleteIcon,
		isDestructive: true,
		getConfirmation: () => ({
			title: t("downloads.remove.title", {
				title: splitReleaseName(item.title).title,
			}),
			message: t(
				canDeleteData
					? "downloads.remove.messageWithOption"
					: "downloads.remove.message",
			),
			verb: t("common.remove"),
			options: canDeleteData
				? [
						{
							id: DELETE_DATA_OPTION_ID,
							label: t("downloads.remove.deleteData"),
						},
					]
				: [],
		}),
		getOptimisticUpdates: () => [
			createItemsUpdate(connection.id, (items) =>
				items.filter(({ id }) => id !== item.id),
			),
		],
		async mutate({ getCapability, checkedOptionIds }) {
			const downloads = getCapability("downloads");
			await (checkedOptionIds.includes(DELETE_DATA_OPTION_ID)
				? downloads.removeItemWithData?.(item.id)
				: downloads.removeItem(item.id));
		},
	});
}
