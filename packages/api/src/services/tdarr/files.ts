import type {
	Page,
	TranscodeFile,
	TranscodeFileFilter,
} from "@palmrack/models";
import * as v from "valibot";
import type { TranscodeFileQuery } from "../../capabilities";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import {
	createPostRequest,
	fileNameSchema,
	megabytesSchema,
} from "./wire-format";

const PAGE_SIZE = 50;

export const TABLE_BY_FILTER: Record<TranscodeFileFilter, string> = {
	queued: "table1",
	failed: "table3",
	unhealthy: "table6",
};

const tableSchema = v.object({ array: rowsSchema, totalCount: v.number() });
const fileSchema = v.object({
	_id: v.string(),
	file: fileNameSchema,
	file_size: lenient(megabytesSchema),
	container: lenient(v.string()),
	video_codec_name: lenient(v.string()),
	video_resolution: lenient(v.string()),
});

export async function listFiles(
	http: HttpClient,
	{ filter, cursor = 0 }: TranscodeFileQuery,
	options?: ReadOptions,
): Promise<Page<TranscodeFile>> {
	const response = await http.read({
		...createPostRequest("client/status-tables", {
			start: cursor,
			pageSize: PAGE_SIZE,
			filters: [],
			sorts: [],
			opts: { table: TABLE_BY_FILTER[filter] },
		}),
		...options,
	});
	const { array: rows, totalCount } = response.parse(tableSchema);
	const nextOffset = cursor + rows.length;
	return {
		...parseRows(rows, fileSchema, (row) => ({
			id: row._id,
			fileName: row.file,
			sizeBytes: row.file_size,
			container: row.container,
			codec: row.video_codec_name,
			resolution: row.video_resolution,
		})),
		totalCount,
		nextCursor:
			rows.length > 0 && nextOffset < totalCount ? nextOffset : undefined,
	};
}
