// What passes between Seerr and its library managers.
import { isSeries } from "../catalog/requests";
import { addMovie } from "../radarr";
import type { SeerrRequest } from "../seerr/state";
import {
	type EntryLocation,
	isReleased,
	type LibraryState,
	listLocations,
} from "../servarr/library/state";
import { addSeries } from "../sonarr";

export type VideoManagerStates = Record<"sonarr" | "radarr", LibraryState>;

function findRequestedItem(
	{ sonarr, radarr }: VideoManagerStates,
	{ media }: SeerrRequest,
) {
	const manager = isSeries(media) ? sonarr : radarr;
	return {
		manager,
		item: manager.items.find(({ tmdbId }) => tmdbId === media.tmdbId),
	};
}

/** Copies the manager's item id and download to `request`, and completes it once its released entries have files. */
export function syncRequest(
	managers: VideoManagerStates,
	request: SeerrRequest,
): void {
	const { manager, item } = findRequestedItem(managers, request);
	if (!item || request.status !== "approved") {
		return;
	}
	const isRequested = (location: EntryLocation) =>
		location.item === item &&
		(!isSeries(request.media) ||
			request.seasonNumbers.includes(location.group.id));
	const releasedLocations = listLocations([item]).filter(
		(location) => isRequested(location) && isReleased(location.entry),
	);
	// The seeded library dates its titles without regard to their requests.
	item.addedAt = Math.max(item.addedAt, request.requestedAt);
	request.libraryItemId = item.id;
	request.download = manager.queue.find(({ locations }) =>
		locations.some(isRequested),
	);
	if (
		releasedLocations.length > 0 &&
		releasedLocations.every(({ entry }) => entry.file)
	) {
		request.status = "completed";
	}
}

export function sendToManager(
	managers: VideoManagerStates,
	request: SeerrRequest,
): void {
	const { media } = request;
	const { manager, item } = findRequestedItem(managers, request);
	if (!item) {
		if (isSeries(media)) {
			addSeries(manager, media);
		} else {
			addMovie(manager, media);
		}
	}
	syncRequest(managers, request);
}
