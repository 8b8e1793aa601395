import type { MediaDescription } from "./media-description";

export type CollectionType = "movies" | "series" | "music" | "other";

export interface CollectionLibrary {
	id: string;
	name: string;
	type: CollectionType;
	/** Number of movies, episodes, tracks or other files. */
	itemCount: number;
	/** Number of series or albums. */
	groupCount?: number;
	sizeBytes?: number;
	isScanning?: boolean;
}

export interface RecentlyAddedItem extends MediaDescription {
	id: string;
	addedAt?: number;
}

export interface GrowthPoint {
	dayStartAt: number;
	/** Size of the collection at the end of the day. */
	itemCount: number;
}

/** What has been read of one library, so that a refresh requests only newer rows. */
export interface GrowthCheckpoint {
	newestAddedAt: number;
	/** The row count that the library has if no row was deleted or backdated. */
	expectedRowCount: number;
	/** Keyed by `dayStartAt`. */
	addedCountsByDay: Record<number, number>;
}

export interface CollectionGrowth {
	/**
	 * The two derived sources accumulate dates added, so they omit deleted items.
	 * "derivedFromTitles" counts a series or an artist once.
	 */
	source: "recorded" | "derivedFromItems" | "derivedFromTitles";
	/** Ascending by day. */
	points: GrowthPoint[];
	/** Keyed by library id. Undefined when `source` is "recorded". */
	checkpoints?: Record<string, GrowthCheckpoint>;
}

/** Returns the points from the day `dayStartAt`. A day without a point has the count of the point before it. */
export function getGrowthSince(
	points: GrowthPoint[],
	dayStartAt: number,
): GrowthPoint[] {
	const initialPoint = points.findLast(
		(point) => point.dayStartAt <= dayStartAt,
	);
	const laterPoints = points.filter((point) => point.dayStartAt > dayStartAt);
	return initialPoint
		? [{ ...initialPoint, dayStartAt }, ...laterPoints]
		: laterPoints;
}
