import { orderBy } from "es-toolkit";
import { Router } from "express";
import { withItem } from "../servarr/library/item-router";
import {
	isInCalendarRange,
	sendValidationError,
	toPage,
} from "../servarr/library/resources";
import {
	isMonitored,
	isReleased,
	type LibraryState,
	listLocations,
	matchesId,
	setGroupMonitored,
} from "../servarr/library/state";
import { toEpisodeResource, toSeriesResource } from "./series";

export function createEpisodeRouter(state: LibraryState): Router {
	const router = Router();
	router.put(
		"/series/:id",
		withItem(state, (item, { body }, response) => {
			if (!body.path) {
				sendValidationError(response, "path", "'Path' must not be empty.");
				return;
			}
			for (const { seasonNumber, monitored } of body.seasons) {
				const group = item.groups.find(({ id }) => id === seasonNumber);
				if (group && group.monitored !== monitored) {
					setGroupMonitored(group, monitored);
				}
			}
			response.status(202).json(toSeriesResource(item));
		}),
	);
	router.get("/episode", ({ query }, response) => {
		const locations = listLocations(state.items).filter(
			({ item, group }) =>
				item.id === Number(query.seriesId) &&
				matchesId(query.seasonNumber, group.id),
		);
		response.json(
			locations.map((location) => toEpisodeResource(location, query)),
		);
	});
	router.put("/episode/monitor", ({ body }, response) => {
		const locations = listLocations(state.items).filter(({ entry }) =>
			body.episodeIds.includes(entry.id),
		);
		for (const { entry } of locations) {
			entry.monitored = body.monitored;
		}
		response
			.status(202)
			.json(locations.map((location) => toEpisodeResource(location)));
	});
	router.get("/calendar", ({ query }, response) => {
		const locations = listLocations(state.items).filter(
			(location) =>
				isMonitored(location) &&
				isInCalendarRange(location.entry.releaseAt, query),
		);
		response.json(
			locations.map((location) => toEpisodeResource(location, query)),
		);
	});
	router.get("/wanted/missing", ({ query }, response) => {
		const locations = listLocations(state.items).filter(
			(location) =>
				isMonitored(location) &&
				isReleased(location.entry) &&
				!location.entry.file,
		);
		const rows = locations.map((location) =>
			toEpisodeResource(location, query),
		);
		response.json(toPage(orderBy(rows, ["airDateUtc"], ["desc"]), query));
	});
	return router;
}
