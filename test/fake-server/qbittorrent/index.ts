import { compact, union } from "es-toolkit";
import { type Request, type RequestHandler, Router } from "express";
import {
	createDownloadState,
	type FakeDownloadOptions,
} from "../download-client/seed";
import { advanceDownloads } from "../download-client/simulation";
import {
	type FakeJob,
	findFakeJob,
	moveFakeJob,
	removeFakeJob,
} from "../download-client/state";
import { addFakeTorrent } from "../download-client/torrents";
import { parseMultipart } from "../download-client/uploads";
import type { FakeLogin, FakeService } from "../fake-service";
import { createAuthRouter } from "./auth-router";
import { createMainDataHandler } from "./main-data";
import { hasVersion, type QbittorrentState } from "./state";

function createAddHandler(state: QbittorrentState): RequestHandler {
	return async (request, response) => {
		const { fields, files } = await parseMultipart(request);
		const result = addFakeTorrent(
			state,
			files.torrents?.content ?? fields.urls ?? "",
			fields.category,
		);
		state.categories = union(state.categories, compact([fields.category]));
		if (result.outcome === "invalid" && files.torrents) {
			response
				.status(415)
				.send(`Error: '${files.torrents.name}' is not a valid torrent file.`);
		} else if (!hasVersion(state, "5.2")) {
			response.send(result.outcome === "added" ? "Ok." : "Fails.");
		} else if (result.outcome === "added") {
			response.json({ added_torrent_ids: [result.job.downloadId] });
		} else {
			response.sendStatus(409);
		}
	};
}

function createTorrentsRouter(state: QbittorrentState): Router {
	const router = Router();

	/** An unknown hash is ignored. */
	function addCommand(
		name: string,
		editJob: (job: FakeJob, request: Request) => void,
	): void {
		router.post(`/${name}`, (request, response) => {
			const hashes = new Set(request.body.hashes.split("|"));
			for (const job of state.jobs.filter(
				({ downloadId }) => hashes.has("all") || hashes.has(downloadId),
			)) {
				editJob(job, request);
			}
			response.end();
		});
	}

	addCommand(hasVersion(state, "5.0") ? "stop" : "pause", (job) => {
		job.isPaused = true;
	});
	addCommand(hasVersion(state, "5.0") ? "start" : "resume", (job) => {
		job.isPaused = false;
	});
	addCommand("topPrio", (job) => moveFakeJob(state, job, 0));
	addCommand("delete", (job, { body }) =>
		removeFakeJob(state, job, { deletesData: body.deleteFiles === "true" }),
	);
	router.post("/add", createAddHandler(state));
	router.get("/categories", (_request, response) => {
		response.json(
			Object.fromEntries(
				state.categories.map((name) => [name, { name, savePath: "" }]),
			),
		);
	});
	router.get("/files", (request, response) => {
		const job = findFakeJob(state, String(request.query.hash));
		if (job) {
			response.json([
				{
					index: 0,
					name: `${job.name}.mkv`,
					size: job.sizeBytes,
					progress: job.progress,
				},
			]);
		} else {
			response.sendStatus(404);
		}
	});
	return router;
}

function createTransferRouter(state: QbittorrentState): Router {
	const router = Router();
	router.post("/setDownloadLimit", (request, response) => {
		state.speedLimitBytesPerSecond =
			Math.floor(Number(request.body.limit) / 1024) * 1024;
		response.end();
	});
	if (hasVersion(state, "5.3")) {
		router.post(["/pauseSession", "/resumeSession"], (request, response) => {
			state.isPaused = request.path === "/pauseSession";
			response.end();
		});
	}
	return router;
}

export function createQbittorrentFake(
	login: FakeLogin,
	options?: FakeDownloadOptions,
): FakeService<QbittorrentState> {
	const state: QbittorrentState = {
		...createDownloadState("qbittorrent", { version: "5.1.0", ...options }),
		sessionIds: new Set(),
		failedLoginCount: 0,
		isHostForeign: false,
	};
	const router = Router();
	router.use("/api/v2", createAuthRouter(state, login));
	router.get("/api/v2/app/version", (_request, response) => {
		response.type("text").send(`v${state.version}`);
	});
	router.get("/api/v2/sync/maindata", createMainDataHandler(state));
	router.use("/api/v2/torrents", createTorrentsRouter(state));
	router.use("/api/v2/transfer", createTransferRouter(state));
	return {
		kind: "qbittorrent",
		credentials: {
			authType: "password",
			username: login.username,
			password: login.secret,
		},
		state,
		router,
		advanceTime: (elapsedSeconds) => advanceDownloads(state, elapsedSeconds),
	};
}
