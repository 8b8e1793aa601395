import type { MediaDescription } from "@palmrack/models";
import { formatEpisodeNumber, joinFacts } from "@palmrack/utils";

/** An episode or a track is listed under the name of its series or artist. */
export function getMediaLabels({
	title,
	parentTitle,
	seasonNumber,
	episodeNumber,
	year,
}: MediaDescription): { title: string; subtitle: string } {
	if (!parentTitle) {
		return { title, subtitle: joinFacts(year) };
	}
	const episodeLabel =
		seasonNumber !== undefined &&
		episodeNumber !== undefined &&
		formatEpisodeNumber(seasonNumber, episodeNumber);
	return { title: parentTitle, subtitle: joinFacts(episodeLabel, title) };
}
