// The viewers' requests. Pending ones are for discoverable titles, approved ones for library titles.
import type { MediaRequestStatus } from "@palmrack/models";
import { range } from "es-toolkit";
import { getCyclicItem } from "../random";
import {
	type CatalogMovie,
	type CatalogSeries,
	discoverableMovies,
	discoverableSeries,
	libraryMovies,
	librarySeries,
	viewerNames,
} from "./titles";

const HOUR_MS = 3_600_000;
const DEFAULT_REQUEST_COUNT = 24;

export type CatalogTitle = CatalogMovie | CatalogSeries;

export interface CatalogRequest {
	media: CatalogTitle;
	status: MediaRequestStatus;
	is4k: boolean;
	/** Empty for a movie. */
	seasonNumbers: number[];
	requesterName: string;
	requestedAt: number;
}

interface RequestSeed
	extends Partial<Pick<CatalogRequest, "is4k" | "seasonNumbers">> {
	title: string;
	status: MediaRequestStatus;
}

const RECENT_REQUESTS: RequestSeed[] = [
	{ title: "Aurora Freight", status: "pending" },
	{ title: "Deep Field", status: "pending", seasonNumbers: [1, 2] },
	{ title: "The Glass Desert", status: "pending", is4k: true },
	{ title: "Neon Monsoon", status: "approved" },
	{ title: "Border Static", status: "pending", seasonNumbers: [1] },
	{ title: "Harbor Lights", status: "approved", seasonNumbers: [2] },
	{ title: "Low Orbit", status: "approved" },
	{ title: "Winter Circuit", status: "failed" },
	{ title: "Outer Relay", status: "approved", seasonNumbers: [1] },
	{ title: "Tin Kingdom", status: "approved" },
	{ title: "Blue Hour Heist", status: "declined" },
];

const COMPLETED_TITLES = [
	"Amber Tide",
	"Anchor Point",
	"Copper Sky",
	"Élan Vital",
	"The Clockmakers",
	"Glass Harbor",
	"Juniper Falls",
	"Foxglove",
	"Midnight Ferry",
	"Quiet Engines",
	"Night Market",
	"What the River Kept and Other Stories from the Valley",
	"48 Lanterns",
];

/** Everything that a search at TMDB can find. */
export const requestableTitles: CatalogTitle[] = [
	...discoverableMovies,
	...discoverableSeries,
	...libraryMovies,
	...librarySeries,
];

export function isSeries(media: CatalogTitle): media is CatalogSeries {
	return "tvdbId" in media;
}

export function getTmdbType(media: CatalogTitle): "movie" | "tv" {
	return isSeries(media) ? "tv" : "movie";
}

export function findTmdbTitle(
	tmdbType: string,
	tmdbId: number,
): CatalogTitle | undefined {
	return requestableTitles.find(
		(media) => getTmdbType(media) === tmdbType && media.tmdbId === tmdbId,
	);
}

export function searchTmdbTitles(term: string): CatalogTitle[] {
	return requestableTitles.filter(({ title }) =>
		title.toLowerCase().includes(term.toLowerCase()),
	);
}

export function getRequestableTitle(title: string): CatalogTitle {
	const media = requestableTitles.find(
		(candidate) => candidate.title === title,
	);
	if (!media) {
		throw new RangeError(`The catalog has no title "${title}"`);
	}
	return media;
}

/** Returns `requestCount` requests, newest first: the recent ones, then completed ones. */
export function createCatalogRequests(
	requestCount = DEFAULT_REQUEST_COUNT,
): CatalogRequest[] {
	return range(requestCount).map((index) => {
		const seed = RECENT_REQUESTS[index] ?? {
			title: getCyclicItem(COMPLETED_TITLES, index),
			status: "completed",
		};
		const media = getRequestableTitle(seed.title);
		const ageHours = 0.4 + index * Math.min(index * 1.5, 24);
		return {
			media,
			status: seed.status,
			is4k: seed.is4k ?? false,
			seasonNumbers: seed.seasonNumbers ?? (isSeries(media) ? [1] : []),
			requesterName: getCyclicItem(viewerNames, index),
			requestedAt: Date.now() - Math.round(ageHours * HOUR_MS),
		};
	});
}
