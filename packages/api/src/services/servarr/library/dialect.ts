import type {
	AddMediaChoices,
	CalendarEvent,
	ImportMatch,
	LibraryEntry,
	LibraryItem,
	LibraryItemDetail,
	LibraryMediaType,
	LibrarySubject,
	LibraryTarget,
	List,
	LookupResult,
	MissingEntry,
	MonitorOption,
	SeriesType,
} from "@palmrack/models";
import type * as v from "valibot";
import type { Query } from "../../../http/encoding";
import type { ReadOptions } from "../../../http/service-request";
import type { Command } from "./commands";
import type { ManagerApi } from "./manager-api";

/** Validates one row of a response and converts it to `Model`. */
export type RowSchema<Model> = v.GenericSchema<unknown, Model>;

/** Everything in which Sonarr, Radarr and Lidarr differ. */
export interface LibraryDialect {
	mediaType: LibraryMediaType;
	/** The route of the item list, such as "/series". */
	itemPath: string;
	/** The name under which the editor and the history filter take item ids. */
	itemIdsField: string;
	/** Additional parameters of each route. */
	queries: Record<
		"items" | "calendar" | "missing" | "queue" | "history",
		Query
	>;
	schemas: {
		itemSchema: RowSchema<LibraryItem>;
		lookupResultSchema: RowSchema<LookupResult>;
		/** A movie has one event for each of its release dates. */
		calendarEventsSchema: RowSchema<CalendarEvent[]>;
		missingEntrySchema: RowSchema<MissingEntry>;
		/** Reads a queue or history row. It fails for a row that matches no title. */
		subjectSchema: RowSchema<LibrarySubject>;
		/** Reads a manual import row. It fails for a row whose match is incomplete. */
		importMatchSchema: RowSchema<ImportMatch>;
	};
	monitorOptions: MonitorOption[];
	seriesTypes?: readonly SeriesType[];
	hasMetadataProfiles: boolean;
	missingSearchCommand: Command;

	getItem(
		api: ManagerApi,
		itemId: string,
		options?: ReadOptions,
	): Promise<LibraryItemDetail>;
	/** Absent when items have no groups. */
	children?: {
		listEntries(
			api: ManagerApi,
			itemId: string,
			groupId: string,
			options?: ReadOptions,
		): Promise<List<LibraryEntry>>;
		setMonitored(
			api: ManagerApi,
			target: LibraryTarget,
			isMonitored: boolean,
		): Promise<void>;
	};

	toAddFields(result: LookupResult, choices: AddMediaChoices): object;
	toSearchCommand(target: LibraryTarget): Command;
	/** Returns undefined when the manager has no release search at the level of `target`. */
	toReleaseQuery(target: LibraryTarget): Query | undefined;
	/** Returns the ids that assign a release to `target` when the manager cannot parse its title. */
	toGrabFields(target: LibraryTarget): object;
	getImportFields(api: ManagerApi, match: ImportMatch): Promise<object>;
}
