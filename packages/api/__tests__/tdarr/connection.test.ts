import { describe, expect, it } from "vitest";
import { connectToTdarr } from "../../../../test/support/server-clients";
import {
	CELLULAR_NETWORK,
	createTestClient,
} from "../../../../test/support/test-client";

describe("Tdarr connection", () => {
	it("keeps the leading zeros of the version", async () => {
		const { client } = await connectToTdarr();

		expect(await client.getStatus()).toEqual({ version: "3.14.00" });
	});

	it("identifies the server without a key", async () => {
		const { server } = await connectToTdarr();

		await createTestClient(server, {
			getNetworkState: async () => CELLULAR_NETWORK,
		}).getStatus();

		expect(server.requests[0]?.headers).not.toHaveProperty("x-api-key");
	});

	it("rejects a wrong key, although the status route accepts it", async () => {
		const { server } = await connectToTdarr();
		const client = createTestClient(server, {
			credentials: { authType: "apiKey", apiKey: "wrong" },
		});

		await expect(client.getStatus()).rejects.toMatchObject({
			code: "authentication",
		});
	});

	it("maps a 403 about the key to an authentication error", async () => {
		const { client, server } = await connectToTdarr();
		server.intercept((request, response, next) =>
			request.path.endsWith("/get-nodes")
				? response.status(403).send("Invalid API key")
				: next(),
		);

		await expect(client.getStatus()).rejects.toMatchObject({
			code: "authentication",
		});
	});

	it("needs no key when authentication is off", async () => {
		const { server } = await connectToTdarr();
		server.state.isAuthenticationEnabled = false;
		const client = createTestClient(server, {
			credentials: { authType: "apiKey", apiKey: "" },
		});

		expect(await client.getStatus()).toEqual({ version: server.state.version });
	});
});
