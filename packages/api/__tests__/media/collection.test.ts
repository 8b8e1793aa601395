import { describe, expect, it } from "vitest";
import { generateMovies } from "../../../../test/fake-server/catalog/media-items";
import {
	listGroups,
	listLibraryItems,
} from "../../../../test/fake-server/catalog/media-server";
import {
	createCapability,
	mediaServerCases,
	mediaServiceCases,
} from "../../../../test/support/media-services";
import { startFake } from "../../../../test/support/test-server";

const DAY_MS = 86_400_000;

describe.each(mediaServiceCases)("%s collection", (_name, createFake) => {
	it("lists only the libraries that hold files", async () => {
		const fake = await startFake(createFake);

		const libraries = await createCapability(
			fake,
			"collection",
		).listLibraries();

		expect(libraries).toMatchObject({
			items: [
				{ name: "Movies", type: "movies" },
				{ name: "TV Shows", type: "series" },
				{ name: "Music", type: "music" },
				{ name: "Kids TV", type: "series" },
			],
			skippedCount: 0,
		});
	});

	it("counts a library's series and episodes", async () => {
		const fake = await startFake(createFake);
		const episodes = listLibraryItems(fake.state, 2);

		const { items } = await createCapability(
			fake,
			"collection",
		).listLibraries();

		expect(items[1]).toMatchObject({
			itemCount: episodes.length,
			groupCount: listGroups(episodes).length,
		});
	});

	it("adds new items to an earlier growth series", async () => {
		const fake = await startFake(createFake);
		fake.state.items = generateMovies(130, Date.now() - 2 * DAY_MS, DAY_MS);
		const collection = createCapability(fake, "collection");
		const previous = await collection.getGrowth();
		fake.state.items.unshift(...generateMovies(1, Date.now(), DAY_MS));

		const { points } = await collection.getGrowth(previous);

		expect(points.slice(-2)).toMatchObject([
			{ itemCount: 130 },
			{ itemCount: 131 },
		]);
	});
});

describe.each(mediaServerCases)("%s libraries", (_name, createFake) => {
	it("lists the newest addition first", async () => {
		const fake = await startFake(createFake);
		const addedAt = new Date().setMilliseconds(0);
		fake.state.items.unshift(...generateMovies(1, addedAt, DAY_MS));

		const recentlyAdded = await createCapability(
			fake,
			"collection",
		).listRecentlyAdded?.();

		expect(recentlyAdded?.items[0]).toMatchObject({
			title: fake.state.items[0]?.title,
			addedAt,
		});
	});

	it("scans only the chosen library", async () => {
		const collection = createCapability(
			await startFake(createFake),
			"collection",
		);
		const libraries = await collection.listLibraries();

		await collection.scanLibrary?.(libraries.items[1]?.id ?? "");

		const { items } = await collection.listLibraries();
		expect(items.filter((library) => library.isScanning)).toMatchObject([
			{ name: "TV Shows" },
		]);
	});
});
