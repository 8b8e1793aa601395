import type {
	MediaAvailability,
	MediaRequest,
	MediaRequestStatus,
} from "@palmrack/models";
import { sumBy } from "es-toolkit";
import * as v from "valibot";
import { lenient } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import type { ServiceStatus } from "../../service-definition";
import { removeEmailDomain } from "../account-name";
import { tmdbMediaTypeSchema } from "../request-managers/fields";

const REQUEST_STATUS_BY_CODE: Record<number, MediaRequestStatus> = {
	1: "pending",
	2: "approved",
	3: "declined",
	4: "failed",
	5: "completed",
};
const AVAILABILITY_BY_CODE: Record<number, MediaAvailability> = {
	2: "requested",
	3: "processing",
	4: "partial",
	5: "available",
	6: "blocklisted",
	7: "deleted",
};
const OVERSEERR_AVAILABILITY_BY_CODE: Record<number, MediaAvailability> = {
	...AVAILABILITY_BY_CODE,
	6: "deleted",
};

/** An unknown code becomes "approved", the status that offers no action and claims no outcome. */
const requestStatusSchema = v.pipe(
	v.fallback(v.number(), 0),
	v.transform((code) => REQUEST_STATUS_BY_CODE[code] ?? "approved"),
);

const downloadsSchema = v.fallback(
	v.array(v.object({ size: v.number(), sizeLeft: v.number() })),
	[],
);

export const mediaSchema = v.object({
	tmdbId: lenient(v.number()),
	tvdbId: lenient(v.number()),
	status: lenient(v.number()),
	status4k: lenient(v.number()),
	externalServiceId: lenient(v.number()),
	externalServiceId4k: lenient(v.number()),
	downloadStatus: downloadsSchema,
	downloadStatus4k: downloadsSchema,
});

export const requestRowSchema = v.object({
	id: v.number(),
	status: requestStatusSchema,
	type: v.fallback(tmdbMediaTypeSchema, "movie"),
	is4k: v.fallback(v.boolean(), false),
	createdAt: lenient(utcTimeSchema),
	seasons: v.fallback(
		v.array(
			v.object({ seasonNumber: v.number(), status: requestStatusSchema }),
		),
		[],
	),
	requestedBy: lenient(v.object({ displayName: v.string() })),
	media: lenient(mediaSchema),
});

export function toAvailability(
	code: number | undefined,
	server: ServiceStatus,
): MediaAvailability {
	const availabilityByCode = server.flags?.isOverseerr
		? OVERSEERR_AVAILABILITY_BY_CODE
		: AVAILABILITY_BY_CODE;
	return availabilityByCode[code ?? 0] ?? "unavailable";
}

function getProgress(
	downloads: v.InferOutput<typeof downloadsSchema> = [],
): number | undefined {
	const sizeBytes = sumBy(downloads, ({ size }) => size);
	const remainingBytes = sumBy(downloads, ({ sizeLeft }) => sizeLeft);
	return sizeBytes > 0 ? 1 - remainingBytes / sizeBytes : undefined;
}

export function toMediaRequest(
	row: v.InferOutput<typeof requestRowSchema>,
	server: ServiceStatus,
): MediaRequest {
	const { media, is4k } = row;
	const libraryItemId = is4k
		? media?.externalServiceId4k
		: media?.externalServiceId;
	return {
		id: String(row.id),
		mediaType: row.type,
		status: row.status,
		availability: toAvailability(
			is4k ? media?.status4k : media?.status,
			server,
		),
		is4k,
		// Overseerr and Jellyseerr leave the seasons of a declined request pending.
		seasons: row.seasons
			.map(({ seasonNumber, status }) => ({
				seasonNumber,
				status: status === "pending" ? row.status : status,
			}))
			.sort((left, right) => left.seasonNumber - right.seasonNumber),
		requesterName:
			row.requestedBy && removeEmailDomain(row.requestedBy.displayName),
		requestedAt: row.createdAt,
		progress: getProgress(
			is4k ? media?.downloadStatus4k : media?.downloadStatus,
		),
		tmdbId: media?.tmdbId,
		tvdbId: media?.tvdbId,
		libraryItemId: libraryItemId?.toString(),
	};
}
