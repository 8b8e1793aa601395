import { expect, it } from "vitest";
import type {
	CalendarEvent,
	LibraryQueueItem,
	LibraryQueueState,
} from "../src";
import { createAgenda } from "../src/library/agenda";

const NOW_MS = new Date(2027, 0, 8, 12).getTime();

const airedEpisode: CalendarEvent = {
	id: "7",
	subject: {
		title: "Foxglove",
		target: { itemId: "1", groupId: "2", entryId: "7" },
	},
	releaseType: "episode",
	releaseAt: NOW_MS - 1,
	isAllDay: false,
	hasFile: false,
};

function createSeasonDownload(
	groupId: string,
	state: LibraryQueueState,
): LibraryQueueItem {
	return {
		id: "1",
		releaseTitle: "",
		subject: { title: "Foxglove", target: { itemId: "1", groupId } },
		entryCount: 8,
		state,
		messages: [],
		progress: 0,
		protocol: "torrent",
	};
}

it.each<[string, string, Partial<CalendarEvent>, LibraryQueueItem[]]>([
	["an episode with a file", "downloaded", { hasFile: true }, []],
	["an aired episode", "missing", {}, []],
	[
		"an episode that airs later today",
		"unreleased",
		{ releaseAt: NOW_MS + 1 },
		[],
	],
	["a past cinema release", "unreleased", { releaseType: "cinema" }, []],
	[
		"an episode of a queued season",
		"downloading",
		{},
		[createSeasonDownload("2", "queued")],
	],
	[
		"an episode of a stalled season",
		"stuck",
		{},
		[createSeasonDownload("2", "stalled")],
	],
	[
		"an episode outside the queued season",
		"missing",
		{},
		[createSeasonDownload("1", "queued")],
	],
])("marks %s as %s", (_description, expectedStatus, overrides, queueItems) => {
	const [day] = createAgenda(
		[
			{
				connectionId: "hd",
				events: [{ ...airedEpisode, ...overrides }],
				queueItems,
			},
		],
		NOW_MS,
	);

	expect(day?.events[0]?.status).toBe(expectedStatus);
});

it("keeps one copy of an event for each connection", () => {
	const sources = ["hd", "4k"].map((connectionId) => ({
		connectionId,
		events: [airedEpisode, airedEpisode],
		queueItems: [],
	}));

	expect(createAgenda(sources, NOW_MS)).toMatchObject([
		{ events: [{ id: "hd/7" }, { id: "4k/7" }] },
	]);
});
