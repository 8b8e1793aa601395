import type { Query, RequestBody } from "./encoding";
import type { ServiceResponse } from "./service-response";
import type { HttpMethod, WebSocketExchange } from "./transport";

export const DEFAULT_TIMEOUT_MS = 15_000;
export const LIBRARY_TIMEOUT_MS = 120_000;
export const RELEASE_SEARCH_TIMEOUT_MS = 180_000;

export interface ReadOptions {
	signal?: AbortSignal;
}

export interface ServiceRequest extends ReadOptions {
	/** Encoded path below the connection's URL, starting with "/". */
	path: string;
	/** The default is POST with a `body`, and GET without. */
	method?: HttpMethod;
	query?: Query;
	headers?: Record<string, string>;
	body?: RequestBody;
	/** The token from a login that an authenticator has added. It is removed from error details. */
	sessionToken?: string;
	timeoutMs?: number;
	/** Set by `HttpClient.write`. */
	isWrite?: boolean;
	/** Statuses that the caller handles itself, so they are not mapped to errors. */
	acceptedStatuses?: number[];
	/** Sends a message on a WebSocket at `path`. Its reply becomes the response body. */
	webSocket?: WebSocketExchange;
}

export type SendRequest = (request: ServiceRequest) => Promise<ServiceResponse>;

/** What an adapter sends its requests through. */
export interface HttpClient {
	/** Sends a request without side effects. It can be sent again, to either host. */
	read: SendRequest;
	/** Sends a request with side effects. It is never sent again once it may have been executed. */
	write: SendRequest;
}
