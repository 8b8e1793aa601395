import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PROPERTY_PARAMETERS } from "../../../../test/support/property-parameters";
import { parseServiceUrl, serviceDefinitions } from "../../src";

const definitions = fc.constantFrom(
	...serviceDefinitions.filter(({ protocol }) => protocol === "http"),
);
const hostnames = fc.oneof(
	fc.domain(),
	fc.ipV4(),
	fc.ipV6().map((address) => `[${address}]`),
	fc.constantFrom("nas", "nas.local"),
);
const hosts = fc
	.tuple(hostnames, fc.constantFrom("", ":80", ":443", ":8443", ":8989"))
	.map((parts) => parts.join(""));
const paths = fc
	.array(
		fc.constantFrom(
			"/",
			"/media",
			"/api",
			"/v3",
			"/web",
			"/login",
			"/transmission",
			"/rpc",
			"/émby",
		),
		{ maxLength: 4 },
	)
	.map((segments) => segments.join(""));
const origins = fc
	.tuple(fc.constantFrom("", "http://", "https://"), hosts)
	.map((parts) => parts.join(""));
const passwords = fc.oneof(
	fc.string({ unit: "grapheme" }),
	fc.string({ unit: fc.constantFrom(..."@:/\\?#%1aé"), maxLength: 4 }),
);

describe("parseServiceUrl", () => {
	it("returns a valid URL or undefined for any text", async () => {
		await fc.assert(
			fc.property(
				definitions,
				fc.oneof(fc.string(), fc.string({ unit: "binary" })),
				(definition, text) => {
					const address = parseServiceUrl(text, definition);

					expect(address === undefined || URL.canParse(address.url)).toBe(true);
				},
			),
			PROPERTY_PARAMETERS,
		);
	});

	// The editor shows the first result, and the client parses the saved URL again.
	it("is idempotent", async () => {
		await fc.assert(
			fc.property(definitions, origins, paths, (definition, origin, path) => {
				const url = parseServiceUrl(origin + path, definition)?.url ?? "";

				expect(parseServiceUrl(url, definition)?.url).toBe(url);
			}),
			PROPERTY_PARAMETERS,
		);
	});

	it("ignores whitespace, the origin's case, a query and a fragment", async () => {
		await fc.assert(
			fc.property(definitions, origins, paths, (definition, origin, path) => {
				const address = parseServiceUrl(
					` ${origin.toUpperCase()}${path}?apikey=1#/queue\n`,
					definition,
				);

				expect(address).toEqual(parseServiceUrl(origin + path, definition));
			}),
			PROPERTY_PARAMETERS,
		);
	});

	it("moves a percent-encoded password out of the URL", async () => {
		await fc.assert(
			fc.property(
				definitions,
				hosts,
				passwords,
				(definition, host, password) => {
					const address = parseServiceUrl(
						`https://user:${encodeURIComponent(password)}@${host}`,
						definition,
					);

					expect(address).toEqual({
						url: new URL(`https://${host}`).origin,
						login: { username: "user", password },
					});
				},
			),
			PROPERTY_PARAMETERS,
		);
	});

	it("never reads part of an unencoded password as the address", async () => {
		await fc.assert(
			fc.property(
				definitions,
				hosts,
				passwords,
				(definition, host, password) => {
					// "user:1/@name" is also a valid host, port and path.
					fc.pre(!/[/\\]@/.test(`${password}@`));

					const address = parseServiceUrl(
						`https://user:${password}@${host}`,
						definition,
					);

					expect(address?.url).toBeOneOf([
						undefined,
						new URL(`https://${host}`).origin,
					]);
				},
			),
			PROPERTY_PARAMETERS,
		);
	});
});
