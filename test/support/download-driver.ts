import assert from "node:assert";
import type { DownloadsCapability } from "@palmrack/api";
import type { DownloadItem } from "@palmrack/models";
import { createDownloadFile, generateJobName } from "./download-fixtures";
import { waitUntil } from "./server-process";

const UPDATE_TIMEOUT_MS = 20_000;

/** Arranges and inspects the queue of any client. A real server's reads lag its writes, so these wait. */
export function createDownloadDriver(downloads: DownloadsCapability) {
	const listItems = async () => (await downloads.getQueue()).items;
	const findItem = async (title: string) =>
		(await listItems()).find((item) => item.title === title);

	async function waitForItem(
		title: string,
		predicate: (item: DownloadItem) => boolean,
	): Promise<DownloadItem> {
		let item: DownloadItem | undefined;
		await waitUntil(
			async () => {
				item = await findItem(title);
				return item && predicate(item);
			},
			`"${title}" has the expected state`,
			UPDATE_TIMEOUT_MS,
		);
		assert(item);
		return item;
	}

	return {
		findItem,
		listTitles: async () => (await listItems()).map((item) => item.title),
		getState: async ({ title }: DownloadItem) => (await findItem(title))?.state,
		async addJob(
			name = generateJobName(),
			category?: string,
		): Promise<DownloadItem> {
			await downloads.addDownload(
				{ type: "file", file: createDownloadFile(downloads.protocol, name) },
				category,
			);
			return waitForItem(
				name,
				({ state }) => state !== "processing" && state !== "paused",
			);
		},
		async pauseJob({ id, title }: DownloadItem): Promise<void> {
			await downloads.pauseItem(id);
			await waitForItem(title, ({ state }) => state === "paused");
		},
		async resetServer(): Promise<void> {
			await downloads.resumeAll([]);
			for (const item of await listItems()) {
				await downloads.removeItem(item.id);
			}
			await waitUntil(
				async () => (await listItems()).length === 0,
				"the queue is empty",
				UPDATE_TIMEOUT_MS,
			);
		},
	};
}

export type DownloadDriver = ReturnType<typeof createDownloadDriver>;
