import { type Cookie, parseSetCookie } from "set-cookie-parser";

/** A server whose clock is behind sets new cookies that appear to have expired. */
const MAX_CLOCK_SKEW_MS = 86_400_000;

function isRemoval({ value, maxAge, expires }: Cookie): boolean {
	if (maxAge !== undefined) {
		return !value || maxAge <= 0;
	}
	return (
		!value ||
		(expires !== undefined &&
			expires.getTime() < Date.now() - MAX_CLOCK_SKEW_MS)
	);
}

/** Holds the session cookies of one host of one connection. */
export class CookieJar {
	private readonly valuesByName = new Map<string, string>();

	storeCookies(setCookieHeader = ""): void {
		for (const cookie of parseSetCookie(setCookieHeader, {
			decodeValues: false,
		})) {
			if (isRemoval(cookie)) {
				this.valuesByName.delete(cookie.name);
			} else {
				this.valuesByName.set(cookie.name, cookie.value);
			}
		}
	}

	listValues(): string[] {
		return [...this.valuesByName.values()];
	}

	/** Returns the `Cookie` header value: `customCookie`, then the stored cookies. */
	getHeader(customCookie?: string): string {
		const pairs = [...this.valuesByName].map(
			([name, value]) => `${name}=${value}`,
		);
		return (customCookie ? [customCookie, ...pairs] : pairs).join("; ");
	}
}
