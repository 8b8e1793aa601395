import { redactUrls } from "@palmrack/models";
import { formatEpisodeNumber, joinFacts } from "@palmrack/utils";
import * as v from "valibot";
import type { AlertContent } from "../../alert/alert-content";
import { createTestAlert } from "./test-alert";

/** A field that becomes undefined when it is malformed, so the alert is still raised. */
function optionalField<Schema extends v.GenericSchema>(schema: Schema) {
	return v.fallback(v.optional(schema), undefined);
}

const textSchema = optionalField(v.string());
const idSchema = optionalField(v.pipe(v.number(), v.safeInteger()));
const albumSchema = v.object({ title: v.string() });
const episodeSchema = v.object({
	seasonNumber: v.number(),
	episodeNumber: v.number(),
	title: textSchema,
});

export const servarrPayloadSchema = v.object({
	eventType: v.string(),
	instanceName: textSchema,
	series: optionalField(v.object({ id: idSchema, title: v.string() })),
	episodes: optionalField(v.array(episodeSchema)),
	movie: optionalField(
		v.object({
			id: idSchema,
			title: v.string(),
			year: optionalField(v.number()),
		}),
	),
	artist: optionalField(v.object({ id: idSchema, name: v.string() })),
	albums: optionalField(v.array(albumSchema)),
	album: optionalField(albumSchema),
	release: optionalField(
		v.object({
			releaseTitle: textSchema,
			quality: textSchema,
			indexer: textSchema,
		}),
	),
	isUpgrade: optionalField(v.boolean()),
	level: textSchema,
	message: textSchema,
});
type ServarrPayload = v.InferOutput<typeof servarrPayloadSchema>;

function formatMediaTitle({
	series,
	movie,
	artist,
	release,
}: ServarrPayload): string {
	if (movie?.year) {
		return `${movie.title} (${movie.year})`;
	}
	// Prowlarr knows only the release.
	return (
		series?.title ??
		movie?.title ??
		artist?.name ??
		release?.releaseTitle ??
		"a release"
	);
}

function formatEpisodes({ episodes = [] }: ServarrPayload): string | undefined {
	const [firstEpisode, ...otherEpisodes] = episodes;
	if (!firstEpisode) {
		return undefined;
	}
	const code = formatEpisodeNumber(
		firstEpisode.seasonNumber,
		firstEpisode.episodeNumber,
	);
	return otherEpisodes.length > 0
		? `${code} and ${otherEpisodes.length} more`
		: joinFacts(code, firstEpisode.title);
}

function formatMediaDetails(payload: ServarrPayload): string {
	const { albums, album, release, instanceName } = payload;
	const albumTitles =
		album?.title ?? albums?.map(({ title }) => title).join(", ");
	return joinFacts(
		formatEpisodes(payload),
		albumTitles,
		release?.quality,
		release?.indexer,
		instanceName,
	);
}

function getLibraryItem({ series, movie, artist }: ServarrPayload) {
	return series ?? movie ?? artist;
}

function toGrabAlert(payload: ServarrPayload): AlertContent {
	return {
		event: "grab",
		title: `Grabbed ${formatMediaTitle(payload)}`,
		body: formatMediaDetails(payload),
		// Prowlarr has no library and no queue.
		target: { type: getLibraryItem(payload) ? "queue" : "service" },
	};
}

function toImportAlert(payload: ServarrPayload): AlertContent {
	const itemId = getLibraryItem(payload)?.id;
	return {
		event: "import",
		title: `${payload.isUpgrade ? "Upgraded" : "Imported"} ${formatMediaTitle(payload)}`,
		body: formatMediaDetails(payload),
		target: itemId
			? { type: "libraryItem", id: String(itemId) }
			: { type: "service" },
	};
}

function toHealthAlert({
	level,
	message = "",
	instanceName = "A service",
}: ServarrPayload): AlertContent {
	const isError = level?.toLowerCase() === "error";
	return {
		event: isError ? "healthError" : "healthWarning",
		title: `${instanceName} has a ${isError ? "critical problem" : "warning"}`,
		body: redactUrls(message),
		target: { type: "health" },
	};
}

export function toServarrAlert(
	payload: ServarrPayload,
): AlertContent | undefined {
	switch (payload.eventType) {
		case "Grab":
			return toGrabAlert(payload);
		case "Download":
			return toImportAlert(payload);
		case "Health":
			return toHealthAlert(payload);
		case "Test":
			return createTestAlert(payload.instanceName);
		default:
			return undefined;
	}
}
