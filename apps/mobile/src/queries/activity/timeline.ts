import { hasErrorReason } from "@palmrack/api";
import {
	type ConnectionItem,
	findSubtitleLibrary,
	flattenConnectionLists,
	getTitleProgress,
	isRequestedItem,
	type LibraryInstance,
	type LibraryItem,
	type LibraryItemDetail,
	type List,
	type MediaRequest,
	type SubtitleMediaType,
	selectRequestInstances,
	subtitleMediaTypes,
	type TitleSubtitleStatus,
} from "@palmrack/models";
import { connectionsAtom } from "@palmrack/state";
import { maxBy } from "es-toolkit";
import { useAtomValue } from "jotai";
import { useConnectionsWith } from "../../hooks/use-connections";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { useRuntime } from "../../runtime/runtime-context";
import { getDownloadQueueResource } from "../downloads";
import { getFirstPageResource } from "../first-page";
import {
	getLibraryHistoryResource,
	getLibraryQueueResource,
} from "../library/activity";
import {
	getLibraryItemResource,
	getLibraryItemsResource,
} from "../library/items";
import {
	getRequestListResource,
	getTitleRequestsResource,
} from "../media-requests";
import type { Resource } from "../resource";
import { useResources } from "../use-resource";
import { toConnectionLists } from "./connection-lists";

export type LibraryTitle = ConnectionItem<LibraryItemDetail>;

function useLibraryInstances(): LibraryInstance[] {
	const { clients } = useRuntime();
	return useConnectionsWith("library").flatMap((connection) => {
		const mediaType = clients.findClient(connection)?.library?.mediaType;
		return mediaType
			? { id: connection.id, name: connection.name, mediaType }
			: [];
	});
}

/** Finds the library item that `request` asks for. */
export function useRequestedTitle(request: MediaRequest) {
	const { libraryItemId } = request;
	const instanceIds = selectRequestInstances(
		request,
		useLibraryInstances(),
	).map(({ id }) => id);
	// A library list is large and rarely refreshed, so it is read only when the request does not name its item.
	const lists = useResources(
		libraryItemId ? [] : instanceIds.map(getLibraryItemsResource),
	);
	const details = useResources(
		libraryItemId
			? instanceIds.map((id) => getLibraryItemResource(id, libraryItemId))
			: toConnectionLists(lists).flatMap(({ connectionId, items }) =>
					items
						.filter((item) => isRequestedItem(request, item))
						.map(({ id }) => getLibraryItemResource(connectionId, id)),
				),
	);
	const existingDetails = details.filter(
		({ error }) => !hasErrorReason(error, "notFound"),
	);
	const [title] = existingDetails.flatMap(({ connectionId, data }) =>
		data && isRequestedItem(request, data) ? { connectionId, item: data } : [],
	);
	return {
		title,
		managerId: title?.connectionId ?? instanceIds[0],
		states: [...lists, ...existingDetails],
	};
}

/** Finds the newest request for `title`. Without a TMDB id, only each service's first page is searched. */
export function useTitleRequest({ connectionId, item }: LibraryTitle) {
	const instances = useLibraryInstances();
	const { mediaType } = useMediaTraits(connectionId);
	const { tmdbId } = item;
	const states = useResources<List<MediaRequest>>(
		useConnectionsWith("mediaRequests").map(({ id }) =>
			tmdbId && mediaType !== "artist"
				? getTitleRequestsResource(id, { mediaType, tmdbId })
				: getFirstPageResource(getRequestListResource(id, "all")),
		),
	);
	const requests = flattenConnectionLists(toConnectionLists(states)).filter(
		({ item: request }) =>
			request.status !== "declined" &&
			isRequestedItem(request, item) &&
			selectRequestInstances(request, instances).some(
				({ id }) => id === connectionId,
			),
	);
	return {
		request: maxBy(requests, (request) => request.item.requestedAt ?? 0),
		states,
	};
}

/** `progress` is undefined until the manager's queue has loaded. `download` is the client's copy of its queue item. */
export function useTitleProgress(
	title: LibraryTitle | undefined,
	request?: MediaRequest,
) {
	const clients = useConnectionsWith("downloads");
	const queues = useResources(
		title ? [getLibraryQueueResource(title.connectionId)] : [],
	);
	const histories = useResources(
		title
			? [
					getFirstPageResource({
						...getLibraryHistoryResource(title.connectionId, title.item.id),
						refresh: "standard",
					}),
				]
			: [],
	);
	const queue = queues[0]?.data?.items;
	const history = histories[0]?.data?.items ?? [];
	const progress =
		title &&
		queue &&
		getTitleProgress({ item: title.item, queue, history }, request);
	const downloadId = progress?.queueItem?.downloadId?.toLowerCase();
	const clientQueues = useResources(
		downloadId ? clients.map(({ id }) => getDownloadQueueResource(id)) : [],
	);
	const download = flattenConnectionLists(toConnectionLists(clientQueues)).find(
		({ item }) => item.id.toLowerCase() === downloadId,
	);
	return {
		progress,
		download,
		states: [...queues, ...histories, ...clientQueues],
	};
}

function getSubtitleStatusResource(
	connectionId: string,
	mediaType: SubtitleMediaType,
	item: LibraryItem,
): Resource<TitleSubtitleStatus> {
	return {
		connectionId,
		key: ["subtitles", "title", mediaType, item.id],
		refresh: "standard",
		fetch: ({ getCapability, signal }) =>
			getCapability("subtitles").getTitleStatus(mediaType, item, { signal }),
	};
}

/** `service` is undefined unless a subtitle manager is known to follow the library manager `managerId`. */
export function useTitleSubtitles(
	managerId: string | undefined,
	item: LibraryItem | undefined,
) {
	const connections = useAtomValue(connectionsAtom);
	const service = useConnectionsWith("subtitles")
		.flatMap(({ id }) =>
			subtitleMediaTypes.map((mediaType) => ({ connectionId: id, mediaType })),
		)
		.find(
			({ connectionId, mediaType }) =>
				managerId &&
				findSubtitleLibrary(connections, connectionId, mediaType)?.id ===
					managerId,
		);
	const states = useResources(
		service && item
			? [
					getSubtitleStatusResource(
						service.connectionId,
						service.mediaType,
						item,
					),
				]
			: [],
	);
	return { service, status: states[0]?.data, states };
}
