import type { SubtitleLanguage, SubtitleTarget } from "@palmrack/models";
import type { SubtitlesCapability } from "../../capabilities";
import { encodeForm } from "../../http/encoding";
import {
	type HttpClient,
	RELEASE_SEARCH_TIMEOUT_MS,
	type ReadOptions,
} from "../../http/service-request";
import { parseRows } from "../../http/service-response";
import { ServiceError } from "../../service-error";
import { waitForJob } from "./jobs";
import { parseLanguages, toCandidate } from "./mappers";
import { getFileId, getTargetFields, ROUTE_NAMES } from "./routes";
import { candidateRowSchema, listResponseSchema } from "./schemas";

const MANUAL_JOB_PATTERN = /manually download/i;
const AUTOMATIC_JOB_PATTERN = /^Search(ing|ed) (subtitles$|[A-Z:]+ for )/;

function formatFlag(value: boolean): string {
	return value ? "True" : "False";
}

function getVariantFields(language: SubtitleLanguage) {
	return {
		forced: formatFlag(language.isForced),
		hi: formatFlag(language.isHearingImpaired),
	};
}

async function listLanguages(
	http: HttpClient,
	options?: ReadOptions,
): Promise<SubtitleLanguage[]> {
	const response = await http.read({
		path: "/api/system/languages",
		acceptedStatuses: [404],
		...options,
	});
	const rows = response.getJson();
	return Array.isArray(rows) ? parseLanguages(rows) : [];
}

/** A job can complete without saving subtitles. Only a new history row shows that it saved them. */
async function countHistoryRows(
	http: HttpClient,
	target: SubtitleTarget,
): Promise<number> {
	const names = ROUTE_NAMES[target.mediaType];
	const response = await http.read({
		path: `/api/${names.files}/history`,
		query: { [names.fileId]: getFileId(target) },
	});
	return response.parse(listResponseSchema).data.length;
}

export function createDownloadMethods(
	http: HttpClient,
): Pick<
	SubtitlesCapability,
	| "searchCandidates"
	| "downloadCandidate"
	| "downloadBestMatch"
	| "startMissingSearch"
> {
	return {
		async searchCandidates(target, options) {
			const names = ROUTE_NAMES[target.mediaType];
			const [response, languages] = await Promise.all([
				http.read({
					path: `/api/providers/${names.files}`,
					query: { [names.fileId]: getFileId(target) },
					timeoutMs: RELEASE_SEARCH_TIMEOUT_MS,
					...options,
				}),
				listLanguages(http, options),
			]);
			return parseRows(
				response.parse(listResponseSchema).data,
				candidateRowSchema,
				(row) => toCandidate(row, languages),
			);
		},
		async downloadCandidate(target, candidate) {
			const previousRowCount = await countHistoryRows(http, target);
			await http.write({
				path: `/api/providers/${ROUTE_NAMES[target.mediaType].files}`,
				body: encodeForm({
					...getTargetFields(target),
					...getVariantFields(candidate.language),
					provider: candidate.providerId,
					subtitle: candidate.id,
					original_format: formatFlag(candidate.isOriginalFormat),
				}),
				timeoutMs: RELEASE_SEARCH_TIMEOUT_MS,
			});
			if (!(await waitForJob(http, MANUAL_JOB_PATTERN))) {
				return "queued";
			}
			// Before 1.6.3, the job of a failed download has the status "completed".
			if ((await countHistoryRows(http, target)) <= previousRowCount) {
				throw new ServiceError("rejected");
			}
			return "downloaded";
		},
		async downloadBestMatch(target, language) {
			const previousRowCount = await countHistoryRows(http, target);
			await http.write({
				method: "PATCH",
				path: `/api/${ROUTE_NAMES[target.mediaType].files}/subtitles`,
				body: encodeForm({
					...getTargetFields(target),
					...getVariantFields(language),
					language: language.code,
				}),
				timeoutMs: RELEASE_SEARCH_TIMEOUT_MS,
			});
			if (!(await waitForJob(http, AUTOMATIC_JOB_PATTERN))) {
				return "queued";
			}
			return (await countHistoryRows(http, target)) > previousRowCount
				? "downloaded"
				: "notFound";
		},
		async startMissingSearch(mediaType) {
			const response = await http.write({
				path: "/api/system/tasks",
				body: encodeForm({
					taskid: `wanted_search_missing_subtitles_${ROUTE_NAMES[mediaType].titles}`,
				}),
				acceptedStatuses: [500],
			});
			// The task does not exist while Bazarr's link to that library manager is turned off.
			if (response.status === 500) {
				throw response.toError("rejected", { reason: "featureDisabled" });
			}
		},
	};
}
