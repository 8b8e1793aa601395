export const MAX_RESPONSE_BYTES = 256 * 1024 * 1024;

export type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export interface TransportRequest {
	url: string;
	method: HttpMethod;
	/** Names are lower case. */
	headers: Record<string, string>;
	body?: Uint8Array<ArrayBuffer>;
	allowSelfSigned: boolean;
	/** True when the request has side effects, so the transport must not retry it. */
	isWrite?: boolean;
	signal: AbortSignal;
	/** Called when the response headers arrive, before the body. */
	onHeaders?: () => void;
}

export interface TransportResponse {
	status: number;
	/** Names are lower case. Repeated headers are joined with commas. */
	headers: Record<string, string | undefined>;
	body: Uint8Array;
}

/** One message on a WebSocket, and the test that tells its reply from broadcasts. */
export interface WebSocketExchange {
	message: string;
	isReply(text: string): boolean;
}

export type WebSocketRequest = WebSocketExchange &
	Pick<TransportRequest, "url" | "headers" | "allowSelfSigned" | "signal">;

/**
 * Sends one request. An implementation follows no redirect, enforces
 * `MAX_RESPONSE_BYTES`, and rejects only with a `ServiceError`.
 */
export interface HttpTransport {
	send(request: TransportRequest): Promise<TransportResponse>;
	/** Opens a WebSocket for one exchange, and returns the text of the reply. */
	exchangeWebSocketMessage?(request: WebSocketRequest): Promise<string>;
}
