import type { DownloadSource } from "@palmrack/api";
import {
	type Connection,
	type DownloadQueue,
	isMagnetLink,
} from "@palmrack/models";
import { clearCombinedPause, getQueuePauseAtom } from "@palmrack/state";
import { union } from "es-toolkit";
import { useTranslation } from "react-i18next";
import {
	AddIcon,
	PauseIcon,
	PlayIcon,
	RefreshIcon,
	SpeedIcon,
} from "../../primitives/icons";
import { showSuccessToast } from "../../primitives/toast";
import {
	getDownloadHistoryResource,
	getDownloadQueueResource,
} from "../../queries/downloads";
import { createOptimisticUpdate } from "../../queries/optimistic-updates";
import { createPagedOptimisticUpdate } from "../../queries/use-paged-resource";
import type { ServiceAccess } from "../../runtime/service-access";
import type { Action } from "../action";
import {
	type ServiceActionOptions,
	useServiceAction,
} from "../use-service-action";

interface NewDownload {
	source: DownloadSource;
	category?: string;
}

type FormCallbacks<Input> = Pick<
	ServiceActionOptions<Input, unknown>,
	"onSuccess" | "onError"
>;

function createQueueUpdate(
	connectionId: string,
	changes: Partial<DownloadQueue>,
) {
	return createOptimisticUpdate(
		getDownloadQueueResource(connectionId),
		(queue) => ({ ...queue, ...changes }),
	);
}

/** Returns the ids of the items that it paused individually. */
export async function pauseQueue(
	{ getCapability, runtime: { store } }: ServiceAccess,
	connectionId: string,
): Promise<string[]> {
	const pauseAtom = getQueuePauseAtom(connectionId);
	const itemIds = await getCapability("downloads").pauseAll();
	store.set(pauseAtom, {
		itemIds: union(store.get(pauseAtom).itemIds, itemIds),
		pausedAt: Date.now(),
	});
	return itemIds;
}

async function resumeQueue(
	{ getCapability, runtime: { store } }: ServiceAccess,
	connectionId: string,
): Promise<void> {
	const pauseAtom = getQueuePauseAtom(connectionId);
	const pause = store.get(pauseAtom);
	await getCapability("downloads").resumeAll(
		pause.itemIds.length > 0 ? pause.itemIds : undefined,
	);
	store.set(pauseAtom, { ...pause, itemIds: [] });
	clearCombinedPause(store, connectionId);
}

/** Pause All, or Resume All when `isPaused` is true. Resume All starts only what Pause All stopped. */
export function useToggleQueueAction(
	connectionId: string,
	isPaused: boolean,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["toggleQueue"],
		label: t(isPaused ? "downloads.resumeAll" : "downloads.pauseAll"),
		icon: isPaused ? PlayIcon : PauseIcon,
		getOptimisticUpdates: () => [
			createQueueUpdate(connectionId, { isPaused: !isPaused }),
		],
		async mutate(access) {
			await (isPaused
				? resumeQueue(access, connectionId)
				: pauseQueue(access, connectionId));
		},
		invalidates: [getDownloadQueueResource(connectionId)],
	});
}

/** The input is in KB/s, and 0 is unlimited. */
export function useSetSpeedLimitAction(
	connectionId: string,
	callbacks: FormCallbacks<number>,
): Action<number> {
	const { t } = useTranslation();
	return useServiceAction<number>({
		connectionId,
		key: ["setSpeedLimit"],
		label: t("downloads.speedLimit.submit"),
		icon: SpeedIcon,
		getOptimisticUpdates: (speedLimitKilobytes) => [
			createQueueUpdate(connectionId, { speedLimitKilobytes }),
		],
		mutate: ({ getCapability }, speedLimitKilobytes) =>
			getCapability("downloads").setSpeedLimit(speedLimitKilobytes),
		...callbacks,
	});
}

export function useAddDownloadAction(
	{ id: connectionId, name }: Connection,
	callbacks: FormCallbacks<NewDownload>,
): Action<NewDownload> {
	const { t } = useTranslation();
	return useServiceAction<NewDownload>({
		connectionId,
		key: ["addDownload"],
		label: t("downloads.add.submit", { name }),
		icon: AddIcon,
		mutate: ({ getCapability }, { source, category }) =>
			getCapability("downloads").addDownload(source, category),
		invalidates: [{ connectionId, key: ["downloads"] }],
		onSuccess(result, download) {
			const { source } = download;
			// Most clients fetch a URL after they have answered, and some never report a dead one.
			const isUrl = source.type === "link" && !isMagnetLink(source.url);
			showSuccessToast(
				t(isUrl ? "downloads.add.urlSent" : "downloads.add.success", { name }),
			);
			callbacks.onSuccess?.(result, download);
		},
		onError: callbacks.onError,
	});
}

/** Only for a history entry whose `canRetry` is true. */
export function useRetryDownloadAction(
	connectionId: string,
	entryId: string,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["retryDownload", entryId],
		label: t("common.retry"),
		icon: RefreshIcon,
		getOptimisticUpdates: () => [
			createPagedOptimisticUpdate(
				getDownloadHistoryResource(connectionId),
				(entries) => entries.filter(({ id }) => id !== entryId),
			),
		],
		mutate: async ({ getCapability }) =>
			getCapability("downloads").retryHistoryEntry?.(entryId),
		invalidates: [getDownloadQueueResource(connectionId)],
		successMessage: t("downloads.retrySuccess"),
	});
}
