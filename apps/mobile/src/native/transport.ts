import { createFetchTransport, type HttpTransport } from "@palmrack/api";
import { fetch } from "expo/fetch";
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

export const transport: HttpTransport = {
	...fetchTransport,
	send: (request) =>
		request.allowSelfSigned
			? sendSelfSignedRequest(request)
			: fetchTransport.send(request),
};
