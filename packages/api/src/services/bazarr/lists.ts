import type { Page, TitleSubtitleStatus } from "@palmrack/models";
import type * as v from "valibot";
import type {
	SubtitlesCapability,
	SubtitleTitleQuery,
} from "../../capabilities";
import type { HttpClient } from "../../http/service-request";
import {
	parseRows,
	parseValue,
	type ServiceResponse,
} from "../../http/service-response";
import { toHistoryEvent, toMissingSubtitles, toProviderName } from "./mappers";
import { ROUTE_NAMES } from "./routes";
import {
	historyRowSchema,
	listResponseSchema,
	missingRowSchema,
	providerRowSchema,
	titleRowSchema,
} from "./schemas";

/** Without `length`, a list returns every row. */
const PAGE_SIZE = 50;

const UNTRACKED_STATUS: TitleSubtitleStatus = {
	isTracked: false,
	missingFileCount: 0,
};

function parsePage<Schema extends v.GenericSchema, Item>(
	response: ServiceResponse,
	start: number,
	schema: Schema,
	toItem: (row: v.InferOutput<Schema>, index: number) => Item,
): Page<Item> {
	const { data, total } = response.parse(listResponseSchema);
	const end = start + data.length;
	return {
		...parseRows(data, schema, (row, index) => toItem(row, start + index)),
		totalCount: total,
		nextCursor: data.length > 0 && end < (total ?? 0) ? end : undefined,
	};
}

function isConflict(left?: number, right?: number): boolean {
	return Boolean(left && right && left !== right);
}

function toTitleStatus(
	row: v.InferOutput<typeof titleRowSchema>,
	item: SubtitleTitleQuery,
): TitleSubtitleStatus {
	// A movie row has no TMDB id, so only its year can be compared.
	const isOtherTitle = row.tvdbId
		? isConflict(row.tvdbId, item.tvdbId)
		: isConflict(row.year, item.year);
	if (isOtherTitle || row.profileId === undefined) {
		return UNTRACKED_STATUS;
	}
	return {
		isTracked: true,
		missingFileCount:
			row.episodeMissingCount ?? Math.min(row.missing_subtitles.length, 1),
	};
}

export function createListMethods(
	http: HttpClient,
): Pick<
	SubtitlesCapability,
	"listMissing" | "listHistory" | "getTitleStatus" | "listProviders"
> {
	return {
		async listMissing(mediaType, start = 0, options = {}) {
			const response = await http.read({
				path: `/api/${ROUTE_NAMES[mediaType].files}/wanted`,
				query: { start, length: PAGE_SIZE },
				...options,
			});
			return parsePage(response, start, missingRowSchema, toMissingSubtitles);
		},
		async listHistory(mediaType, start = 0, options = {}) {
			const response = await http.read({
				path: `/api/${ROUTE_NAMES[mediaType].files}/history`,
				query: { start, length: PAGE_SIZE },
				...options,
			});
			return parsePage(response, start, historyRowSchema, toHistoryEvent);
		},
		async listProviders(options) {
			const response = await http.read({ path: "/api/providers", ...options });
			return parseRows(
				response.parse(listResponseSchema).data,
				providerRowSchema,
				({ name, status }) => ({
					id: name,
					name: toProviderName(name),
					isThrottled: status !== "Good",
				}),
			);
		},
		async getTitleStatus(mediaType, item, options) {
			const names = ROUTE_NAMES[mediaType];
			const response = await http.read({
				path: `/api/${names.titles}`,
				query: { [`${names.titleId}[]`]: item.id },
				...options,
			});
			const [row] = response.parse(listResponseSchema).data;
			return row
				? toTitleStatus(parseValue(titleRowSchema, row), item)
				: UNTRACKED_STATUS;
		},
	};
}
