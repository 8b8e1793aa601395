import {
	countReplacingFiles,
	hasDuplicateMatch,
	type LibraryQueueItem,
	type MatchedImportCandidate,
} from "@palmrack/models";
import { uniq } from "es-toolkit";
import { t } from "i18next";
import {
	BlocklistIcon,
	DeleteIcon,
	DownloadIcon,
} from "../../primitives/icons";
import { showSuccessToast } from "../../primitives/toast";
import {
	getImportCandidatesResource,
	getLibraryHistoryRef,
	getLibraryQueueResource,
	getMissingResource,
} from "../../queries/library/activity";
import {
	getLibraryItemRef,
	getLibraryItemResource,
} from "../../queries/library/items";
import { createOptimisticUpdate } from "../../queries/optimistic-updates";
import { getQueryOptions, invalidateResource } from "../../queries/resource";
import type { AppRuntime } from "../../runtime/app-runtime";
import type { Action } from "../action";
import {
	type ServiceActionOptions,
	useServiceAction,
} from "../use-service-action";

const DELETE_DATA_OPTION_ID = "deleteData";
const SKIP_SEARCH_OPTION_ID = "skipSearch";

function getDeleteDataOption({ downloadClient }: LibraryQueueItem) {
	return {
		id: DELETE_DATA_OPTION_ID,
		label: t("library.queue.deleteData", {
			client: downloadClient ?? t("library.queue.unknownClient"),
		}),
	};
}

function getRemovalOptions(
	connectionId: string,
	item: LibraryQueueItem,
	shouldBlocklist: boolean,
): Omit<ServiceActionOptions<void, void>, "label" | "icon"> {
	return {
		connectionId,
		key: ["remove-queue-item", item.id],
		isDestructive: true,
		invalidates: [getLibraryHistoryRef(connectionId)],
		getOptimisticUpdates: () => [
			createOptimisticUpdate(
				getLibraryQueueResource(connectionId),
				(queue) => ({
					...queue,
					items: queue.items.filter(({ id }) => id !== item.id),
				}),
			),
		],
		mutate({ getCapability, checkedOptionIds }) {
			const shouldSkipSearch = checkedOptionIds.includes(SKIP_SEARCH_OPTION_ID);
			return getCapability("library").removeQueueItem(item, {
				shouldBlocklist,
				shouldDeleteData:
					shouldSkipSearch || checkedOptionIds.includes(DELETE_DATA_OPTION_ID),
				shouldSearchAgain: shouldBlocklist && !shouldSkipSearch,
			});
		},
	};
}

export function useRemoveQueueItemAction(
	connectionId: string,
	item: LibraryQueueItem,
): Action {
	return useServiceAction({
		...getRemovalOptions(connectionId, item, false),
		label: t("library.queue.remove"),
		icon: DeleteIcon,
		getConfirmation: () => ({
			title: t("library.queue.removeTitle", {
				title: item.subject?.title ?? item.releaseTitle,
			}),
			// A manager cannot ignore a download that belongs to none of its titles.
			message: t(
				item.subject
					? "library.queue.removeMessage"
					: "library.queue.removeUnmatchedMessage",
			),
			verb: t("library.queue.remove"),
			options: [getDeleteDataOption(item)],
		}),
	});
}

export function useBlocklistQueueItemAction(
	connectionId: string,
	item: LibraryQueueItem,
): Action {
	return useServiceAction({
		...getRemovalOptions(connectionId, item, true),
		label: t("library.queue.blocklist"),
		icon: BlocklistIcon,
		getConfirmation: () => ({
			title: t("library.queue.blocklistTitle", {
				title: item.subject?.title ?? item.releaseTitle,
			}),
			message: t("library.queue.blocklistMessage", {
				release: item.releaseTitle,
			}),
			verb: t("library.queue.blocklistVerb"),
			options: [
				getDeleteDataOption(item),
				{ id: SKIP_SEARCH_OPTION_ID, label: t("library.queue.skipSearch") },
			],
		}),
	});
}

/** Fetches an item even while no screen shows it, because that updates its row in the library list. */
async function refetchItem(
	runtime: AppRuntime,
	connectionId: string,
	itemId: string,
): Promise<void> {
	await invalidateResource(runtime, getLibraryItemRef(connectionId, itemId));
	await runtime.queryClient.prefetchQuery(
		getQueryOptions(runtime, getLibraryItemResource(connectionId, itemId)),
	);
}

export function useImportFilesAction(
	connectionId: string,
	downloadId: string,
	files: MatchedImportCandidate[],
	onSuccess: () => void,
): Action {
	const replacingCount = countReplacingFiles(files);
	return useServiceAction({
		connectionId,
		key: ["import", downloadId],
		label: t("library.import.submit", { count: files.length }),
		icon: DownloadIcon,
		isDisabled: files.length === 0 || hasDuplicateMatch(files),
		getConfirmation: () =>
			replacingCount > 0
				? {
						title: t("library.import.replaceTitle", { count: replacingCount }),
						message: t("library.import.replaceMessage"),
						verb: t("library.import.replaceVerb"),
						isDestructive: true,
					}
				: undefined,
		async mutate({ getCapability, runtime }) {
			const { isComplete } = await getCapability("library").importFiles(
				downloadId,
				files,
			);
			showSuccessToast(
				t(isComplete ? "library.import.finished" : "library.import.continues"),
			);
			for (const itemId of uniq(files.map(({ match }) => match.item.id))) {
				void refetchItem(runtime, connectionId, itemId);
			}
		},
		invalidates: [
			getLibraryQueueResource(connectionId),
			getMissingResource(connectionId),
			getLibraryHistoryRef(connectionId),
			getImportCandidatesResource(connectionId, downloadId),
		],
		onSuccess,
	});
}
