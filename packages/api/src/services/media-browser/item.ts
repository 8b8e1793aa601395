import type {
	ArtworkRef,
	CollectionType,
	MediaDescription,
} from "@palmrack/models";
import * as v from "valibot";
import { appendQuery, encodeComponent } from "../../http/encoding";
import {
	optionalNumber,
	optionalText,
	POSTER_SIZE,
	textSchema,
} from "../media/fields";
import type { MediaBrowserDialect } from "./dialect";

/** Returns the path of the primary image of the item `itemId`. */
export type GetPosterPath = (itemId: string) => ArtworkRef;

const COLLECTION_TYPES: Record<string, CollectionType> = {
	movies: "movies",
	tvshows: "series",
	series: "series",
	music: "music",
};

export const itemSchema = v.object({
	Id: optionalText,
	Name: textSchema,
	SeriesId: optionalText,
	SeriesName: optionalText,
	AlbumId: optionalText,
	AlbumArtist: optionalText,
	ParentIndexNumber: optionalNumber,
	IndexNumber: optionalNumber,
	ProductionYear: optionalNumber,
});

export function toCollectionType(libraryType = ""): CollectionType {
	return COLLECTION_TYPES[libraryType.toLowerCase()] ?? "other";
}

export function getItemPosterPath(
	{ pathPrefix, toServerQuery }: MediaBrowserDialect,
	itemId: string,
): ArtworkRef {
	return appendQuery(
		`${pathPrefix}/Items/${encodeComponent(itemId)}/Images/Primary`,
		toServerQuery({ maxWidth: POSTER_SIZE.width, quality: 90 }),
	);
}

export function describeItem(
	item: v.InferOutput<typeof itemSchema>,
	getPosterPath: GetPosterPath,
): MediaDescription {
	const posterItemId = item.SeriesId ?? item.AlbumId ?? item.Id;
	return {
		title: item.Name,
		parentTitle: item.SeriesName ?? item.AlbumArtist,
		...(item.SeriesName && {
			seasonNumber: item.ParentIndexNumber,
			episodeNumber: item.IndexNumber,
		}),
		year: item.ProductionYear,
		artwork: posterItemId && getPosterPath(posterItemId),
	};
}
