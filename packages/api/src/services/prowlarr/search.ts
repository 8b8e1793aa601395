import type { Release, ReleaseCategory } from "@palmrack/models";
import type * as v from "valibot";
import type { IndexersCapability } from "../../capabilities";
import {
	type HttpClient,
	RELEASE_SEARCH_TIMEOUT_MS,
} from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import { toDownloadProtocol } from "../servarr/definition";
import { createReleaseGrabber } from "../servarr/release-grabber";
import { API_PATH, releaseSchema } from "./schemas";

type ReleaseRow = v.InferOutput<typeof releaseSchema>;

const RESULT_LIMIT_PER_INDEXER = 100;
const NEWZNAB_CATEGORY_IDS: Record<ReleaseCategory, number> = {
	movies: 2000,
	music: 3000,
	series: 5000,
	books: 7000,
};

/** Prowlarr reports no quality, so the resolution or audio format is read from `title`. */
function inferQuality(title: string): string | undefined {
	const words = title.replaceAll("_", " ");
	return (
		/\b(2160|1080|720|576|480)[pi]\b/i.exec(words)?.[0].toLowerCase() ??
		/\b(flac|mp3)\b/i.exec(words)?.[0].toUpperCase()
	);
}

function toRelease(row: ReleaseRow, id: string): Release {
	return {
		id,
		title: row.title,
		indexer: row.indexer,
		protocol: toDownloadProtocol(row.protocol),
		quality: inferQuality(row.title),
		sizeBytes: row.size,
		seeders: row.seeders,
		publishedAt: row.publishDate,
		isRejected: false,
		rejections: [],
	};
}

export function createSearchMethods(
	http: HttpClient,
): Pick<IndexersCapability, "searchReleases" | "grabRelease"> {
	const grabber = createReleaseGrabber(http, `${API_PATH}/search`);
	return {
		async searchReleases({ term, category }, options) {
			const response = await http.read({
				path: `${API_PATH}/search`,
				query: {
					query: term,
					type: "search",
					categories: category && NEWZNAB_CATEGORY_IDS[category],
					limit: RESULT_LIMIT_PER_INDEXER,
				},
				timeoutMs: RELEASE_SEARCH_TIMEOUT_MS,
				...options,
			});
			return parseRows(response.parse(rowsSchema), releaseSchema, (row) =>
				toRelease(row, grabber.registerRelease(row)),
			);
		},
		grabRelease: (releaseId) => grabber.grabRelease(releaseId),
	};
}
