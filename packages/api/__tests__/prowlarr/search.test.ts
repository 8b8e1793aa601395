import { describe, expect, it } from "vitest";
import {
	getFirstItem,
	startProwlarr,
} from "../../../../test/support/indexer-services";

const SEARCH = { term: "Amber Tide" };

describe("Prowlarr search", () => {
	it("returns the releases of the working indexers", async () => {
		const { indexers } = await startProwlarr();

		const { items } = await indexers.searchReleases(SEARCH);

		expect(items.map(({ indexer, protocol }) => [indexer, protocol])).toEqual([
			["Newsharbor", "usenet"],
			["Binary Atlas", "usenet"],
			["Seedvault", "torrent"],
			["Open Tide", "torrent"],
		]);
	});

	it("omits every link, because links contain keys", async () => {
		const { indexers } = await startProwlarr();

		const releases = await indexers.searchReleases(SEARCH);

		expect(JSON.stringify(releases)).not.toMatch(/https?:|apikey|passkey/);
	});

	it("restricts a search to one category", async () => {
		const { indexers } = await startProwlarr();

		const release = getFirstItem(
			await indexers.searchReleases({ term: "harbor", category: "series" }),
		);

		expect(release.title).toMatch(/^Harbor\.Lights\.S01/);
	});

	it("sends reserved characters in the term as text", async () => {
		const { fake, indexers } = await startProwlarr();
		const term = `"a" & b+c $(d) * 🎬`;

		await indexers.searchReleases({ term });

		expect(
			new URL(fake.url + fake.requests.at(-1)?.url).searchParams.get("query"),
		).toBe(term);
	});

	it.each([
		["Drift.2019.2160P.WEB", "2160p"],
		["Drift_2019_720p_HDTV", "720p"],
		["Drift.FLAC.2.0.1080p", "1080p"],
		["Artist - Album [flac]", "FLAC"],
		["Drift.2019.DVDRip", undefined],
	])("infers the quality of %s as %s", async (title, quality) => {
		const { fake, client, indexers } = await startProwlarr();
		await client.getStatus();
		fake.intercept((_request, response) =>
			response.json([{ guid: "a", indexerId: 1, title }]),
		);

		const release = getFirstItem(await indexers.searchReleases(SEARCH));

		expect(release.quality).toBe(quality);
	});
});

describe("Prowlarr grab", () => {
	it("sends the release to the download client", async () => {
		const { fake, indexers } = await startProwlarr();
		const release = getFirstItem(await indexers.searchReleases(SEARCH));

		await indexers.grabRelease(release.id);

		expect(fake.state.grabbedTitles).toEqual([release.title]);
	});

	it("reports a release that the server has dropped as expired", async () => {
		const { fake, indexers } = await startProwlarr();
		const release = getFirstItem(await indexers.searchReleases(SEARCH));
		fake.state.releaseCache.clear();

		await expect(indexers.grabRelease(release.id)).rejects.toMatchObject({
			code: "rejected",
			reason: "expired",
		});
	});

	it("still takes a release of an earlier search", async () => {
		const { fake, indexers } = await startProwlarr();
		const release = getFirstItem(await indexers.searchReleases(SEARCH));
		await indexers.searchReleases({ term: "Drift" });

		await indexers.grabRelease(release.id);

		expect(fake.state.grabbedTitles).toEqual([release.title]);
	});

	it("reports a missing download client without the stack trace", async () => {
		const { fake, indexers } = await startProwlarr();
		const release = getFirstItem(await indexers.searchReleases(SEARCH));
		fake.state.hasDownloadClient = false;

		await expect(indexers.grabRelease(release.id)).rejects.toMatchObject({
			status: 500,
			detail: "Torrent Download client isn't configured yet",
		});
	});
});
