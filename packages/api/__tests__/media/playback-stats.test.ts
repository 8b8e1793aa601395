import { lightFormat } from "date-fns/lightFormat";
import { subDays } from "date-fns/subDays";
import { describe, expect, it } from "vitest";
import type { MediaServerState } from "../../../../test/fake-server/catalog/media-server";
import { createJellystatFake } from "../../../../test/fake-server/jellystat";
import {
	createCapability,
	getSession,
	statisticsServiceCases,
} from "../../../../test/support/media-services";
import { startFake } from "../../../../test/support/test-server";

/** Replaces the history with ten-minute plays of one movie, and returns that movie. */
function arrangePlays(
	state: MediaServerState,
	plays: { userName: string; daysAgo: number }[],
) {
	const { item, playerName, playMethod } = getSession(state, "transcode");
	state.plays = plays.map(({ userName, daysAgo }, index) => ({
		id: index + 1,
		item,
		userName,
		playerName,
		playMethod,
		playedAt: subDays(new Date(), daysAgo).setMilliseconds(0),
		playSeconds: 600,
	}));
	return item;
}

const PLAYS = [
	{ userName: "nightowl", daysAgo: 0 },
	{ userName: "grandpa", daysAgo: 2 },
	{ userName: "grandpa", daysAgo: 2 },
	{ userName: "nightowl", daysAgo: 20 },
];

const cases: typeof statisticsServiceCases = [
	...statisticsServiceCases,
	[
		"Jellystat before 1.1.6",
		(login) => createJellystatFake(login, { version: "1.1.5" }),
	],
];

describe.each(cases)("%s playback statistics", (_name, createFake) => {
	it("describes a play in the history", async () => {
		const fake = await startFake(createFake);
		const movie = arrangePlays(fake.state, [{ userName: "1984", daysAgo: 1 }]);

		const { items } = await createCapability(fake, "playbackStats").listHistory(
			0,
		);

		expect(items).toMatchObject([
			{
				title: movie.title,
				userName: "1984",
				playMethod: "transcode",
				playedAt: fake.state.plays[0]?.playedAt,
				playSeconds: 600,
			},
		]);
	});

	it("pages through the history to its end", async () => {
		const fake = await startFake(createFake);
		fake.state.plays.length = 70;
		const playbackStats = createCapability(fake, "playbackStats");

		const firstPage = await playbackStats.listHistory(0);
		const lastPage = await playbackStats.listHistory(firstPage.nextCursor ?? 0);

		expect(
			[...firstPage.items, ...lastPage.items].map((record) => record.playedAt),
		).toEqual(fake.state.plays.map((play) => play.playedAt));
		expect(lastPage.nextCursor).toBeUndefined();
	});

	it.each([7, 30, 90])("charts %i days that end today", async (dayCount) => {
		const fake = await startFake(createFake);

		const { dates } = await createCapability(fake, "playbackStats").getStats(
			dayCount,
		);

		expect(dates).toHaveLength(dayCount);
		expect(dates.at(-1)).toBe(lightFormat(new Date(), "yyyy-MM-dd"));
	});

	it("counts each play of the period once, on its day", async () => {
		const fake = await startFake(createFake);
		arrangePlays(fake.state, PLAYS);

		const stats = await createCapability(fake, "playbackStats").getStats(7);

		expect(stats).toMatchObject({
			series: [{ name: "Movies", playCounts: [0, 0, 0, 0, 2, 0, 1] }],
			playCount: 3,
			playSeconds: 1_800,
		});
	});

	it("ranks the period's titles and users", async () => {
		const fake = await startFake(createFake);
		const movie = arrangePlays(fake.state, PLAYS);

		const stats = await createCapability(fake, "playbackStats").getStats(7);

		expect(stats).toMatchObject({
			topTitles: [{ name: movie.title, playCount: 3 }],
			topUsers: [
				{ name: "grandpa", playCount: 2 },
				{ name: "nightowl", playCount: 1 },
			],
		});
	});

	it("reports a period without plays", async () => {
		const fake = await startFake(createFake);
		fake.state.plays = [];

		const stats = await createCapability(fake, "playbackStats").getStats(30);

		expect(stats).toMatchObject({
			playCount: 0,
			series: [],
			topTitles: [],
			topUsers: [],
		});
	});
});
