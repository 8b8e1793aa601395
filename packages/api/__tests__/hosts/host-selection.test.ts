import { describe, expect, it, vi } from "vitest";
import {
	CELLULAR_NETWORK,
	HOME_NETWORK,
} from "../../../../test/support/test-client";
import {
	createMemoryClient,
	FALLBACK_URL,
	PRIMARY_URL,
	respondAsFallback,
	respondAsPrimary,
} from "../support/memory-client";
import {
	advanceUntilSettled,
	dropConnection,
	installFakeTimers,
	type Responder,
	respondAfter,
	respondWith,
	withholdResponse,
} from "../support/memory-transport";

installFakeTimers();

function createClientWithHosts(primary: Responder, fallback: Responder) {
	const client = createMemoryClient();
	client.routes[PRIMARY_URL] = primary;
	client.routes[FALLBACK_URL] = fallback;
	return client;
}

describe("probing", () => {
	it("does not probe the second host when the first answers within 300 ms", async () => {
		const { selector, listUrls } = createClientWithHosts(
			respondAfter(299, respondAsPrimary),
			respondAsFallback,
		);

		await advanceUntilSettled(selector.selectHost());
		await vi.runAllTimersAsync();

		expect(listUrls()).toEqual([`${PRIMARY_URL}/status`]);
	});

	it.each([
		["at once when the first fails", dropConnection, 0],
		["after 300 ms when the first hangs", withholdResponse, 300],
	])(
		"selects the second host %s",
		async (_description, primary, expectedMs) => {
			const { selector } = createClientWithHosts(primary, respondAsFallback);
			const startTime = Date.now();

			const selection = await advanceUntilSettled(selector.selectHost());

			expect(selection).toMatchObject({
				host: "fallback",
				selectedAt: startTime + expectedMs,
			});
		},
	);

	it("selects a slow first host that still answers before the second", async () => {
		const { selector } = createClientWithHosts(
			respondAfter(3_900, respondAsPrimary),
			withholdResponse,
		);

		expect(await advanceUntilSettled(selector.selectHost())).toMatchObject({
			host: "primary",
		});
	});

	it("aborts the losing probe", async () => {
		const { selector, findRequests } = createClientWithHosts(
			withholdResponse,
			respondAsFallback,
		);

		await advanceUntilSettled(selector.selectHost());

		expect(findRequests(PRIMARY_URL)[0]?.signal.aborted).toBe(true);
	});

	it("leaves no timer after a selection", async () => {
		await createMemoryClient().selector.selectHost();

		expect(vi.getTimerCount()).toBe(0);
	});

	it("gives each probe 4 s", async () => {
		const { selector } = createClientWithHosts(
			withholdResponse,
			withholdResponse,
		);
		const startTime = Date.now();

		await expect(
			advanceUntilSettled(selector.selectHost()),
		).rejects.toMatchObject({ code: "timeout" });

		expect(Date.now() - startTime).toBe(4_300);
	});

	it("shares one selection between concurrent calls", async () => {
		const { http, findRequests } = createMemoryClient();

		await Promise.all([
			http.read({ path: "/a" }),
			http.read({ path: "/b" }),
			http.write({ path: "/c" }),
		]);

		expect(findRequests("/status")).toHaveLength(1);
	});

	it("selects the second host when the first rejects the key", async () => {
		const { selector } = createClientWithHosts(
			respondWith(401),
			respondAsFallback,
		);

		expect(await selector.selectHost()).toMatchObject({ host: "fallback" });
	});

	it("reports a rejection in preference to an unreachable host", async () => {
		const { selector } = createClientWithHosts(
			dropConnection,
			respondWith(401),
		);

		await expect(selector.selectHost()).rejects.toMatchObject({
			code: "authentication",
		});
	});
});

describe("network state", () => {
	it("is read again for each selection", async () => {
		const { selector, device } = createMemoryClient({
			network: CELLULAR_NETWORK,
		});
		await selector.selectHost();
		device.network = HOME_NETWORK;

		expect(await selector.selectHost()).toMatchObject({ host: "primary" });
	});

	it("counts as an unreadable SSID when reading it fails", async () => {
		const { selector } = createMemoryClient({
			getNetworkState: () => Promise.reject(new Error("Native failure")),
		});

		expect(await selector.selectHost()).toMatchObject({ host: "primary" });
	});
});

describe("recheck of the first choice", () => {
	it.each([
		["fallback", 59_000],
		["primary", 60_000],
	])(
		"is on the %s host %i ms after the first choice returns",
		async (activeHost, elapsedMs) => {
			const { http, selector, routes, device } = createClientWithHosts(
				dropConnection,
				respondAsFallback,
			);
			await selector.selectHost();
			routes[PRIMARY_URL] = respondAsPrimary;
			await vi.advanceTimersByTimeAsync(elapsedMs);

			await advanceUntilSettled(http.read({ path: "/items" }));

			expect(device.health.activeHost).toBe(activeHost);
		},
	);

	it("does not delay the read that starts it", async () => {
		const { http, selector } = createClientWithHosts(
			withholdResponse,
			respondAsFallback,
		);
		await advanceUntilSettled(selector.selectHost());
		await vi.advanceTimersByTimeAsync(60_000);
		const startTime = Date.now();

		await advanceUntilSettled(http.read({ path: "/items" }));

		expect(Date.now()).toBe(startTime);
	});

	it("does not run while on the first choice", async () => {
		const { http, selector, findRequests } = createMemoryClient();
		await selector.selectHost();
		await vi.advanceTimersByTimeAsync(120_000);

		await advanceUntilSettled(http.read({ path: "/items" }));

		expect(findRequests("/status")).toHaveLength(1);
	});
});

describe("connection health", () => {
	it("keeps the time of the first failure while both hosts stay down", async () => {
		const { selector, device } = createClientWithHosts(
			dropConnection,
			dropConnection,
		);
		const offlineSince = Date.now();

		selector.selectHostInBackground();
		await vi.advanceTimersByTimeAsync(5_000);
		await expect(selector.selectHost()).rejects.toThrow();

		expect(device.health).toMatchObject({
			activeHost: "none",
			offlineSince,
			lastError: { code: "unreachable" },
		});
	});

	it("clears the failure when a host answers the next call", async () => {
		const { http, selector, routes, device } = createClientWithHosts(
			dropConnection,
			dropConnection,
		);
		await expect(selector.selectHost()).rejects.toThrow();
		routes[PRIMARY_URL] = respondAsPrimary;

		await http.read({ path: "/items" });

		expect(device.health).toMatchObject({
			activeHost: "primary",
			offlineSince: undefined,
			lastError: undefined,
		});
	});
});
