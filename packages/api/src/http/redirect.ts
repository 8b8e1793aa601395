import { attempt } from "es-toolkit";
import { ServiceError } from "../service-error";

export const MAX_REDIRECT_COUNT = 5;

/**
 * Statuses that refuse a request before executing it. 303 is absent, because
 * it follows execution and asks for a different method.
 */
export const REDIRECT_STATUSES = [301, 302, 307, 308];

/**
 * Returns the URL in `location` when it has the origin of `requestUrl`, or
 * upgrades the same host name from HTTP to HTTPS. Throws `redirect` otherwise.
 */
export function resolveRedirect(
	requestUrl: string,
	location: string | undefined,
): URL {
	const source = new URL(requestUrl);
	const [, target] = attempt(() =>
		location ? new URL(location, source) : null,
	);
	const isUpgrade =
		source.protocol === "http:" &&
		target?.protocol === "https:" &&
		target.hostname === source.hostname;
	if (!target || !(isUpgrade || target.origin === source.origin)) {
		throw new ServiceError("redirect");
	}
	return target;
}

/** Returns the base URL under which `target` serves `requestPath`, if the redirect only moved that base. */
export function findRedirectedBaseUrl(
	target: URL,
	requestPath: string,
): string | undefined {
	const hasSamePath =
		requestPath.length > 1 && target.pathname.endsWith(requestPath);
	return hasSamePath
		? target.origin + target.pathname.slice(0, -requestPath.length)
		: undefined;
}
