import type { Router } from "express";
import type { CatalogDownload } from "../../catalog/downloads";
import type { EntryLocation, FakeItem, Fields, LibraryState } from "./state";

/** Everything in which the Sonarr, Radarr and Lidarr fakes differ. */
export interface FakeDialect {
	kind: CatalogDownload["manager"];
	appName: string;
	apiPath: string;
	version: string;
	/** The route of the item list, and the prefix of its id fields. */
	itemName: "series" | "movie" | "artist";
	/** The queue parameter that includes downloads without a match. */
	unmatchedRowsParameter: string;
	/** The property of an item resource that an add is matched by. */
	externalIdField: string;
	requiredAddFields: string[];
	requiredImportFields: string[];
	searchCommandNames: string[];
	importedEventType: string;
	qualityProfileNames: string[];
	/** Best first. */
	qualities: { name: string; releaseTag: string; bytesPerEntry: number }[];
	rootFolderPaths: string[];
	protocolNames: Record<"torrent" | "usenet", string>;

	/** Creates every title that the metadata server knows and the seeded library lacks, each with `id`. */
	createDiscoverableItems(id: number): FakeItem[];
	toItemResource(item: FakeItem): Fields;
	/** Returns the ids of a queue or history row, and the resources that `query` includes. */
	toSubjectFields(location: EntryLocation, query: Fields): Fields;
	toImportMatchFields(location: EntryLocation): Fields;
	/** Returns the start of a release name, such as "Echo Valley S01E02". */
	getReleasePrefix(location: EntryLocation, entryCount: number): string;
	/** Returns the entries that the ids in `fields` address, or none when the ids are incomplete. */
	selectLocations(state: LibraryState, fields: Fields): EntryLocation[];
	/** Serves the routes that this kind does not share. */
	createRouter(state: LibraryState): Router;
}
