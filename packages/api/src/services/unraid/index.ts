import * as v from "valibot";
import type { NasCapability } from "../../capabilities";
import { authenticateWithHeader } from "../../http/authenticator";
import type {
	HttpServiceDefinition,
	ServiceContext,
} from "../../service-definition";
import { getArray } from "./array";
import { createComputeOperations } from "./compute";
import { listDisks } from "./disks";
import { createGraphqlRequest, findGraphqlError } from "./graphql";
import { createParityOperations } from "./parity";
import { listShares } from "./shares";
import { getHost, getVitals } from "./system";
import {
	createUnraidContext,
	OS_VERSION_QUERY,
	osVersionSchema,
	readVersions,
} from "./versions";
import { dismissWarning, listWarnings } from "./warnings";

function createNas(serviceContext: ServiceContext): NasCapability {
	const context = createUnraidContext(serviceContext);
	return {
		compute: createComputeOperations(context),
		getHost: (options) => getHost(context, options),
		getVitals: (options) => getVitals(context, options),
		getArray: (options) => getArray(context, options),
		listDisks: (options) => listDisks(context, options),
		listShares: (options) => listShares(context.http, options),
		listWarnings: (options) => listWarnings(context.http, options),
		dismissWarning: (warningId) => dismissWarning(context.http, warningId),
		...createParityOperations(context),
	};
}

export const unraidDefinition: HttpServiceDefinition = {
	kind: "unraid",
	displayName: "Unraid",
	category: "server",
	protocol: "http",
	defaultPort: 80,
	authTypes: ["apiKey"],
	pastedPathPattern:
		/\/(graphql|login|(Dashboard|Main|Shares|Docker|VMs|Settings|Tools)(\/.*)?)$/,
	createAuthenticator: authenticateWithHeader("x-api-key"),
	async checkIdentity(send) {
		const response = await send(createGraphqlRequest(OS_VERSION_QUERY));
		return (
			findGraphqlError(response)?.code === "authentication" ||
			v.is(v.object({ data: osVersionSchema }), response.getJson())
		);
	},
	async getStatus(http) {
		const { osVersion } = await readVersions(http);
		return { version: osVersion };
	},
	mapError(response) {
		const error = findGraphqlError(response);
		// Any other error in a 200 can accompany usable data, which `sendQuery` checks.
		return response.status !== 200 || error?.code === "authentication"
			? error
			: undefined;
	},
	capabilities: { nas: createNas },
};
