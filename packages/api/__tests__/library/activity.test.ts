import { describe, expect, it } from "vitest";
import { libraryFakes } from "../../../../test/fake-server/groups/library";
import { listLocations } from "../../../../test/fake-server/servarr/library/state";
import {
	getRow,
	getUpcomingRange,
	startLibraryManager,
	stubRoute,
} from "../../../../test/support/library-manager";

const { sonarr, radarr, lidarr } = libraryFakes;

describe("calendar", () => {
	it("takes an episode's time from airDateUtc", async () => {
		const { fake, library } = await startLibraryManager(sonarr);
		stubRoute(fake, "/calendar", [
			{
				id: 1,
				airDate: "2026-06-07",
				airDateUtc: "2026-06-08T01:00:00Z",
				series: { id: 1, title: "A" },
			},
		]);

		const { items } = await library.listCalendarEvents({
			startAt: Date.UTC(2026, 5, 1),
			endAt: Date.UTC(2026, 6, 1),
		});

		expect(items).toMatchObject([
			{ releaseAt: Date.UTC(2026, 5, 8, 1), isAllDay: false },
		]);
	});

	it("lists only those release dates of a movie that are in the range", async () => {
		const { library } = await startLibraryManager(radarr);

		const { items } = await library.listCalendarEvents(getUpcomingRange(7));

		expect(
			items.map(({ subject, releaseType }) => [subject.title, releaseType]),
		).toEqual([
			["Kite Season", "digital"],
			["Zero Harvest", "cinema"],
		]);
	});

	it("lists an album as an all-day event of its artist", async () => {
		const { library } = await startLibraryManager(lidarr);

		const { items } = await library.listCalendarEvents(getUpcomingRange(7));

		expect(items).toMatchObject([
			{
				isAllDay: true,
				hasFile: false,
				subject: { title: "Velvet Antenna", subtitle: "Clear Channel" },
			},
		]);
	});
});

describe("missing entries", () => {
	it("marks the unreleased movies that Radarr includes", async () => {
		const { library } = await startLibraryManager(radarr);

		const { items } = await library.listMissing();

		const unreleasedTitles = items
			.filter((entry) => !entry.isReleased)
			.map((entry) => entry.subject.title);
		expect(unreleasedTitles).toEqual([
			"Kite Season",
			"Paper Comets",
			"Zero Harvest",
		]);
	});

	it("pages until totalRecords", async () => {
		const { fake, library } = await startLibraryManager((login) =>
			radarr(login, { movieCount: 72 }),
		);
		for (const { entry } of listLocations(fake.state.items)) {
			entry.file = undefined;
		}

		const firstPage = await library.listMissing();
		const lastPage = await library.listMissing(firstPage.nextCursor);

		expect(firstPage.items.length + lastPage.items.length).toBe(
			firstPage.totalCount,
		);
		expect(lastPage.nextCursor).toBeUndefined();
	});
});

describe.each(Object.entries(libraryFakes))(
	"%s history",
	(_kind, createFake) => {
		it("lists one item's events, newest first", async () => {
			const { library } = await startLibraryManager(createFake);

			const { items } = await library.listHistory({ itemId: "1" });

			expect(
				items.map(({ type, subject }) => [type, subject?.target.itemId]),
			).toEqual([
				["imported", "1"],
				["grabbed", "1"],
			]);
		});

		it("drops the download link of a grab", async () => {
			const { library } = await startLibraryManager(createFake);

			const grab = getRow(
				await library.listHistory({}),
				(event) => event.type === "grabbed",
			);

			expect(JSON.stringify(grab)).not.toContain("indexer-key");
		});
	},
);
