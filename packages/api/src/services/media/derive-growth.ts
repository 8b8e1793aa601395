import type {
	CollectionGrowth,
	GrowthCheckpoint,
	GrowthPoint,
} from "@palmrack/models";
import { startOfDay } from "date-fns/startOfDay";
import { clamp, sortBy } from "es-toolkit";

const FIRST_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = FIRST_PAGE_SIZE * 32;
/** Each file upgrade deletes a row, so a small difference must not reload the library. */
const MAX_DRIFT_FRACTION = 0.01;
const EMPTY_CHECKPOINT: GrowthCheckpoint = {
	newestAddedAt: 0,
	expectedRowCount: 0,
	addedCountsByDay: {},
};

export interface RowRange {
	/** A multiple of `limit`, so the range is also a numbered page. */
	startIndex: number;
	limit: number;
}

export interface GrowthSource {
	libraryId: string;
	/** Returns one entry for each row in `range`, newest first, and the library's row count. */
	readAddedTimes(
		range: RowRange,
	): Promise<{ addedTimes: (number | undefined)[]; rowCount: number }>;
}

/** `startIndex` is 0 or the end of the previous range. The size doubles up to `MAX_PAGE_SIZE`. */
export function getPageRange(startIndex: number): RowRange {
	return {
		startIndex,
		limit: clamp(startIndex, FIRST_PAGE_SIZE, MAX_PAGE_SIZE),
	};
}

/** Reads pages until one reaches `sinceAt`. */
async function readAddedTimesSince(source: GrowthSource, sinceAt: number) {
	const addedTimes: number[] = [];
	let range = getPageRange(0);
	while (true) {
		const page = await source.readAddedTimes(range);
		const now = Date.now();
		// A date in the future would become the checkpoint and hide every later addition.
		const validTimes = page.addedTimes
			.filter((time) => time !== undefined)
			.filter((time) => time <= now);
		const newTimes = validTimes.filter((time) => time > sinceAt);
		addedTimes.push(...newTimes);
		range = getPageRange(range.startIndex + range.limit);
		const isLastPage =
			page.addedTimes.length === 0 || range.startIndex >= page.rowCount;
		if (isLastPage || newTimes.length < validTimes.length) {
			return { addedTimes, rowCount: page.rowCount };
		}
	}
}

function extendCheckpoint(
	checkpoint: GrowthCheckpoint,
	addedTimes: number[],
	expectedRowCount: number,
): GrowthCheckpoint {
	const addedCountsByDay = { ...checkpoint.addedCountsByDay };
	let { newestAddedAt } = checkpoint;
	for (const addedAt of addedTimes) {
		const dayStartAt = startOfDay(addedAt).getTime();
		addedCountsByDay[dayStartAt] = (addedCountsByDay[dayStartAt] ?? 0) + 1;
		newestAddedAt = Math.max(newestAddedAt, addedAt);
	}
	return { newestAddedAt, expectedRowCount, addedCountsByDay };
}

async function readLibrary(
	source: GrowthSource,
	previous?: GrowthCheckpoint,
): Promise<{ checkpoint: GrowthCheckpoint; rowCount: number }> {
	const checkpoint = previous ?? EMPTY_CHECKPOINT;
	const { addedTimes, rowCount } = await readAddedTimesSince(
		source,
		checkpoint.newestAddedAt,
	);
	const expectedRowCount = previous
		? previous.expectedRowCount + addedTimes.length
		: rowCount;
	if (Math.abs(rowCount - expectedRowCount) > rowCount * MAX_DRIFT_FRACTION) {
		return readLibrary(source);
	}
	return {
		checkpoint: extendCheckpoint(checkpoint, addedTimes, expectedRowCount),
		rowCount,
	};
}

/** Accumulates the additions. Today's point is `currentCount`, which the server reported. */
function toGrowthPoints(
	checkpoints: GrowthCheckpoint[],
	currentCount: number,
): GrowthPoint[] {
	const todayStartAt = startOfDay(Date.now()).getTime();
	const additions = checkpoints
		.flatMap(({ addedCountsByDay }) => Object.entries(addedCountsByDay))
		.map(([day, addedCount]) => ({ dayStartAt: Number(day), addedCount }))
		.filter(({ dayStartAt }) => dayStartAt < todayStartAt);
	const countsByDay = new Map<number, number>();
	let runningCount = 0;
	for (const { dayStartAt, addedCount } of sortBy(additions, ["dayStartAt"])) {
		runningCount += addedCount;
		countsByDay.set(dayStartAt, runningCount);
	}
	countsByDay.set(todayStartAt, currentCount);
	return [...countsByDay].map(([dayStartAt, itemCount]) => ({
		dayStartAt,
		itemCount,
	}));
}

/** Builds a growth series from dates added, continuing from the checkpoints of `previous`. */
export async function deriveGrowth(
	sources: GrowthSource[],
	previous?: Pick<CollectionGrowth, "checkpoints">,
): Promise<Omit<CollectionGrowth, "source">> {
	const checkpoints: Record<string, GrowthCheckpoint> = {};
	let currentCount = 0;
	// One library at a time, because each page is an expensive query on the server.
	for (const source of sources) {
		const { checkpoint, rowCount } = await readLibrary(
			source,
			previous?.checkpoints?.[source.libraryId],
		);
		checkpoints[source.libraryId] = checkpoint;
		currentCount += rowCount;
	}
	return {
		checkpoints,
		points: toGrowthPoints(Object.values(checkpoints), currentCount),
	};
}
