import { ServiceError } from "@palmrack/api";
import {
	type AuthType,
	type ServiceFailure,
	usesPassword,
} from "@palmrack/models";
import { SettingsFileError } from "@palmrack/state";
import { t } from "i18next";

function describeCause(
	{ code, reason, status, detail }: ServiceFailure,
	authType: AuthType,
): string {
	if (reason) {
		return t(`errors.reasons.${reason}`, { detail });
	}
	if (code !== "authentication") {
		return t(`errors.codes.${code}`, { status });
	}
	if (authType === "sshKey") {
		return t("errors.sshKey");
	}
	return usesPassword(authType) ? t("errors.login") : t("errors.apiKey");
}

/** Returns the user's text for `failure`: the cause, then the server's own message. */
export function describeFailure(
	failure: ServiceFailure,
	authType: AuthType = "apiKey",
): string {
	if (failure.isResultUnknown) {
		return t("errors.resultUnknown");
	}
	const cause = describeCause(failure, authType);
	return failure.detail && !cause.includes(failure.detail)
		? `${cause}\n${failure.detail}`
		: cause;
}

export function describeError(error: unknown, authType?: AuthType): string {
	if (error instanceof SettingsFileError) {
		return t(`settings.import.errors.${error.reason}`, { field: error.field });
	}
	return error instanceof ServiceError
		? describeFailure(error, authType)
		: t("errors.unknown");
}
