import { attempt, isPlainObject, upperFirst } from "es-toolkit";
import * as v from "valibot";
import type { HttpClient } from "../../../http/service-request";
import { rowsSchema } from "../../../http/service-response";
import { parseSessions } from "../../media-browser/sessions";
import type { JellystatApi } from "../jellystat-api";
import { createV2Collection } from "./collection";
import { createV2PlaybackStats } from "./playback-stats";
import { getServerScope } from "./server-scope";

const sessionsMessageSchema = v.object({
	type: v.literal("Sessions"),
	data: rowsSchema,
});

/** The socket also broadcasts the progress of tasks. */
function isSessionsMessage(text: string): boolean {
	const [, message] = attempt(() => JSON.parse(text));
	return v.is(sessionsMessageSchema, message);
}

/** v2 relays Jellyfin's session objects with camel-case field names. */
function restoreJellyfinNames(value: unknown): unknown {
	if (Array.isArray(value)) {
		return value.map(restoreJellyfinNames);
	}
	if (!isPlainObject(value)) {
		return value;
	}
	return Object.fromEntries(
		Object.entries(value).map(([name, field]) => [
			name === "runtimeTicks" ? "RunTimeTicks" : upperFirst(name),
			restoreJellyfinNames(field),
		]),
	);
}

export function createV2Api(http: HttpClient): JellystatApi {
	return {
		...createV2Collection(http),
		...createV2PlaybackStats(http),
		async listStreams(options) {
			const { serverId, getPosterPath } = await getServerScope(http, options);
			const response = await http.read({
				path: "/WebSocket",
				query: { ServerId: serverId },
				webSocket: {
					message: JSON.stringify({ type: "Sessions" }),
					isReply: isSessionsMessage,
				},
				...options,
			});
			const { data } = response.parse(sessionsMessageSchema);
			return parseSessions(data.map(restoreJellyfinNames), getPosterPath);
		},
	};
}
