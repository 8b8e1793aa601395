import {
	flattenConnectionLists,
	joinDownloads,
	mergeStreams,
} from "@palmrack/models";
import { useConnectionsWith } from "../../hooks/use-connections";
import { getDownloadQueueResource } from "../downloads";
import { getFirstPageResource } from "../first-page";
import { getLibraryQueueResource } from "../library/activity";
import { getStreamsResource } from "../media";
import { getRequestListResource } from "../media-requests";
import { useResources } from "../use-resource";
import { toConnectionLists } from "./connection-lists";
import { useAttention } from "./use-attention";

export type Activity = ReturnType<typeof useActivity>;

/** Joins the data of every enabled connection. Each service's part appears as soon as it has loaded. */
export function useActivity() {
	const attention = useAttention("standard");
	const clientQueues = useResources(
		useConnectionsWith("downloads").map(({ id }) =>
			getDownloadQueueResource(id),
		),
	);
	const managerQueues = useResources(
		useConnectionsWith("library").map(({ id }) => getLibraryQueueResource(id)),
	);
	const streamLists = useResources(
		useConnectionsWith("streams").map(({ id }) => getStreamsResource(id)),
	);
	const requestPages = useResources(
		useConnectionsWith("mediaRequests").map(({ id }) =>
			getFirstPageResource(getRequestListResource(id, "pending")),
		),
	);
	return {
		attentionItems: attention.items,
		// The last streams of a service that no longer answers have probably ended.
		streams: mergeStreams(
			toConnectionLists(streamLists.filter(({ error }) => !error)),
		),
		requests: flattenConnectionLists(toConnectionLists(requestPages)),
		/** For each service, the number of pending requests beyond its first page. */
		unlistedRequests: requestPages
			.map(({ connectionId, data }) => ({
				connectionId,
				count: (data?.totalCount ?? 0) - (data?.items.length ?? 0),
			}))
			.filter(({ count }) => count > 0),
		downloads: joinDownloads(
			toConnectionLists(clientQueues),
			toConnectionLists(managerQueues),
		),
		clientQueues,
		statesBySection: {
			attention: attention.states,
			streams: streamLists,
			requests: requestPages,
			downloads: [...clientQueues, ...managerQueues],
		},
	};
}
