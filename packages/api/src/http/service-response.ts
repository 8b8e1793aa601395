import type { List, ServiceErrorCode } from "@palmrack/models";
import { attempt, once } from "es-toolkit";
import * as v from "valibot";
import { ServiceError, type ServiceErrorOptions } from "../service-error";
import type { TransportResponse } from "./transport";

export interface ServiceResponse extends TransportResponse {
	getText(): string;
	/** Returns undefined when the body is not JSON. The body is parsed once. */
	getJson(): unknown;
	/** Validates the JSON body, or throws `unexpectedResponse`. */
	parse<Schema extends v.GenericSchema>(schema: Schema): v.InferOutput<Schema>;
	/** Creates an error with this status, and a `detail` without the connection's secrets. */
	toError(code: ServiceErrorCode, options?: ServiceErrorOptions): ServiceError;
}

/** Validates `value`, or throws `unexpectedResponse`. */
export function parseValue<Schema extends v.GenericSchema>(
	schema: Schema,
	value: unknown,
): v.InferOutput<Schema> {
	const result = v.safeParse(schema, value, { abortEarly: true });
	if (!result.success) {
		throw new ServiceError("unexpectedResponse");
	}
	return result.output;
}

/** An array whose rows `parseRows` validates one by one. */
export const rowsSchema = v.custom<unknown[]>(Array.isArray);

/** A field that becomes undefined when it is absent, null or malformed, so its row is kept. */
export function lenient<Schema extends v.GenericSchema>(schema: Schema) {
	return v.fallback(v.optional(schema), undefined);
}

/** Converts each row that matches `schema`, and counts the others. */
export function parseRows<Schema extends v.GenericSchema, Item>(
	rows: unknown[],
	schema: Schema,
	toItem: (row: v.InferOutput<Schema>, index: number) => Item,
): List<Item> {
	const items: Item[] = [];
	for (const row of rows) {
		const result = v.safeParse(schema, row);
		if (result.success) {
			items.push(toItem(result.output, items.length));
		}
	}
	return { items, skippedCount: rows.length - items.length };
}

export function createServiceResponse(
	response: TransportResponse,
	redactSecrets: (text: string) => string,
): ServiceResponse {
	const getText = once(() => new TextDecoder().decode(response.body));
	const getJson = once((): unknown => {
		const [error, json] = attempt(() => JSON.parse(getText()));
		return error ? undefined : json;
	});
	return {
		...response,
		getText,
		getJson,
		parse: (schema) => parseValue(schema, getJson()),
		toError: (code, options = {}) =>
			new ServiceError(code, {
				status: response.status,
				...options,
				detail: options.detail && redactSecrets(options.detail),
			}),
	};
}
