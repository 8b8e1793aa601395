import type { StreamsCapability } from "../../capabilities";
import { encodeComponent } from "../../http/encoding";
import type { HttpClient } from "../../http/service-request";
import { rowsSchema } from "../../http/service-response";
import type { MediaBrowserDialect } from "./dialect";
import { getItemPosterPath } from "./item";
import { parseSessions } from "./sessions";

export function createMediaBrowserStreams(
	http: HttpClient,
	dialect: MediaBrowserDialect,
): StreamsCapability {
	const { pathPrefix, stopParameters } = dialect;
	return {
		async listStreams(options) {
			const response = await http.read({
				path: `${pathPrefix}/Sessions`,
				...options,
			});
			return parseSessions(response.parse(rowsSchema), (itemId) =>
				getItemPosterPath(dialect, itemId),
			);
		},
		async stopStream(streamId) {
			// The server only forwards the command, and succeeds even if the player ignores it.
			const response = await http.write({
				path: `${pathPrefix}/Sessions/${encodeComponent(streamId)}/Playing/Stop`,
				method: "POST",
				acceptedStatuses: [404],
				...stopParameters,
			});
			if (response.status === 404) {
				throw response.toError("rejected", { reason: "notFound" });
			}
		},
	};
}
