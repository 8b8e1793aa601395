import "@palmrack/mobile/src/i18n";
import type { WidgetInput } from "@palmrack/mobile/src/widgets/timeline";
import { defaultPreferences } from "@palmrack/models";
import { addDays } from "date-fns/addDays";
import { range } from "es-toolkit";

export const FETCHED_AT = new Date(2027, 0, 8, 9, 41).getTime();
export const STALE_AT = FETCHED_AT + 30 * 60_000;

function createEpisode(
	title: string,
	dayOffset: number,
	episodeNumber: number,
) {
	return {
		id: title,
		subject: { title, seasonNumber: 2, episodeNumber },
		releaseAt: addDays(FETCHED_AT, dayOffset).getTime(),
		isAllDay: false,
	};
}

/** Keyed by snapshot name. */
export const snapshotData = {
	"downloads/queue": {
		isPaused: false,
		downloadBytesPerSecond: 12.5 * 1024 ** 2,
		items: [
			{ title: "Paper.Lanterns.1080p.WEB", state: "queued", progress: 0 },
			{
				title: "Tin.Kingdom.1080p.BluRay",
				state: "downloading",
				progress: 0.62,
			},
			{ title: "Echo.Valley.720p.WEB", state: "downloading", progress: 0.28 },
			{ title: "Northern.Relay.1080p.WEB", state: "seeding", progress: 1 },
		],
	},
	"library/upcoming": {
		items: [
			createEpisode("Glass Harbor", 9, 1),
			createEpisode("Echo Valley", 0, 4),
			createEpisode("Night Ferry", -1, 2),
			createEpisode("Copper Sky", 3, 7),
		],
	},
	"nas/vitals": {
		latest: { cpuUsage: 0.23, memoryUsedBytes: 18e9, memoryTotalBytes: 40e9 },
	},
	"nas/array": { totalBytes: 48e12, usedBytes: 36e12 },
	"playbackStats/period/7": {
		dates: range(2, 9).map((day) => `2027-01-0${day}`),
		series: [
			{ playCounts: [9, 12, 4, 6, 3, 8, 5] },
			{ playCounts: [6, 8, 2, 3, 2, 4, 2] },
		],
		playCount: 74,
	},
	"collection/libraries": {
		items: [
			{ name: "Films", type: "movies", itemCount: 240 },
			{ name: "Shows", type: "series", itemCount: 420 },
			{ name: "Anime", type: "series", itemCount: 100 },
			{ name: "Albums", type: "music", itemCount: 200 },
		],
	},
	"collection/growth": {
		points: range(21).map((index) => ({
			dayStartAt: addDays(FETCHED_AT, (index - 20) * 20).getTime(),
			itemCount: 560 + index ** 2,
		})),
	},
};

export function createConnection(kind: string, enabled = true) {
	return { id: kind, kind, name: "Tower", enabled };
}

/** Returns a reader of `snapshotData`, with `overrides` replacing the snapshots of the same name. */
export function createSnapshotReader(overrides = {}) {
	return ({ key }) => {
		const data = { ...snapshotData, ...overrides }[key.join("/")];
		return data && { data, fetchedAt: FETCHED_AT };
	};
}

const KINDS = ["sabnzbd", "sonarr", "unraid", "tautulli"];

export function createWidgetInput(overrides = {}): WidgetInput {
	return {
		connections: KINDS.map((kind) => createConnection(kind)),
		dashboard: [],
		preferences: defaultPreferences,
		readSnapshot: createSnapshotReader(),
		urlScheme: "palmrack",
		now: FETCHED_AT,
		...overrides,
	};
}

export const widgetInputs = {
	fresh: createWidgetInput(),
	stale: createWidgetInput({ now: STALE_AT }),
	disabled: createWidgetInput({
		connections: KINDS.map((kind) => createConnection(kind, false)),
	}),
	empty: createWidgetInput({ connections: [] }),
	locked: createWidgetInput({
		preferences: { ...defaultPreferences, appLock: true },
	}),
};

export const TITLE_PATTERN =
	/Tin Kingdom|Echo Valley|Paper Lanterns|Copper Sky|Glass Harbor|Anime/;

export const widgetCases = [
	{
		name: "DownloadQueue",
		headline: "12.5 MB/s",
		detailPattern: /^Tin Kingdom$/,
		path: "services/sabnzbd?tab=queue",
	},
	{
		name: "UpcomingReleases",
		headline: "2",
		detailPattern: /^Echo Valley$/,
		path: "services/sonarr?tab=upcoming",
	},
	{
		name: "ServerStats",
		headline: "12 TB",
		detailPattern: /^23%$/,
		path: "services/unraid",
	},
	{
		name: "StatsOverview",
		headline: "74",
		detailPattern: /^F(ri)?$/,
		path: "services/tautulli?tab=stats",
	},
	{
		name: "CollectionBreakdown",
		headline: "960",
		detailPattern: /^Shows$/,
		path: "services/tautulli?tab=collection",
	},
	{
		name: "CollectionGrowth",
		headline: "960",
		detailPattern: /^Jan 2026$/,
		path: "services/tautulli?tab=collection",
	},
] as const;
