import type { LibraryQueueItem, Page } from "@palmrack/models";
import { sumBy, uniqBy } from "es-toolkit";
import type { LibraryCapability } from "../../../capabilities";
import { encodeComponent } from "../../../http/encoding";
import type { LibraryDialect } from "./dialect";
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
		async removeQueueItem(queueItemId, options) {
			// Removing one row removes its whole download. `removeFromClient` defaults to true, so it is always sent.
			await api.write({
				method: "DELETE",
				path: `/queue/${encodeComponent(queueItemId)}`,
				query: {
					removeFromClient: options.shouldDeleteData,
					blocklist: options.shouldBlocklist,
					skipRedownload: !options.shouldSearchAgain,
				},
			});
		},
	} satisfies Partial<LibraryCapability>;
}
