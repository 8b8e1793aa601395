import { satisfies, validate } from "compare-versions";
import { catalogDownloads } from "../catalog/downloads";
import {
	type CatalogRequest,
	createCatalogRequests,
} from "../catalog/requests";

export type SeerrFork = "seerr" | "jellyseerr" | "overseerr";

const DEFAULT_VERSIONS = {
	seerr: "3.5.2",
	jellyseerr: "2.7.3",
	overseerr: "1.35.0",
};

export interface SeerrRequest extends CatalogRequest {
	id: number;
	modifiedAt: number;
	/** Replaces the media status code that follows from `status`. */
	mediaStatusCode?: number;
	download?: { sizeBytes: number; progress: number };
	/** The title's id in Sonarr or Radarr. */
	libraryItemId?: number;
}

export interface SeerrState {
	fork: SeerrFork;
	version: string;
	isCsrfProtected: boolean;
	publicSettings: {
		cacheImages: boolean;
		movie4kEnabled: boolean;
		series4kEnabled: boolean;
	};
	requests: SeerrRequest[];
}

export interface SeerrFakeOptions {
	version?: string;
	requestCount?: number;
	/** Called where the server sends a request to Sonarr or Radarr: on approval, retry and creation. */
	onApprove?(request: SeerrRequest): void;
}

/** A development build, such as "develop-1a2b3c", is newer than every release. */
export function hasMinimumVersion(
	{ version }: SeerrState,
	minimumVersion: string,
): boolean {
	return !validate(version) || satisfies(version, `>=${minimumVersion}`);
}

export function createSeerrState(
	fork: SeerrFork,
	{ version = DEFAULT_VERSIONS[fork], requestCount }: SeerrFakeOptions,
): SeerrState {
	return {
		fork,
		version,
		isCsrfProtected: false,
		// Without `cacheImages`, the app would ask TMDB for the fictional posters.
		publicSettings: {
			cacheImages: true,
			movie4kEnabled: true,
			series4kEnabled: false,
		},
		requests: createCatalogRequests(requestCount).map(
			(request, index, requests) => ({
				...request,
				id: requests.length - index,
				modifiedAt: request.requestedAt,
				download: catalogDownloads.find(
					({ title }) => title === request.media.title,
				),
			}),
		),
	};
}
