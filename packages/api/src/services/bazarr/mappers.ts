import type {
	MissingSubtitles,
	SubtitleCandidate,
	SubtitleEventType,
	SubtitleHistoryEvent,
	SubtitleLanguage,
	SubtitleSubject,
} from "@palmrack/models";
import { capitalize } from "es-toolkit";
import type * as v from "valibot";
import { parseRows } from "../../http/service-response";
import { getPosterPath } from "../servarr/library/poster";
import { parseRelativeTime } from "./relative-time";
import { getFileId } from "./routes";
import {
	type candidateRowSchema,
	type historyRowSchema,
	languageSchema,
	type missingRowSchema,
	type subjectSchema,
} from "./schemas";

/** Indexed by a history row's `action`. */
const EVENT_TYPES: SubtitleEventType[] = [
	"deleted",
	"downloaded",
	"manuallyDownloaded",
	"upgraded",
	"uploaded",
	"synchronized",
	"translated",
	"extracted",
];

const PROVIDER_NAMES: Record<string, string> = {
	embeddedsubtitles: "Embedded subtitles",
	opensubtitles: "OpenSubtitles.org",
	opensubtitlescom: "OpenSubtitles.com",
	subdl: "SubDL",
	whisperai: "Whisper",
};

/** A search result has a regional tag where the other routes have a code of Bazarr's own. */
const LANGUAGE_CODES_BY_TAG: Record<string, string> = {
	"es-MX": "ea",
	"pt-BR": "pb",
	"zh-TW": "zt",
};

/** The API has only the providers' lower-case ids. */
export function toProviderName(providerId: string): string {
	return PROVIDER_NAMES[providerId] ?? capitalize(providerId);
}

/** Bazarr's own `poster` needs a web login, so the path is Sonarr's or Radarr's. */
function toSubject(row: v.InferOutput<typeof subjectSchema>): SubtitleSubject {
	if ("radarrId" in row) {
		return {
			target: { mediaType: "movie", itemId: String(row.radarrId) },
			title: row.title,
			libraryPoster: getPosterPath(String(row.radarrId)),
		};
	}
	const [seasonNumber, episodeNumber] =
		row.episode_number?.match(/\d+/g)?.map(Number) ?? [];
	return {
		target: {
			mediaType: "series",
			itemId: String(row.sonarrSeriesId),
			episodeId: String(row.sonarrEpisodeId),
		},
		title: row.seriesTitle,
		episodeTitle: row.episodeTitle,
		seasonNumber,
		episodeNumber,
		libraryPoster: getPosterPath(String(row.sonarrSeriesId)),
	};
}

function toLanguage(
	row: v.InferOutput<typeof languageSchema>,
): SubtitleLanguage {
	return {
		code: row.code2,
		name: row.name ?? row.code2.toUpperCase(),
		isForced: row.forced,
		isHearingImpaired: row.hi,
	};
}

export function parseLanguages(rows: unknown[]): SubtitleLanguage[] {
	return parseRows(rows, languageSchema, toLanguage).items;
}

export function toMissingSubtitles(
	row: v.InferOutput<typeof missingRowSchema>,
): MissingSubtitles {
	const subject = toSubject(row);
	return {
		...subject,
		id: getFileId(subject.target),
		languages: parseLanguages(row.missing_subtitles),
	};
}

/** A history row has no id, so its `index` in the whole history serves as one. */
export function toHistoryEvent(
	row: v.InferOutput<typeof historyRowSchema>,
	index: number,
): SubtitleHistoryEvent {
	return {
		...toSubject(row),
		id: String(index),
		type: EVENT_TYPES[row.action ?? -1] ?? "other",
		language: row.language && toLanguage(row.language),
		providerName: row.provider && toProviderName(row.provider),
		score: row.score && row.score / 100,
		occurredAt: parseRelativeTime(row.timestamp ?? "", Date.now()),
	};
}

/** A search result has only a language code; `languages` supplies the name. */
export function toCandidate(
	row: v.InferOutput<typeof candidateRowSchema>,
	languages: SubtitleLanguage[],
): SubtitleCandidate {
	const code2 = LANGUAGE_CODES_BY_TAG[row.language] ?? row.language;
	return {
		id: row.subtitle,
		providerId: row.provider,
		providerName: toProviderName(row.provider),
		language: toLanguage({
			code2,
			name: languages.find(({ code }) => code === code2)?.name,
			forced: row.forced,
			hi: row.hearing_impaired,
		}),
		score: row.score && row.score / 100,
		releaseName: row.release_info[0],
		isOriginalFormat: row.original_format,
	};
}
