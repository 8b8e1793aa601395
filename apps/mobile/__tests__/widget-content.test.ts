import {
	createConnection,
	createSnapshotReader,
	createWidgetInput,
	FETCHED_AT,
	snapshotData,
	widgetInputs,
} from "@palmrack/test/support/widget-fixtures";
import { describe, expect, it } from "vitest";
import { getWidgetTimeline } from "../src/widgets/timeline";

function getProps(name, snapshots = {}, input = widgetInputs.fresh) {
	return getWidgetTimeline(name, {
		...input,
		readSnapshot: createSnapshotReader(snapshots),
	}).current;
}

function listEntries({ detail }) {
	return (detail.rows ?? detail.data).map(
		({ title, label, value }) => `${title ?? label}: ${value}`,
	);
}

describe("DownloadQueue", () => {
	const getQueueProps = (overrides) =>
		getProps("DownloadQueue", {
			"downloads/queue": { ...snapshotData["downloads/queue"], ...overrides },
		});

	it("lists unfinished items, the running ones first", () => {
		expect(listEntries(getProps("DownloadQueue"))).toEqual([
			"Tin Kingdom: 62%",
			"Echo Valley: 28%",
			"Paper Lanterns: Queued",
		]);
	});

	it("counts the items of each state while the app lock is on", () => {
		expect(
			listEntries(getProps("DownloadQueue", {}, widgetInputs.locked)),
		).toEqual(["Downloading: 2", "Queued: 1"]);
	});

	it("shows a pause in place of the speed", () => {
		expect(getQueueProps({ isPaused: true }).headline).toBe("Paused");
	});

	it("says when the queue is empty", () => {
		expect(getQueueProps({ items: [] }).caption).toBe("Nothing in the queue");
	});
});

describe("UpcomingReleases", () => {
	it("lists releases from today in date order", () => {
		expect(listEntries(getProps("UpcomingReleases"))).toEqual([
			"Echo Valley: Jan 8",
			"Copper Sky: Jan 11",
			"Glass Harbor: Jan 17",
		]);
	});

	it("counts the releases of each day while the app lock is on", () => {
		expect(
			listEntries(getProps("UpcomingReleases", {}, widgetInputs.locked)),
		).toContain("1 release: Jan 8");
	});
});

describe("ServerStats", () => {
	it("has gauges for a NAS's CPU, memory and array", () => {
		expect(listEntries(getProps("ServerStats"))).toEqual([
			"CPU: 23%",
			"RAM: 45%",
			"Disk: 75%",
		]);
	});

	it("has no gauge for a stopped array", () => {
		const props = getProps("ServerStats", {
			"nas/array": { totalBytes: 0, usedBytes: 0 },
		});

		expect(listEntries(props)).toEqual(["CPU: 23%", "RAM: 45%"]);
	});

	it("shows the uptime of an SSH host", () => {
		const latest = {
			...snapshotData["nas/vitals"].latest,
			uptimeSeconds: 90_000,
		};

		const props = getProps(
			"ServerStats",
			{
				"nas/vitals": undefined,
				"nas/array": undefined,
				"ssh/vitals": { latest },
			},
			createWidgetInput({ connections: [createConnection("ssh")] }),
		);

		expect(props).toMatchObject({ headline: "1d 1h", caption: "uptime" });
	});
});

it("StatsOverview adds up each day's series", () => {
	expect(getProps("StatsOverview").detail.data.slice(0, 2)).toEqual([
		{ label: "Sat", value: "15", fraction: 0.75 },
		{ label: "Sun", value: "20", fraction: 1 },
	]);
});

it("CollectionBreakdown merges the smallest libraries into one slice", () => {
	const items = [
		...snapshotData["collection/libraries"].items,
		{ name: "Photos", type: "other", itemCount: 5 },
	];

	expect(
		listEntries(
			getProps("CollectionBreakdown", { "collection/libraries": { items } }),
		),
	).toEqual(["Shows: 420", "Films: 240", "Albums: 200", "Others: 105"]);
});

describe("CollectionGrowth", () => {
	it("shows the change since a year ago", () => {
		expect(getProps("CollectionGrowth").caption).toBe("+399 in a year");
	});

	it("draws a constant collection as a level line", () => {
		const points = [0, FETCHED_AT].map((dayStartAt) => ({
			dayStartAt,
			itemCount: 7,
		}));

		const { fractions } = getProps("CollectionGrowth", {
			"collection/growth": { points },
		}).detail;

		expect(new Set(fractions)).toEqual(new Set([0.15]));
	});
});

it.each([
	["UpcomingReleases", { "library/upcoming": { items: [] } }],
	[
		"StatsOverview",
		{ "playbackStats/period/7": { dates: [], series: [], playCount: 0 } },
	],
	["CollectionBreakdown", { "collection/libraries": { items: [] } }],
	["CollectionGrowth", { "collection/growth": { points: [] } }],
])("%s shows 0 and no detail for an empty snapshot", (name, snapshots) => {
	expect(getProps(name, snapshots)).toMatchObject({
		headline: "0",
		detail: undefined,
	});
});
