import type {
	List,
	MissingSubtitles,
	SubtitleCandidate,
	SubtitleHistoryEvent,
	SubtitleMediaType,
	SubtitleProvider,
	SubtitleTarget,
} from "@palmrack/models";
import { compact } from "es-toolkit";
import type { Resource, ResourceRef } from "./resource";
import type { PagedResource } from "./use-paged-resource";

/** Covers everything that a download changes. Search results are outside it. */
export function getSubtitlesRef(connectionId: string): ResourceRef {
	return { connectionId, key: ["subtitles"] };
}

export function getMissingSubtitlesResource(
	connectionId: string,
	mediaType: SubtitleMediaType,
): PagedResource<MissingSubtitles> {
	return {
		connectionId,
		key: ["subtitles", "missing", mediaType],
		refresh: "standard",
		hasSnapshot: true,
		fetchPage: ({ getCapability, signal }, cursor) =>
			getCapability("subtitles").listMissing(mediaType, cursor, { signal }),
	};
}

export function getSubtitleHistoryResource(
	connectionId: string,
	mediaType: SubtitleMediaType,
): PagedResource<SubtitleHistoryEvent> {
	return {
		connectionId,
		key: ["subtitles", "history", mediaType],
		refresh: "standard",
		hasSnapshot: true,
		fetchPage: ({ getCapability, signal }, cursor) =>
			getCapability("subtitles").listHistory(mediaType, cursor, { signal }),
	};
}

export function getSubtitleProvidersResource(
	connectionId: string,
): Resource<List<SubtitleProvider>> {
	return {
		connectionId,
		key: ["subtitles", "providers"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("subtitles").listProviders({ signal }),
	};
}

export function getSubtitleCandidatesResource(
	connectionId: string,
	target: SubtitleTarget,
): Resource<List<SubtitleCandidate>> {
	return {
		connectionId,
		key: compact([
			"subtitleCandidates",
			target.mediaType,
			target.itemId,
			target.episodeId,
		]),
		refresh: "manual",
		fetch: ({ getCapability, signal }) =>
			getCapability("subtitles").searchCandidates(target, { signal }),
	};
}
