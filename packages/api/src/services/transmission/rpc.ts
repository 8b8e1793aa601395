import * as v from "valibot";
import { encodeJson } from "../../http/encoding";
import type { ReadOptions, ServiceRequest } from "../../http/service-request";
import { parseValue, type ServiceResponse } from "../../http/service-response";

/** Transmission's speed limits are in units of 1000 B/s. */
export const BYTES_PER_SPEED_UNIT = 1000;

const successSchema = v.object({
	result: v.literal("success"),
	arguments: v.optional(v.unknown()),
});

export function createRpcRequest(
	method: string,
	methodArguments: Record<string, unknown>,
	options?: ReadOptions,
): ServiceRequest {
	return {
		path: "/transmission/rpc",
		body: encodeJson({ method, arguments: methodArguments }),
		...options,
	};
}

export function parseArguments<Schema extends v.GenericSchema>(
	response: ServiceResponse,
	schema: Schema,
): v.InferOutput<Schema> {
	return parseValue(schema, response.parse(successSchema).arguments);
}
