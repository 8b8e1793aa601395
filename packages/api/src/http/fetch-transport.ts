import { ServiceError } from "../service-error";
import { concatBytes } from "./encoding";
import { type HttpTransport, MAX_RESPONSE_BYTES } from "./transport";
import {
	exchangeWebSocketMessage,
	type OpenWebSocket,
	openNodeWebSocket,
} from "./web-socket";

const TLS_ERROR_PATTERN = /certificate|CertPath|\bSSL|\bTLS/;
/** Android reports a connection that drops after its handshake as an `SSLException` too. */
const DROPPED_CONNECTION_PATTERN =
	/connection (reset|abort|timed out)|broken pipe/i;

/** Replaces a platform's network error, whose message can contain the URL, with a fixed code. */
export function toNetworkError(error: unknown): ServiceError {
	if (error instanceof ServiceError) {
		return error;
	}
	const cause =
		typeof error === "object" && error && "cause" in error ? error.cause : "";
	const text = `${error} ${cause}`;
	const isTlsError =
		TLS_ERROR_PATTERN.test(text) && !DROPPED_CONNECTION_PATTERN.test(text);
	return new ServiceError(isTlsError ? "tls" : "unreachable");
}

function readHeaders(response: Response): Record<string, string> {
	const headers: Record<string, string> = {};
	response.headers.forEach((value, name) => {
		headers[name] = response.headers.get(name) ?? value;
	});
	return headers;
}

async function readBody(response: Response): Promise<Uint8Array> {
	const reader = response.body?.getReader();
	const declaredByteCount = Number(response.headers.get("content-length"));
	const chunks: Uint8Array[] = [];
	let byteCount = 0;
	while (reader) {
		if (
			declaredByteCount > MAX_RESPONSE_BYTES ||
			byteCount > MAX_RESPONSE_BYTES
		) {
			await reader.cancel();
			throw new ServiceError("responseTooLarge");
		}
		const { done, value } = await reader.read();
		if (done) {
			break;
		}
		chunks.push(value);
		byteCount += value.length;
	}
	return concatBytes(chunks);
}

export function createFetchTransport(
	fetchResponse: (url: string, init: RequestInit) => Promise<Response>,
	openWebSocket: OpenWebSocket = openNodeWebSocket,
): HttpTransport {
	return {
		exchangeWebSocketMessage: (request) =>
			exchangeWebSocketMessage(openWebSocket, request),
		async send({ url, method, headers, body, signal, onHeaders }) {
			try {
				const response = await fetchResponse(url, {
					method,
					headers,
					body,
					signal,
					// A native redirect would carry the API key to another host.
					redirect: "manual",
					credentials: "omit",
				});
				onHeaders?.();
				return {
					status: response.status,
					headers: readHeaders(response),
					body: await readBody(response),
				};
			} catch (error) {
				throw toNetworkError(error);
			}
		},
	};
}
