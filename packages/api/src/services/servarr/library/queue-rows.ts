import {
	type LibraryQueueItem,
	type LibraryQueueState,
	type LibrarySubject,
	redactUrls,
} from "@palmrack/models";
import { clamp, compact, uniq } from "es-toolkit";
import * as v from "valibot";
import { lenient } from "../../../http/service-response";
import { utcTimeSchema } from "../../../http/utc-time-schema";
import { toDownloadProtocol } from "../definition";
import type { RowSchema } from "./dialect";
import {
	idSchema,
	optionalDownloadId,
	optionalNumber,
	optionalQualityName,
	optionalText,
	positiveNumber,
	textListSchema,
} from "./fields";

const TIME_SPAN_PATTERN = /^(?:(\d+)\.)?(\d+):(\d+):(\d+)/;

const STATES_BY_TRACKED_STATE: Partial<Record<string, LibraryQueueState>> = {
	importBlocked: "importBlocked",
	importFailed: "importBlocked",
	failed: "failed",
	failedPending: "failed",
	downloadFailed: "failed",
	downloadFailedPending: "failed",
	importing: "importing",
};
const STATES_BY_CLIENT_STATUS: Partial<Record<string, LibraryQueueState>> = {
	downloading: "downloading",
	paused: "paused",
	completed: "importing",
	warning: "stalled",
	failed: "failed",
	delay: "delayed",
	downloadClientUnavailable: "clientUnavailable",
};

const queueRowSchema = v.looseObject({
	id: idSchema,
	title: v.fallback(v.string(), ""),
	downloadId: optionalDownloadId,
	status: v.fallback(v.string(), ""),
	trackedDownloadState: v.fallback(v.string(), ""),
	trackedDownloadStatus: v.fallback(v.string(), "ok"),
	statusMessages: lenient(
		v.array(v.object({ title: optionalText, messages: textListSchema })),
	),
	errorMessage: optionalText,
	size: positiveNumber,
	sizeleft: optionalNumber,
	timeleft: optionalText,
	quality: optionalQualityName,
	protocol: optionalText,
	downloadClient: optionalText,
	added: lenient(utcTimeSchema),
});
type QueueRow = v.InferOutput<typeof queueRowSchema>;

/** Parses .NET's `[d.]hh:mm:ss[.f]`. A stalled download reports zero, which is no estimate. */
function parseEtaSeconds(timeSpan = ""): number | undefined {
	const [, days = 0, hours, minutes, seconds] =
		TIME_SPAN_PATTERN.exec(timeSpan) ?? [];
	const totalMinutes =
		(Number(days) * 24 + Number(hours)) * 60 + Number(minutes);
	return totalMinutes * 60 + Number(seconds) || undefined;
}

function getQueueState(row: QueueRow): LibraryQueueState {
	// A rejected file leaves the download in "importPending", with only a warning to show for it.
	const isImportRejected =
		row.status === "completed" && row.trackedDownloadStatus !== "ok";
	const clientState = isImportRejected
		? "importBlocked"
		: STATES_BY_CLIENT_STATUS[row.status];
	return (
		STATES_BY_TRACKED_STATE[row.trackedDownloadState] ?? clientState ?? "queued"
	);
}

function getMessages({
	errorMessage,
	statusMessages = [],
}: QueueRow): string[] {
	// `title` is a file name, unless the entry has no messages.
	const reasons = statusMessages.flatMap(({ title, messages }) =>
		messages.length > 0 ? messages : [title],
	);
	return uniq(compact([errorMessage, ...reasons]).map(redactUrls));
}

function getProgress({ size, sizeleft, status }: QueueRow): number {
	if (size === undefined || sizeleft === undefined) {
		return status === "completed" ? 1 : 0;
	}
	return clamp(1 - sizeleft / size, 0, 1);
}

export function createQueueItemSchema(
	subjectSchema: RowSchema<LibrarySubject>,
) {
	const optionalSubject = lenient(subjectSchema);
	return v.pipe(
		queueRowSchema,
		v.transform(
			(row): LibraryQueueItem => ({
				id: row.id,
				downloadId: row.downloadId,
				// A usenet client names a job after its URL until it has fetched the NZB.
				releaseTitle: redactUrls(row.title),
				subject: v.parse(optionalSubject, row),
				entryCount: 1,
				state: getQueueState(row),
				messages: getMessages(row),
				progress: getProgress(row),
				sizeBytes: row.size,
				etaSeconds: parseEtaSeconds(row.timeleft),
				quality: row.quality,
				protocol: toDownloadProtocol(row.protocol),
				downloadClient: row.downloadClient,
				addedAt: row.added,
			}),
		),
	);
}

/** Returns the season, or the item, that contains both subjects. */
function mergeSubjects(
	first: LibrarySubject,
	second?: LibrarySubject,
): LibrarySubject {
	const { itemId, groupId } = first.target;
	const isSameGroup = groupId === second?.target.groupId;
	return {
		...first,
		target: isSameGroup ? { itemId, groupId } : { itemId },
		seasonNumber: isSameGroup ? first.seasonNumber : undefined,
		episodeNumber: undefined,
		subtitle: undefined,
	};
}

/** Merges the rows of one download. A season pack has one row per episode, each with the full size. */
export function groupQueueRows(rows: LibraryQueueItem[]): LibraryQueueItem[] {
	const downloads = new Map<string, LibraryQueueItem>();
	for (const row of rows) {
		// A delayed release has no download id yet.
		const key = row.downloadId ?? (row.releaseTitle || row.id);
		const download = downloads.get(key);
		downloads.set(
			key,
			download
				? {
						...download,
						entryCount: download.entryCount + 1,
						subject:
							download.subject && mergeSubjects(download.subject, row.subject),
					}
				: row,
		);
	}
	return [...downloads.values()];
}
