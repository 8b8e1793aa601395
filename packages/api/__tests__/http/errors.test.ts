import * as v from "valibot";
import { describe, expect, it } from "vitest";
import { lenient, parseRows } from "../../src/http/service-response";
import { createMemoryClient, PRIMARY_URL } from "../support/memory-client";
import { type Responder, respondWith } from "../support/memory-transport";

const HTML_TYPE = { "content-type": "text/html; charset=utf-8" };

function readResponse(
	responder: Responder,
	options?: Parameters<typeof createMemoryClient>[0],
) {
	const { http, routes } = createMemoryClient(options);
	routes[`${PRIMARY_URL}/items`] = responder;
	return http.read({ path: "/items" });
}

describe("an error response", () => {
	it("with status 401 is an authentication error", async () => {
		await expect(readResponse(respondWith(401))).rejects.toMatchObject({
			code: "authentication",
		});
	});

	it("with a Basic challenge asks for the proxy's login", async () => {
		await expect(
			readResponse(
				respondWith(401, "", { "www-authenticate": 'Basic realm="proxy"' }),
			),
		).rejects.toMatchObject({ code: "authentication", reason: "proxyLogin" });
	});

	it.each([
		["a message field", { message: "Disk full", description: "Stack trace" }],
		[
			"a validation array",
			[{ errorMessage: "Disk" }, { errorMessage: "full" }],
		],
		["a JSON string", '"Disk full"'],
		["plain text", "Disk full\n"],
		[
			"an HTML title",
			"<html><title>Disk full</title><body>Details</body></html>",
		],
	])("quotes %s", async (_description, body) => {
		await expect(readResponse(respondWith(500, body))).rejects.toMatchObject({
			code: "http",
			status: 500,
			detail: "Disk full",
		});
	});

	it.each([
		"",
		'{"code":7}',
		'{"truncated":',
		'[{"truncated":',
		"<p>No title</p>",
	])("quotes nothing from the body %j", async (body) => {
		await expect(readResponse(respondWith(500, body))).rejects.toMatchObject({
			status: 500,
			detail: undefined,
		});
	});

	it("quotes at most 300 characters", async () => {
		await expect(
			readResponse(respondWith(500, "a".repeat(5_000))),
		).rejects.toMatchObject({ detail: "a".repeat(300) });
	});
});

describe("a successful response", () => {
	it("that is an HTML page is a sign-in page", async () => {
		await expect(
			readResponse(respondWith(200, "\n<!doctype html>", HTML_TYPE)),
		).rejects.toMatchObject({
			code: "unexpectedResponse",
			reason: "signInPage",
		});
	});

	it("that is plain text labelled as HTML is accepted", async () => {
		expect(
			(await readResponse(respondWith(200, "Ok.", HTML_TYPE))).getText(),
		).toBe("Ok.");
	});

	it("with a malformed body is an unexpected response", async () => {
		const response = await readResponse(respondWith(200, '{"id":'));

		expect(() => response.parse(v.object({}))).toThrow("unexpectedResponse");
	});
});

describe("redaction", () => {
	const options: Parameters<typeof readResponse>[1] = {
		credentials: {
			authType: "password",
			username: "user",
			password: "p&ss wörd",
		},
		connection: {
			headers: [
				{ key: "X-Client-Id", value: "client" },
				{ key: "X-Client-Secret", value: "client-secret" },
				{ key: "X-Token", value: "Bearer proxy-token" },
				{ key: "X-Flag", value: "1" },
			],
		},
	};

	it.each([
		["the password", "p&ss wörd"],
		["the URL-encoded password", "p%26ss%20w%C3%B6rd"],
		["the Basic credential", Buffer.from("user:p&ss wörd").toString("base64")],
		["a bearer token", "proxy-token"],
		["a header value that contains another", "client-secret"],
		["the host", "nas.example.test:8989"],
		["the host name", "nas.example.test"],
	])("removes %s", async (_description, secret) => {
		await expect(
			readResponse(respondWith(400, `Invalid ${secret}.`), options),
		).rejects.toMatchObject({ message: "http: 400: Invalid [hidden]." });
	});

	it.each([
		"https://indexer.example.test/get?apikey=abc",
		"magnet:?xt=urn:btih:abc",
	])("removes the link %s", async (link) => {
		await expect(
			readResponse(respondWith(500, `Cannot open ${link} now`)),
		).rejects.toMatchObject({ detail: "Cannot open [address] now" });
	});

	it("keeps text that equals a short header value", async () => {
		await expect(
			readResponse(respondWith(500, "1 job failed"), options),
		).rejects.toMatchObject({ detail: "1 job failed" });
	});
});

describe("parseRows", () => {
	const rowSchema = v.object({ id: v.number(), size: lenient(v.number()) });

	it("keeps a row whose optional field is absent, null or malformed", () => {
		const list = parseRows(
			[{ id: 1 }, { id: 2, size: null }, { id: 3, size: "a" }],
			rowSchema,
			(row) => row,
		);

		expect(list).toEqual({
			items: [{ id: 1 }, { id: 2 }, { id: 3 }],
			skippedCount: 0,
		});
	});

	it("skips and counts rows without an identity", () => {
		expect(
			parseRows([null, { size: 1 }, { id: 3 }], rowSchema, ({ id }) => id),
		).toEqual({ items: [3], skippedCount: 2 });
	});
});
