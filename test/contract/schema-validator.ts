import { Ajv, type Options } from "ajv";
import { isPlainObject, memoize } from "es-toolkit";
import {
	type ApiDescription,
	DESCRIPTION_ID,
	resolveReference,
	type Schema,
} from "./api-description";

/** `if` only repeats a nested error, and `findUndeclaredProperties` covers `additionalProperties`. */
const IGNORED_KEYWORDS = ["if", "additionalProperties"];

function createAjv(description: ApiDescription, options?: Options): Ajv {
	return new Ajv({
		strict: false,
		allErrors: true,
		validateSchema: false,
		validateFormats: false,
		unicodeRegExp: false,
		...options,
	}).addSchema(description, DESCRIPTION_ID);
}

const getJsonAjv = memoize((description: ApiDescription) =>
	createAjv(description),
);
const getTextAjv = memoize((description: ApiDescription) =>
	createAjv(description, { coerceTypes: true }),
);

function findErrors(ajv: Ajv, schema: Schema, value: unknown): string[] {
	ajv.validate(schema, value);
	return (ajv.errors ?? [])
		.filter(({ keyword }) => !IGNORED_KEYWORDS.includes(keyword))
		.map(({ instancePath, message }) =>
			`${instancePath.replace(/\/\d+(?=\/|$)/g, "/*")} ${message}`.trim(),
		);
}

/** Returns `schema` and every schema that it is composed of. */
function flattenSchema(description: ApiDescription, schema: Schema): Schema[] {
	const resolved = resolveReference(description, schema);
	const { allOf = [], anyOf = [], oneOf = [], else: nonNull = [] } = resolved;
	return [
		resolved,
		...[allOf, anyOf, oneOf, nonNull]
			.flat()
			.flatMap((part) => flattenSchema(description, part)),
	];
}

/** Returns the JSON pointers of the properties that no schema names. A schema without `properties` is an open object. */
function findUndeclaredProperties(
	description: ApiDescription,
	schemas: Schema[],
	value: unknown,
): string[] {
	const parts = schemas.flatMap((schema) => flattenSchema(description, schema));
	if (Array.isArray(value)) {
		const itemSchemas = parts.flatMap((part) => part.items ?? []);
		return value
			.flatMap((item) =>
				findUndeclaredProperties(description, itemSchemas, item),
			)
			.map((pointer) => `/*${pointer}`);
	}
	if (!isPlainObject(value)) {
		return [];
	}
	const isClosed =
		parts.some((part) => Object.keys(part.properties ?? {}).length > 0) &&
		!parts.some((part) => part.additionalProperties);
	return Object.entries(value).flatMap(([name, propertyValue]) => {
		const propertySchemas = parts.flatMap(
			(part) => part.properties?.[name] ?? [],
		);
		if (isClosed && propertySchemas.length === 0) {
			return [`/${name}`];
		}
		return findUndeclaredProperties(
			description,
			propertySchemas,
			propertyValue,
		).map((pointer) => `/${name}${pointer}`);
	});
}

/** Validates a JSON body. `subject` names it in the violations. */
export function validateJson(
	description: ApiDescription,
	schema: Schema,
	value: unknown,
	subject: "request" | "response",
): string[] {
	return [
		...findErrors(getJsonAjv(description), schema, value).map(
			(error) => `invalid ${subject} body ${error}`,
		),
		...findUndeclaredProperties(description, [schema], value).map(
			(pointer) => `undeclared ${subject} property ${pointer}`,
		),
	];
}

/** Validates the occurrences of one query parameter or form field. An array may be repeated or comma-separated. */
export function validateText(
	description: ApiDescription,
	schema: Schema,
	values: string[],
): string[] {
	const ajv = getTextAjv(description);
	if (flattenSchema(description, schema).some(({ type }) => type === "array")) {
		return findErrors(
			ajv,
			schema,
			values.flatMap((value) => value.split(",")),
		);
	}
	return values.flatMap((value) => findErrors(ajv, schema, value));
}
