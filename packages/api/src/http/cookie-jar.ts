import { parseSetCookie } from "set-cookie-parser";

/** Holds the session cookies of one host of one connection. */
export class CookieJar {
	private readonly valuesByName = new Map<string, string>();

	storeCookies(setCookieHeader = ""): void {
		for (const { name, value } of parseSetCookie(setCookieHeader, {
			decodeValues: false,
		})) {
			if (value) {
				this.valuesByName.set(name, value);
			} else {
				this.valuesByName.delete(name);
			}
		}
	}

	/** Returns the `Cookie` header value: `customCookie`, then the stored cookies. */
	getHeader(customCookie?: string): string {
		const pairs = [...this.valuesByName].map(
			([name, value]) => `${name}=${value}`,
		);
		return (customCookie ? [customCookie, ...pairs] : pairs).join("; ");
	}
}
