import * as v from "valibot";
import { authenticateWithHeader } from "../../http/authenticator";
import { readErrorMessage } from "../../http/response-error";
import type { ServiceResponse } from "../../http/service-response";
import type {
	HttpServiceDefinition,
	ServiceContext,
} from "../../service-definition";
import type { ServiceError } from "../../service-error";
import type { JellystatApi } from "./jellystat-api";
import { createV1Api } from "./v1";
import { createV2Api } from "./v2";

/** v1 reports its version only after a request to GitHub, which is too slow for a probe. */
const V1_VERSION = "1.x";

const v2SystemInfoSchema = v.object({ state: v.nonOptional(v.unknown()) });
const v2VersionSchema = v.object({ apiVersion: v.string() });

async function getApi({
	http,
	getProbedStatus,
}: ServiceContext): Promise<JellystatApi> {
	const { version } = await getProbedStatus();
	return version === V1_VERSION ? createV1Api(http) : createV2Api(http);
}

function mapJellystatError(
	response: ServiceResponse,
): ServiceError | undefined {
	const hasMessage = (pattern: RegExp) =>
		pattern.test(readErrorMessage(response) ?? "");
	// v1 takes any `Authorization` header, such as a proxy's, for its own token and ignores the key.
	if (response.status === 401 && hasMessage(/^Invalid token$/)) {
		return response.toError("rejected", { reason: "headerConflict" });
	}
	const isKeyRejected =
		response.status === 403 ||
		(response.status === 404 && hasMessage(/API key/i));
	return isKeyRejected ? response.toError("authentication") : undefined;
}

export const jellystatDefinition: HttpServiceDefinition = {
	kind: "jellystat",
	displayName: "Jellystat",
	category: "stats",
	protocol: "http",
	defaultPort: 3000,
	authTypes: ["apiKey"],
	pastedPathPattern: /\/(api|login|settings|activity|statistics|libraries)$/i,
	createAuthenticator: authenticateWithHeader("x-api-token"),
	async checkIdentity(send) {
		// v1 answers every unknown path with its web page.
		const response = await send({ path: "/System/Info" });
		return (
			v.is(v2SystemInfoSchema, response.getJson()) ||
			/<title>\s*Jellystat/i.test(response.getText())
		);
	},
	async getStatus(http) {
		const systemInfo = await http.read({
			path: "/System/Info",
			acceptedStatuses: [200, 404],
		});
		if (v.is(v2SystemInfoSchema, systemInfo.getJson())) {
			const response = await http.read({ path: "/Api/Version" });
			return { version: response.parse(v2VersionSchema).apiVersion };
		}
		const response = await http.read({ path: "/api/getconfig" });
		response.parse(v.object({}));
		return { version: V1_VERSION };
	},
	mapError: mapJellystatError,
	capabilities: {
		streams: (context) => ({
			listStreams: async (options) =>
				(await getApi(context)).listStreams(options),
		}),
		playbackStats: (context) => ({
			listHistory: async (pageIndex, options) =>
				(await getApi(context)).listHistory(pageIndex, options),
			getStats: async (dayCount, options) =>
				(await getApi(context)).getStats(dayCount, options),
		}),
		collection: (context) => ({
			listLibraries: async (options) =>
				(await getApi(context)).listLibraries(options),
			getGrowth: async (previous, options) =>
				(await getApi(context)).getGrowth(previous, options),
		}),
	},
};
