import type { HttpClient, ReadOptions } from "../../../http/service-request";
import { rowsSchema } from "../../../http/service-response";
import { ServiceError } from "../../../service-error";
import { parseSessions } from "../../media-browser/sessions";
import type { JellystatApi } from "../jellystat-api";
import { createV1Collection } from "./collection";
import { createV1PlaybackStats, getPosterPath } from "./playback-stats";

/** With Jellyfin down every proxied list is empty, and a running Jellyfin has an administrator. */
async function assertJellyfinReachable(
	http: HttpClient,
	options?: ReadOptions,
): Promise<void> {
	const response = await http.read({
		path: "/proxy/getAdminUsers",
		acceptedStatuses: [200, 404],
		...options,
	});
	const administrators = response.getJson();
	if (Array.isArray(administrators) && administrators.length === 0) {
		throw new ServiceError("rejected", {
			reason: "upstreamUnreachable",
			detail: "Jellyfin",
		});
	}
}

export function createV1Api(http: HttpClient): JellystatApi {
	return {
		...createV1Collection(http),
		...createV1PlaybackStats(http),
		async listStreams(options) {
			const response = await http.read({
				path: "/proxy/getSessions",
				...options,
			});
			const rows = response.parse(rowsSchema);
			if (rows.length === 0) {
				await assertJellyfinReachable(http, options);
			}
			const { items, skippedCount } = parseSessions(rows, getPosterPath);
			return {
				items: items.map((stream) => ({ ...stream, canStop: false })),
				skippedCount,
			};
		},
	};
}
