import { isPlainObject, uniq } from "es-toolkit";
import type { RecordedRequest } from "../support/test-server";
import {
	type ApiDescription,
	findOperation,
	loadDescription,
	type Operation,
	type Parameter,
	type Payload,
	resolveReference,
	type Schema,
} from "./api-description";
import { validateJson, validateText } from "./schema-validator";

/** A known difference between a description and the server's behaviour. */
export interface ContractException {
	/** The whole text of a violation, or a pattern that matches it. */
	violation: string | RegExp;
	reason: string;
}

interface ContractOptions {
	exceptions?: ContractException[];
}

function getJsonSchema({ content, schema }: Payload): Schema | undefined {
	return content?.["application/json"]?.schema ?? schema;
}

function checkParameters(
	description: ApiDescription,
	parameters: Parameter[],
	sent: URLSearchParams,
	subject: "query parameter" | "form field",
): string[] {
	const missing = parameters
		.filter(({ name, required }) => required && !sent.has(name))
		.map(({ name }) => `missing ${subject} ${name}`);
	const invalid = uniq([...sent.keys()]).flatMap((name) => {
		const parameter = parameters.find((candidate) => candidate.name === name);
		if (!parameter) {
			return [`unknown ${subject} ${name}`];
		}
		const { required: _required, schema, ...inlineSchema } = parameter;
		return validateText(
			description,
			schema ?? inlineSchema,
			sent.getAll(name),
		).map((error) => `invalid ${subject} ${name} ${error}`);
	});
	return [...missing, ...invalid];
}

function getParameters(
	{ parameters = [] }: Operation,
	location: string,
): Parameter[] {
	return parameters.filter((parameter) => parameter.in === location);
}

function checkQuery(
	description: ApiDescription,
	operation: Operation,
	{ url, path }: RecordedRequest,
): string[] {
	const query = new URLSearchParams(url.slice(path.length));
	const securitySchemes =
		description.components?.securitySchemes ??
		description.securityDefinitions ??
		{};
	for (const scheme of Object.values(securitySchemes)) {
		if (scheme.in === "query" && scheme.name) {
			query.delete(scheme.name);
		}
	}
	return checkParameters(
		description,
		getParameters(operation, "query"),
		query,
		"query parameter",
	);
}

function checkRequestBody(
	description: ApiDescription,
	operation: Operation,
	{ headers, body }: RecordedRequest,
): string[] {
	if (
		headers["content-type"]?.includes("x-www-form-urlencoded") &&
		isPlainObject(body) &&
		!operation.requestBody
	) {
		return checkParameters(
			description,
			getParameters(operation, "formData"),
			new URLSearchParams(body),
			"form field",
		);
	}
	const declared: Payload | undefined =
		operation.requestBody ?? getParameters(operation, "body")[0];
	const payload = declared && resolveReference(description, declared);
	if (body === undefined || (Buffer.isBuffer(body) && body.length === 0)) {
		return payload?.required ? ["missing request body"] : [];
	}
	if (!payload) {
		return ["undeclared request body"];
	}
	const schema = getJsonSchema(payload);
	return schema ? validateJson(description, schema, body, "request") : [];
}

function checkResponse(
	description: ApiDescription,
	{ responses = {} }: Operation,
	{ status, responseJson }: RecordedRequest,
): string[] {
	const response = responses[String(status)] ?? responses.default;
	if (!response) {
		return [`undeclared status ${status}`];
	}
	const schema = getJsonSchema(resolveReference(description, response));
	return schema && responseJson !== undefined
		? validateJson(description, schema, responseJson, "response")
		: [];
}

function checkRequest(
	description: ApiDescription,
	request: RecordedRequest,
): string[] {
	const operation = findOperation(description, request);
	if (!operation) {
		return [`${request.method} ${request.path}: unknown route or method`];
	}
	return [checkQuery, checkRequestBody, checkResponse]
		.flatMap((check) => check(description, operation, request))
		.map(
			(violation) => `${request.method} ${operation.template}: ${violation}`,
		);
}

function matchesException(
	{ violation }: ContractException,
	text: string,
): boolean {
	return typeof violation === "string"
		? violation === text
		: violation.test(text);
}

/**
 * Validates a fake's recorded `requests`, and its responses, against the
 * OpenAPI 3 or Swagger 2 description `fileName` in `API_SPEC_DIRECTORY`.
 *
 * Returns one line for each violation that no exception covers, such as
 * `PUT /api/v1/indexer/bulk: undeclared status 202`, and one for each exception
 * that matched nothing. A test expects an empty array.
 */
export function findContractViolations(
	fileName: string,
	requests: RecordedRequest[],
	{ exceptions = [] }: ContractOptions = {},
): string[] {
	const description = loadDescription(fileName);
	if (requests.length === 0) {
		throw new Error("requests must not be empty");
	}
	const violations = uniq(
		requests.flatMap((request) => checkRequest(description, request)),
	);
	const unusedExceptions = exceptions.filter(
		(exception) =>
			!violations.some((text) => matchesException(exception, text)),
	);
	return [
		...violations.filter(
			(text) =>
				!exceptions.some((exception) => matchesException(exception, text)),
		),
		...unusedExceptions.map(
			({ violation }) => `unused exception: ${violation}`,
		),
	];
}
