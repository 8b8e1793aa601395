import type { ImportCandidate } from "@palmrack/models";
import { pick } from "es-toolkit";
import * as v from "valibot";
import type { LibraryCapability } from "../../../capabilities";
import { lenient } from "../../../http/service-response";
import { runCommand } from "./commands";
import type { LibraryDialect } from "./dialect";
import {
	optionalQualityName,
	positiveNumber,
	toManagerDownloadId,
} from "./fields";
import type { ManagerApi } from "./manager-api";

/** The manager reads the media information of every file before it answers. */
const SCAN_TIMEOUT_MS = 120_000;

const PARSED_FIELD_NAMES = [
	"quality",
	"languages",
	"releaseGroup",
	"indexerFlags",
	"releaseType",
	"folderName",
];

const candidateRowSchema = v.looseObject({
	path: v.string(),
	size: positiveNumber,
	rejections: lenient(v.array(v.object({ reason: v.string() }))),
});

function createCandidateSchema({ schemas }: LibraryDialect) {
	return v.pipe(
		candidateRowSchema,
		v.transform(
			(row): ImportCandidate => ({
				id: row.path,
				name: row.path.replace(/^.*[\\/]/, ""),
				sizeBytes: row.size,
				quality: v.parse(optionalQualityName, row.quality),
				rejections: row.rejections?.map(({ reason }) => reason) ?? [],
				match: v.parse(lenient(schemas.importMatchSchema), row),
				parsedFields: pick(row, PARSED_FIELD_NAMES),
			}),
		),
	);
}

export function createImportOperations(
	api: ManagerApi,
	dialect: LibraryDialect,
) {
	return {
		listImportCandidates: (downloadId, options) =>
			api.readList(createCandidateSchema(dialect), {
				path: "/manualimport",
				query: { downloadId: toManagerDownloadId(downloadId) },
				timeoutMs: SCAN_TIMEOUT_MS,
				...options,
			}),
		async importFiles(downloadId, candidates) {
			const files = await Promise.all(
				candidates.map(async ({ id, parsedFields, match }) => ({
					...parsedFields,
					...(await dialect.getImportFields(api, match)),
					path: id,
					downloadId: toManagerDownloadId(downloadId),
				})),
			);
			return runCommand(api, {
				name: "ManualImport",
				importMode: "auto",
				files,
			});
		},
	} satisfies Partial<LibraryCapability>;
}
