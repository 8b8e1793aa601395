import type { MediaDescription } from "@palmrack/models";
import * as v from "valibot";
import { appendQuery } from "../../http/encoding";
import { rowsSchema, type ServiceResponse } from "../../http/service-response";
import {
	optionalNumber,
	optionalText,
	POSTER_SIZE,
	textSchema,
} from "../media/fields";

/** Plex omits an empty list. */
const optionalRows = v.optional(rowsSchema, []);

const containerSchema = v.object({
	MediaContainer: v.object({
		totalSize: optionalNumber,
		Metadata: optionalRows,
		Directory: optionalRows,
		StatisticsResources: optionalRows,
		StatisticsBandwidth: optionalRows,
	}),
});

export function parseContainer(response: ServiceResponse) {
	return response.parse(containerSchema).MediaContainer;
}

export const metadataSchema = v.object({
	type: optionalText,
	title: textSchema,
	parentTitle: optionalText,
	grandparentTitle: optionalText,
	index: optionalNumber,
	parentIndex: optionalNumber,
	year: optionalNumber,
	thumb: optionalText,
	parentThumb: optionalText,
	grandparentThumb: optionalText,
});

export function describeMetadata(
	row: v.InferOutput<typeof metadataSchema>,
): MediaDescription {
	const isEpisode = row.type === "episode";
	// An episode's own thumbnail is a video frame, not a poster.
	const thumb =
		(isEpisode ? row.grandparentThumb : undefined) ??
		row.thumb ??
		row.parentThumb;
	return {
		title: row.title,
		parentTitle: row.grandparentTitle ?? row.parentTitle,
		...(isEpisode && {
			seasonNumber: row.parentIndex,
			episodeNumber: row.index,
		}),
		year: row.year,
		artwork:
			thumb &&
			appendQuery("/photo/:/transcode", {
				url: thumb,
				...POSTER_SIZE,
				minSize: 1,
			}),
	};
}
