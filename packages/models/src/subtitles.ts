import * as v from "valibot";
import type { ArtworkRef } from "./artwork";
import { type Connection, has4kName } from "./connection";
import type { ServiceKind } from "./service-kind";

export const subtitleMediaTypes = ["series", "movie"] as const;
export type SubtitleMediaType = (typeof subtitleMediaTypes)[number];

/** Addresses a movie or an episode by the library manager's ids. */
export const subtitleTargetSchema = v.object({
	mediaType: v.picklist(subtitleMediaTypes),
	itemId: v.string(),
	episodeId: v.optional(v.string()),
});
export type SubtitleTarget = v.InferOutput<typeof subtitleTargetSchema>;

export interface SubtitleSubject {
	target: SubtitleTarget;
	/** The title of the series or movie. */
	title: string;
	episodeTitle?: string;
	seasonNumber?: number;
	episodeNumber?: number;
	/** A path on the library manager, not on the subtitle manager. See `findSubtitleLibrary`. */
	libraryPoster: ArtworkRef;
}

export interface SubtitleLanguage {
	/** ISO 639-1, or the manager's own code for a variant. */
	code: string;
	name: string;
	isForced: boolean;
	isHearingImpaired: boolean;
}

export interface MissingSubtitles extends SubtitleSubject {
	id: string;
	languages: SubtitleLanguage[];
}

/** The subtitle status of a whole series or movie. */
export interface TitleSubtitleStatus {
	/** False when the manager does not know the title, or has no languages assigned to it. */
	isTracked: boolean;
	/** Video files that lack at least one language. */
	missingFileCount: number;
}

export interface SubtitleProvider {
	id: string;
	name: string;
	/** True while the manager skips the provider after an error or an exhausted quota. */
	isThrottled: boolean;
}

/** A result of a manual search. */
export interface SubtitleCandidate {
	/** Valid for one hour. */
	id: string;
	providerId: string;
	providerName: string;
	language: SubtitleLanguage;
	/** From 0 to 1. */
	score?: number;
	releaseName?: string;
	isOriginalFormat: boolean;
}

/** "queued" means that the job had not finished when the wait for it ended. */
export type SubtitleJobOutcome = "downloaded" | "notFound" | "queued";

export type SubtitleEventType =
	| "deleted"
	| "downloaded"
	| "manuallyDownloaded"
	| "upgraded"
	| "uploaded"
	| "synchronized"
	| "translated"
	| "extracted"
	| "other";

export interface SubtitleHistoryEvent extends SubtitleSubject {
	id: string;
	type: SubtitleEventType;
	language?: SubtitleLanguage;
	providerName?: string;
	/** From 0 to 1. */
	score?: number;
	/** Approximate: derived from a relative time such as "3 hours ago". */
	occurredAt?: number;
}

const LIBRARY_KINDS: Record<SubtitleMediaType, ServiceKind> = {
	series: "sonarr",
	movie: "radarr",
};

/**
 * Returns the library manager that the ids of `subtitleConnectionId` refer to.
 * The same id names different titles in two instances of a kind, so there is
 * none unless the names pair one instance with it as HD or as 4K.
 */
export function findSubtitleLibrary<
	Candidate extends Pick<Connection, "id" | "kind" | "name" | "enabled">,
>(
	connections: Candidate[],
	subtitleConnectionId: string,
	mediaType: SubtitleMediaType,
): Candidate | undefined {
	const is4k = connections.some(
		(connection) =>
			connection.id === subtitleConnectionId && has4kName(connection),
	);
	const libraries = connections.filter(
		({ kind }) => kind === LIBRARY_KINDS[mediaType],
	);
	const candidates =
		libraries.length > 1
			? libraries.filter((library) => has4kName(library) === is4k)
			: libraries;
	return candidates.length === 1
		? candidates.find(({ enabled }) => enabled)
		: undefined;
}
