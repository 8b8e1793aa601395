import type { CatalogDownload } from "../../catalog/downloads";
import type { ServarrSystemState } from "../system-router";

export interface FakeFile {
	quality: string;
	sizeBytes: number;
}

/** An episode, a track, or the only entry of a movie. */
export interface FakeEntry {
	id: number;
	number: number;
	title: string;
	releaseAt: number;
	monitored: boolean;
	file?: FakeFile;
}

/** A season, whose id is its number, an album, or the only group of a movie. */
export interface FakeGroup {
	id: number;
	title?: string;
	musicBrainzId?: string;
	monitored: boolean;
	entries: FakeEntry[];
}

/** A series, movie or artist. */
export interface FakeItem {
	id: number;
	title: string;
	year?: number;
	overview: string;
	genres: string[];
	runtimeMinutes?: number;
	tmdbId?: number;
	tvdbId?: number;
	musicBrainzId?: string;
	monitored: boolean;
	qualityProfileId: number;
	rootFolderPath: string;
	addedAt: number;
	groups: FakeGroup[];
}

export interface EntryLocation {
	item: FakeItem;
	group: FakeGroup;
	entry: FakeEntry;
}

export interface FakeDownload
	extends Pick<
		CatalogDownload,
		"client" | "releaseName" | "downloadId" | "sizeBytes" | "progress" | "state"
	> {
	id: number;
	quality: string;
	/** Empty when the manager could not match the download. */
	locations: EntryLocation[];
	/** Files that a manual import fails to move. Its command still completes. */
	unreadablePaths?: string[];
	addedAt: number;
}

export interface FakeHistoryEvent {
	type: "grabbed" | "imported" | "failed";
	location: EntryLocation;
	releaseName: string;
	downloadId: string;
	quality: string;
	occurredAt: number;
}

/** A request body or query. */
export type Fields = Record<string, unknown>;

export interface FakeCommand {
	body: Fields;
	status: "started" | "completed" | "failed";
	message?: string;
}

export interface LibraryState extends ServarrSystemState {
	/** Set by the linked stack. `onDelete` reports a removal that also deletes the client's data. */
	downloadListener?: Record<
		"onGrab" | "onImport" | "onDelete",
		(download: FakeDownload) => void
	>;
	items: FakeItem[];
	queue: FakeDownload[];
	history: FakeHistoryEvent[];
	commands: FakeCommand[];
	/** Release names. */
	blocklist: string[];
	/** Downloads that were deleted from their client, with their data. */
	deletedDownloadIds: string[];
	/** Titles whose files were deleted from disk. */
	titlesWithDeletedFiles: string[];
	/** The number of results of a release search. */
	releaseCount: number;
	/** The guids that can be grabbed. Clear it to expire the search results. */
	cachedReleaseGuids: Set<string>;
	disks: {
		path: string;
		label: string;
		freeSpace: number;
		totalSpace: number;
	}[];
}

export function listLocations(items: FakeItem[]): EntryLocation[] {
	return items.flatMap((item) =>
		item.groups.flatMap((group) =>
			group.entries.map((entry) => ({ item, group, entry })),
		),
	);
}

export function getItemByTitle(
	{ items }: LibraryState,
	title: string,
): FakeItem {
	const item = items.find((candidate) => candidate.title === title);
	if (!item) {
		throw new RangeError(`No item has the title "${title}"`);
	}
	return item;
}

export function getNextId(rows: { id: number }[]): number {
	return rows.reduce((maxId, { id }) => Math.max(maxId, id), 0) + 1;
}

export function addItem(
	state: LibraryState,
	createItem: (id: number) => FakeItem,
): FakeItem {
	const item = createItem(getNextId(state.items));
	state.items.push(item);
	return item;
}

export function isReleased(entry: FakeEntry): boolean {
	return entry.releaseAt <= Date.now();
}

export function isMonitored({ item, entry }: EntryLocation): boolean {
	return item.monitored && entry.monitored;
}

/** True when `field`, an id or a list of ids, is absent or contains `id`. */
export function matchesId(field: unknown, id: number): boolean {
	return field === undefined || [field].flat().map(Number).includes(id);
}

export function setGroupMonitored(group: FakeGroup, monitored: boolean): void {
	group.monitored = monitored;
	for (const entry of group.entries) {
		entry.monitored = monitored;
	}
}
