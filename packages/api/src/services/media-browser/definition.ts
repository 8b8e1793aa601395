import * as v from "valibot";
import type { HttpServiceDefinition } from "../../service-definition";
import { sampleStreams } from "../media/sample-streams";
import { createMediaBrowserCollection } from "./collection";
import type { MediaBrowserDialect } from "./dialect";
import { createMediaBrowserStreams } from "./streams";

type MediaBrowserOptions = Pick<
	HttpServiceDefinition,
	"kind" | "displayName" | "pastedPathPattern" | "createAuthenticator"
>;

export const systemInfoSchema = v.object({ Version: v.string() });

/** Builds the definition that Jellyfin and Emby have in common. Authentication is not part of it. */
export function defineMediaBrowserService(
	options: MediaBrowserOptions,
	dialect: MediaBrowserDialect,
): HttpServiceDefinition {
	const { pathPrefix } = dialect;
	return {
		...options,
		category: "mediaServer",
		protocol: "http",
		defaultPort: 8096,
		authTypes: ["apiKey", "password"],
		webAppPath: `${pathPrefix}/web/index.html`,
		async checkIdentity(send) {
			const response = await send({ path: `${pathPrefix}/System/Info/Public` });
			return v.is(systemInfoSchema, response.getJson());
		},
		async getStatus(http) {
			const response = await http.read({ path: `${pathPrefix}/System/Info` });
			return { version: response.parse(systemInfoSchema).Version };
		},
		mapError: (response) =>
			response.status === 403
				? response.toError("rejected", { reason: "forbidden" })
				: undefined,
		capabilities: {
			streams: ({ http }) => createMediaBrowserStreams(http, dialect),
			collection: ({ http }) => createMediaBrowserCollection(http, dialect),
			resourceMetrics: ({ http }) => ({
				async getMetrics(previous, readOptions) {
					const streams = createMediaBrowserStreams(http, dialect);
					const { items } = await streams.listStreams(readOptions);
					return sampleStreams(items, "unsupported", previous);
				},
			}),
		},
	};
}
