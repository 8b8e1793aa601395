import type { Release } from "@palmrack/models";
import * as v from "valibot";
import type { LibraryCapability } from "../../../capabilities";
import { encodeJson } from "../../../http/encoding";
import { readErrorMessage } from "../../../http/response-error";
import { RELEASE_SEARCH_TIMEOUT_MS } from "../../../http/service-request";
import { ServiceError } from "../../../service-error";
import { toDownloadProtocol } from "../definition";
import { startCommand } from "./commands";
import type { LibraryDialect } from "./dialect";
import {
	flagSchema,
	optionalNumber,
	optionalQualityName,
	optionalText,
	optionalTimestamp,
	positiveNumber,
	textListSchema,
} from "./fields";
import type { ManagerApi } from "./manager-api";

const releaseRowSchema = v.object({
	guid: v.string(),
	indexerId: v.number(),
	title: v.string(),
	indexer: v.fallback(v.string(), ""),
	protocol: optionalText,
	quality: optionalQualityName,
	size: positiveNumber,
	seeders: optionalNumber,
	publishDate: optionalTimestamp,
	rejected: flagSchema,
	rejections: textListSchema,
});
type ReleaseRow = v.InferOutput<typeof releaseRowSchema>;

export function createSearchOperations(
	api: ManagerApi,
	dialect: LibraryDialect,
) {
	// A guid can be a download link with a key, so it stays here and a release gets an opaque id.
	const grabKeys = new Map<string, Pick<ReleaseRow, "guid" | "indexerId">>();

	function registerRelease(row: ReleaseRow): Release {
		const id = String(grabKeys.size);
		grabKeys.set(id, { guid: row.guid, indexerId: row.indexerId });
		return {
			id,
			title: row.title,
			indexer: row.indexer,
			protocol: toDownloadProtocol(row.protocol),
			quality: row.quality,
			sizeBytes: row.size,
			seeders: row.seeders,
			publishedAt: row.publishDate,
			isRejected: row.rejected || row.rejections.length > 0,
			rejections: row.rejections,
		};
	}

	return {
		async startSearch(target) {
			await startCommand(api, dialect.toSearchCommand(target));
		},
		async startMissingSearch() {
			await startCommand(api, dialect.missingSearchCommand);
		},
		async searchReleases(target, options) {
			const query = dialect.toReleaseQuery(target);
			// Without a complete query the route answers with the unrelated RSS feed.
			if (!query) {
				throw new ServiceError("rejected", { reason: "unsupported" });
			}
			const { items, skippedCount } = await api.readList(releaseRowSchema, {
				path: "/release",
				query,
				timeoutMs: RELEASE_SEARCH_TIMEOUT_MS,
				...options,
			});
			return { items: items.map(registerRelease), skippedCount };
		},
		async grabRelease(releaseId, target) {
			const grabKey = grabKeys.get(releaseId);
			if (!grabKey) {
				throw new ServiceError("rejected", { reason: "expired" });
			}
			const response = await api.write({
				path: "/release",
				body: encodeJson({ ...grabKey, ...dialect.toGrabFields(target) }),
				timeoutMs: RELEASE_SEARCH_TIMEOUT_MS,
				acceptedStatuses: [404],
			});
			if (response.status === 404) {
				// The same status reports a release that cannot be assigned to any episode or album.
				const detail = readErrorMessage(response);
				const isUnmatched = detail?.startsWith("Unable to");
				throw response.toError(
					"rejected",
					isUnmatched ? { detail } : { reason: "expired" },
				);
			}
		},
	} satisfies Partial<LibraryCapability>;
}
