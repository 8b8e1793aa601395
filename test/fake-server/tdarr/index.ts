import { remove } from "es-toolkit";
import { type RequestHandler, Router } from "express";
import type { FakeLogin, FakeService } from "../fake-service";
import { createTdarrState, type FakeNode, type TdarrState } from "./state";
import { serializePies, serializeStatistics } from "./statistics";
import { advanceWorkers, serializeNode } from "./workers";

interface NodeCommand {
	workerID?: string;
	nodeUpdates?: Partial<FakeNode>;
}

function createNodeHandler(
	state: TdarrState,
	execute: (node: FakeNode, command: NodeCommand) => void,
): RequestHandler {
	return ({ body: { data } }, response) => {
		const node = state.nodes.find(({ id }) => id === data.nodeID);
		if (!node) {
			response.status(400).type("text").send("Node not found");
			return;
		}
		execute(node, data);
		response.type("text").send("OK");
	};
}

function createApiRouter(state: TdarrState): Router {
	const router = Router();
	router.get("/get-nodes", (_request, response) => {
		response.json(
			Object.fromEntries(
				state.nodes.map((node) => [node.id, serializeNode(node)]),
			),
		);
	});
	router.post(
		"/update-node",
		createNodeHandler(state, (node, { nodeUpdates }) =>
			Object.assign(node, nodeUpdates),
		),
	);
	router.post(
		"/cancel-worker-item",
		createNodeHandler(state, (node, { workerID }) => {
			const workers = remove(node.workers, ({ id }) => id === workerID);
			state.failedFiles.push(...workers.map(({ file }) => file));
		}),
	);
	router.post("/cruddb", ({ body: { data } }, response) => {
		if (data.collection === "StatisticsJSONDB") {
			response.json(serializeStatistics(state));
		} else if (data.mode === "update") {
			Object.assign(state.settings, data.obj);
			response.end();
		} else {
			response.json({ _id: "globalsettings", ...state.settings });
		}
	});
	router.post("/client/status-tables", ({ body: { data } }, response) => {
		const tables: Record<string, unknown[]> = {
			table1: state.queuedFiles,
			table3: state.failedFiles,
			table6: state.unhealthyFiles,
		};
		const rows = tables[data.opts.table] ?? [];
		response.json({
			array: rows.slice(data.start, data.start + data.pageSize),
			totalCount: rows.length,
		});
	});
	router.post("/stats/get-pies", (_request, response) => {
		response.json({ pieStats: serializePies(state) });
	});
	return router;
}

export function createTdarrFake(
	{ secret }: FakeLogin,
	{ queuedFileCount = 24 } = {},
): FakeService<TdarrState> {
	const state = createTdarrState(queuedFileCount);
	const router = Router();
	router.get("/api/v2/status", (_request, response) => {
		response.json({
			status: "good",
			isProduction: true,
			os: "linux",
			version: state.version,
			uptime: 86_400,
		});
	});
	router.use("/api/v2", (request, response, next) => {
		if (!state.isAuthenticationEnabled || request.get("x-api-key") === secret) {
			next();
		} else {
			response
				.status(401)
				.json({ status: "error", message: "Invalid API key" });
		}
	});
	router.use("/api/v2", createApiRouter(state));
	return {
		kind: "tdarr",
		credentials: { authType: "apiKey", apiKey: secret },
		state,
		router,
		advanceTime: (elapsedSeconds) => advanceWorkers(state, elapsedSeconds),
	};
}
