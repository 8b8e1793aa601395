import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";
import {
	getFirstItem,
	startBazarr,
} from "../../../../test/support/indexer-services";
import { parseRelativeTime } from "../../src/services/bazarr/relative-time";

describe("Bazarr missing subtitles", () => {
	it("maps an episode to Sonarr's ids, numbers and poster", async () => {
		const { fake, subtitles } = await startBazarr();
		const episode = getFirstItem({ items: fake.state.videos });
		fake.state.videos = [
			{ ...episode, id: 71, titleId: 7, episodeNumber: "2x13" },
		];

		const { items } = await subtitles.listMissing("series");

		expect(items).toMatchObject([
			{
				target: { mediaType: "series", itemId: "7", episodeId: "71" },
				seasonNumber: 2,
				episodeNumber: 13,
				libraryPoster: "/api/v3/mediacover/7/poster-500.jpg",
			},
		]);
	});

	it("lists a movie's missing languages with their variants", async () => {
		const { subtitles } = await startBazarr();

		const { items } = await subtitles.listMissing("movie");

		expect(items.at(-1)).toMatchObject({
			title: "Afterglow Station",
			languages: [
				{ code: "es", name: "Spanish", isForced: false },
				{ code: "de", name: "German", isForced: true },
			],
		});
	});

	it("pages a list that the server would otherwise return whole", async () => {
		const { fake, subtitles } = await startBazarr();
		const episode = getFirstItem({ items: fake.state.videos });
		fake.state.videos = range(1, 71).map((id) => ({ ...episode, id }));

		const firstPage = await subtitles.listMissing("series");
		const lastPage = await subtitles.listMissing(
			"series",
			firstPage.nextCursor,
		);

		expect([firstPage.items.length, lastPage.items.length]).toEqual([50, 20]);
		expect(lastPage).toMatchObject({ totalCount: 70, nextCursor: undefined });
	});

	it("skips a row without an id and keeps a row without languages", async () => {
		const { fake, client, subtitles } = await startBazarr();
		await client.getStatus();
		fake.intercept((_request, response) =>
			response.json({
				data: [
					{ title: "No id" },
					{ title: "Sparse", radarrId: 3, missing_subtitles: null },
				],
			}),
		);

		const page = await subtitles.listMissing("movie");

		expect(page).toMatchObject({
			items: [{ id: "3", languages: [] }],
			skippedCount: 1,
		});
	});
});

describe("Bazarr history", () => {
	it("converts the action code and the percentage text", async () => {
		const { fake, subtitles } = await startBazarr();
		fake.state.history = fake.state.history.map((row) => ({
			...row,
			action: 3,
			score: 87.5,
		}));

		const event = getFirstItem(await subtitles.listHistory("movie"));

		expect(event).toMatchObject({ type: "upgraded", score: 0.875 });
	});

	it("keeps a row with an unknown action", async () => {
		const { fake, subtitles } = await startBazarr();
		fake.state.history = fake.state.history.map((row) => ({
			...row,
			action: 99,
		}));

		expect(getFirstItem(await subtitles.listHistory("series")).type).toBe(
			"other",
		);
	});

	it("continues the ids on a later page", async () => {
		const { subtitles } = await startBazarr();

		expect(getFirstItem(await subtitles.listHistory("series", 5)).id).toBe("5");
	});

	it.each([
		["now", 0],
		["30 seconds ago", 30],
		["a minute ago", 60],
		["an hour ago", 3_600],
		["5 hours ago", 18_000],
		["yesterday", 86_400],
		["day before", 172_800],
		["last week", 604_800],
		["2 months ago", 5_184_000],
	])('reads "%s" as %i seconds ago', (text, ageSeconds) => {
		const now = Date.now();

		expect(parseRelativeTime(text, now)).toBe(now - ageSeconds * 1000);
	});

	it("gives no time for an unknown phrase", () => {
		expect(parseRelativeTime("in 3 hours", Date.now())).toBeUndefined();
	});
});

describe("Bazarr title status", () => {
	it.each([
		["movie", "1", 1],
		["movie", "2", 0],
		["series", "1", 1],
		["series", "2", 0],
	] as const)(
		"counts the files of %s %s that lack subtitles as %i",
		async (mediaType, id, missingFileCount) => {
			const { subtitles } = await startBazarr();

			expect(await subtitles.getTitleStatus(mediaType, { id })).toEqual({
				isTracked: true,
				missingFileCount,
			});
		},
	);

	it.each([
		["an unknown id", "movie", { id: "999" }],
		["another TVDB id", "series", { id: "1", tvdbId: 1 }],
		["another year", "movie", { id: "1", year: 1950 }],
	] as const)(
		"does not track a title with %s",
		async (_description, mediaType, item) => {
			const { subtitles } = await startBazarr();

			expect(await subtitles.getTitleStatus(mediaType, item)).toMatchObject({
				isTracked: false,
			});
		},
	);

	it("does not track a title without a languages profile", async () => {
		const { fake, subtitles } = await startBazarr();
		fake.state.videos = fake.state.videos.map((video) => ({
			...video,
			profileId: null,
		}));

		expect(await subtitles.getTitleStatus("movie", { id: "1" })).toMatchObject({
			isTracked: false,
		});
	});
});
