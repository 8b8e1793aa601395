import * as v from "valibot";
import type { Query } from "../../http/encoding";
import type { HttpClient, ServiceRequest } from "../../http/service-request";
import { parseValue, type ServiceResponse } from "../../http/service-response";
import type { ServiceError } from "../../service-error";

export const API_PATH = "/api/v2";

const successSchema = v.object({
	response: v.object({
		result: v.literal("success"),
		data: v.optional(v.unknown()),
	}),
});
const errorSchema = v.object({
	response: v.object({
		result: v.literal("error"),
		message: v.fallback(v.string(), ""),
	}),
});

/** Tautulli's statuses vary by version, so its message identifies the cause. */
export function mapTautulliError(
	response: ServiceResponse,
): ServiceError | undefined {
	if (response.headers["content-type"]?.startsWith("image/")) {
		return undefined;
	}
	const { success, output } = v.safeParse(errorSchema, response.getJson());
	if (!success) {
		return undefined;
	}
	const { message } = output.response;
	if (response.status === 401 || /apikey/i.test(message)) {
		return response.toError("authentication");
	}
	if (/API not enabled/i.test(message)) {
		return response.toError("rejected", {
			reason: "featureDisabled",
			detail: "API",
		});
	}
	if (/Plex Pass/i.test(message)) {
		return response.toError("rejected", {
			reason: "subscriptionRequired",
			detail: "Plex Pass",
		});
	}
	return response.toError(response.status >= 500 ? "http" : "rejected", {
		detail: message,
	});
}

/** Sends a command without side effects, and validates the `data` of its reply. */
export async function readCommand<Schema extends v.GenericSchema>(
	http: HttpClient,
	query: Query,
	schema: Schema,
	options?: Pick<ServiceRequest, "signal" | "timeoutMs">,
): Promise<v.InferOutput<Schema>> {
	const reply = await http.read({ path: API_PATH, query, ...options });
	return parseValue(schema, reply.parse(successSchema).response.data);
}

export async function writeCommand(
	http: HttpClient,
	query: Query,
): Promise<void> {
	const reply = await http.write({ path: API_PATH, query });
	reply.parse(successSchema);
}
