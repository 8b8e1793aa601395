import * as v from "valibot";
import { encodeJson } from "../../http/encoding";
import type {
	HttpClient,
	ReadOptions,
	ServiceRequest,
} from "../../http/service-request";
import { lenient, type ServiceResponse } from "../../http/service-response";
import { ServiceError } from "../../service-error";

/** Unraid answers a container restart only when it has finished, after up to 20 s. */
const MUTATION_TIMEOUT_MS = 30_000;

type Variables = Record<string, string | number>;

const errorBodySchema = v.object({
	errors: v.array(
		v.object({
			message: lenient(v.string()),
			extensions: lenient(v.object({ code: lenient(v.string()) })),
		}),
	),
});
const mutationBodySchema = v.object({ data: v.object({}) });

export function createGraphqlRequest(
	document: string,
	variables?: Variables,
): ServiceRequest {
	return { path: "/graphql", body: encodeJson({ query: document, variables }) };
}

/** Converts the first entry of the body's `errors`, which can accompany any HTTP status. */
export function findGraphqlError(
	response: ServiceResponse,
): ServiceError | undefined {
	const body = v.safeParse(errorBodySchema, response.getJson());
	const error = body.success ? body.output.errors[0] : undefined;
	if (!error) {
		return undefined;
	}
	switch (error.extensions?.code) {
		case "UNAUTHENTICATED":
			return response.toError("authentication");
		case "FORBIDDEN":
			return response.toError("rejected", { reason: "forbidden" });
		case "GRAPHQL_VALIDATION_FAILED":
			return response.toError("rejected", { reason: "unsupported" });
		default:
			return response.toError(response.status === 200 ? "rejected" : "http", {
				detail: error.message,
			});
	}
}

/** Most resolver errors have no code, so only their message identifies them. */
export function hasErrorMessage(error: unknown, pattern: RegExp): boolean {
	return (
		error instanceof ServiceError &&
		error.code === "rejected" &&
		pattern.test(error.detail ?? "")
	);
}

/** Returns `data`. Partial data that matches `dataSchema` is accepted despite `errors`. */
export async function sendQuery<Schema extends v.GenericSchema>(
	http: HttpClient,
	document: string,
	dataSchema: Schema,
	{ variables, signal }: ReadOptions & { variables?: Variables } = {},
): Promise<v.InferOutput<Schema>> {
	const response = await http.read({
		...createGraphqlRequest(document, variables),
		signal,
	});
	const { data } = response.parse(v.object({ data: v.optional(v.unknown()) }));
	const result = v.safeParse(dataSchema, data);
	if (!result.success) {
		throw findGraphqlError(response) ?? new ServiceError("unexpectedResponse");
	}
	return result.output;
}

export async function sendMutation(
	http: HttpClient,
	document: string,
	variables?: Variables,
): Promise<void> {
	const response = await http.write({
		...createGraphqlRequest(document, variables),
		timeoutMs: MUTATION_TIMEOUT_MS,
	});
	const error = findGraphqlError(response);
	if (error) {
		throw error;
	}
	response.parse(mutationBodySchema);
}
