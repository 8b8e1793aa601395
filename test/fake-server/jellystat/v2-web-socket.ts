import { toCamelCaseKeys } from "es-toolkit";
import { WebSocketServer } from "ws";
import type { MediaSession } from "../catalog/media-server";
import type { FakeService } from "../fake-service";
import { toSessionDto } from "../media-browser/dto";
import type { JellystatState } from "./v1-router";
import { SERVER_ID } from "./v2-router";

function toSessionItem(session: MediaSession) {
	const {
		SupportsRemoteControl: _,
		NowPlayingItem,
		...fields
	} = toSessionDto(session);
	const { RunTimeTicks, ...item } = NowPlayingItem;
	return toCamelCaseKeys({
		...fields,
		nowPlayingItem: { ...item, runtimeTicks: RunTimeTicks },
		paused: session.isPaused,
		isDirectPlay: session.playMethod === "directPlay",
	});
}

export function createUpgradeHandler(
	state: JellystatState,
): FakeService["handleUpgrade"] {
	const server = new WebSocketServer({ noServer: true });
	return (request, socket, head) => {
		if (!state.apiKeys.includes(String(request.headers["x-api-token"]))) {
			socket.end("HTTP/1.1 401 Unauthorized\r\n\r\n");
		} else if (request.url !== `/WebSocket?ServerId=${SERVER_ID}`) {
			socket.end("HTTP/1.1 404 Not Found\r\n\r\n");
		} else {
			server.handleUpgrade(request, socket, head, (client) => {
				client.send(JSON.stringify({ type: "TaskUpdate", data: [] }));
				client.on("message", (message) => {
					if (JSON.parse(String(message)).type === "Sessions") {
						client.send(
							JSON.stringify({
								type: "Sessions",
								data: state.sessions.map(toSessionItem),
							}),
						);
					}
				});
			});
		}
	};
}
