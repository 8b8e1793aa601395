import { describe, expect, it } from "vitest";
import {
	appendQuery,
	encodeBasicAuthorization,
	encodeComponent,
	encodeMultipart,
	encodeQuery,
	type RequestBody,
} from "../../src/http/encoding";

function readParts({ contentType, content }: RequestBody): string[] {
	const [, boundary] = contentType.split("boundary=");
	return Buffer.from(content)
		.toString("latin1")
		.split(`--${boundary}`)
		.slice(1, -1);
}

describe("encodeComponent", () => {
	it("leaves only unreserved characters", () => {
		const text = `"a" & 'b' + $(c) * / ? ! ü 🎬`;

		const encodedText = encodeComponent(text);

		expect(encodedText).toMatch(/^[\w%.~-]+$/);
		expect(decodeURIComponent(encodedText)).toBe(text);
	});

	it("replaces half of a surrogate pair instead of throwing", () => {
		expect(encodeComponent("🎬".slice(0, 1))).toBe("%EF%BF%BD");
	});
});

describe("encodeQuery", () => {
	it("repeats the parameter for an array", () => {
		expect(encodeQuery({ id: [1, 2] })).toBe("id=1&id=2");
	});

	it("omits only undefined values", () => {
		expect(encodeQuery({ a: undefined, b: 0, c: false, d: "" })).toBe(
			"b=0&c=false&d=",
		);
	});
});

describe("appendQuery", () => {
	it.each([
		["/items", {}, "/items"],
		["/items", { a: 1 }, "/items?a=1"],
		["/items?b=2", { a: 1 }, "/items?b=2&a=1"],
	])("joins %s and %o", (path, query, expectedPath) => {
		expect(appendQuery(path, query)).toBe(expectedPath);
	});
});

describe("encodeBasicAuthorization", () => {
	it.each(["", "a", "ab", "p:@ss", "pässwörd🔑"])(
		'encodes the password "%s" as UTF-8',
		(password) => {
			expect(encodeBasicAuthorization("user", password)).toBe(
				`Basic ${Buffer.from(`user:${password}`).toString("base64")}`,
			);
		},
	);
});

describe("encodeMultipart", () => {
	it("writes one part for each defined field", () => {
		const parts = readParts(
			encodeMultipart({ category: "movies", path: undefined }),
		);

		expect(parts).toEqual([
			'\r\nContent-Disposition: form-data; name="category"\r\n\r\nmovies\r\n',
		]);
	});

	it("keeps a file's bytes", () => {
		const [part] = readParts(
			encodeMultipart({
				file: { name: "a.torrent", bytes: Uint8Array.of(0, 128, 255) },
			}),
		);

		expect(part).toContain("\r\n\r\n\x00\x80\xff\r\n");
	});

	it("keeps a file name inside its quotes", () => {
		const [part] = readParts(
			encodeMultipart({
				file: { name: 'a"\r\n.torrent', bytes: Uint8Array.of(0) },
			}),
		);

		expect(part).toContain('filename="a___.torrent"');
	});
});
