import type { Indexer, IndexerTestResult } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { IndexerIcon, TestIcon } from "../primitives/icons";
import { showErrorToast, showSuccessToast } from "../primitives/toast";
import { getIndexersResource } from "../queries/indexers";
import { createOptimisticUpdate } from "../queries/optimistic-updates";
import { getHealthIssuesResource } from "../queries/system-health";
import type { Action } from "./action";
import { useServiceAction } from "./use-service-action";

export type TestResultsHandler = (results: IndexerTestResult[]) => void;

/** The outcome of a test blocks or unblocks an indexer. */
function getTestedResources(connectionId: string) {
	return [
		getIndexersResource(connectionId),
		getHealthIssuesResource(connectionId),
	];
}

export function useSetIndexerEnabledAction(
	connectionId: string,
	{ id, name }: Indexer,
): Action<boolean> {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["setIndexerEnabled", id],
		label: t("indexers.enabled", { name }),
		icon: IndexerIcon,
		getOptimisticUpdates: (isEnabled) => [
			createOptimisticUpdate(getIndexersResource(connectionId), (list) => ({
				...list,
				items: list.items.map((item) =>
					item.id === id ? { ...item, isEnabled } : item,
				),
			})),
		],
		mutate: ({ getCapability }, isEnabled) =>
			getCapability("indexers").setIndexerEnabled(id, isEnabled),
		invalidates: [getHealthIssuesResource(connectionId)],
	});
}

export function useTestIndexerAction(
	connectionId: string,
	{ id, name }: Indexer,
	onResults: TestResultsHandler,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["testIndexer", id],
		label: t("indexers.test", { name }),
		icon: TestIcon,
		mutate: ({ getCapability }) => getCapability("indexers").testIndexer(id),
		invalidates: getTestedResources(connectionId),
		onSuccess: (result) => onResults([result]),
	});
}

export function useTestAllIndexersAction(
	connectionId: string,
	onResults: TestResultsHandler,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["testAllIndexers"],
		label: t("indexers.testAll"),
		icon: TestIcon,
		mutate: ({ getCapability }) => getCapability("indexers").testAllIndexers(),
		invalidates: getTestedResources(connectionId),
		onSuccess(results) {
			const passedCount = results.filter(({ failure }) => !failure).length;
			const showToast =
				passedCount === results.length ? showSuccessToast : showErrorToast;
			showToast(
				t("indexers.testSummary", { passedCount, count: results.length }),
			);
			onResults(results);
		},
	});
}
