import {
	createLibraryItem,
	createQueueItem,
	createRequest,
} from "@palmrack/test/support/activity-fixtures";
import { describe, expect, it } from "vitest";
import {
	buildTimeline,
	getTitleProgress,
	type TimelineSources,
	type TitleProgress,
} from "../src";

function createProgress(fields: Partial<TitleProgress>): TitleProgress {
	return {
		target: { itemId: "7" },
		fileStatus: "missing",
		history: [],
		...fields,
	};
}

function findCurrentStage(sources: TimelineSources) {
	return buildTimeline(sources).find(({ status }) => status !== "done");
}

describe("buildTimeline", () => {
	it.each<[TimelineSources, string[]]>([
		[{ request: createRequest() }, ["requested", "approved"]],
		[{ library: "unknown" }, ["added", "grabbed", "downloading", "imported"]],
		[
			{ library: "unknown", subtitles: "unknown" },
			["added", "grabbed", "downloading", "imported", "subtitles"],
		],
	])(
		"has only the stages of the configured services (%#)",
		(sources, expectedIds) => {
			expect(buildTimeline(sources).map(({ id }) => id)).toEqual(expectedIds);
		},
	);

	it.each([
		["pending", "approved", "awaitingApproval"],
		["declined", "approved", "declined"],
		["failed", "added", "requestFailed"],
		["approved", "added", "notInLibrary"],
	] as const)("stops a request that is %s at %s", (status, id, reason) => {
		expect(
			findCurrentStage({
				request: createRequest({ status }),
				library: "notAdded",
			}),
		).toMatchObject({ id, reason });
	});

	it("gives no reason while the manager has not answered", () => {
		expect(
			findCurrentStage({ request: createRequest(), library: "unknown" }),
		).toEqual({ id: "added", status: "pending" });
	});

	it.each([
		["missing", "stuck", "noRelease"],
		["unmonitored", "stuck", "unmonitored"],
		["unreleased", "active", "unreleased"],
	] as const)(
		"stops a title that is %s at grabbed",
		(fileStatus, status, reason) => {
			expect(
				findCurrentStage({ library: createProgress({ fileStatus }) }),
			).toEqual({ id: "grabbed", status, reason });
		},
	);

	it("reports that the last download failed", () => {
		const library = createProgress({
			history: [{ id: "1", type: "failed", releaseTitle: "Drift" }],
		});

		expect(findCurrentStage({ library })?.reason).toBe("lastDownloadFailed");
	});

	it.each([
		["delayed", "grabbed", "active"],
		["downloading", "downloading", "active"],
		["stalled", "downloading", "stuck"],
		["importBlocked", "imported", "stuck"],
	] as const)("stops a download that is %s at %s", (state, id, status) => {
		expect(
			findCurrentStage({
				library: createProgress({ queueItem: createQueueItem({ state }) }),
			}),
		).toMatchObject({ id, status });
	});

	it.each([
		["downloaded", 1, "stuck"],
		["downloaded", 0, "done"],
		["missing", 0, "pending"],
	] as const)(
		"marks the subtitles of a %s title that lacks %d as %s",
		(fileStatus, missingFileCount, status) => {
			const stages = buildTimeline({
				library: createProgress({ fileStatus }),
				subtitles: { isTracked: true, missingFileCount },
			});

			expect(stages.at(-1)).toMatchObject({ id: "subtitles", status });
		},
	);
});

describe("getTitleProgress", () => {
	const series = createLibraryItem({
		fileCount: 8,
		expectedCount: 16,
		groups: [
			{
				id: "2",
				seasonNumber: 2,
				isMonitored: true,
				fileCount: 0,
				expectedCount: 8,
			},
			{
				id: "1",
				seasonNumber: 1,
				isMonitored: true,
				fileCount: 8,
				expectedCount: 8,
			},
		],
	});

	function createSeasonRequest(...seasonNumbers: number[]) {
		return createRequest({
			mediaType: "series",
			seasons: seasonNumbers.map((seasonNumber) => ({
				seasonNumber,
				status: "approved",
			})),
		});
	}

	it("ignores a season that was not requested", () => {
		const queue = [
			createQueueItem({
				subject: { title: "Drift", target: { itemId: "7", groupId: "2" } },
			}),
		];

		expect(
			getTitleProgress(
				{ item: series, queue, history: [] },
				createSeasonRequest(1),
			),
		).toMatchObject({ fileStatus: "downloaded", queueItem: undefined });
	});

	it("targets the first incomplete season of a request", () => {
		expect(
			getTitleProgress(
				{ item: series, queue: [], history: [] },
				createSeasonRequest(1, 2),
			),
		).toMatchObject({ fileStatus: "missing", target: { groupId: "2" } });
	});

	it("finds a requested album by its MusicBrainz id", () => {
		const item = createLibraryItem({
			groups: ["a", "b"].map((id) => ({
				id,
				musicBrainzId: id,
				isMonitored: true,
				fileCount: 0,
				expectedCount: 9,
			})),
		});

		const progress = getTitleProgress(
			{ item, queue: [], history: [] },
			createRequest({ mediaType: "album", musicBrainzId: "a" }),
		);

		expect(progress.target.groupId).toBe("a");
	});

	it("prefers a stuck download", () => {
		const queue = [
			createQueueItem({ id: "1" }),
			createQueueItem({ id: "2", state: "stalled" }),
		];

		expect(
			getTitleProgress({ item: series, queue, history: [] }).queueItem?.id,
		).toBe("2");
	});
});
