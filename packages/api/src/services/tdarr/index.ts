import * as v from "valibot";
import type { TranscodesCapability } from "../../capabilities";
import { authenticateWithHeader } from "../../http/authenticator";
import type {
	HttpServiceDefinition,
	ServiceContext,
} from "../../service-definition";
import { listFiles } from "./files";
import {
	cancelJob,
	listNodes,
	NODES_PATH,
	setAllNodesPaused,
	setNodePaused,
} from "./nodes";
import { getBreakdown, getStatistics } from "./statistics";

const STATUS_PATH = "/api/v2/status";

const statusSchema = v.object({ status: v.string(), version: v.string() });

function createTranscodes({ http }: ServiceContext): TranscodesCapability {
	return {
		listNodes: (options) => listNodes(http, options),
		pauseNode: (nodeId) => setNodePaused(http, nodeId, true),
		resumeNode: (nodeId) => setNodePaused(http, nodeId, false),
		setAllNodesPaused: (isPaused) => setAllNodesPaused(http, isPaused),
		cancelJob: (nodeId, workerId) => cancelJob(http, nodeId, workerId),
		listFiles: (query, options) => listFiles(http, query, options),
		getStatistics: (options) => getStatistics(http, options),
		getBreakdown: (options) => getBreakdown(http, options),
	};
}

export const tdarrDefinition: HttpServiceDefinition = {
	kind: "tdarr",
	displayName: "Tdarr",
	category: "server",
	protocol: "http",
	defaultPort: 8265,
	authTypes: ["apiKey"],
	isCredentialOptional: true,
	pastedPathPattern: /\/api(\/v2(\/.*)?)?$/i,
	createAuthenticator: authenticateWithHeader("x-api-key"),
	async checkIdentity(send) {
		const response = await send({ path: STATUS_PATH });
		return v.is(statusSchema, response.getJson());
	},
	async getStatus(http) {
		const response = await http.read({ path: STATUS_PATH });
		const { version } = response.parse(statusSchema);
		// The status route accepts any key.
		await http.read({ path: NODES_PATH });
		return { version };
	},
	mapError(response) {
		const isKeyRejected =
			response.status === 403 && /api.?key/i.test(response.getText());
		return isKeyRejected ? response.toError("authentication") : undefined;
	},
	capabilities: { transcodes: createTranscodes },
};
