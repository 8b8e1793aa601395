import { Router } from "express";
import { sendArtwork } from "../artwork";
import { requestableTitles } from "../catalog/requests";
import { validateQuery } from "./guards";
import { hasMinimumVersion, type SeerrState } from "./state";

const JELLYFIN_SERVER_TYPE = 2;

/** Serves the routes that accept any key, or none. */
export function createPublicRouter(state: SeerrState): Router {
	const isOverseerr = state.fork === "overseerr";
	const router = Router();
	router.get(
		"/api/v1/status",
		validateQuery(
			hasMinimumVersion(state, "3.4.0") ? ["checkUpdateAvailable"] : [],
		),
		(_request, response) => {
			response.json({
				version: state.version,
				commitTag: "local",
				updateAvailable: false,
			});
		},
	);
	router.get("/api/v1/settings/public", (_request, response) => {
		response.json({
			initialized: true,
			plexClientIdentifier: "6919275e-142a-48d8-be6b-93594cbd4626",
			mediaServerType: isOverseerr ? undefined : JELLYFIN_SERVER_TYPE,
			...state.publicSettings,
		});
	});
	router.get(
		`${isOverseerr ? "/imageproxy" : "/imageproxy/tmdb"}/t/p/:size/:tmdbId.jpg`,
		(request, response) => {
			const media = requestableTitles.find(
				({ tmdbId }) => tmdbId === Number(request.params.tmdbId),
			);
			const isProxyEnabled =
				state.publicSettings.cacheImages || !hasMinimumVersion(state, "3.5.2");
			if (media && isProxyEnabled) {
				sendArtwork(response, media.title);
			} else {
				response.sendStatus(404);
			}
		},
	);
	return router;
}
