import { describe, expect, it } from "vitest";
import { createBasicAuthenticator } from "../../src/http/authenticator";
import {
	createMemoryClient,
	FALLBACK_URL,
	PRIMARY_URL,
} from "../support/memory-client";
import { dropConnection } from "../support/memory-transport";

const ITEMS = { path: "/items" };

describe("request headers", () => {
	it("include the custom headers on every request", async () => {
		const { http, requests } = createMemoryClient({
			connection: { headers: [{ key: " X-Proxy-Token ", value: " token " }] },
		});

		await http.read(ITEMS);

		expect(requests.map(({ headers }) => headers["x-proxy-token"])).toEqual([
			"token",
			"token",
		]);
	});

	it("carry a pasted key without its trailing newline", async () => {
		const { http, requests } = createMemoryClient({
			credentials: { authType: "apiKey", apiKey: "pasted\n" },
		});

		await http.read(ITEMS);

		expect(requests.at(-1)?.headers["x-api-key"]).toBe("pasted");
	});

	it("carry a login from the URL as Basic authentication, to that host only", async () => {
		const primaryUrl = PRIMARY_URL.replace("://", "://user:p%40ss@");
		const { selector, routes, requests } = createMemoryClient({
			connection: { primaryUrl },
		});
		routes[PRIMARY_URL] = dropConnection;

		await selector.selectHost();

		expect(
			requests.map(({ url, headers }) => [url, headers.authorization]),
		).toEqual([
			[`${PRIMARY_URL}/status`, `Basic ${btoa("user:p@ss")}`],
			[`${FALLBACK_URL}/status`, undefined],
		]);
	});

	it("conflict when a custom header and the credential both need Authorization", async () => {
		const { http } = createMemoryClient({
			connection: {
				headers: [{ key: "Authorization", value: "Bearer token" }],
			},
			credentials: {
				authType: "basic",
				username: "user",
				password: "password",
			},
			createAuthenticator: createBasicAuthenticator,
		});

		await expect(http.read(ITEMS)).rejects.toMatchObject({
			reason: "headerConflict",
		});
	});
});

describe("the self-signed toggle", () => {
	it("does not relax verification of the public host", async () => {
		const { selector, requests } = createMemoryClient({
			connection: {
				primaryUrl: "https://nas.example.test",
				allowSelfSigned: true,
			},
		});

		await selector.selectHost();

		expect(
			requests.map(({ url, allowSelfSigned }) => [url, allowSelfSigned]),
		).toEqual([
			["https://nas.example.test/status", true],
			[`${FALLBACK_URL}/status`, false],
		]);
	});
});
