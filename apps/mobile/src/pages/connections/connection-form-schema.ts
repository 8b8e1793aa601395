import { parseServiceUrl, type ServiceDefinition } from "@palmrack/api";
import { usesPassword } from "@palmrack/models";
import { t } from "i18next";
import * as v from "valibot";
import {
	type ConnectionFormValues,
	connectionFormShape,
	type EditorTarget,
	resolveAddress,
} from "./connection-form";

const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]*$/;
/** OkHttp throws on any other character in a header value. */
const HEADER_VALUE_PATTERN = /^[\t -~]*$/;

function requireText(isRequired = true) {
	return v.check(
		(text: string) => !isRequired || text.trim() !== "",
		t("common.required"),
	);
}

function matchTrimmed(pattern: RegExp, message: string) {
	return v.check((text: string) => pattern.test(text.trim()), message);
}

function createHeadersSchema(needsAuthorizationHeader: boolean) {
	const rowSchema = v.object({
		key: v.pipe(
			v.string(),
			matchTrimmed(HEADER_NAME_PATTERN, t("editor.errors.headerName")),
			v.check(
				(key) =>
					!(
						needsAuthorizationHeader &&
						key.trim().toLowerCase() === "authorization"
					),
				t("errors.reasons.headerConflict"),
			),
		),
		value: v.pipe(
			v.string(),
			matchTrimmed(HEADER_VALUE_PATTERN, t("editor.errors.headerValue")),
		),
	});
	// A row that is entirely empty is ignored.
	return v.array(
		v.pipe(
			rowSchema,
			v.forward(
				v.check(
					({ key, value }) => key.trim() !== "" || value.trim() === "",
					t("common.required"),
				),
				["key"],
			),
			v.forward(
				v.check(
					({ key, value }) => key.trim() === "" || value.trim() !== "",
					t("common.required"),
				),
				["value"],
			),
		),
	);
}

export function needsUsername(
	definition: ServiceDefinition,
	authType: ConnectionFormValues["authType"],
): boolean {
	return (
		(usesPassword(authType) || authType === "sshKey") &&
		!definition.isPasswordOnly
	);
}

/** The rules depend on the kind and on the chosen authentication, so the schema is built from `values`. */
export function createConnectionFormSchema(
	target: EditorTarget,
	values: ConnectionFormValues,
) {
	const { definition } = target;
	const needsAuthorizationHeader =
		definition.protocol === "http" &&
		definition.requiresAuthorizationHeader === true &&
		values.username + values.secret !== "";
	const isSentAsTyped =
		values.authType === "apiKey" || values.authType === "token";
	const usesPrivateKey = values.authType === "sshKey";
	const createUrlSchema = (host: "primary" | "fallback") =>
		v.pipe(
			v.string(),
			requireText(host === "primary"),
			v.check(
				(input) =>
					input.trim() === "" ||
					parseServiceUrl(input, definition) !== undefined,
				t("editor.errors.url", { port: definition.defaultPort }),
			),
			v.check(
				(input) =>
					!(
						needsAuthorizationHeader &&
						resolveAddress(target, host, input, values.proxyLogins)?.login
					),
				t("editor.errors.loginConflict"),
			),
		);
	return v.object({
		...connectionFormShape.entries,
		name: v.pipe(v.string(), requireText()),
		primaryUrl: createUrlSchema("primary"),
		fallbackUrl: createUrlSchema("fallback"),
		username: v.pipe(
			v.string(),
			requireText(
				needsUsername(definition, values.authType) &&
					!definition.isCredentialOptional,
			),
		),
		secret: v.pipe(
			v.string(),
			requireText(!definition.isCredentialOptional && !usesPrivateKey),
			v.check(
				(secret) => !isSentAsTyped || HEADER_VALUE_PATTERN.test(secret.trim()),
				t("editor.errors.key"),
			),
		),
		privateKey: v.pipe(v.string(), requireText(usesPrivateKey)),
		headers: createHeadersSchema(needsAuthorizationHeader),
	});
}
