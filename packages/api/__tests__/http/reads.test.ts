import { describe, expect, it, vi } from "vitest";
import {
	LIBRARY_TIMEOUT_MS,
	RELEASE_SEARCH_TIMEOUT_MS,
} from "../../src/http/service-request";
import {
	createMemoryClient,
	FALLBACK_URL,
	PRIMARY_URL,
	respondAsPrimary,
} from "../support/memory-client";
import {
	advanceUntilSettled,
	dropConnection,
	installFakeTimers,
	redirectTo,
	respondAfter,
	respondInSequence,
	respondWith,
	withholdResponse,
} from "../support/memory-transport";

const ITEMS = { path: "/items" };
const ITEMS_URL = `${PRIMARY_URL}/items`;

installFakeTimers();

async function createConnectedClient() {
	const client = createMemoryClient();
	await client.selector.selectHost();
	return client;
}

describe("a failed read", () => {
	it.each([
		["a dropped connection", dropConnection],
		["a gateway error", respondWith(502)],
		["a rejected key", respondWith(401)],
		["a redirect to another host", redirectTo("https://login.example.test")],
		[
			"a sign-in page",
			respondWith(200, "<html>", { "content-type": "text/html" }),
		],
	])(
		"is retried on the other host after %s",
		async (_description, responder) => {
			const { http, routes } = await createConnectedClient();
			routes[PRIMARY_URL] = responder;

			const response = await http.read(ITEMS);

			expect(response.getJson()).toEqual({ version: "fallback" });
		},
	);

	it("is retried on the same host after one dropped connection", async () => {
		const { http, routes } = await createConnectedClient();
		routes[ITEMS_URL] = respondInSequence(dropConnection, respondAsPrimary);

		expect((await http.read(ITEMS)).getJson()).toEqual({ version: "primary" });
	});

	it("is retried at most once", async () => {
		const { http, routes, findRequests } = await createConnectedClient();
		routes[ITEMS_URL] = dropConnection;

		await expect(http.read(ITEMS)).rejects.toMatchObject({
			code: "unreachable",
		});

		expect(findRequests("/items")).toHaveLength(2);
	});

	it("is not retried after an error of the service itself", async () => {
		const { http, routes, findRequests } = await createConnectedClient();
		routes[ITEMS_URL] = respondWith(500);

		await expect(http.read(ITEMS)).rejects.toMatchObject({
			code: "http",
			status: 500,
		});

		expect(findRequests("/items")).toHaveLength(1);
	});
});

describe("a read without headers after 4 s", () => {
	it("moves to the other host when that host wins the selection", async () => {
		const { http, routes } = await createConnectedClient();
		routes[PRIMARY_URL] = withholdResponse;
		const startTime = Date.now();

		const response = await advanceUntilSettled(http.read(ITEMS));

		expect(response.getJson()).toEqual({ version: "fallback" });
		expect(Date.now() - startTime).toBe(4_300);
	});

	it("continues when its own host wins the selection", async () => {
		const { http, routes, listUrls } = createMemoryClient();
		routes[ITEMS_URL] = respondAfter(10_000, respondAsPrimary);

		await advanceUntilSettled(http.read(ITEMS));

		expect(listUrls()).toEqual([
			`${PRIMARY_URL}/status`,
			ITEMS_URL,
			`${PRIMARY_URL}/status`,
		]);
	});

	it("starts no selection when it has its own timeout", async () => {
		const { http, routes, findRequests } = createMemoryClient();
		routes[ITEMS_URL] = respondAfter(70_000, respondAsPrimary);

		await advanceUntilSettled(
			http.read({ ...ITEMS, timeoutMs: LIBRARY_TIMEOUT_MS }),
		);

		expect(findRequests("/status")).toHaveLength(1);
	});
});

describe("a read", () => {
	it("starts no selection while only its body is slow", async () => {
		const { http, routes, findRequests } = createMemoryClient();
		routes[ITEMS_URL] = (request) => {
			request.onHeaders?.();
			return respondAfter(10_000, respondAsPrimary)(request);
		};

		await advanceUntilSettled(http.read(ITEMS));

		expect(findRequests("/status")).toHaveLength(1);
	});

	it.each([
		[15_000, undefined],
		[120_000, LIBRARY_TIMEOUT_MS],
		[180_000, RELEASE_SEARCH_TIMEOUT_MS],
	])("times out after %i ms", async (expectedMs, timeoutMs) => {
		const { http, routes } = createMemoryClient();
		routes[ITEMS_URL] = withholdResponse;
		const startTime = Date.now();

		await expect(
			advanceUntilSettled(http.read({ ...ITEMS, timeoutMs })),
		).rejects.toMatchObject({ code: "timeout" });

		expect(Date.now() - startTime).toBe(expectedMs);
	});

	it("ends without a retry when its signal aborts", async () => {
		const { http, routes, findRequests } = createMemoryClient();
		routes[ITEMS_URL] = withholdResponse;
		const controller = new AbortController();
		const read = http.read({ ...ITEMS, signal: controller.signal });
		await vi.advanceTimersByTimeAsync(0);

		controller.abort();
		await expect(read).rejects.toThrow("aborted");
		await vi.runAllTimersAsync();

		expect(findRequests("/items").map(({ signal }) => signal.aborted)).toEqual([
			true,
		]);
		expect(findRequests(FALLBACK_URL)).toEqual([]);
	});

	it("returns a status that the caller accepts", async () => {
		const { http, routes } = createMemoryClient();
		routes[ITEMS_URL] = respondWith(404);

		expect(
			await http.read({ ...ITEMS, acceptedStatuses: [404] }),
		).toMatchObject({ status: 404 });
	});
});
