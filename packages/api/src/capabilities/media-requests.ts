import type {
	List,
	MediaRequest,
	MediaRequestCursor,
	MediaRequestFilter,
	MediaRequestOptions,
	MediaRequestPage,
	NewMediaRequest,
	RequestCandidate,
	RequestTitle,
	TmdbRef,
} from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export interface MediaRequestQuery {
	filter: MediaRequestFilter;
	cursor?: MediaRequestCursor;
}

/**
 * Approve, decline and retry fail with the reason `alreadyHandled` when the
 * request was changed or deleted by another client.
 */
export interface MediaRequestsCapability {
	/** Returns one page, newest first. The "pending" filter reports `totalCount`. */
	listRequests(
		query: MediaRequestQuery,
		options?: ReadOptions,
	): Promise<MediaRequestPage>;
	getRequest(requestId: string, options?: ReadOptions): Promise<MediaRequest>;
	/** Returns every request for one title, however old, in no particular order. */
	listTitleRequests(
		media: TmdbRef,
		options?: ReadOptions,
	): Promise<List<MediaRequest>>;
	/** Present when requests have no `title`. Concurrent calls are queued. */
	getTitle?(media: TmdbRef, options?: ReadOptions): Promise<RequestTitle>;
	approveRequest(requestId: string): Promise<void>;
	declineRequest(requestId: string): Promise<void>;
	/** Sends a failed request to its library manager again. */
	retryRequest?(requestId: string): Promise<void>;
	searchTitles(
		term: string,
		options?: ReadOptions,
	): Promise<List<RequestCandidate>>;
	getRequestOptions(
		media: TmdbRef,
		options?: ReadOptions,
	): Promise<MediaRequestOptions>;
	/** The server approves the new request itself, because the key is an administrator's. */
	createRequest(request: NewMediaRequest): Promise<void>;
}
