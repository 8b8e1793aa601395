import { describe, expect, it } from "vitest";
import { startBazarr } from "../../../../test/support/indexer-services";
import {
	CELLULAR_NETWORK,
	createTestClient,
} from "../../../../test/support/test-client";

describe("Bazarr system", () => {
	it("reports its version after the identity request", async () => {
		const { fake } = await startBazarr();
		const client = createTestClient(fake, {
			getNetworkState: async () => CELLULAR_NETWORK,
		});

		expect(await client.getStatus()).toEqual({ version: fake.state.version });
	});

	it("maps a wrong key to authentication", async () => {
		const { fake } = await startBazarr();
		const client = createTestClient(fake, {
			credentials: { authType: "apiKey", apiKey: "wrong" },
		});

		await expect(client.getStatus()).rejects.toMatchObject({
			code: "authentication",
		});
	});

	it("reports a host name that is not among its allowed hosts", async () => {
		const { fake, client } = await startBazarr();
		fake.intercept((_request, response) =>
			response.status(400).type("text").send("Bad Request: host not allowed"),
		);

		await expect(client.getStatus()).rejects.toMatchObject({
			reason: "hostNotAllowed",
		});
	});

	it("stays online while its status call blocks", async () => {
		const { fake, client } = await startBazarr();
		fake.state.isStatusBlocked = true;

		expect(await client.getStatus()).toEqual({ version: "" });
	});

	it.each(["/api", "/wanted/series", "/movies/12"])(
		"accepts a pasted address that ends in %s",
		async (path) => {
			const { fake } = await startBazarr();
			const client = createTestClient({ ...fake, url: fake.url + path });

			expect(await client.getStatus()).toEqual({ version: fake.state.version });
		},
	);

	it("marks the providers that are throttled", async () => {
		const { fake, subtitles } = await startBazarr();
		fake.state.providers = ["opensubtitlescom"];

		const { items } = await subtitles.listProviders();

		expect(items).toMatchObject([
			{ name: "OpenSubtitles.com", isThrottled: false },
			{ name: "Gestdown", isThrottled: true },
		]);
	});

	it("names the object of a health issue", async () => {
		const { fake, client } = await startBazarr();
		fake.state.health = [{ object: "/movies", issue: "Not accessible" }];

		const issues = await client.systemHealth?.listIssues();

		expect(issues?.items).toMatchObject([
			{ severity: "warning", message: "/movies: Not accessible" },
		]);
	});
});
