import { createCredentials } from "@palmrack/models";
import { CELLULAR_NETWORK } from "@palmrack/test/support/test-client";
import { generateLogin } from "@palmrack/test/support/test-server";
import { describe, expect, it } from "vitest";
import {
	createStandInClient,
	FALLBACK_HOSTNAME,
	PRIMARY_HOSTNAME,
} from "./stand-in-client";

describe("host keys", () => {
	it("sends no credential to a host with an unknown key", async () => {
		const { client, state } = createStandInClient({
			getTrustedFingerprint: () => undefined,
		});

		await expect(client.getStatus()).rejects.toMatchObject({
			reason: "hostKeyUnknown",
			detail: state.hostKeyFingerprint,
		});

		expect(state.loginHostnames).toEqual([]);
	});

	it.each([
		{ host: "primary", unreachableHostname: FALLBACK_HOSTNAME },
		{ host: "fallback", unreachableHostname: PRIMARY_HOSTNAME },
	])(
		"sends no credential to a $host host with a changed key",
		async ({ unreachableHostname }) => {
			const { client, state } = createStandInClient();
			state.unreachableHostnames = [unreachableHostname];
			state.hostKeyFingerprint = "SHA256:changed";

			await expect(client.getStatus()).rejects.toMatchObject({
				reason: "hostKeyChanged",
			});

			expect(state.loginHostnames).toEqual([]);
		},
	);
});

describe("host selection", () => {
	it("logs in only to the primary host on a listed network", async () => {
		const { client, state } = createStandInClient();

		await client.getStatus();

		expect(state.loginHostnames).toEqual([PRIMARY_HOSTNAME]);
	});

	it("logs in only to the fallback host on cellular", async () => {
		const { client, state } = createStandInClient({
			getNetworkState: async () => CELLULAR_NETWORK,
		});

		await client.getStatus();

		expect(state.loginHostnames).toEqual([FALLBACK_HOSTNAME]);
	});

	it("connects to an IPv6 address without its brackets", async () => {
		const { client, state } = createStandInClient({
			connection: { primaryUrl: "ssh://[fd00::1]:22", lanSsids: [] },
		});

		await client.getStatus();

		expect(state.loginHostnames).toEqual(["fd00::1"]);
	});

	it("shares one login between concurrent calls", async () => {
		const { client, state } = createStandInClient();

		await Promise.all([
			client.compute.listItems(),
			client.files.listDirectory("."),
		]);

		expect(state.loginHostnames).toHaveLength(1);
	});

	it("does not log in after it is disposed", async () => {
		const { client } = createStandInClient();

		await client.dispose();

		await expect(client.getStatus()).rejects.toMatchObject({
			code: "unreachable",
		});
	});
});

describe("health", () => {
	it("reports the fallback host when the primary is down", async () => {
		const { client, state, healthReports } = createStandInClient();
		state.unreachableHostnames = [PRIMARY_HOSTNAME];

		await client.getStatus();

		expect(healthReports.at(-1)?.activeHost).toBe("fallback");
	});

	it("reports no host when both are down", async () => {
		const { client, state, healthReports } = createStandInClient();
		state.unreachableHostnames = [PRIMARY_HOSTNAME, FALLBACK_HOSTNAME];

		await expect(client.getStatus()).rejects.toThrow();

		expect(healthReports.at(-1)).toMatchObject({
			activeHost: "none",
			lastError: { code: "unreachable" },
		});
	});
});

describe("a rejected password", () => {
	async function createRejectedClient() {
		const setup = createStandInClient({
			connection: { primaryUrl: PRIMARY_HOSTNAME, lanSsids: [] },
			credentials: createCredentials("password", generateLogin().secret),
		});
		await expect(setup.client.getStatus()).rejects.toThrow("authentication");
		return setup;
	}

	it("is not sent again automatically", async () => {
		const { client, state } = await createRejectedClient();

		await expect(client.getStatus()).rejects.toThrow("authentication");

		expect(state.loginHostnames).toHaveLength(1);
	});

	it("is sent again after the user retries", async () => {
		const { client, state } = await createRejectedClient();

		client.unblockLogins();
		await expect(client.getStatus()).rejects.toThrow("authentication");

		expect(state.loginHostnames).toHaveLength(2);
	});
});
