import type { ImportCandidate, LibraryQuality } from "@palmrack/models";
import { orderBy, pick, sumBy } from "es-toolkit";
import * as v from "valibot";
import type { LibraryCapability } from "../../../capabilities";
import { lenient } from "../../../http/service-response";
import { ServiceError } from "../../../service-error";
import { runCommand } from "./commands";
import type { LibraryDialect } from "./dialect";
import { countImportEvents } from "./download-events";
import {
	countSchema,
	idSchema,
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

const qualityDefinitionSchema = v.object({
	quality: v.object({ id: idSchema, name: v.string() }),
	weight: countSchema,
});

const qualityModelSchema = lenient(v.looseObject({}));

/** Keeps the parsed revision, which marks a proper or a repack. */
function replaceQuality(
	parsedFields: ImportCandidate["parsedFields"],
	{ id, name }: LibraryQuality,
) {
	return {
		...parsedFields,
		quality: {
			...v.parse(qualityModelSchema, parsedFields.quality),
			quality: { id: Number(id), name },
		},
	};
}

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
		async listQualities(options) {
			const { items, skippedCount } = await api.readList(
				qualityDefinitionSchema,
				{ path: "/qualitydefinition", ...options },
			);
			return {
				items: orderBy(items, ["weight"], ["desc"]).map(
					({ quality }) => quality,
				),
				skippedCount,
			};
		},
		async importFiles(downloadId, candidates) {
			const files = await Promise.all(
				candidates.map(
					async ({ id, parsedFields, correctedQuality, match }) => ({
						...(correctedQuality
							? replaceQuality(parsedFields, correctedQuality)
							: parsedFields),
						...(await dialect.getImportFields(api, match)),
						path: id,
						downloadId: toManagerDownloadId(downloadId),
					}),
				),
			);
			const expectedEventCount =
				(await countImportEvents(api, downloadId)) +
				sumBy(candidates, ({ match }) => Math.max(1, match.entries.length));
			const { isComplete } = await runCommand(api, {
				name: "ManualImport",
				importMode: "auto",
				files,
			});
			// The command also completes when a file cannot be moved, such as on a full disk.
			if (
				isComplete &&
				(await countImportEvents(api, downloadId)) < expectedEventCount
			) {
				throw new ServiceError("rejected", { reason: "importFailed" });
			}
			return { isComplete };
		},
	} satisfies Partial<LibraryCapability>;
}
