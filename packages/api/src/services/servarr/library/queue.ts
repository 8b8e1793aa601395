import type { LibraryQueueItem, Page } from "@palmrack/models";
import { sumBy, uniqBy } from "es-toolkit";
import type { LibraryCapability } from "../../../capabilities";
import { encodeComponent } from "../../../http/encoding";
import type { LibraryDialect } from "./dialect";
import { findGrabEventId } from "./download-events";
import type { ManagerApi } from "./manager-api";
import { createQueueItemSchema, groupQueueRows } from "./queue-rows";

const QUEUE_PAGE_SIZE = 250;

export function createQueueOperations(
	api: ManagerApi,
	dialect: LibraryDialect,
) {
	const queueItemSchema = createQueueItemSchema(dialect.schemas.subjectSchema);
	return {
		async getQueue(options) {
			const pages: Page<LibraryQueueItem>[] = [];
			let cursor: number | undefined = 1;
			while (cursor !== undefined) {
				const page: Page<LibraryQueueItem> = await api.readPage(
					queueItemSchema,
					{
						path: "/queue",
						query: {
							...dialect.queries.queue,
							sortKey: "timeleft",
							sortDirection: "ascending",
						},
						page: cursor,
						pageSize: QUEUE_PAGE_SIZE,
						...options,
					},
				);
				pages.push(page);
				cursor = page.nextCursor;
			}
			// A row can move to the next page between two requests.
			const rows = uniqBy(
				pages.flatMap((page) => page.items),
				(row) => row.id,
			);
			return {
				items: groupQueueRows(rows),
				skippedCount: sumBy(pages, (page) => page.skippedCount),
			};
		},
		async removeQueueItem({ id, downloadId }, options) {
			const { shouldBlocklist, shouldDeleteData, shouldSearchAgain } = options;
			// With the manager's default "Remove Failed" setting, `blocklist` deletes the data despite
			// `removeFromClient: false`. Marking the grab as failed blocklists it and keeps the data.
			const grabEventId =
				shouldBlocklist && !shouldDeleteData && downloadId
					? await findGrabEventId(api, downloadId)
					: undefined;
			// Removing one row removes its whole download. `removeFromClient` defaults to true, so it is always sent.
			await api.write({
				method: "DELETE",
				path: `/queue/${encodeComponent(id)}`,
				query: {
					removeFromClient: shouldDeleteData,
					blocklist: shouldBlocklist && grabEventId === undefined,
					skipRedownload: !shouldSearchAgain,
				},
			});
			// This starts a search, which would reject its results while the download is in the queue.
			if (grabEventId !== undefined) {
				await api.write({
					method: "POST",
					path: `/history/failed/${grabEventId}`,
				});
			}
		},
	} satisfies Partial<LibraryCapability>;
}
