import * as v from "valibot";
import { encodeJson } from "../../http/encoding";
import type { HttpClient, ServiceRequest } from "../../http/service-request";
import { parseValue, type ServiceResponse } from "../../http/service-response";

const resultSchema = v.object({ result: v.unknown() });
const errorSchema = v.object({
	error: v.object({ code: v.number(), message: v.fallback(v.string(), "") }),
});

export interface JsonRpcCall
	extends Pick<ServiceRequest, "signal" | "timeoutMs"> {
	method: string;
	params?: unknown[];
}

type CallMethod = <Schema extends v.GenericSchema>(
	call: JsonRpcCall,
	schema: Schema,
) => Promise<v.InferOutput<Schema>>;

/** Calls methods and validates their `result`, as reads or writes of an `HttpClient`. */
export interface JsonRpcClient {
	read: CallMethod;
	write: CallMethod;
}

export function createJsonRpcRequest(
	path: string,
	{ method, params = [], ...options }: JsonRpcCall,
): ServiceRequest {
	// Deluge requires `id`, and NZBGet reads everything after "params" as parameters.
	return { path, body: encodeJson({ id: 1, method, params }), ...options };
}

export function createJsonRpcClient(
	http: HttpClient,
	path: string,
): JsonRpcClient {
	const createCaller =
		(effect: keyof HttpClient): CallMethod =>
		async (call, schema) => {
			const response = await http[effect](createJsonRpcRequest(path, call));
			return parseValue(schema, response.parse(resultSchema).result);
		};
	return { read: createCaller("read"), write: createCaller("write") };
}

export function readJsonRpcError(response: ServiceResponse) {
	const { success, output } = v.safeParse(errorSchema, response.getJson());
	return success ? output.error : undefined;
}
