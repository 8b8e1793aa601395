import { describe, expect, it } from "vitest";
import { CELLULAR_NETWORK } from "../../../../test/support/test-client";
import type { ClientConnection } from "../../src/http/host-config";
import {
	createMemoryClient,
	FALLBACK_URL,
	PRIMARY_URL,
	respondAsPrimary,
} from "../support/memory-client";
import {
	dropConnection,
	redirectTo,
	respondWith,
} from "../support/memory-transport";

function createCellularClient(connection?: Partial<ClientConnection>) {
	return createMemoryClient({
		network: CELLULAR_NETWORK,
		connection: { fallbackUrl: undefined, ...connection },
	});
}

describe("the identity request", () => {
	it("precedes the status call off a listed SSID", async () => {
		const { selector, listUrls } = createCellularClient();

		await selector.selectHost();

		expect(listUrls()).toEqual([
			`${PRIMARY_URL}/identity`,
			`${PRIMARY_URL}/status`,
		]);
	});

	it("carries no key, custom header, proxy login or cookie", async () => {
		const { selector, routes, findRequests } = createCellularClient({
			headers: [{ key: "X-Proxy-Token", value: "token" }],
			proxyLogins: { primary: { username: "user", password: "password" } },
		});
		routes[`${PRIMARY_URL}/status`] = respondWith(
			200,
			{ version: "1" },
			{ "set-cookie": "SID=1" },
		);

		await selector.selectHost();
		await selector.selectHost();

		expect(findRequests("/identity")[1]?.headers).toEqual({
			accept: "application/json",
		});
	});

	it("keeps the key from an unrelated device at the address", async () => {
		const { selector, routes, listUrls } = createCellularClient();
		routes[PRIMARY_URL] = respondWith(200, "<html>Router</html>");

		await expect(selector.selectHost()).rejects.toMatchObject({
			reason: "identityMismatch",
		});

		expect(listUrls()).toEqual([`${PRIMARY_URL}/identity`]);
	});

	it("takes a redirect to another host for an unrelated device", async () => {
		const { selector, routes } = createCellularClient();
		routes[PRIMARY_URL] = redirectTo("https://portal.example.test");

		await expect(selector.selectHost()).rejects.toMatchObject({
			reason: "identityMismatch",
		});
	});

	it.each([429, 502])("reports a %i by its status", async (status) => {
		const { selector, routes } = createCellularClient();
		routes[PRIMARY_URL] = respondWith(status);

		await expect(selector.selectHost()).rejects.toMatchObject({
			code: "http",
			status,
		});
	});

	it("does not let an unrelated device hide the failure of the first choice", async () => {
		const { selector, routes } = createCellularClient({
			fallbackUrl: FALLBACK_URL,
		});
		routes[FALLBACK_URL] = dropConnection;
		routes[PRIMARY_URL] = respondWith(200, "<html>Router</html>");

		await expect(selector.selectHost()).rejects.toMatchObject({
			code: "unreachable",
		});
	});

	it("admits a private address that a VPN reaches on cellular", async () => {
		const primaryUrl = "http://192.168.1.10:8989";
		const { selector, routes } = createCellularClient({ primaryUrl });
		routes[primaryUrl] = respondAsPrimary;

		expect(await selector.selectHost()).toMatchObject({ host: "primary" });
	});

	it.each([
		[
			"when the SSID cannot be read",
			() => createMemoryClient({ network: { ssid: null, canReadSsid: false } }),
		],
		[
			"to a host with a self-signed certificate",
			() =>
				createCellularClient({
					primaryUrl: FALLBACK_URL,
					allowSelfSigned: true,
				}),
		],
	])("is sent %s", async (_description, createClient) => {
		const { selector, findRequests } = createClient();

		await selector.selectHost();

		expect(findRequests("/identity")).toHaveLength(1);
	});

	it.each([
		["on a listed SSID", () => createMemoryClient()],
		[
			"for a host with verified TLS",
			() => createCellularClient({ primaryUrl: FALLBACK_URL }),
		],
		[
			"for an exempt host",
			() => createCellularClient({ identityExemptHosts: ["primary"] }),
		],
	])("is skipped %s", async (_description, createClient) => {
		const { selector, findRequests } = createClient();

		await selector.selectHost();

		expect(findRequests("/identity")).toEqual([]);
	});
});
