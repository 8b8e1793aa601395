import type { Release } from "@palmrack/models";
import * as v from "valibot";
import type { LibraryCapability } from "../../../capabilities";
import { RELEASE_SEARCH_TIMEOUT_MS } from "../../../http/service-request";
import { lenient } from "../../../http/service-response";
import { utcTimeSchema } from "../../../http/utc-time-schema";
import { ServiceError } from "../../../service-error";
import { toDownloadProtocol } from "../definition";
import { createReleaseGrabber } from "../release-grabber";
import { startCommand } from "./commands";
import type { LibraryDialect } from "./dialect";
import {
	flagSchema,
	optionalNumber,
	optionalQualityName,
	optionalText,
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
	publishDate: lenient(utcTimeSchema),
	rejected: flagSchema,
	rejections: textListSchema,
});
type ReleaseRow = v.InferOutput<typeof releaseRowSchema>;

function toRelease(row: ReleaseRow, id: string): Release {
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

export function createSearchOperations(
	api: ManagerApi,
	dialect: LibraryDialect,
) {
	const grabber = createReleaseGrabber(api, "/release");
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
			return {
				items: items.map((row) => toRelease(row, grabber.registerRelease(row))),
				skippedCount,
			};
		},
		grabRelease: (releaseId, target) =>
			grabber.grabRelease(releaseId, dialect.toGrabFields(target)),
	} satisfies Partial<LibraryCapability>;
}
