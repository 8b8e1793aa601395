import {
	getRequestTmdbRef,
	type List,
	type MediaRequest,
	type MediaRequestCursor,
	type MediaRequestFilter,
	type MediaRequestOptions,
	type MediaRequestStatus,
	matchesRequestFilter,
	type RequestCandidate,
	type RequestTitle,
	type TmdbRef,
} from "@palmrack/models";
import { maxBy } from "es-toolkit";
import { getFirstPageResource } from "./first-page";
import {
	createOptimisticUpdate,
	type OptimisticUpdate,
} from "./optimistic-updates";
import type { Resource, ResourceRef } from "./resource";
import {
	createPagedOptimisticUpdate,
	type PagedResource,
	usePagedResource,
} from "./use-paged-resource";
import { type ResourceState, useResource, useResources } from "./use-resource";

const FILTERS: MediaRequestFilter[] = ["pending", "approved", "failed", "all"];

/** Covers every resource that a write can change. Titles are outside it. */
export function getRequestsRef(connectionId: string): ResourceRef {
	return { connectionId, key: ["requests"] };
}

export function getRequestListResource(
	connectionId: string,
	filter: MediaRequestFilter,
): PagedResource<MediaRequest, MediaRequestCursor> {
	return {
		connectionId,
		key: ["requests", "list", filter],
		refresh: "standard",
		hasSnapshot: true,
		fetchPage: ({ getCapability, signal }, cursor) =>
			getCapability("mediaRequests").listRequests(
				{ filter, cursor },
				{ signal },
			),
	};
}

function getRequestResource(
	connectionId: string,
	requestId: string,
): Resource<MediaRequest> {
	return {
		connectionId,
		key: ["requests", "detail", requestId],
		refresh: "standard",
		fetch: ({ getCapability, signal }) =>
			getCapability("mediaRequests").getRequest(requestId, { signal }),
	};
}

export function getTitleRequestsResource(
	connectionId: string,
	media: TmdbRef,
): Resource<List<MediaRequest>> {
	return {
		connectionId,
		key: ["requests", "title", media.mediaType, media.tmdbId],
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("mediaRequests").listTitleRequests(media, { signal }),
	};
}

function getRequestTitleResource(
	connectionId: string,
	media: TmdbRef,
): Resource<RequestTitle | null> {
	return {
		connectionId,
		key: ["requestTitles", media.mediaType, media.tmdbId],
		refresh: "manual",
		hasSnapshot: true,
		fetch: async ({ getCapability, signal }) =>
			getCapability("mediaRequests").getTitle?.(media, { signal }) ?? null,
	};
}

export function getRequestSearchResource(
	connectionId: string,
	term: string,
): Resource<List<RequestCandidate>> {
	return {
		connectionId,
		key: ["requests", "search", term],
		refresh: "manual",
		fetch: async ({ getCapability, signal }) =>
			term
				? getCapability("mediaRequests").searchTitles(term, { signal })
				: { items: [], skippedCount: 0 },
	};
}

export function getRequestOptionsResource(
	connectionId: string,
	media: TmdbRef,
): Resource<MediaRequestOptions> {
	return {
		connectionId,
		key: ["requests", "options", media.mediaType, media.tmdbId],
		refresh: "standard",
		fetch: ({ getCapability, signal }) =>
			getCapability("mediaRequests").getRequestOptions(media, { signal }),
	};
}

/** Shows a request with `status` everywhere, and drops it from the lists that it no longer matches. */
export function createStatusUpdates(
	connectionId: string,
	changedRequest: MediaRequest,
	status: MediaRequestStatus,
): OptimisticUpdate[] {
	const applyStatus = (request: MediaRequest) =>
		request.id === changedRequest.id ? { ...request, status } : request;
	const listUpdates = FILTERS.flatMap((filter) => {
		const resource = getRequestListResource(connectionId, filter);
		const updateItems = (requests: MediaRequest[]) =>
			requests
				.map(applyStatus)
				.filter((request) => matchesRequestFilter(request, filter));
		const pagedUpdate = createPagedOptimisticUpdate(resource, updateItems);
		return [
			pagedUpdate,
			createOptimisticUpdate(getFirstPageResource(resource), pagedUpdate.apply),
		];
	});
	const media = getRequestTmdbRef(changedRequest);
	const titleUpdates = media
		? [
				createOptimisticUpdate(
					getTitleRequestsResource(connectionId, media),
					(list) => ({
						...list,
						items: list.items.map(applyStatus),
					}),
				),
			]
		: [];
	return [
		...listUpdates,
		...titleUpdates,
		createOptimisticUpdate(
			getRequestResource(connectionId, changedRequest.id),
			applyStatus,
		),
	];
}

/** Looks in a list's cached pages or snapshot, without fetching it. */
function useListedRequest(
	connectionId: string,
	requestId: string,
	filter: MediaRequestFilter,
) {
	const { data, updatedAt } = usePagedResource(
		getRequestListResource(connectionId, filter),
		{ isEnabled: false },
	);
	return { data: data?.items.find(({ id }) => id === requestId), updatedAt };
}

/** Until its own fetch succeeds, the request comes from a list, so it also opens offline. */
export function useMediaRequest(
	connectionId: string,
	requestId: string,
): ResourceState<MediaRequest> {
	const state = useResource(getRequestResource(connectionId, requestId));
	const copies = [
		state,
		useListedRequest(connectionId, requestId, "pending"),
		useListedRequest(connectionId, requestId, "approved"),
		useListedRequest(connectionId, requestId, "failed"),
		useListedRequest(connectionId, requestId, "all"),
	];
	const newestCopy = maxBy(
		copies.filter(({ data }) => data),
		({ updatedAt }) => updatedAt,
	);
	return { ...state, ...newestCopy };
}

/** Returns undefined while the title loads, and when it cannot be fetched. */
export function useRequestTitle(
	connectionId: string,
	request: MediaRequest | undefined,
): RequestTitle | undefined {
	const media = request && !request.title && getRequestTmdbRef(request);
	const [state] = useResources(
		media ? [getRequestTitleResource(connectionId, media)] : [],
	);
	return state?.data ?? request?.title;
}
