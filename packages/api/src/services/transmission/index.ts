import * as v from "valibot";
import {
	type Authenticator,
	type AuthenticatorOptions,
	addHeaders,
	createBasicAuthenticator,
} from "../../http/authenticator";
import type { ServiceResponse } from "../../http/service-response";
import type { ServiceError } from "../../service-error";
import { defineDownloadClient } from "../download-client/definition";
import { createTransmissionDownloads } from "./downloads";
import { createRpcRequest, parseArguments } from "./rpc";

const SESSION_HEADER = "x-transmission-session-id";
const INVALID_TORRENT_PATTERN = /invalid or corrupt|unrecognized info/i;

const failureSchema = v.object({
	result: v.pipe(v.string(), v.notValue("success")),
});
const versionSchema = v.object({ version: v.string() });

function createVersionRequest() {
	return createRpcRequest("session-get", { fields: ["version"] });
}

function createAuthenticator(options: AuthenticatorOptions): Authenticator {
	const basicAuthenticator = createBasicAuthenticator(options);
	let sessionId: string | undefined;
	return {
		authorize: (request) =>
			addHeaders(
				basicAuthenticator.authorize(request),
				sessionId ? { [SESSION_HEADER]: sessionId } : {},
			),
		async openSession(_send, refusal) {
			sessionId = refusal?.headers[SESSION_HEADER];
		},
		isSessionRefusal: (response) => response.status === 409,
	};
}

function mapError(response: ServiceResponse): ServiceError | undefined {
	if (
		response.status === 403 &&
		/unsuccessful login/i.test(response.getText())
	) {
		return response.toError("authentication", { reason: "banned" });
	}
	if (
		response.status === 421 ||
		(response.status === 403 && /whitelist/i.test(response.getText()))
	) {
		return response.toError("http", { reason: "hostNotAllowed" });
	}
	const { success: isFailure, output } = v.safeParse(
		failureSchema,
		response.getJson(),
	);
	if (!isFailure) {
		return undefined;
	}
	return response.toError(
		"rejected",
		INVALID_TORRENT_PATTERN.test(output.result)
			? { reason: "invalidInput" }
			: { detail: output.result },
	);
}

export const transmissionDefinition = defineDownloadClient({
	kind: "transmission",
	displayName: "Transmission",
	defaultPort: 9091,
	authTypes: ["basic"],
	isCredentialOptional: true,
	requiresAuthorizationHeader: true,
	pastedPathPattern: /\/transmission(\/(rpc|web)(\/.*)?)?$/i,
	webAppPath: "/transmission/web/",
	createAuthenticator,
	async checkIdentity(send) {
		const { headers } = await send(createVersionRequest());
		return (
			/Transmission/i.test(headers["www-authenticate"] ?? "") ||
			headers[SESSION_HEADER] !== undefined
		);
	},
	async getStatus(http) {
		const { version } = parseArguments(
			await http.read(createVersionRequest()),
			versionSchema,
		);
		// A commit hash in parentheses follows the number.
		return { version: version.replace(/ \(.*/, "") };
	},
	mapError,
	createDownloads: createTransmissionDownloads,
});
