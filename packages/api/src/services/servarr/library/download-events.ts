import * as v from "valibot";
import { optionalDownloadId, toManagerDownloadId } from "./fields";
import type { ManagerApi } from "./manager-api";

/** "imported" is `DownloadFolderImported` in Sonarr and Radarr, and `TrackFileImported` in Lidarr. */
const EVENT_TYPE_IDS = { grabbed: 1, imported: 3 };

const eventSchema = v.object({
	id: v.number(),
	downloadId: optionalDownloadId,
});

function readEventPage(
	api: ManagerApi,
	downloadId: string,
	eventType: keyof typeof EVENT_TYPE_IDS,
) {
	return api.readPage(eventSchema, {
		path: "/history",
		query: {
			downloadId: toManagerDownloadId(downloadId),
			eventType: EVENT_TYPE_IDS[eventType],
		},
		pageSize: 1,
	});
}

/** Returns undefined for a download that the manager did not grab itself. */
export async function findGrabEventId(
	api: ManagerApi,
	downloadId: string,
): Promise<number | undefined> {
	const { items } = await readEventPage(api, downloadId, "grabbed");
	// A manager that is too old for the `downloadId` filter returns another download's event.
	return items.find((event) => event.downloadId === downloadId)?.id;
}

/** The history has one event for each movie, episode or track imported from `downloadId`. */
export async function countImportEvents(
	api: ManagerApi,
	downloadId: string,
): Promise<number> {
	const { totalCount = 0 } = await readEventPage(api, downloadId, "imported");
	return totalCount;
}
