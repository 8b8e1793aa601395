import { sumBy } from "es-toolkit";
import type { Response } from "express";
import { pickInteger } from "../../random";
import {
	type FakeEntry,
	type FakeFile,
	type FakeItem,
	type Fields,
	isReleased,
} from "./state";

const DEFAULT_PAGE_SIZE = 10;
const DEFAULT_CALENDAR_SPAN_MS = 2 * 86_400_000;

export function toTimestamp(epochMs: number): string {
	return new Date(epochMs).toISOString().replace(/\.\d+Z$/, "Z");
}

export function toQualityModel(name: string) {
	return {
		quality: { id: pickInteger(name, 1, 100_000), name },
		revision: { version: 1, real: 0, isRepack: false },
	};
}

export function toFileResource(id: number, file: FakeFile) {
	return { id, size: file.sizeBytes, quality: toQualityModel(file.quality) };
}

export function toSortTitle(title: string): string {
	return title.toLowerCase().replace(/^(the|an?) /, "");
}

/** Returns the properties that series, movies and artists share. */
export function toCommonItemFields(item: FakeItem) {
	return {
		id: item.id,
		overview: item.overview,
		genres: item.genres,
		monitored: item.monitored,
		qualityProfileId: item.qualityProfileId,
		rootFolderPath: item.rootFolderPath,
		path: `${item.rootFolderPath}/${item.title}`,
		added: toTimestamp(item.addedAt),
		tags: [],
	};
}

export function toImages({ id }: FakeItem, coverTypes: string[]) {
	return coverTypes.map((coverType) => ({
		coverType,
		url: `/MediaCover/${id}/${coverType}.jpg?lastWrite=638712345678901234`,
		remoteUrl: `https://artwork.example.test/original/${coverType}/${id}.jpg`,
	}));
}

export function countFiles(entries: FakeEntry[]) {
	return {
		fileCount: entries.filter((entry) => entry.file).length,
		expectedCount: entries.filter(
			(entry) => entry.file || (entry.monitored && isReleased(entry)),
		).length,
		sizeOnDisk: sumBy(entries, (entry) => entry.file?.sizeBytes ?? 0),
	};
}

export function toPage(records: unknown[], query: Fields) {
	const page = Number(query.page ?? 1);
	const pageSize = Number(query.pageSize ?? DEFAULT_PAGE_SIZE);
	return {
		page,
		pageSize,
		totalRecords: records.length,
		records: records.slice((page - 1) * pageSize, page * pageSize),
	};
}

export function isInCalendarRange(
	epochMs: number,
	{ start, end }: Fields,
): boolean {
	const startAt = start ? Date.parse(String(start)) : Date.now();
	const endAt = end
		? Date.parse(String(end))
		: startAt + DEFAULT_CALENDAR_SPAN_MS;
	return epochMs >= startAt && epochMs <= endAt;
}

export function sendError(
	response: Response,
	status: number,
	message: string,
): void {
	response.status(status).json({
		message,
		description: `NzbDroneClientException: ${message}\n   at Controller.Execute()`,
	});
}

export function sendValidationError(
	response: Response,
	propertyName: string,
	errorMessage: string,
): void {
	response.status(400).json([{ propertyName, errorMessage }]);
}
