import * as v from "valibot";
import type { ArtworkRef } from "../artwork";
import type { LibraryExternalIds } from "./items";

export interface LookupResult extends LibraryExternalIds {
	/** The external id, because a title has no manager id until it is added. */
	id: string;
	/** Set when the library already holds the title. */
	libraryItemId?: string;
	title: string;
	year?: number;
	/** The network, the studio, or the note that distinguishes artists of one name. */
	disambiguation?: string;
	overview?: string;
	poster?: ArtworkRef;
}

export interface LibraryProfile {
	id: string;
	name: string;
}

export interface LibraryRootFolder {
	path: string;
	freeBytes?: number;
}

const monitorOptionSchema = v.picklist([
	"all",
	"future",
	"missing",
	"existing",
	"pilot",
	"firstSeason",
	"lastSeason",
	"first",
	"latest",
	"movieOnly",
	"movieAndCollection",
	"none",
]);
export type MonitorOption = v.InferOutput<typeof monitorOptionSchema>;

export const seriesTypes = ["standard", "daily", "anime"] as const;
/** How releases number a series' episodes: by season, by air date or absolutely. */
export type SeriesType = (typeof seriesTypes)[number];

export interface AddMediaOptions {
	qualityProfiles: LibraryProfile[];
	rootFolders: LibraryRootFolder[];
	/** Only a music library has these. */
	metadataProfiles?: LibraryProfile[];
	monitorOptions: MonitorOption[];
	/** Only a series library has these. */
	seriesTypes?: readonly SeriesType[];
}

export const addMediaChoicesSchema = v.object({
	qualityProfileId: v.string(),
	rootFolderPath: v.string(),
	metadataProfileId: v.optional(v.string()),
	monitorOption: monitorOptionSchema,
	seriesType: v.optional(v.picklist(seriesTypes)),
	shouldSearch: v.boolean(),
});
export type AddMediaChoices = v.InferOutput<typeof addMediaChoicesSchema>;

/**
 * Keeps each of `preferredChoices` that the server still offers, and otherwise takes
 * the first option. Returns undefined when the server lacks a profile or a root folder.
 */
export function resolveAddMediaChoices(
	{
		qualityProfiles,
		rootFolders,
		metadataProfiles = [],
		monitorOptions,
		seriesTypes: offeredSeriesTypes,
	}: AddMediaOptions,
	preferredChoices: Partial<AddMediaChoices>,
): AddMediaChoices | undefined {
	const qualityProfile = findOrFirst(
		qualityProfiles,
		({ id }) => id === preferredChoices.qualityProfileId,
	);
	const rootFolder = findOrFirst(
		rootFolders,
		({ path }) => path === preferredChoices.rootFolderPath,
	);
	const metadataProfile = findOrFirst(
		metadataProfiles,
		({ id }) => id === preferredChoices.metadataProfileId,
	);
	const monitorOption = findOrFirst(
		monitorOptions,
		(option) => option === preferredChoices.monitorOption,
	);
	if (!qualityProfile || !rootFolder || !monitorOption) {
		return undefined;
	}
	return {
		qualityProfileId: qualityProfile.id,
		rootFolderPath: rootFolder.path,
		metadataProfileId: metadataProfile?.id,
		monitorOption,
		// The type belongs to one series, so the previous choice is not a default.
		seriesType: offeredSeriesTypes?.[0],
		shouldSearch: preferredChoices.shouldSearch ?? true,
	};
}

function findOrFirst<Option>(
	options: Option[],
	predicate: (option: Option) => boolean,
): Option | undefined {
	return options.find(predicate) ?? options[0];
}
