import type { AddMediaChoices } from "@palmrack/models";
import { describe, expect, it } from "vitest";
import { libraryFakes } from "../../../../test/fake-server/groups/library";
import {
	getRow,
	startLibraryManager,
	stubRoute,
} from "../../../../test/support/library-manager";

const choices: AddMediaChoices = {
	qualityProfileId: "2",
	rootFolderPath: "/archive",
	metadataProfileId: "1",
	monitorOption: "all",
	shouldSearch: true,
};

describe.each(Object.entries(libraryFakes))("%s", (_kind, createFake) => {
	it("adds a lookup result with the chosen profile and root folder", async () => {
		const { fake, library } = await startLibraryManager(createFake);
		const result = getRow(
			await library.lookUpTitles("harbor"),
			(row) => !row.libraryItemId,
		);

		const item = await library.addItem(result, choices);

		expect(fake.state.items.at(-1)).toMatchObject({
			id: Number(item.id),
			title: result.title,
			monitored: true,
			qualityProfileId: 2,
			rootFolderPath: "/archive",
		});
	});

	it("reports the server's reason for refusing a second add", async () => {
		const { library } = await startLibraryManager(createFake);
		const result = getRow(
			await library.lookUpTitles("a"),
			(row) => row.libraryItemId,
		);

		await expect(library.addItem(result, choices)).rejects.toMatchObject({
			status: 400,
			detail: expect.stringContaining("already been added"),
		});
	});
});

it("gives distinct ids to lookup results that have none", async () => {
	const { library } = await startLibraryManager(libraryFakes.radarr);

	const { items } = await library.lookUpTitles("win");

	expect(
		items.map(({ title, libraryItemId }) => [title, libraryItemId]),
	).toEqual([
		["Solar Wind", undefined],
		["Winter Circuit", undefined],
		["Deep Winter", "6"],
	]);
	expect(new Set(items.map(({ id }) => id)).size).toBe(3);
});

it("sends reserved characters in a term as text", async () => {
	const { fake, library } = await startLibraryManager(libraryFakes.sonarr);
	const term = `"Tom & Jerry" + $(id) * 🎬`;

	await library.lookUpTitles(term);

	const { searchParams } = new URL(fake.requests.at(-1)?.url ?? "", fake.url);
	expect([...searchParams]).toEqual([["term", term]]);
});

it("asks Sonarr for season folders, which it omits by default", async () => {
	const { fake, library } = await startLibraryManager(libraryFakes.sonarr);

	await library.addItem(
		getRow(await library.lookUpTitles("deep field")),
		choices,
	);

	expect(fake.requests.at(-1)?.body).toMatchObject({
		seasonFolder: true,
		addOptions: { monitor: "all", searchForMissingEpisodes: true },
	});
});

it("reports a metadata outage with the server's message", async () => {
	const { fake, library } = await startLibraryManager(libraryFakes.lidarr);
	stubRoute(
		fake,
		"/lookup",
		{
			message: "Unable to communicate with LidarrAPI.",
			description: "at Stack.Trace()",
		},
		503,
	);

	await expect(library.lookUpTitles("a")).rejects.toMatchObject({
		status: 503,
		detail: "Unable to communicate with LidarrAPI.",
	});
});

it.each([
	["sonarr", undefined],
	["lidarr", 2],
] as const)("offers %s %s metadata profiles", async (kind, expectedCount) => {
	const { library } = await startLibraryManager(libraryFakes[kind]);

	const options = await library.getAddOptions();

	expect(options.metadataProfiles?.length).toBe(expectedCount);
});
