import { MAX_DOWNLOAD_FILE_BYTES } from "@palmrack/models";
import type { FakeDownloadState } from "@palmrack/test/fake-server/download-client/state";
import { downloadsFakes } from "@palmrack/test/fake-server/groups/downloads";
import { generateMagnetLink } from "@palmrack/test/support/download-fixtures";
import { describe, expect, it } from "vitest";
import { startDownloadClient } from "./start-client";

const TORRENT_KINDS = [
	"qbittorrent",
	"transmission",
	"deluge",
	"rtorrent",
] as const;

function startKind(kind: keyof typeof downloadsFakes) {
	return startDownloadClient<FakeDownloadState>(downloadsFakes[kind]);
}

describe.each(["sabnzbd", "nzbget", ...TORRENT_KINDS] as const)(
	"%s",
	(kind) => {
		it("identifies an item by the id that a library manager reports", async () => {
			const { addJob, getFirstItem } = await startKind(kind);
			const job = addJob();

			const item = await getFirstItem();

			expect(item?.id.toLowerCase()).toBe(job.downloadId);
		});

		it("reports the size, progress, speed and ETA of a transfer above 4 GiB", async () => {
			const { fake, addJob, getFirstItem } = await startKind(kind);
			fake.state.speedLimitBytesPerSecond = 1024 ** 2;
			addJob({ sizeBytes: 7 * 1024 ** 3, progress: 0.5 });

			const item = await getFirstItem();

			expect(item).toMatchObject({
				state: "downloading",
				sizeBytes: 7 * 1024 ** 3,
				progress: 0.5,
				downloadBytesPerSecond: 1024 ** 2,
				etaSeconds: 3584,
			});
		});

		it("replaces only the items that changed", async () => {
			const { downloads, addJob } = await startKind(kind);
			const changingJob = addJob({ isPaused: true });
			addJob({ isPaused: true });
			const previousItems = (await downloads.getQueue()).items;
			changingJob.progress = 0.5;

			const { items } = await downloads.getQueue();

			expect(items.map((item, index) => item === previousItems[index])).toEqual(
				[false, true],
			);
		});

		it("fails with unexpectedResponse for a malformed queue", async () => {
			const { downloads, stubResponse } = await startKind(kind);
			stubResponse({ unrelated: true });

			await expect(downloads.getQueue()).rejects.toMatchObject({
				code: "unexpectedResponse",
			});
		});

		it("keeps the data of a removed item", async () => {
			const { fake, downloads, addJob } = await startKind(kind);

			await downloads.removeItem(addJob().downloadId);

			expect(fake.state).toMatchObject({ jobs: [], deletedDataIds: [] });
		});
	},
);

describe.each(TORRENT_KINDS)("%s states", (kind) => {
	it.each([
		["stalled", { isStalled: true }],
		["failed", { errorMessage: "No space left on device" }],
		["seeding", { progress: 1 }],
		["completed", { progress: 1, isPaused: true }],
	])("reports a %s torrent", async (expectedState, fields) => {
		const { addJob, getFirstItem } = await startKind(kind);
		addJob(fields);

		expect(await getFirstItem()).toMatchObject({ state: expectedState });
	});
});

it.each([-1, 0.5, 1_000_001, Number.NaN])(
	"rejects a speed limit of %d",
	async (speedLimit) => {
		const { downloads } = await startKind("sabnzbd");

		await expect(downloads.setSpeedLimit(speedLimit)).rejects.toMatchObject({
			reason: "invalidInput",
		});
	},
);

it("rejects a file above 64 MB and names the limit", async () => {
	const { downloads } = await startKind("qbittorrent");
	const file = {
		name: "large.torrent",
		bytes: new Uint8Array(MAX_DOWNLOAD_FILE_BYTES + 1),
	};

	await expect(
		downloads.addDownload({ type: "file", file }),
	).rejects.toMatchObject({ reason: "fileTooLarge", detail: "64 MB" });
});

it.each([
	"magnet:?xt=urn:btih:123",
	"magnet:?dn=name",
	"/data/file.torrent",
	"",
])('rejects the link "%s"', async (url) => {
	const { downloads } = await startKind("transmission");

	await expect(
		downloads.addDownload({ type: "link", url }),
	).rejects.toMatchObject({ reason: "invalidInput" });
});

it("rejects a magnet link for a usenet client", async () => {
	const { downloads } = await startKind("nzbget");

	await expect(
		downloads.addDownload({ type: "link", url: generateMagnetLink().url }),
	).rejects.toMatchObject({ reason: "invalidInput" });
});
