import * as v from "valibot";
import type { ServiceError } from "../service-error";
import { lenient, type ServiceResponse } from "./service-response";

const errorBodySchema = v.object({
	errorMessage: lenient(v.string()),
	message: lenient(v.string()),
	error: lenient(v.string()),
	title: lenient(v.string()),
});

function isHtmlPage(response: ServiceResponse): boolean {
	// Several services label plain text such as "OK" as HTML, so the body is checked too.
	return (
		response.headers["content-type"]?.includes("text/html") === true &&
		response.getText().trimStart().startsWith("<")
	);
}

function isMalformedJson(response: ServiceResponse): boolean {
	// A command's plain "OK" can be labelled as JSON, so only an object or array counts.
	return (
		response.headers["content-type"]?.includes("json") === true &&
		/^\s*[[{]/.test(response.getText()) &&
		response.getJson() === undefined
	);
}

function readJsonMessage(json: unknown): string | undefined {
	if (typeof json === "string") {
		return json;
	}
	if (Array.isArray(json)) {
		return json.map(readJsonMessage).filter(Boolean).join(" ");
	}
	const { success, output } = v.safeParse(errorBodySchema, json);
	return success
		? output.errorMessage || output.message || output.error || output.title
		: undefined;
}

/** Returns the message in an error body: a JSON message field, an HTML title or plain text. */
export function readErrorMessage(
	response: ServiceResponse,
): string | undefined {
	if (response.getJson() !== undefined) {
		return readJsonMessage(response.getJson());
	}
	const text = response.getText().trim();
	return /^(<|\[?\s*\{)/.test(text) ? /<title>([^<]*)/i.exec(text)?.[1] : text;
}

/** The error mapping that applies to every kind, after the kind's own. */
export function mapCommonError(
	response: ServiceResponse,
): ServiceError | undefined {
	if (response.status === 401) {
		// `HostSession` has already mapped the 401 of a kind whose own login is Basic.
		const isProxyChallenge = /^Basic\b/i.test(
			response.headers["www-authenticate"] ?? "",
		);
		return response.toError("authentication", {
			reason: isProxyChallenge ? "proxyLogin" : undefined,
		});
	}
	if (response.status < 200 || response.status >= 300) {
		return response.toError("http", { detail: readErrorMessage(response) });
	}
	if (isHtmlPage(response)) {
		return response.toError("unexpectedResponse", { reason: "signInPage" });
	}
	return isMalformedJson(response)
		? response.toError("unexpectedResponse")
		: undefined;
}
