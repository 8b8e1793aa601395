import { Router } from "express";
import { pickInteger } from "../random";
import type { FakeIndexer, ProwlarrState } from "./state";

const HOUR_MS = 3_600_000;

function toIndexerResource({
	id,
	name,
	protocol,
	privacy,
	priority,
	enable,
	passkey,
}: FakeIndexer) {
	const implementation = protocol === "usenet" ? "Newznab" : "Torznab";
	return {
		id,
		name,
		protocol,
		privacy,
		priority,
		enable,
		implementation,
		configContract: `${implementation}Settings`,
		appProfileId: 1,
		tags: [],
		fields: [{ name: "apiKey", value: passkey }],
	};
}

function toStatusResource({ id }: FakeIndexer) {
	return {
		indexerId: id,
		initialFailure: new Date(Date.now() - 5 * HOUR_MS).toISOString(),
		mostRecentFailure: new Date(Date.now() - HOUR_MS).toISOString(),
		disabledTill: new Date(Date.now() + 2 * HOUR_MS).toISOString(),
	};
}

function toStatsResource(
	{ id, name, priority, isBlocked }: FakeIndexer,
	dayCount: number,
) {
	const queryCount = dayCount * pickInteger(`${name}:queries`, 20, 140);
	const failureRate = isBlocked
		? 0.6
		: pickInteger(`${name}:failures`, 0, 6) / 100;
	return {
		indexerId: id,
		indexerName: name,
		averageResponseTime: isBlocked
			? 2_840
			: pickInteger(`${name}:time`, 180, 1_300),
		numberOfQueries: queryCount,
		numberOfRssQueries: dayCount * 48,
		numberOfGrabs: Math.round((dayCount * (isBlocked ? 8 : 42)) / priority),
		numberOfFailedQueries: Math.round(queryCount * failureRate),
		numberOfFailedRssQueries: 0,
	};
}

/** Records the outcome, as Prowlarr does, and returns the validation failures. */
function testIndexer(indexer: FakeIndexer) {
	const { errorMessage } = indexer;
	indexer.isBlocked = errorMessage !== undefined;
	return errorMessage
		? [{ propertyName: "", errorMessage, severity: "error" }]
		: [];
}

export function createIndexerRouter(state: ProwlarrState): Router {
	const router = Router();
	const findIndexer = (id: unknown) =>
		state.indexers.find((indexer) => indexer.id === Number(id));
	const listEnabled = () => state.indexers.filter(({ enable }) => enable);

	router.get("/indexer", (_request, response) => {
		response.json(state.indexers.map(toIndexerResource));
	});
	router.get("/indexer/:id", (request, response) => {
		const indexer = findIndexer(request.params.id);
		if (indexer) {
			response.json(toIndexerResource(indexer));
		} else {
			response.status(404).json({ message: "NotFound" });
		}
	});
	router.get("/indexerstatus", (_request, response) => {
		response.json(
			state.indexers.filter(({ isBlocked }) => isBlocked).map(toStatusResource),
		);
	});
	router.get("/indexerstats", ({ query }, response) => {
		const periodMs =
			Date.parse(String(query.endDate)) - Date.parse(String(query.startDate));
		const dayCount = Math.round(periodMs / (24 * HOUR_MS));
		response.json({
			indexers: listEnabled().map((indexer) =>
				toStatsResource(indexer, dayCount),
			),
			userAgents: [],
			hosts: [],
		});
	});
	router.put("/indexer/bulk", ({ body }, response) => {
		const indexers = state.indexers.filter(({ id }) => body.ids.includes(id));
		for (const indexer of indexers) {
			indexer.enable = body.enable;
		}
		response.status(202).json(indexers.map(toIndexerResource));
	});
	router.post("/indexer/test", ({ body }, response) => {
		const indexer = findIndexer(body.id);
		const failures =
			indexer && body.configContract
				? testIndexer(indexer)
				: [
						{
							propertyName: "ConfigContract",
							errorMessage: "'Config Contract' must not be empty.",
						},
					];
		if (failures.length > 0) {
			response.status(400).json(failures);
		} else {
			response.json("{}");
		}
	});
	router.post("/indexer/testall", (_request, response) => {
		const results = listEnabled().map((indexer) => {
			const validationFailures = testIndexer(indexer);
			return {
				id: indexer.id,
				isValid: validationFailures.length === 0,
				validationFailures,
			};
		});
		response
			.status(results.every(({ isValid }) => isValid) ? 200 : 400)
			.json(results);
	});
	return router;
}
