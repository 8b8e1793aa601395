import { describe, expect, it } from "vitest";
import { encodeJson } from "../../src/http/encoding";
import {
	createMemoryClient,
	PRIMARY_URL,
	respondAsPrimary,
} from "../support/memory-client";
import { redirectTo, respondWith } from "../support/memory-transport";

const ITEMS = { path: "/items" };
const ITEMS_URL = `${PRIMARY_URL}/items`;
const HTTPS_URL = "https://nas.example.test";

describe("a redirect", () => {
	it.each([301, 302, 307, 308])(
		"with status %i keeps the method, body and key",
		async (status) => {
			const { http, routes, requests, apiKey } = createMemoryClient();
			routes[ITEMS_URL] = redirectTo("/sonarr/items", status);
			const body = encodeJson({ name: "Search" });

			await http.write({ ...ITEMS, body });

			expect(requests.at(-1)).toMatchObject({
				url: `${PRIMARY_URL}/sonarr/items`,
				method: "POST",
				body: body.content,
				headers: { "x-api-key": apiKey },
			});
		},
	);

	it("that sets a cookie is followed with that cookie", async () => {
		const { http, routes, requests } = createMemoryClient();
		routes[ITEMS_URL] = respondWith(302, "", {
			location: "/items/",
			"set-cookie": "proxy=1",
		});

		await http.read(ITEMS);

		expect(requests.at(-1)?.headers.cookie).toBe("proxy=1");
	});

	it("that adds a base path is skipped by later requests", async () => {
		const { http, routes, listUrls } = createMemoryClient();
		routes[`${PRIMARY_URL}/status`] = redirectTo("/sonarr/status");

		await http.read(ITEMS);

		expect(listUrls("/items")).toEqual([`${PRIMARY_URL}/sonarr/items`]);
	});

	it("to another path leaves the base URL unchanged", async () => {
		const { http, routes, listUrls } = createMemoryClient();
		routes[`${PRIMARY_URL}/status`] = redirectTo("/v2/about");

		await http.read(ITEMS);

		expect(listUrls("/items")).toEqual([ITEMS_URL]);
	});

	it("from HTTP to HTTPS on the same host name is followed", async () => {
		const { http, routes, requests } = createMemoryClient();
		routes[ITEMS_URL] = redirectTo(`${HTTPS_URL}/items`, 301);
		routes[HTTPS_URL] = respondAsPrimary;

		await http.read(ITEMS);

		expect(requests.at(-1)?.url).toBe(`${HTTPS_URL}/items`);
	});

	it.each([
		["another host", PRIMARY_URL, "https://login.example.test/target"],
		[
			"another host without a scheme",
			PRIMARY_URL,
			"//login.example.test/target",
		],
		["a subdomain", PRIMARY_URL, "https://login.nas.example.test/target"],
		["another port", PRIMARY_URL, "http://nas.example.test:9000/target"],
		["another HTTPS port", HTTPS_URL, `${HTTPS_URL}:9443/target`],
		["HTTP from HTTPS", HTTPS_URL, "http://nas.example.test/target"],
		["an invalid URL", PRIMARY_URL, "http://[/target"],
	])("to %s is not followed", async (_description, primaryUrl, location) => {
		const { http, routes, findRequests } = createMemoryClient({
			connection: { primaryUrl, fallbackUrl: undefined },
		});
		routes[primaryUrl] = redirectTo(location);

		await expect(http.read(ITEMS)).rejects.toMatchObject({ code: "redirect" });

		expect(findRequests("/target")).toEqual([]);
	});

	it.each([
		["that loops", redirectTo("/items")],
		["without a location", respondWith(302)],
	])("%s fails", async (_description, responder) => {
		const { http, routes } = createMemoryClient();
		routes[ITEMS_URL] = responder;

		await expect(http.read(ITEMS)).rejects.toMatchObject({ code: "redirect" });
	});
});
