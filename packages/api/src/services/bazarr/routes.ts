import type { SubtitleMediaType, SubtitleTarget } from "@palmrack/models";
import type { Query } from "../../http/encoding";

/** The names in which Bazarr's otherwise identical series and movie routes differ. */
export const ROUTE_NAMES = {
	series: {
		titles: "series",
		titleId: "seriesid",
		files: "episodes",
		fileId: "episodeid",
	},
	movie: {
		titles: "movies",
		titleId: "radarrid",
		files: "movies",
		fileId: "radarrid",
	},
} satisfies Record<SubtitleMediaType, unknown>;

/** Returns the id of the episode or movie. */
export function getFileId({ itemId, episodeId }: SubtitleTarget): string {
	return episodeId ?? itemId;
}

/** Returns the form fields that address `target` in a write. */
export function getTargetFields(target: SubtitleTarget): Query {
	const names = ROUTE_NAMES[target.mediaType];
	return { [names.titleId]: target.itemId, [names.fileId]: getFileId(target) };
}
