import {
	MAX_RESPONSE_BYTES,
	ServiceError,
	type TransportRequest,
	type TransportResponse,
	toNetworkError,
} from "@palmrack/api";
import { mapKeys } from "es-toolkit";
import BlobUtil, { type FetchBlobResponse } from "react-native-blob-util";
import { fromByteArray, toByteArray } from "react-native-quick-base64";

/** Longer than any request's own timeout, which aborts through the signal. */
const NATIVE_TIMEOUT_MS = 600_000;

/** On iOS the library can miss the `rnfb-response` header, and then returns valid UTF-8 as text. */
function decodeBody({ type, data }: FetchBlobResponse): Uint8Array {
	return type === "utf8"
		? new TextEncoder().encode(data)
		: toByteArray(data ?? "");
}

/** Sends `request` without verifying the certificate. expo/fetch has no such option. */
export async function sendSelfSignedRequest({
	url,
	method,
	headers,
	body,
	signal,
	onHeaders,
}: TransportRequest): Promise<TransportResponse> {
	// An aborted signal fires no further event.
	if (signal.aborted) {
		throw toNetworkError(signal.reason);
	}
	// Bodies cross the native boundary as Base64. The library strips the ";base64" suffix.
	const task = BlobUtil.config({
		trusty: true,
		followRedirect: false,
		timeout: NATIVE_TIMEOUT_MS,
	}).fetch(
		method,
		url,
		{
			...headers,
			"rnfb-response": "base64",
			...(body && { "content-type": `${headers["content-type"]};base64` }),
		},
		body && fromByteArray(body),
	);
	let isTooLarge = false;
	task.progress((receivedByteCount, totalByteCount) => {
		onHeaders?.();
		if (
			Math.max(Number(receivedByteCount), Number(totalByteCount)) >
			MAX_RESPONSE_BYTES
		) {
			isTooLarge = true;
			task.cancel();
		}
	});
	signal.addEventListener("abort", () => task.cancel());
	try {
		const response = await task;
		const { status, headers: responseHeaders } = response.info();
		return {
			status,
			headers: mapKeys<Record<string, string>, string>(
				responseHeaders,
				(_value, name) => name.toLowerCase(),
			),
			body: decodeBody(response),
		};
	} catch (error) {
		throw isTooLarge
			? new ServiceError("responseTooLarge")
			: toNetworkError(error);
	}
}
