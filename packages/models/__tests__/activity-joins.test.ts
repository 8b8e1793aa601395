import {
	createDownloadItem,
	createQueueItem,
} from "@palmrack/test/support/activity-fixtures";
import { describe, expect, it } from "vitest";
import {
	type DownloadItem,
	joinDownloads,
	type LibraryQueueItem,
	mergeStreams,
	type Stream,
} from "../src";

function joinQueues(
	clientItems: DownloadItem[],
	managerItems: LibraryQueueItem[],
) {
	return joinDownloads(
		[{ connectionId: "client", items: clientItems }],
		[{ connectionId: "manager", items: managerItems }],
	);
}

function createStreamList(connectionId: string, id: string, canStop: boolean) {
	const stream = { id, canStop } as Stream;
	return { connectionId, items: [stream] };
}

describe("joinDownloads", () => {
	it("joins ids that differ in case", () => {
		const downloads = joinQueues(
			[createDownloadItem({ id: "ABC" })],
			[createQueueItem({ downloadId: "abc" })],
		);

		expect(downloads).toMatchObject([
			{
				client: { connectionId: "client" },
				manager: { connectionId: "manager" },
			},
		]);
	});

	it("does not join equal titles with different ids", () => {
		const downloads = joinQueues(
			[createDownloadItem({ id: "abc" })],
			[createQueueItem({ downloadId: "def" })],
		);

		expect(downloads).toHaveLength(2);
	});

	it("keeps each delayed release, which has no download id", () => {
		const delayedItems = ["1", "2"].map((id) =>
			createQueueItem({ id, downloadId: undefined, state: "delayed" }),
		);

		expect(joinQueues([], delayedItems)).toMatchObject([
			{ state: "queued" },
			{ state: "queued" },
		]);
	});

	it("takes the manager that knows the title when several list a download", () => {
		const unmatchedItems = [createQueueItem({ subject: undefined })];

		const downloads = joinDownloads(
			[],
			[
				{ connectionId: "sonarr", items: unmatchedItems },
				{ connectionId: "radarr", items: [createQueueItem()] },
				{ connectionId: "lidarr", items: unmatchedItems },
			],
		);

		expect(downloads).toMatchObject([{ manager: { connectionId: "radarr" } }]);
	});

	it("orders tracked downloads first, and then by state", () => {
		const downloads = joinQueues(
			[
				createDownloadItem({ id: "seeding", state: "seeding" }),
				createDownloadItem({ id: "running" }),
				createDownloadItem({ id: "tracked", state: "queued" }),
			],
			[createQueueItem({ downloadId: "tracked" })],
		);

		expect(downloads.map(({ client }) => client?.item.id)).toEqual([
			"tracked",
			"running",
			"seeding",
		]);
	});
});

describe("mergeStreams", () => {
	it("keeps the copy of a session that can be stopped", () => {
		const streams = mergeStreams([
			createStreamList("jellystat", "1", false),
			createStreamList("jellyfin", "1", true),
		]);

		expect(streams).toMatchObject([{ connectionId: "jellyfin" }]);
	});

	it("keeps different sessions", () => {
		const streams = mergeStreams([
			createStreamList("plex", "1", true),
			createStreamList("jellyfin", "2", true),
		]);

		expect(streams).toHaveLength(2);
	});
});
