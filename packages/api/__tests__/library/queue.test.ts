import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { catalogDownloads } from "../../../../test/fake-server/catalog/downloads";
import { libraryFakes } from "../../../../test/fake-server/groups/library";
import {
	getRow,
	startLibraryManager,
	stubRoute,
} from "../../../../test/support/library-manager";

const { sonarr, radarr } = libraryFakes;
const keepData = {
	shouldDeleteData: false,
	shouldBlocklist: false,
	shouldSearchAgain: false,
};

async function readQueueRow(fields: object) {
	const { fake, library } = await startLibraryManager(radarr);
	stubRoute(fake, "/queue", {
		totalRecords: 1,
		records: [{ id: 1, title: "Release", ...fields }],
	});
	return getRow(await library.getQueue());
}

describe("getQueue", () => {
	it.each(Object.entries(libraryFakes))(
		"reports %s downloads under their clients' ids",
		async (kind, createFake) => {
			const { library } = await startLibraryManager(createFake);

			const { items } = await library.getQueue();

			const expectedDownloads = catalogDownloads.filter(
				({ manager }) => manager === kind,
			);
			expect(items.map((item) => item.downloadId)).toEqual(
				expectedDownloads.map((download) => download.downloadId),
			);
		},
	);

	it("reduces a URL in a download's title and message to its host", async () => {
		const row = await readQueueRow({
			title: "Fetching https://indexer.test/api?t=get&apikey=1234",
			errorMessage: "No answer from udp://tracker.test/1234/announce",
		});

		expect(row).toMatchObject({
			releaseTitle: "Fetching indexer.test",
			messages: ["No answer from tracker.test"],
		});
	});

	it("merges the rows of a season pack without adding their sizes", async () => {
		const { fake, library } = await startLibraryManager(sonarr);

		const pack = getRow(
			await library.getQueue(),
			({ subject }) => subject?.title === "Outer Relay",
		);

		expect(pack).toMatchObject({
			entryCount: fake.state.queue[1]?.locations.length,
			sizeBytes: 24 * 1024 ** 3,
			subject: { seasonNumber: 1, episodeNumber: undefined },
		});
	});

	it("reads every page, including downloads that match no title", async () => {
		const { fake, library } = await startLibraryManager(radarr);
		fake.state.queue = fake.state.queue.slice(0, 1).flatMap((download) =>
			range(1, 501).map((id) => ({
				...download,
				id,
				downloadId: `SABnzbd_nzo_${id}`,
				locations: [],
			})),
		);

		const { items } = await library.getQueue();

		expect(items).toHaveLength(500);
		expect(
			fake.requests.filter(({ path }) => path.endsWith("/queue")),
		).toHaveLength(2);
	});

	it("keeps a row without added, sizeleft or trackedDownloadState", async () => {
		expect(await readQueueRow({ size: 100 })).toMatchObject({
			releaseTitle: "Release",
			state: "queued",
			progress: 0,
		});
	});

	it.each([
		["00:01:05", 65],
		["1.02:00:00.5000000", 93_600],
		["00:00:00", undefined],
		["soon", undefined],
	])("reads timeleft %s", async (timeleft, expectedSeconds) => {
		expect((await readQueueRow({ timeleft })).etaSeconds).toBe(expectedSeconds);
	});

	it.each([
		[
			{
				status: "completed",
				trackedDownloadState: "importPending",
				trackedDownloadStatus: "ok",
			},
			"importing",
		],
		[
			{
				status: "completed",
				trackedDownloadState: "importPending",
				trackedDownloadStatus: "warning",
			},
			"importBlocked",
		],
		[
			{ status: "completed", trackedDownloadState: "importFailed" },
			"importBlocked",
		],
		[
			{ status: "downloading", trackedDownloadState: "failedPending" },
			"failed",
		],
		[{ status: "warning" }, "stalled"],
		[{ status: "delay" }, "delayed"],
		[{ status: "aFutureStatus" }, "queued"],
	])("maps %j to %s", async (fields, expectedState) => {
		expect((await readQueueRow(fields)).state).toBe(expectedState);
	});

	it("lists each reason for a stuck download once", async () => {
		const statusMessages = [
			{ title: "Not every file was imported", messages: [] },
			{ title: "a.mkv", messages: ["Sample"] },
			{ title: "b.mkv", messages: ["Sample"] },
		];

		expect((await readQueueRow({ statusMessages })).messages).toEqual([
			"Not every file was imported",
			"Sample",
		]);
	});
});

describe("removeQueueItem", () => {
	it("removes a whole season pack and keeps its data in the client", async () => {
		const { fake, library } = await startLibraryManager(sonarr);
		const pack = getRow(
			await library.getQueue(),
			({ entryCount }) => entryCount > 1,
		);

		await library.removeQueueItem(pack, keepData);

		expect((await library.getQueue()).items).toHaveLength(1);
		expect(fake.state).toMatchObject({ deletedDownloadIds: [], blocklist: [] });
	});

	it("blocklists a usenet download and keeps its data", async () => {
		const { fake, library } = await startLibraryManager(radarr);
		fake.state.queue = fake.state.queue.filter(
			({ client }) => client === "sabnzbd",
		);
		const download = getRow(await library.getQueue());

		await library.removeQueueItem(download, {
			...keepData,
			shouldBlocklist: true,
			shouldSearchAgain: true,
		});

		expect(fake.state).toMatchObject({
			queue: [],
			deletedDownloadIds: [],
			blocklist: [download.releaseTitle],
		});
	});

	it("blocklists and deletes the data on request", async () => {
		const { fake, library } = await startLibraryManager(radarr);
		const download = getRow(await library.getQueue());

		await library.removeQueueItem(download, {
			...keepData,
			shouldDeleteData: true,
			shouldBlocklist: true,
		});

		expect(fake.state).toMatchObject({
			deletedDownloadIds: [download.downloadId],
			blocklist: [download.releaseTitle],
		});
	});
});
