import { describe, expect, it } from "vitest";
import { CookieJar } from "../../src/http/cookie-jar";

function createJar(...setCookieHeaders: (string | undefined)[]): CookieJar {
	const jar = new CookieJar();
	for (const header of setCookieHeaders) {
		jar.storeCookies(header);
	}
	return jar;
}

describe("CookieJar", () => {
	it("splits joined headers although a date contains a comma", () => {
		const jar = createJar(
			"a=1; Expires=Fri, 01 Jan 2100 00:00:00 GMT; Path=/, b=2; HttpOnly",
		);

		expect(jar.getHeader()).toBe("a=1; b=2");
	});

	it("returns a value exactly as it was set", () => {
		expect(createJar("SID=s%3Aa+b/c==").getHeader()).toBe("SID=s%3Aa+b/c==");
	});

	it("replaces a cookie of the same name", () => {
		expect(createJar("SID=1", undefined, "SID=2").getHeader()).toBe("SID=2");
	});

	it.each([
		"SID=",
		"SID=deleted; Max-Age=0",
		"SID=deleted; Expires=Thu, 01 Jan 1970 00:00:01 GMT",
	])('removes a cookie on "%s"', (header) => {
		expect(createJar("SID=1", header).getHeader()).toBe("");
	});

	it("keeps a new cookie from a server whose clock is behind", () => {
		const expiry = new Date(Date.now() - 3_600_000).toUTCString();

		expect(createJar(`SID=1; Expires=${expiry}`).getHeader()).toBe("SID=1");
	});

	it("keeps a custom Cookie header next to the stored cookies", () => {
		expect(createJar("SID=1").getHeader("proxy=a")).toBe("proxy=a; SID=1");
	});
});
