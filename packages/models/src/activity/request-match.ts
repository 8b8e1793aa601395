import { has4kName } from "../connection";
import type { LibraryItem, LibraryMediaType } from "../library";
import type { MediaRequest } from "../media-requests";

const LIBRARY_MEDIA_TYPES: Record<MediaRequest["mediaType"], LibraryMediaType> =
	{ movie: "movie", series: "series", album: "artist" };

/** The connection of a library manager. */
export interface LibraryInstance {
	id: string;
	name: string;
	mediaType: LibraryMediaType;
}

/** Returns the instances that can hold the title of `request` in the requested quality. */
export function selectRequestInstances(
	request: MediaRequest,
	instances: LibraryInstance[],
): LibraryInstance[] {
	const sameTypeInstances = instances.filter(
		({ mediaType }) => mediaType === LIBRARY_MEDIA_TYPES[request.mediaType],
	);
	const sameQualityInstances = sameTypeInstances.filter(
		(instance) => has4kName(instance) === request.is4k,
	);
	// `libraryItemId` distinguishes the copies of a title where the names do not.
	return sameQualityInstances.length === 0 && request.libraryItemId
		? sameTypeInstances
		: sameQualityInstances;
}

/** `item` must come from one of the instances that `selectRequestInstances` returns. */
export function isRequestedItem(
	request: MediaRequest,
	item: LibraryItem,
): boolean {
	const { libraryItemId = item.id } = request;
	const idPairs = [
		[request.tmdbId, item.tmdbId],
		[request.tvdbId, item.tvdbId],
		[request.artistMusicBrainzId, item.musicBrainzId],
	];
	return (
		libraryItemId === item.id &&
		idPairs.some(
			([requestedId, actualId]) => requestedId && requestedId === actualId,
		)
	);
}
