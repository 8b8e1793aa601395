import { describe, expect, it } from "vitest";
import {
	connectToUnraid,
	getGraphqlDocuments,
} from "../../../../test/support/server-clients";
import {
	CELLULAR_NETWORK,
	createTestClient,
} from "../../../../test/support/test-client";

const ON_CELLULAR = { getNetworkState: async () => CELLULAR_NETWORK };

describe("Unraid connection", () => {
	it.each(["4.37.19+2729019e", "4.12.0"])(
		"reports the OS version on API %s",
		async (apiVersion) => {
			const { client, server } = await connectToUnraid(apiVersion);

			expect(await client.getStatus()).toEqual({
				version: server.state.osVersion,
			});
		},
	);

	it("maps UNAUTHENTICATED in an HTTP 200 to an authentication error", async () => {
		const { server } = await connectToUnraid();
		const client = createTestClient(server, {
			credentials: { authType: "apiKey", apiKey: "wrong" },
		});

		await expect(client.getStatus()).rejects.toMatchObject({
			code: "authentication",
			status: 200,
		});
	});

	it("identifies the server by its rejection of a request without a key", async () => {
		const { server } = await connectToUnraid();

		await createTestClient(server, ON_CELLULAR).getStatus();

		expect(server.requests[0]?.headers).not.toHaveProperty("x-api-key");
	});

	it("does not identify another GraphQL server as Unraid", async () => {
		const { server } = await connectToUnraid();
		server.intercept((_request, response) => {
			response.status(400).json({
				errors: [{ extensions: { code: "GRAPHQL_VALIDATION_FAILED" } }],
			});
		});

		await expect(
			createTestClient(server, ON_CELLULAR).getStatus(),
		).rejects.toMatchObject({ reason: "identityMismatch" });
	});

	it("keeps the document across a 302", async () => {
		const { client, server } = await connectToUnraid();
		server.intercept((request, response, next) =>
			request.query.moved ? next() : response.redirect(302, "/graphql?moved=1"),
		);

		expect(await client.getStatus()).toEqual({
			version: server.state.osVersion,
		});
	});

	it("reports a command from a read-only key as forbidden", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.canMutate = false;

		await expect(nas.startParityCheck()).rejects.toMatchObject({
			code: "rejected",
			reason: "forbidden",
		});
	});

	it.each(["listShares", "startParityCheck"] as const)(
		"rejects a 200 without data in %s",
		async (method) => {
			const { client, nas, server } = await connectToUnraid();
			await client.getStatus();
			server.intercept((_request, response) => {
				response.json({});
			});

			await expect(nas[method]()).rejects.toMatchObject({
				code: "unexpectedResponse",
			});
		},
	);

	it("uses partial data that accompanies an error", async () => {
		const { client, nas, server } = await connectToUnraid();
		await client.getStatus();
		server.intercept((_request, response) => {
			response.json({
				errors: [{ message: "BigInt cannot represent NaN" }],
				data: { shares: [{ name: "media", used: null }] },
			});
		});

		expect((await nas.listShares()).items).toEqual([
			{ id: "media", name: "media" },
		]);
	});

	it("reads the API version once for later calls", async () => {
		const { nas, server } = await connectToUnraid();
		await nas.listDisks();
		server.requests.length = 0;

		await nas.listDisks();

		expect(server.requests).toHaveLength(1);
	});

	it("reads the API version again after a probe", async () => {
		const { client, nas, server } = await connectToUnraid("4.20.0");
		await nas.listDisks();
		server.state.apiVersion = "4.21.0";

		await client.getStatus();
		await nas.listDisks();

		expect(getGraphqlDocuments(server.requests).at(-1)).toContain("isSpinning");
	});
});
