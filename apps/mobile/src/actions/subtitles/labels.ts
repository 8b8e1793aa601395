import type { SubtitleLanguage, SubtitleSubject } from "@palmrack/models";
import { formatEpisodeNumber, joinFacts } from "@palmrack/utils";
import { t } from "i18next";

export function describeLanguage({
	name,
	isForced,
	isHearingImpaired,
}: SubtitleLanguage): string {
	if (isForced) {
		return t("subtitles.forcedLanguage", { name });
	}
	return isHearingImpaired
		? t("subtitles.hearingImpairedLanguage", { name })
		: name;
}

/** Returns "" for a movie. */
export function describeEpisode({
	seasonNumber,
	episodeNumber,
	episodeTitle,
}: SubtitleSubject): string {
	return joinFacts(
		seasonNumber !== undefined &&
			episodeNumber !== undefined &&
			formatEpisodeNumber(seasonNumber, episodeNumber),
		episodeTitle,
	);
}

export function describeSubject(subject: SubtitleSubject): string {
	return joinFacts(subject.title, describeEpisode(subject));
}
