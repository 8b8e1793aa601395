import { ServiceError } from "../service-error";
import type { WebSocketRequest } from "./transport";

/** Opens a WebSocket with request headers, which each runtime takes differently. */
export type OpenWebSocket = (
	url: string,
	headers: Record<string, string>,
) => WebSocket;

/** Node takes an options object where the standard constructor declares subprotocols. */
export const openNodeWebSocket: OpenWebSocket = (url, headers) =>
	Reflect.construct(WebSocket, [url, { headers }]);

/** Opens a socket, sends `message`, returns the first reply and closes the socket. */
export async function exchangeWebSocketMessage(
	openWebSocket: OpenWebSocket,
	{ url, headers, message, isReply, allowSelfSigned, signal }: WebSocketRequest,
): Promise<string> {
	// No runtime's WebSocket has a trust option, so a failure on such a host is permanent.
	const failure =
		allowSelfSigned && url.startsWith("wss:")
			? new ServiceError("rejected", { reason: "unsupported" })
			: new ServiceError("unreachable");
	const socket = openWebSocket(url, headers);
	try {
		return await new Promise((resolve, reject) => {
			socket.onopen = () => socket.send(message);
			socket.onmessage = ({ data }) => {
				if (typeof data === "string" && isReply(data)) {
					resolve(data);
				}
			};
			socket.onerror = () => reject(failure);
			socket.onclose = () => reject(failure);
			signal.addEventListener("abort", () => reject(failure));
		});
	} finally {
		socket.close();
	}
}
