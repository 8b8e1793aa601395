import * as v from "valibot";
import { authenticateWithHeader } from "../../http/authenticator";
import type { HttpServiceDefinition } from "../../service-definition";
import { createInvites } from "./invites";

const STATUS_PATH = "/api/status";

const versionSchema = v.object({ version: v.string() });
const statusSchema = v.object({ invites: v.number() });
const identitySchema = v.union([
	v.object({ error: v.literal("Unauthorized") }),
	statusSchema,
]);
const errorSchema = v.object({ error: v.string() });

export const wizarrDefinition: HttpServiceDefinition = {
	kind: "wizarr",
	displayName: "Wizarr",
	protocol: "http",
	category: "users",
	defaultPort: 5690,
	authTypes: ["apiKey"],
	pastedPathPattern: /\/((api|admin)(\/.*)?|login)$/i,
	webAppPath: "/admin",
	createAuthenticator: authenticateWithHeader("x-api-key"),
	async checkIdentity(send) {
		const response = await send({ path: STATUS_PATH });
		return v.is(identitySchema, response.getJson());
	},
	async getStatus(http) {
		const response = await http.read({
			path: "/api/version",
			acceptedStatuses: [404],
		});
		if (response.status !== 404) {
			return response.parse(versionSchema);
		}
		// Before 2026.10.0, no route reports the version.
		const statusResponse = await http.read({ path: STATUS_PATH });
		statusResponse.parse(statusSchema);
		return { version: "" };
	},
	mapError(response) {
		const body = response.status === 400 ? response.getJson() : undefined;
		return v.is(errorSchema, body)
			? response.toError("rejected", { detail: body.error })
			: undefined;
	},
	capabilities: { invites: createInvites },
};
