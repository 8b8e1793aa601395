import { describe, expect, it, vi } from "vitest";
import { CELLULAR_NETWORK } from "../../../../test/support/test-client";
import {
	createMemoryClient,
	FALLBACK_URL,
	PRIMARY_URL,
	respondAsPrimary,
} from "../support/memory-client";
import {
	advanceUntilSettled,
	installFakeTimers,
	respondAfter,
	withholdResponse,
} from "../support/memory-transport";

installFakeTimers();

/** Lets pending calls reach the transport, and then changes the network. */
async function switchToCellular({
	device,
	selector,
}: ReturnType<typeof createMemoryClient>): Promise<void> {
	await vi.advanceTimersByTimeAsync(0);
	device.network = CELLULAR_NETWORK;
	selector.handleNetworkChange();
}

describe("a network change", () => {
	it("discards the active host", async () => {
		const client = createMemoryClient();
		await client.selector.selectHost();

		await switchToCellular(client);
		await client.http.read({ path: "/items" });

		expect(client.listUrls("/items")).toEqual([`${FALLBACK_URL}/items`]);
	});

	it("discards a probe in flight", async () => {
		const client = createMemoryClient();
		client.routes[PRIMARY_URL] = respondAfter(100, respondAsPrimary);
		const selection = client.selector.selectHost();

		await switchToCellular(client);
		await vi.runAllTimersAsync();

		expect(await selection).toMatchObject({ host: "fallback" });
		expect(client.device.health.activeHost).toBe("fallback");
	});

	it("aborts a read in flight and restarts it on the new host", async () => {
		const client = createMemoryClient();
		client.routes[`${PRIMARY_URL}/items`] = withholdResponse;
		const read = client.http.read({ path: "/items" });

		await switchToCellular(client);

		expect((await read).getJson()).toEqual({ version: "fallback" });
		expect(client.findRequests(`${PRIMARY_URL}/items`)[0]?.signal.aborted).toBe(
			true,
		);
	});

	it("neither aborts nor repeats a write in flight", async () => {
		const client = createMemoryClient();
		client.routes[`${PRIMARY_URL}/items`] = respondAfter(
			1_000,
			respondAsPrimary,
		);
		const write = client.http.write({ path: "/items" });

		await switchToCellular(client);
		await advanceUntilSettled(write);

		expect(client.listUrls("/items")).toEqual([`${PRIMARY_URL}/items`]);
	});
});
