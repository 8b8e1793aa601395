import { describe, expect, it } from "vitest";
import { libraryFakes } from "../../../../test/fake-server/groups/library";
import {
	getRow,
	startLibraryManager,
	stubRoute,
} from "../../../../test/support/library-manager";

import { createTestClient } from "../../../../test/support/test-client";

const item = { itemId: "1" };
const season = { itemId: "1", groupId: "1" };
const episode = { itemId: "1", groupId: "1", entryId: "10102" };
const album = { itemId: "1", groupId: "100" };

describe("automatic search", () => {
	it.each([
		["sonarr", item, { name: "SeriesSearch", seriesId: 1 }],
		[
			"sonarr",
			{ itemId: "1", groupId: "0" },
			{ name: "SeasonSearch", seriesId: 1, seasonNumber: 0 },
		],
		["sonarr", episode, { name: "EpisodeSearch", episodeIds: [10102] }],
		["radarr", item, { name: "MoviesSearch", movieIds: [1] }],
		["lidarr", item, { name: "ArtistSearch", artistId: 1 }],
		["lidarr", album, { name: "AlbumSearch", albumIds: [100] }],
	] as const)("%s searches %j", async (kind, target, expectedCommand) => {
		const { fake, library } = await startLibraryManager(libraryFakes[kind]);

		await library.startSearch(target);

		expect(fake.state.commands.map(({ body }) => body)).toEqual([
			expectedCommand,
		]);
	});

	it.each([
		["sonarr", "MissingEpisodeSearch"],
		["radarr", "MissingMoviesSearch"],
		["lidarr", "MissingAlbumSearch"],
	] as const)("%s searches all missing with %s", async (kind, name) => {
		const { fake, library } = await startLibraryManager(libraryFakes[kind]);

		await library.startMissingSearch();

		expect(fake.state.commands).toMatchObject([{ body: { name } }]);
	});
});

describe.each([
	["sonarr", episode],
	["radarr", item],
	["lidarr", album],
] as const)("%s releases", (kind, target) => {
	it("reports the quality, indexer, protocol and seeders", async () => {
		const { library } = await startLibraryManager(libraryFakes[kind]);

		const { items } = await library.searchReleases(target);

		expect(items.slice(0, 2)).toMatchObject([
			{
				indexer: "Newsharbor",
				protocol: "usenet",
				seeders: undefined,
				quality: expect.any(String),
			},
			{
				indexer: "Open Tide",
				protocol: "torrent",
				seeders: expect.any(Number),
			},
		]);
	});

	it("keeps the tracker's passkey out of the results", async () => {
		const { library } = await startLibraryManager(libraryFakes[kind]);

		expect(JSON.stringify(await library.searchReleases(target))).not.toContain(
			"passkey",
		);
	});

	it("assigns a release that the manager cannot parse to the searched target", async () => {
		const { library } = await startLibraryManager(libraryFakes[kind]);
		const release = getRow(
			await library.searchReleases(target),
			({ rejections }) => rejections.includes("Unable to parse release"),
		);

		await library.grabRelease(release.id, target);

		const download = getRow(
			await library.getQueue(),
			({ releaseTitle }) => releaseTitle === release.title,
		);
		expect(download.subject?.target).toEqual(target);
	});
});

describe("release failures", () => {
	it("does not search a whole series, which would return the RSS feed", async () => {
		const { fake, library } = await startLibraryManager(libraryFakes.sonarr);

		await expect(library.searchReleases(item)).rejects.toMatchObject({
			reason: "unsupported",
		});
		expect(fake.requests).toEqual([]);
	});

	it("reports a result that left the server's cache as expired", async () => {
		const { fake, library } = await startLibraryManager(libraryFakes.sonarr);
		const release = getRow(await library.searchReleases(season));
		fake.state.cachedReleaseGuids.clear();

		await expect(library.grabRelease(release.id, season)).rejects.toMatchObject(
			{ code: "rejected", reason: "expired" },
		);
	});

	it("treats another client's result as expired", async () => {
		const { fake, library } = await startLibraryManager(libraryFakes.sonarr);
		const release = getRow(await library.searchReleases(season));
		const nextLibrary = createTestClient(fake).library;
		await nextLibrary.searchReleases(episode);

		await expect(
			nextLibrary.grabRelease(release.id, season),
		).rejects.toMatchObject({ reason: "expired" });
	});

	it("distinguishes an unmatched season release from an expired one", async () => {
		const { library } = await startLibraryManager(libraryFakes.sonarr);
		const release = getRow(await library.searchReleases(season), ({ title }) =>
			title.startsWith("Untitled"),
		);

		await expect(library.grabRelease(release.id, season)).rejects.toMatchObject(
			{ reason: undefined, detail: expect.stringContaining("Unable to find") },
		);
	});

	it("reports an indexer failure with its status and message", async () => {
		const { fake, library } = await startLibraryManager(libraryFakes.radarr);
		const release = getRow(await library.searchReleases(item));
		stubRoute(
			fake,
			"/release",
			{ message: "Getting release from indexer failed" },
			409,
		);

		await expect(library.grabRelease(release.id, item)).rejects.toMatchObject({
			status: 409,
			detail: "Getting release from indexer failed",
		});
	});
});
