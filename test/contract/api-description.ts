import { readFileSync } from "node:fs";
import { join } from "node:path";
import { escapeRegExp, isPlainObject, maxBy, memoize } from "es-toolkit";
import { parse as parseYaml } from "yaml";

/** The schema id under which `$ref` values address the description. */
export const DESCRIPTION_ID = "description";

export interface Schema {
	$ref?: string;
	type?: string | string[];
	properties?: Record<string, Schema>;
	additionalProperties?: boolean | Schema;
	items?: Schema;
	allOf?: Schema[];
	anyOf?: Schema[];
	oneOf?: Schema[];
	else?: Schema;
}

/** Swagger 2 has the schema keywords on the parameter; OpenAPI 3 nests them in `schema`. */
export interface Parameter extends Schema {
	name: string;
	in: string;
	required?: boolean;
	schema?: Schema;
}

/** A request body or a response: `content` in OpenAPI 3, `schema` in Swagger 2. */
export interface Payload {
	$ref?: string;
	required?: boolean;
	content?: Record<string, { schema?: Schema }>;
	schema?: Schema;
}

export interface Operation {
	parameters?: Parameter[];
	requestBody?: Payload;
	responses?: Record<string, Payload>;
}

type SecuritySchemes = Record<string, { in?: string; name?: string }>;

export interface ApiDescription {
	basePath?: string;
	servers?: { url: string }[];
	paths: Record<
		string,
		Record<string, Operation> & { parameters?: Parameter[] }
	>;
	components?: { securitySchemes?: SecuritySchemes };
	securityDefinitions?: SecuritySchemes;
}

/** Returns the text of `fileName` in `API_SPEC_DIRECTORY`. */
export function readSpecFile(fileName: string): string {
	const directory = process.env.API_SPEC_DIRECTORY;
	if (!directory) {
		throw new Error(
			`API_SPEC_DIRECTORY is not set; it must name the directory that contains "${fileName}"`,
		);
	}
	return readFileSync(join(directory, fileName), "utf8");
}

/** Makes `$ref` absolute, and rewrites `nullable`, which Ajv rejects next to `allOf` or `$ref`. */
function reviveAsJsonSchema(key: unknown, value: unknown): unknown {
	if (key === "$ref" && typeof value === "string") {
		return DESCRIPTION_ID + value;
	}
	if (isPlainObject(value) && typeof value.nullable === "boolean") {
		const { nullable, ...schema } = value;
		return nullable ? { if: { type: "null" }, else: schema } : schema;
	}
	return value;
}

export const loadDescription = memoize((fileName: string): ApiDescription => {
	const text = readSpecFile(fileName);
	return fileName.endsWith(".json")
		? JSON.parse(text, reviveAsJsonSchema)
		: JSON.parse(JSON.stringify(parseYaml(text)), reviveAsJsonSchema);
});

export function resolveReference<Node extends { $ref?: string }>(
	description: ApiDescription,
	node: Node,
): Node {
	if (node.$ref === undefined) {
		return node;
	}
	let target: unknown = description;
	for (const key of node.$ref.split("/").slice(1)) {
		target = isPlainObject(target) ? target[key] : undefined;
	}
	if (target === undefined) {
		throw new Error(`Cannot resolve $ref "${node.$ref}"`);
	}
	return resolveReference(description, target as Node);
}

/** Returns the path prefix of all routes, without a trailing slash. */
function getBasePath({ basePath, servers }: ApiDescription): string {
	const serverPath = servers?.[0]?.url.replace(/^([^/]*:\/\/)?[^/]*/, "");
	return (basePath ?? serverPath ?? "").replace(/\/$/, "");
}

function getLiteralParts(template: string): string[] {
	return template.split(/\{[^}]*\}/);
}

/** Returns the operation with the most specific template that matches `path`, with its parameters resolved. */
export function findOperation(
	description: ApiDescription,
	{ method, path }: { method: string; path: string },
) {
	const basePath = getBasePath(description);
	const matches = Object.entries(description.paths).flatMap(
		([template, pathItem]) => {
			const pattern = getLiteralParts(basePath + template)
				.map(escapeRegExp)
				.join("[^/]+");
			const operation = pathItem[method.toLowerCase()];
			if (!operation || !new RegExp(`^${pattern}$`).test(path)) {
				return [];
			}
			const parameters = [
				...(operation.parameters ?? []),
				...(pathItem.parameters ?? []),
			].map((parameter) => resolveReference(description, parameter));
			return [{ ...operation, parameters, template: basePath + template }];
		},
	);
	return maxBy(
		matches,
		({ template }) => getLiteralParts(template).join("").length,
	);
}
