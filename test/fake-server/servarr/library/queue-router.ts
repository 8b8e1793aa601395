import { orderBy } from "es-toolkit";
import { Router } from "express";
import type { FakeDialect } from "./dialect";
import {
	getSecondsLeft,
	recordHistory,
	removeDownload,
	toReportedDownloadId,
} from "./downloads";
import { sendError, toPage, toQualityModel, toTimestamp } from "./resources";
import {
	type FakeDownload,
	type Fields,
	type LibraryState,
	matchesId,
} from "./state";

/** A row's id is its download's id times this, plus its index. */
const ROW_ID_FACTOR = 1000;

/** The history filter takes these integers, although a row reports its `eventType` as a string. */
const EVENT_TYPE_IDS = { grabbed: 1, imported: 3, failed: 4 };

const STATE_FIELDS: Record<FakeDownload["state"], Fields> = {
	downloading: { status: "downloading" },
	queued: { status: "queued", timeleft: undefined },
	stalled: {
		status: "warning",
		timeleft: undefined,
		errorMessage: "The download is stalled with no connections",
	},
	importBlocked: {
		status: "completed",
		trackedDownloadStatus: "warning",
		trackedDownloadState: "importBlocked",
	},
};

function formatTimeSpan(seconds: number): string {
	const dayCount = Math.floor(seconds / 86_400);
	const time = new Date(seconds * 1000).toISOString().slice(11, 19);
	return dayCount > 0 ? `${dayCount}.${time}` : time;
}

function toQueueRows(
	download: FakeDownload,
	dialect: FakeDialect,
	query: Fields,
): Fields[] {
	const isTorrent = download.client === "qbittorrent";
	const blockReason = `Found matching ${dialect.itemName} via grab history, but release was matched to ${dialect.itemName} by ID. Manual Import required.`;
	const row = {
		id: download.id * ROW_ID_FACTOR,
		title: download.releaseName,
		downloadId: toReportedDownloadId(download.downloadId),
		downloadClient: isTorrent ? "qBittorrent" : "SABnzbd",
		protocol: dialect.protocolNames[isTorrent ? "torrent" : "usenet"],
		quality: toQualityModel(download.quality),
		size: download.sizeBytes,
		sizeleft: Math.round(download.sizeBytes * (1 - download.progress)),
		timeleft: formatTimeSpan(getSecondsLeft(download)),
		added: toTimestamp(download.addedAt),
		trackedDownloadStatus: "ok",
		trackedDownloadState: "downloading",
		statusMessages:
			download.state === "importBlocked"
				? [{ title: download.releaseName, messages: [blockReason] }]
				: [],
		...STATE_FIELDS[download.state],
	};
	if (download.locations.length === 0) {
		return query[dialect.unmatchedRowsParameter] === "true" ? [row] : [];
	}
	// Only Sonarr has one row for each entry.
	const locations =
		dialect.kind === "sonarr"
			? download.locations
			: download.locations.slice(0, 1);
	return locations.map((location, index) => ({
		...row,
		...dialect.toSubjectFields(location, query),
		id: row.id + index,
	}));
}

function listHistoryRows(
	state: LibraryState,
	dialect: FakeDialect,
	query: Fields,
): Fields[] {
	const eventTypes = {
		grabbed: "grabbed",
		imported: dialect.importedEventType,
		failed: "downloadFailed",
	};
	const events = state.history
		.map((event, index) => ({ ...event, id: index + 1 }))
		.filter(
			({ location, type, downloadId }) =>
				matchesId(query[`${dialect.itemName}Ids`], location.item.id) &&
				matchesId(query.eventType, EVENT_TYPE_IDS[type]) &&
				(!query.downloadId ||
					query.downloadId === toReportedDownloadId(downloadId)),
		);
	return orderBy(events, ["occurredAt", "id"], ["desc"]).map((event) => ({
		...dialect.toSubjectFields(event.location, query),
		id: event.id,
		eventType: eventTypes[event.type],
		sourceTitle: event.releaseName,
		downloadId: toReportedDownloadId(event.downloadId),
		quality: toQualityModel(event.quality),
		date: toTimestamp(event.occurredAt),
		data:
			event.type === "failed"
				? { message: "Manually marked as failed" }
				: {
						downloadUrl: `https://indexer.example.test/download/${event.id}?apikey=indexer-key`,
					},
	}));
}

export function createQueueRouter(
	state: LibraryState,
	dialect: FakeDialect,
): Router {
	const router = Router();
	router.get("/queue", ({ query }, response) => {
		const rows = state.queue.flatMap((download) =>
			toQueueRows(download, dialect, query),
		);
		const sortedRows =
			query.sortDirection === "ascending" ? rows : rows.reverse();
		const page = toPage(sortedRows, query);
		// A page past the end repeats an earlier page.
		response.json(
			page.records.length > 0
				? page
				: toPage(sortedRows, { ...query, page: 1 }),
		);
	});
	router.delete("/queue/:id", ({ params, query }, response) => {
		const download = state.queue.find(
			({ id }) => id === Math.floor(Number(params.id) / ROW_ID_FACTOR),
		);
		if (!download) {
			sendError(response, 404, "NotFound");
			return;
		}
		removeDownload(state, download);
		// "Remove Failed" is on by default, and a usenet job can always be removed.
		const isRemovedAsFailed =
			query.blocklist === "true" && download.client === "sabnzbd";
		if (query.removeFromClient !== "false" || isRemovedAsFailed) {
			state.deletedDownloadIds.push(download.downloadId);
			state.downloadListener?.onDelete(download);
		}
		if (query.blocklist === "true") {
			state.blocklist.push(download.releaseName);
			recordHistory(state, "failed", download);
		}
		response.end();
	});
	router.post("/history/failed/:id", ({ params }, response) => {
		const event = state.history[Number(params.id) - 1];
		if (!event) {
			sendError(response, 404, "NotFound");
			return;
		}
		state.blocklist.push(event.releaseName);
		state.history.push({ ...event, type: "failed", occurredAt: Date.now() });
		response.json({});
	});
	router.get("/history", ({ query }, response) => {
		response.json(toPage(listHistoryRows(state, dialect, query), query));
	});
	return router;
}
