import { getIndexerState } from "@palmrack/models";
import { describe, expect, it } from "vitest";
import { startProwlarr } from "../../../../test/support/indexer-services";

describe("Prowlarr indexers", () => {
	it("derives each indexer's state from the status list", async () => {
		const { indexers } = await startProwlarr();

		const { items } = await indexers.listIndexers();

		expect(items.map((item) => [item.name, getIndexerState(item)])).toEqual([
			["Binary Atlas", "working"],
			["Lantern Tracker", "failing"],
			["Newsharbor", "working"],
			["Open Tide", "working"],
			["Retro Reels", "disabled"],
			["Seedvault", "working"],
		]);
	});

	it("omits the trackers' credentials", async () => {
		const { fake, indexers } = await startProwlarr();

		const json = JSON.stringify(await indexers.listIndexers());

		expect(
			fake.state.indexers.filter(({ passkey }) => json.includes(passkey)),
		).toEqual([]);
	});

	it("skips a row without an id and keeps a row with an unknown privacy", async () => {
		const { fake, client, indexers } = await startProwlarr();
		await client.getStatus();
		fake.intercept((_request, response) =>
			response.json([
				{ name: "No id" },
				{ id: 9, name: "Sparse", privacy: "inviteOnly" },
			]),
		);

		const list = await indexers.listIndexers();

		expect(list).toMatchObject({
			items: [{ id: "9", name: "Sparse" }],
			skippedCount: 1,
		});
	});

	it("disables only the given indexer", async () => {
		const { fake, indexers } = await startProwlarr();

		await indexers.setIndexerEnabled("2", false);

		expect(
			fake.state.indexers.filter(({ enable }) => !enable).map(({ id }) => id),
		).toEqual([2, 6]);
	});

	it("reports a passed test", async () => {
		const { indexers } = await startProwlarr();

		expect(await indexers.testIndexer("1")).toEqual({ indexerId: "1" });
	});

	it("reports a failed test without the URL in its message", async () => {
		const { fake, indexers } = await startProwlarr();
		for (const indexer of fake.state.indexers) {
			indexer.errorMessage = `HTTP request failed at https://indexer.example.test/api?apikey=${indexer.passkey}`;
		}

		const { failure } = await indexers.testIndexer("1");

		expect(failure?.detail).toBe("HTTP request failed at [address]");
	});

	it("reads each result from the 400 that a partly failed test of all indexers gives", async () => {
		const { indexers } = await startProwlarr();

		const results = await indexers.testAllIndexers();

		expect(results).toHaveLength(5);
		expect(results.filter(({ failure }) => failure)).toMatchObject([
			{ indexerId: "5" },
		]);
	});

	it("does not take a 400 without a result array for a test result", async () => {
		const { fake, client, indexers } = await startProwlarr();
		await client.getStatus();
		fake.intercept((_request, response) =>
			response.status(400).send("Invalid Hostname"),
		);

		await expect(indexers.testAllIndexers()).rejects.toMatchObject({
			code: "http",
			status: 400,
		});
	});

	it("requests the statistics of the given period", async () => {
		const { indexers } = await startProwlarr();

		const [day] = (await indexers.listStats(1)).items;
		const [week] = (await indexers.listStats(7)).items;

		expect(week?.queryCount).toBe(7 * Number(day?.queryCount));
	});

	it("counts RSS polls as queries", async () => {
		const { fake, client, indexers } = await startProwlarr();
		await client.getStatus();
		const row = {
			indexerId: 1,
			indexerName: "A",
			numberOfQueries: 3,
			numberOfRssQueries: 4,
			numberOfFailedRssQueries: 2,
		};
		fake.intercept((_request, response) => response.json({ indexers: [row] }));

		const { items } = await indexers.listStats(7);

		expect(items).toMatchObject([
			{ queryCount: 7, failedQueryCount: 2, grabCount: 0 },
		]);
	});
});
