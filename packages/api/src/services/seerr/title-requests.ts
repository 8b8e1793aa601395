// A title's details have `mediaInfo` once the server tracks it, with every request for it.
import type { List, MediaRequest, RequestableSeason } from "@palmrack/models";
import * as v from "valibot";
import {
	lenient,
	parseRows,
	rowsSchema,
	type ServiceResponse,
} from "../../http/service-response";
import type { ServiceStatus } from "../../service-definition";
import {
	mediaSchema,
	requestRowSchema,
	toAvailability,
	toMediaRequest,
} from "./request-row";

const detailsSchema = v.object({
	id: v.number(),
	mediaInfo: lenient(
		v.object({ ...mediaSchema.entries, requests: v.fallback(rowsSchema, []) }),
	),
});
const seriesSchema = v.object({
	seasons: v.array(
		v.object({
			seasonNumber: v.number(),
			episodeCount: v.fallback(v.number(), 0),
		}),
	),
	mediaInfo: lenient(
		v.object({
			seasons: v.array(
				v.object({
					seasonNumber: v.number(),
					status: lenient(v.number()),
					status4k: lenient(v.number()),
				}),
			),
		}),
	),
});

export function parseTitleRequests(
	response: ServiceResponse,
	server: ServiceStatus,
): List<MediaRequest> {
	const { mediaInfo } = response.parse(detailsSchema);
	return parseRows(mediaInfo?.requests ?? [], requestRowSchema, (row) =>
		toMediaRequest({ ...row, media: mediaInfo }, server),
	);
}

export function parseRequestableSeasons(
	response: ServiceResponse,
	server: ServiceStatus,
): RequestableSeason[] {
	const { seasons, mediaInfo } = response.parse(seriesSchema);
	const openRequests = parseTitleRequests(response, server).items.filter(
		({ status }) => status !== "declined" && status !== "completed",
	);
	const isRequested = (seasonNumber: number, is4k: boolean) => {
		const isSameSeason = (season: { seasonNumber: number }) =>
			season.seasonNumber === seasonNumber;
		const trackedSeason = mediaInfo?.seasons.find(isSameSeason);
		const availability = toAvailability(
			is4k ? trackedSeason?.status4k : trackedSeason?.status,
			server,
		);
		return (
			!["unavailable", "deleted"].includes(availability) ||
			openRequests.some(
				(request) =>
					request.is4k === is4k && request.seasons.some(isSameSeason),
			)
		);
	};
	// Season 0 holds the specials, which the server drops from a request by default.
	return seasons
		.filter(
			({ seasonNumber, episodeCount }) => seasonNumber > 0 && episodeCount > 0,
		)
		.map((season) => ({
			...season,
			isRequested: isRequested(season.seasonNumber, false),
			isRequested4k: isRequested(season.seasonNumber, true),
		}));
}
