import type { CapabilityName } from "@palmrack/api";
import {
	findArrayProblems,
	findClientHistoryProblems,
	findClientQueueProblems,
	findConnectionProblems,
	findContainerProblems,
	findHealthProblems,
	findIndexerProblems,
	findLibraryDiskProblems,
	findLibraryQueueProblems,
	findNasDiskProblems,
	findRequestProblems,
	listAttentionItems,
	type Problem,
	type ProblemReport,
} from "@palmrack/models";
import {
	dismissalsByConnectionIdAtom,
	enabledConnectionsAtom,
	getHealthAtom,
	pruneDismissals,
} from "@palmrack/state";
import { atom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { useConnectionsWith } from "../../hooks/use-connections";
import { useIsVisible } from "../../hooks/use-is-visible";
import { useRuntime } from "../../runtime/runtime-context";
import { getComputeResource } from "../compute";
import {
	getDownloadHistoryResource,
	getDownloadQueueResource,
} from "../downloads";
import { getFirstPageResource } from "../first-page";
import { getIndexersResource } from "../indexers";
import {
	getLibraryDisksResource,
	getLibraryQueueResource,
} from "../library/activity";
import { getRequestListResource } from "../media-requests";
import {
	getArrayResource,
	getDisksResource,
	getNasComputeSource,
} from "../nas";
import type { Resource } from "../resource";
import { getHealthIssuesResource } from "../system-health";
import { type ResourceState, useResources } from "../use-resource";

type AttentionRefreshPolicy = "standard" | "slow";

interface ProblemSource {
	states: ResourceState<unknown>[];
	reports: ProblemReport[];
}

const connectionReportsAtom = atom((get) =>
	get(enabledConnectionsAtom).map(
		({ id }): ProblemReport => ({
			connectionId: id,
			source: "connection",
			problems: findConnectionProblems(get(getHealthAtom(id))),
		}),
	),
);

function getFailedRequestsResource(connectionId: string) {
	return getFirstPageResource(getRequestListResource(connectionId, "failed"));
}

function getRecentDownloadsResource(connectionId: string) {
	return getFirstPageResource(getDownloadHistoryResource(connectionId));
}

function getContainersResource(connectionId: string) {
	return getComputeResource(getNasComputeSource(connectionId));
}

/** Reads one resource from every connection that has `capability`. */
function useProblemSource<Data>(
	capability: CapabilityName,
	getResource: (connectionId: string) => Resource<Data>,
	findProblems: (data: NoInfer<Data>, fetchedAt: number) => Problem[],
	refresh: AttentionRefreshPolicy,
): ProblemSource {
	const states = useResources(
		useConnectionsWith(capability).map(({ id }) => ({
			...getResource(id),
			refresh,
		})),
	);
	const reports = states.flatMap(({ connectionId, data, updatedAt }) =>
		data === undefined
			? []
			: {
					connectionId,
					source: getResource(connectionId).key.join("/"),
					problems: findProblems(data, updatedAt),
				},
	);
	return { states, reports };
}

/** Collects what is stuck or failing across all enabled connections. */
export function useAttention(refresh: AttentionRefreshPolicy) {
	const { store } = useRuntime();
	const isVisible = useIsVisible();
	const dismissals = useAtomValue(dismissalsByConnectionIdAtom);
	const connectionReports = useAtomValue(connectionReportsAtom);
	// In display order. A manager's queue precedes the clients', because its copy of a download has the title.
	const sources = [
		useProblemSource("nas", getArrayResource, findArrayProblems, refresh),
		useProblemSource(
			"library",
			getLibraryQueueResource,
			findLibraryQueueProblems,
			refresh,
		),
		useProblemSource("nas", getDisksResource, findNasDiskProblems, refresh),
		useProblemSource(
			"mediaRequests",
			getFailedRequestsResource,
			findRequestProblems,
			refresh,
		),
		useProblemSource(
			"nas",
			getContainersResource,
			findContainerProblems,
			refresh,
		),
		useProblemSource(
			"systemHealth",
			getHealthIssuesResource,
			findHealthProblems,
			refresh,
		),
		useProblemSource(
			"library",
			getLibraryDisksResource,
			findLibraryDiskProblems,
			"slow",
		),
		useProblemSource(
			"downloads",
			getDownloadQueueResource,
			findClientQueueProblems,
			refresh,
		),
		useProblemSource(
			"downloads",
			getRecentDownloadsResource,
			findClientHistoryProblems,
			"slow",
		),
		useProblemSource(
			"indexers",
			getIndexersResource,
			findIndexerProblems,
			refresh,
		),
	];
	const reports = [
		...connectionReports,
		...sources.flatMap((source) => source.reports),
	];

	useEffect(() => {
		// A hidden screen is unsubscribed from its queries, so its reports can be out of date.
		if (isVisible) {
			for (const report of reports) {
				pruneDismissals(store, report);
			}
		}
	});

	return {
		items: listAttentionItems(reports, dismissals),
		states: sources.flatMap((source) => source.states),
	};
}
