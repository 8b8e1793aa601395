import {
	createFetchTransport,
	type HttpTransport,
	type TransportRequest,
} from "@palmrack/api";
import { fetch } from "expo/fetch";
import { Platform } from "react-native";
import { sendSelfSignedRequest } from "./self-signed-transport";

/** React Native's constructor takes headers in a third argument, which the DOM type lacks. */
const NativeWebSocket: new (
	url: string,
	protocols: undefined,
	options: { headers: Record<string, string> },
) => WebSocket = WebSocket;

// React Native's own fetch ignores `redirect: "manual"`.
const fetchTransport = createFetchTransport(
	fetch,
	(url, headers) => new NativeWebSocket(url, undefined, { headers }),
);

/** OkHttp retries after a dropped connection. plugins/HttpClientFactory.java disables that for this header. */
function disableNativeRetry(request: TransportRequest): TransportRequest {
	return Platform.OS === "android"
		? { ...request, headers: { ...request.headers, connection: "close" } }
		: request;
}

export const transport: HttpTransport = {
	...fetchTransport,
	send(request) {
		const sendRequest = request.allowSelfSigned
			? sendSelfSignedRequest
			: fetchTransport.send;
		return sendRequest(request.isWrite ? disableNativeRetry(request) : request);
	},
};
