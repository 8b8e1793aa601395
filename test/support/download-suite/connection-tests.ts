import { createCredentials, getUsername } from "@palmrack/models";
import { expect, it } from "vitest";
import { CELLULAR_NETWORK, createTestClient } from "../test-client";
import { generateLogin } from "../test-server";
import type { SuiteContext } from "./context";

export function defineConnectionTests(): void {
	it<SuiteContext>("reports its version", async ({ endpoint }) => {
		const status = await createTestClient(endpoint).getStatus();

		expect(status.version).toMatch(/^\d+\.\d+\S*$/);
	});

	it<SuiteContext>("passes the identity check on an unlisted network", async ({
		endpoint,
	}) => {
		const client = createTestClient(endpoint, {
			getNetworkState: async () => CELLULAR_NETWORK,
		});

		await expect(client.getStatus()).resolves.toBeDefined();
	});

	it<SuiteContext>("maps a wrong credential to an authentication error", async ({
		endpoint,
	}) => {
		const credentials = createCredentials(
			endpoint.credentials.authType,
			generateLogin().secret,
			getUsername(endpoint.credentials),
		);

		const status = createTestClient(endpoint, { credentials }).getStatus();

		await expect(status).rejects.toMatchObject({ code: "authentication" });
	});
}
