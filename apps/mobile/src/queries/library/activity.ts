import type {
	CalendarEvent,
	ImportCandidate,
	LibraryDisk,
	LibraryHistoryEvent,
	LibraryQuality,
	LibraryQueueItem,
	List,
	MissingEntry,
} from "@palmrack/models";
import { addDays } from "date-fns/addDays";
import { startOfToday } from "date-fns/startOfToday";
import type { Resource, ResourceRef } from "../resource";
import type { PagedResource } from "../use-paged-resource";

export const UPCOMING_DAY_COUNT = 60;

export function getUpcomingResource(
	connectionId: string,
): Resource<List<CalendarEvent>> {
	return {
		connectionId,
		key: ["library", "upcoming"],
		refresh: "slow",
		hasSnapshot: true,
		fetch({ getCapability, signal }) {
			const today = startOfToday();
			const range = {
				startAt: today.getTime(),
				endAt: addDays(today, UPCOMING_DAY_COUNT).getTime(),
			};
			return getCapability("library").listCalendarEvents(range, { signal });
		},
	};
}

export function getLibraryQueueResource(
	connectionId: string,
): Resource<List<LibraryQueueItem>> {
	return {
		connectionId,
		key: ["library", "queue"],
		// A manager asks its download clients only once a minute, so a faster poll would show nothing new.
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("library").getQueue({ signal }),
	};
}

export function getImportCandidatesResource(
	connectionId: string,
	downloadId: string,
): Resource<List<ImportCandidate>> {
	return {
		connectionId,
		key: ["library", "import-candidates", downloadId],
		refresh: "manual",
		fetch: ({ getCapability, signal }) =>
			getCapability("library").listImportCandidates(downloadId, { signal }),
	};
}

export function getQualitiesResource(
	connectionId: string,
): Resource<List<LibraryQuality>> {
	return {
		connectionId,
		key: ["library", "qualities"],
		refresh: "slow",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("library").listQualities({ signal }),
	};
}

export function getMissingResource(
	connectionId: string,
): PagedResource<MissingEntry> {
	return {
		connectionId,
		key: ["library", "missing"],
		refresh: "slow",
		hasSnapshot: true,
		fetchPage: ({ getCapability, signal }, cursor) =>
			getCapability("library").listMissing(cursor, { signal }),
	};
}

/** The prefix of the whole history and of each item's. */
export function getLibraryHistoryRef(connectionId: string): ResourceRef {
	return { connectionId, key: ["library", "history"] };
}

/** With `itemId`, the history of that item only. */
export function getLibraryHistoryResource(
	connectionId: string,
	itemId?: string,
): PagedResource<LibraryHistoryEvent> {
	return {
		connectionId,
		key: [...getLibraryHistoryRef(connectionId).key, itemId ?? "all"],
		refresh: "slow",
		hasSnapshot: itemId === undefined,
		fetchPage: ({ getCapability, signal }, cursor) =>
			getCapability("library").listHistory({ cursor, itemId }, { signal }),
	};
}

export function getLibraryDisksResource(
	connectionId: string,
): Resource<List<LibraryDisk>> {
	return {
		connectionId,
		key: ["library", "disks"],
		refresh: "slow",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("library").listDisks({ signal }),
	};
}
