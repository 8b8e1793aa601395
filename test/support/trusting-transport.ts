import type { IncomingMessage } from "node:http";
import { request as sendHttpsRequest } from "node:https";
import { buffer } from "node:stream/consumers";
import {
	createFetchTransport,
	type HttpTransport,
	type TransportRequest,
	type TransportResponse,
	toNetworkError,
} from "@palmrack/api";
import { mapValues } from "es-toolkit";

/** Node's `fetch` has no trust option. */
async function sendWithCertificate(
	{ url, method, headers, body, signal, onHeaders }: TransportRequest,
	certificate: string,
): Promise<TransportResponse> {
	const response = await new Promise<IncomingMessage>((resolve, reject) => {
		sendHttpsRequest(url, { method, headers, signal, ca: certificate }, resolve)
			.on("error", (error) => reject(toNetworkError(error)))
			.end(body);
	});
	onHeaders?.();
	return {
		status: response.statusCode ?? 0,
		headers: mapValues(response.headersDistinct, (values) =>
			values?.join(", "),
		),
		body: await buffer(response),
	};
}

/** Like the device's transport, it accepts `certificate` only for a request with `allowSelfSigned`. */
export function createTrustingTransport(certificate: string): HttpTransport {
	const fetchTransport = createFetchTransport(fetch);
	return {
		send: (request) =>
			request.allowSelfSigned && request.url.startsWith("https:")
				? sendWithCertificate(request, certificate)
				: fetchTransport.send(request),
	};
}
