import { describe, expect, it } from "vitest";
import { libraryFakes } from "../../../../test/fake-server/groups/library";
import {
	getLibraryItem,
	getRow,
	startLibraryManager,
	stubRoute,
} from "../../../../test/support/library-manager";

const { sonarr, radarr, lidarr } = libraryFakes;

describe.each(Object.entries(libraryFakes))("%s items", (_kind, createFake) => {
	it("lists every item in title order", async () => {
		const { fake, library } = await startLibraryManager(createFake);
		fake.state.items.reverse();

		const { items } = await library.listItems();

		const sortKeys = items.map((item) => item.sortKey);
		expect(sortKeys).toHaveLength(fake.state.items.length);
		expect(sortKeys).toEqual(sortKeys.toSorted());
	});

	it("gives a poster path that the API key can load", async () => {
		const { client, library } = await startLibraryManager(createFake);
		const { poster = "" } = getRow(await library.listItems());

		const image = await client.getImage(poster);

		expect(image.contentType).toContain("image/");
	});

	it("unmonitors an item", async () => {
		const { library } = await startLibraryManager(createFake);

		await library.setMonitored({ itemId: "1" }, false);

		expect(await library.getItem("1")).toMatchObject({
			isMonitored: false,
			qualityProfileId: "1",
		});
	});

	it("changes the quality profile", async () => {
		const { library } = await startLibraryManager(createFake);

		await library.setQualityProfile("1", "2");

		expect(await library.getItem("1")).toMatchObject({
			isMonitored: true,
			qualityProfileId: "2",
		});
	});

	it.each([false, true])(
		"deletes an item with shouldDeleteFiles %s",
		async (shouldDeleteFiles) => {
			const { fake, library } = await startLibraryManager(createFake);

			await library.deleteItem("1", { shouldDeleteFiles });

			await expect(library.getItem("1")).rejects.toMatchObject({ status: 404 });
			expect(fake.state.titlesWithDeletedFiles).toHaveLength(
				shouldDeleteFiles ? 1 : 0,
			);
		},
	);
});

describe("incomplete rows", () => {
	it("keeps a series without statistics, and counts rows without an identity", async () => {
		const { fake, library } = await startLibraryManager(sonarr);
		stubRoute(fake, "/series", [
			{ id: 7, title: "Bare", year: null },
			{ title: "No id" },
			null,
		]);

		const list = await library.listItems();

		expect(list).toMatchObject({
			items: [{ id: "7", title: "Bare", fileCount: 0, expectedCount: 0 }],
			skippedCount: 2,
		});
	});

	it("rejects a list that is not an array", async () => {
		const { fake, library } = await startLibraryManager(radarr);
		stubRoute(fake, "/movie", { records: [] });

		await expect(library.listItems()).rejects.toMatchObject({
			code: "unexpectedResponse",
		});
	});
});

describe("Sonarr", () => {
	it("lists a season's episodes with their file quality", async () => {
		const { library } = await startLibraryManager(sonarr);

		const episodes = await library.listEntries?.("1", "1");

		expect(episodes?.items[0]).toMatchObject({
			number: 1,
			isMonitored: true,
			file: { quality: expect.stringMatching(/\d+p$/) },
		});
	});

	it("unmonitors one season with its episodes", async () => {
		const { library } = await startLibraryManager(sonarr);

		await library.setMonitored({ itemId: "1", groupId: "1" }, false);

		const { groups } = await library.getItem("1");
		const episodes = await library.listEntries?.("1", "1");
		expect(groups.filter((season) => !season.isMonitored)).toMatchObject([
			{ seasonNumber: 1 },
		]);
		expect(episodes?.items.some((episode) => episode.isMonitored)).toBe(false);
	});

	it("unmonitors one episode", async () => {
		const { library } = await startLibraryManager(sonarr);
		const entryId = (await library.listEntries?.("1", "1"))?.items[1]?.id;

		await library.setMonitored({ itemId: "1", groupId: "1", entryId }, false);

		const episodes = await library.listEntries?.("1", "1");
		expect(
			episodes?.items.filter((episode) => !episode.isMonitored),
		).toMatchObject([{ number: 2 }]);
	});
});

describe("Radarr", () => {
	it.each([
		["Amber Tide", 1, 1],
		["Cinder Road", 0, 1],
		["Zero Harvest", 0, 0],
	])("counts %s as %i of %i files", async (title, fileCount, expectedCount) => {
		const { library } = await startLibraryManager(radarr);

		expect(await getLibraryItem(library, title)).toMatchObject({
			fileCount,
			expectedCount,
		});
	});
});

describe("Lidarr", () => {
	it("lists an album's tracks with their file quality", async () => {
		const { library } = await startLibraryManager(lidarr);

		const tracks = await library.listEntries?.("1", "100");

		expect(tracks?.items[0]).toMatchObject({
			number: 1,
			file: { quality: expect.stringMatching(/FLAC|MP3/) },
		});
	});

	it("unmonitors one album", async () => {
		const { library } = await startLibraryManager(lidarr);

		await library.setMonitored({ itemId: "1", groupId: "100" }, false);

		const { groups } = await library.getItem("1");
		expect(groups.filter((album) => !album.isMonitored)).toMatchObject([
			{ title: "Tape Hiss Summer" },
		]);
	});

	it.each([
		[
			".png",
			"/config/MediaCover/1/poster.png",
			"/api/v1/mediacover/artist/1/poster-500.png",
		],
		[
			".jpeg",
			"https://images.example.test/1.jpeg",
			"https://images.example.test/1.jpeg",
		],
		[".jpeg", "/config/MediaCover/1/poster.jpeg", undefined],
	])(
		"locates a %s poster whose remoteUrl is %s",
		async (extension, remoteUrl, expectedPoster) => {
			const { fake, library } = await startLibraryManager(lidarr);
			stubRoute(fake, "/artist", [
				{
					id: 1,
					artistName: "A",
					images: [{ coverType: "poster", extension, remoteUrl }],
				},
			]);

			expect(getRow(await library.listItems()).poster).toBe(expectedPoster);
		},
	);
});
