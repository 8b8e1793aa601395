import type { LibraryHistoryEvent, LibraryQueueState } from "../library";
import type { MediaRequest } from "../media-requests";
import type { TitleSubtitleStatus } from "../subtitles";
import type { TitleProgress } from "./title-progress";

const TRANSFER_STAGE_IDS = ["grabbed", "downloading", "imported"] as const;
type TransferStageId = (typeof TRANSFER_STAGE_IDS)[number];

/** Why a stage is not done. "queueItem" refers to the state and messages of `TitleProgress.queueItem`. */
export type TimelineReason =
	| "awaitingApproval"
	| "declined"
	| "requestFailed"
	| "notInLibrary"
	| "unmonitored"
	| "unreleased"
	| "noRelease"
	| "lastDownloadFailed"
	| "queueItem"
	| "subtitlesMissing"
	| "subtitlesUntracked";

export interface TimelineStage {
	id: "requested" | "approved" | "added" | TransferStageId | "subtitles";
	/** An "active" stage advances by itself. A "stuck" one needs the owner. */
	status: "done" | "active" | "stuck" | "pending";
	reason?: TimelineReason;
	occurredAt?: number;
}

/** A field is absent when its service is not configured, and "unknown" while that service has not answered. */
export interface TimelineSources {
	request?: MediaRequest;
	library?: TitleProgress | "notAdded" | "unknown";
	subtitles?: TitleSubtitleStatus | "unknown";
}

type TransferStage = TimelineStage & { id: TransferStageId };

const STAGES_BY_QUEUE_STATE: Record<LibraryQueueState, TransferStage> = {
	delayed: { id: "grabbed", status: "active" },
	queued: { id: "downloading", status: "active" },
	downloading: { id: "downloading", status: "active" },
	paused: { id: "downloading", status: "stuck" },
	stalled: { id: "downloading", status: "stuck" },
	clientUnavailable: { id: "downloading", status: "stuck" },
	failed: { id: "downloading", status: "stuck" },
	importing: { id: "imported", status: "active" },
	importBlocked: { id: "imported", status: "stuck" },
};

function getApprovedStage({ status }: MediaRequest): TimelineStage {
	if (status === "pending") {
		return { id: "approved", status: "stuck", reason: "awaitingApproval" };
	}
	return status === "declined"
		? { id: "approved", status: "stuck", reason: "declined" }
		: { id: "approved", status: "done" };
}

/** Returns the first stage after "added" that is not done, or undefined when all are. */
function findCurrentTransferStage({
	queueItem,
	fileStatus,
	history,
}: TitleProgress): TransferStage | undefined {
	if (queueItem) {
		return { ...STAGES_BY_QUEUE_STATE[queueItem.state], reason: "queueItem" };
	}
	switch (fileStatus) {
		case "downloaded":
			return undefined;
		case "unreleased":
			return { id: "grabbed", status: "active", reason: "unreleased" };
		case "unmonitored":
			return { id: "grabbed", status: "stuck", reason: "unmonitored" };
		default:
			return {
				id: "grabbed",
				status: "stuck",
				reason:
					history[0]?.type === "failed" ? "lastDownloadFailed" : "noRelease",
			};
	}
}

function listTransferStages(progress: TitleProgress): TimelineStage[] {
	const currentStage = findCurrentTransferStage(progress);
	const doneCount = currentStage
		? TRANSFER_STAGE_IDS.indexOf(currentStage.id)
		: TRANSFER_STAGE_IDS.length;
	return TRANSFER_STAGE_IDS.map((id, index) => {
		if (index < doneCount) {
			const isStageEvent = ({ type }: LibraryHistoryEvent) => type === id;
			return {
				id,
				status: "done",
				occurredAt: progress.history.find(isStageEvent)?.occurredAt,
			};
		}
		return id === currentStage?.id ? currentStage : { id, status: "pending" };
	});
}

function listLibraryStages({
	request,
	library,
}: TimelineSources): TimelineStage[] {
	if (typeof library === "object") {
		return [
			{ id: "added", status: "done", occurredAt: library.addedAt },
			...listTransferStages(library),
		];
	}
	const laterStages: TimelineStage[] = library
		? TRANSFER_STAGE_IDS.map((id) => ({ id, status: "pending" }))
		: [];
	// The request service reports this failure, so it needs no configured manager.
	if (request?.status === "failed") {
		return [
			{ id: "added", status: "stuck", reason: "requestFailed" },
			...laterStages,
		];
	}
	if (
		library === "notAdded" &&
		request &&
		getApprovedStage(request).status === "done"
	) {
		return [
			{ id: "added", status: "active", reason: "notInLibrary" },
			...laterStages,
		];
	}
	return library ? [{ id: "added", status: "pending" }, ...laterStages] : [];
}

function getSubtitlesStage(
	subtitles: TitleSubtitleStatus | "unknown",
	isImported: boolean,
): TimelineStage {
	if (subtitles === "unknown" || !isImported) {
		return { id: "subtitles", status: "pending" };
	}
	if (!subtitles.isTracked) {
		return { id: "subtitles", status: "pending", reason: "subtitlesUntracked" };
	}
	return subtitles.missingFileCount > 0
		? { id: "subtitles", status: "stuck", reason: "subtitlesMissing" }
		: { id: "subtitles", status: "done" };
}

export function buildTimeline(sources: TimelineSources): TimelineStage[] {
	const { request, subtitles } = sources;
	const requestStages: TimelineStage[] = request
		? [
				{ id: "requested", status: "done", occurredAt: request.requestedAt },
				getApprovedStage(request),
			]
		: [];
	const stages = [...requestStages, ...listLibraryStages(sources)];
	const isImported = stages.some(
		({ id, status }) => id === "imported" && status === "done",
	);
	return subtitles
		? [...stages, getSubtitlesStage(subtitles, isImported)]
		: stages;
}
