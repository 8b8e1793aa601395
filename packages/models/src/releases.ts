import * as v from "valibot";

export const downloadProtocols = ["torrent", "usenet"] as const;
export type DownloadProtocol = (typeof downloadProtocols)[number];

/** An indexer's search result. It has no download link, because those contain API keys. */
export interface Release {
	/** Unique within one search. */
	id: string;
	title: string;
	indexer: string;
	protocol: DownloadProtocol;
	quality?: string;
	sizeBytes?: number;
	seeders?: number;
	/** Epoch milliseconds. */
	publishedAt?: number;
	isRejected: boolean;
	rejections: string[];
}

export const releaseFiltersSchema = v.object({
	/** An empty list allows every value. */
	qualities: v.array(v.string()),
	indexers: v.array(v.string()),
	protocol: v.optional(v.picklist(downloadProtocols)),
	minSizeBytes: v.optional(v.number()),
	maxSizeBytes: v.optional(v.number()),
	/** Applies only to releases that report seeders. */
	minSeeders: v.optional(v.number()),
	isRejectedHidden: v.boolean(),
});
export type ReleaseFilters = v.InferOutput<typeof releaseFiltersSchema>;

export const emptyReleaseFilters: ReleaseFilters = {
	qualities: [],
	indexers: [],
	isRejectedHidden: false,
};

/** "rank" is the service's own order, with its preferred release highest. */
export const releaseSortFields = [
	"rank",
	"publishedAt",
	"sizeBytes",
	"seeders",
] as const;

export const releaseSortSchema = v.object({
	field: v.picklist(releaseSortFields),
	isDescending: v.boolean(),
});
export type ReleaseSort = v.InferOutput<typeof releaseSortSchema>;

function isSelected(value: string | undefined, selection: string[]): boolean {
	return selection.length === 0 || selection.includes(value ?? "");
}

function isInRange(
	value: number | undefined,
	min = 0,
	max = Number.POSITIVE_INFINITY,
): boolean {
	return value === undefined || (value >= min && value <= max);
}

export function filterReleases(
	releases: Release[],
	filters: ReleaseFilters,
): Release[] {
	return releases.filter(
		(release) =>
			isSelected(release.quality, filters.qualities) &&
			isSelected(release.indexer, filters.indexers) &&
			isInRange(
				release.sizeBytes,
				filters.minSizeBytes,
				filters.maxSizeBytes,
			) &&
			isInRange(release.seeders, filters.minSeeders) &&
			(!filters.protocol || release.protocol === filters.protocol) &&
			!(filters.isRejectedHidden && release.isRejected),
	);
}

/** Does not count `isRejectedHidden`, which has its own control. */
export function countReleaseFilters(filters: ReleaseFilters): number {
	return [
		filters.qualities.length,
		filters.indexers.length,
		filters.protocol,
		filters.minSizeBytes || filters.maxSizeBytes,
		filters.minSeeders,
	].filter(Boolean).length;
}

/** `releases` must be in the service's order, which then also breaks ties. Releases without the field come last. */
export function sortReleases(
	releases: Release[],
	{ field, isDescending }: ReleaseSort,
): Release[] {
	if (field === "rank") {
		return isDescending ? releases : [...releases].reverse();
	}
	const sign = isDescending ? -1 : 1;
	const getSortKey = ({ [field]: value }: Release) =>
		value === undefined ? Number.MAX_SAFE_INTEGER : sign * value;
	return [...releases].sort(
		(left, right) => getSortKey(left) - getSortKey(right),
	);
}

/** A problem that a service reports about itself. */
export interface HealthIssue {
	id: string;
	severity: "notice" | "warning" | "error";
	message: string;
}
