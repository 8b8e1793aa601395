import { catalogDownloads } from "../../catalog/downloads";
import { hashSeed, pickInteger, pickItem } from "../../random";
import type { FakeDialect } from "./dialect";
import { addDownload, toReleaseName } from "./downloads";
import {
	type FakeEntry,
	type FakeFile,
	isReleased,
	type LibraryState,
	listLocations,
} from "./state";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const IMPORT_HISTORY_LENGTH = 12;
const ADJECTIVES = [
	"Quiet",
	"Last",
	"Broken",
	"Northern",
	"Borrowed",
	"Second",
	"Hollow",
	"Bright",
	"Slow",
	"Paper",
];
const NOUNS = [
	"Signal",
	"Harvest",
	"Crossing",
	"Light",
	"Weather",
	"Witness",
	"Tide",
	"Engine",
	"Letters",
	"Horizon",
];

/** Returns the UTC midnight `dayCount` days from today. */
export function getRelativeDay(dayCount: number): number {
	return (Math.floor(Date.now() / DAY_MS) + dayCount) * DAY_MS;
}

/** Returns a UTC midnight in `year`, at least 120 days ago. */
export function pickPastDay(seed: string, year: number): number {
	return Math.min(
		Date.UTC(year, 0, pickInteger(seed, 1, 365)),
		getRelativeDay(-120),
	);
}

export function createEntry(
	id: number,
	number: number,
	releaseAt: number,
): FakeEntry {
	const title = `${pickItem(`${id}:adjective`, ADJECTIVES)} ${pickItem(`${id}:noun`, NOUNS)}`;
	return { id, number, title, releaseAt, monitored: true };
}

/** Returns the fields of an item that was added just now. */
export function createItemDefaults(id: number, rootFolderPath: string) {
	return {
		id,
		rootFolderPath,
		monitored: true,
		qualityProfileId: 1,
		addedAt: Date.now(),
	};
}

function pickFile(
	{ qualities }: FakeDialect,
	itemId: number,
	entryId: number,
): FakeFile {
	const { name, bytesPerEntry } = pickItem(
		`${itemId}:quality`,
		qualities.slice(0, -1),
	);
	return {
		quality: name,
		sizeBytes: Math.round(
			(bytesPerEntry * pickInteger(`${entryId}:size`, 80, 120)) / 100,
		),
	};
}

function seedQueue(state: LibraryState, dialect: FakeDialect): void {
	const locations = listLocations(state.items);
	const downloads = catalogDownloads.filter(
		({ manager }) => manager === dialect.kind,
	);
	for (const [index, download] of downloads.entries()) {
		const { title, seasonNumber, episodeNumber } = download;
		const quality = dialect.qualities.find(({ releaseTag }) =>
			download.releaseName.includes(releaseTag),
		);
		addDownload(state, {
			...download,
			quality: quality?.name ?? "Unknown",
			addedAt: Date.now() - (index + 0.5) * HOUR_MS,
			locations: locations.filter(
				({ item, group, entry }) =>
					(group.title ?? item.title) === title &&
					group.id === (seasonNumber ?? group.id) &&
					entry.number === (episodeNumber ?? entry.number),
			),
		});
	}
}

function seedImportHistory(state: LibraryState, dialect: FakeDialect): void {
	for (const [index, item] of state.items
		.slice(0, IMPORT_HISTORY_LENGTH)
		.entries()) {
		const location = listLocations([item]).findLast(({ entry }) => entry.file);
		const quality = dialect.qualities.find(
			({ name }) => name === location?.entry.file?.quality,
		);
		if (location && quality) {
			const releaseName = toReleaseName(
				dialect.getReleasePrefix(location, 1),
				quality.releaseTag,
				"NOVA",
			);
			const event = {
				location,
				releaseName,
				quality: quality.name,
				downloadId: hashSeed(releaseName),
			};
			const importedAt = Date.now() - (index * 11 + 5) * HOUR_MS;
			state.history.push(
				{ ...event, type: "grabbed", occurredAt: importedAt - HOUR_MS / 3 },
				{ ...event, type: "imported", occurredAt: importedAt },
			);
		}
	}
}

/**
 * Fills the queue from the catalog, and gives every released entry a file, except
 * those in the queue and the newest entries of `incompleteTitles`.
 */
export function seedLibrary(
	state: LibraryState,
	dialect: FakeDialect,
	incompleteTitles: string[],
): void {
	seedQueue(state, dialect);
	const queuedEntries = new Set(
		state.queue.flatMap(({ locations }) => locations.map(({ entry }) => entry)),
	);
	for (const item of state.items) {
		item.addedAt = getRelativeDay(-pickInteger(`${item.id}:added`, 3, 900));
		const entries = item.groups
			.flatMap((group) => group.entries)
			.filter((entry) => isReleased(entry) && !queuedEntries.has(entry));
		for (const entry of incompleteTitles.includes(item.title)
			? entries.slice(0, -3)
			: entries) {
			entry.file = pickFile(dialect, item.id, entry.id);
		}
	}
	seedImportHistory(state, dialect);
}
