import { randomBytes } from "node:crypto";
import { pickBy } from "es-toolkit";
import { Router } from "express";
import { requireBasicLogin } from "../download-client/access";
import {
	createDownloadState,
	type FakeDownloadOptions,
} from "../download-client/seed";
import { advanceDownloads } from "../download-client/simulation";
import {
	type FakeDownloadState,
	type FakeJob,
	moveFakeJob,
	removeFakeJob,
} from "../download-client/state";
import { addFakeTorrent } from "../download-client/torrents";
import type { FakeLogin, FakeService } from "../fake-service";
import { createRecentActivityReader, listTorrents } from "./torrent-list";

const SESSION_HEADER = "X-Transmission-Session-Id";

interface SessionSettings {
	"speed-limit-down": number;
	"speed-limit-down-enabled": boolean;
	"alt-speed-down": number;
	"alt-speed-enabled": boolean;
}

interface TransmissionState extends FakeDownloadState {
	/** Replace it to simulate the hourly rotation or a restart. */
	sessionId: string;
	settings: SessionSettings;
}

interface RpcArguments extends Partial<SessionSettings> {
	ids?: string[] | "recently-active";
	fields?: string[];
	metainfo?: string;
	filename?: string;
	labels?: string[];
	queuePosition?: number;
	"delete-local-data"?: boolean;
}

type RpcMethod = (rpcArguments: RpcArguments) => {
	result: string;
	arguments?: object;
};

function createSuccess(resultArguments: object = {}) {
	return { result: "success", arguments: resultArguments };
}

function selectFields(values: Record<string, unknown>, fields?: string[]) {
	return pickBy(values, (_value, name) => fields?.includes(name) ?? true);
}

/** Without `ids`, a method acts on every torrent. */
function isSelected(hash: string, { ids }: RpcArguments): boolean {
	return ids === undefined || ids.includes(hash);
}

function createSessionMethods(
	state: TransmissionState,
): Record<string, RpcMethod> {
	return {
		"session-get": ({ fields }) =>
			createSuccess(
				selectFields(
					{
						...state.settings,
						version: `${state.version} (38c164933e)`,
						"session-id": state.sessionId,
						"download-dir-free-space": state.freeSpaceBytes,
					},
					fields,
				),
			),
		"session-set"(changes) {
			const settings = Object.assign(state.settings, changes);
			// An enabled limit of 0 stops the transfers, whereas 0 in the shared state is unlimited.
			state.speedLimitBytesPerSecond = settings["speed-limit-down-enabled"]
				? Math.max(settings["speed-limit-down"] * 1000, Number.MIN_VALUE)
				: 0;
			return createSuccess();
		},
	};
}

function createEditMethods(
	state: TransmissionState,
): Record<string, RpcMethod> {
	const createEditMethod =
		(editJob: (job: FakeJob, rpcArguments: RpcArguments) => void): RpcMethod =>
		(rpcArguments) => {
			for (const job of state.jobs.filter(({ downloadId }) =>
				isSelected(downloadId, rpcArguments),
			)) {
				editJob(job, rpcArguments);
			}
			return createSuccess();
		};
	return {
		"torrent-stop": createEditMethod((job) => {
			job.isPaused = true;
		}),
		"torrent-start": createEditMethod((job) => {
			job.isPaused = false;
		}),
		"torrent-remove": createEditMethod((job, rpcArguments) =>
			removeFakeJob(state, job, {
				deletesData: rpcArguments["delete-local-data"],
			}),
		),
		"torrent-set": createEditMethod((job, { labels, queuePosition }) => {
			job.category = labels?.[0] ?? job.category;
			if (queuePosition !== undefined) {
				moveFakeJob(state, job, queuePosition);
			}
		}),
	};
}

function createMethods(state: TransmissionState): Record<string, RpcMethod> {
	const readRecentActivity = createRecentActivityReader(state);
	return {
		...createSessionMethods(state),
		...createEditMethods(state),
		"torrent-get"(rpcArguments) {
			const list =
				rpcArguments.ids === "recently-active"
					? readRecentActivity()
					: {
							torrents: listTorrents(state).filter((torrent) =>
								isSelected(torrent.hashString, rpcArguments),
							),
						};
			return createSuccess({
				...list,
				torrents: list.torrents.map((torrent) =>
					selectFields(torrent, rpcArguments.fields),
				),
			});
		},
		"torrent-add"({ metainfo, filename = "" }) {
			const result = addFakeTorrent(
				state,
				metainfo ? Buffer.from(metainfo, "base64") : filename,
			);
			if (result.outcome === "invalid") {
				return { result: "invalid or corrupt torrent file" };
			}
			const { numericId, downloadId, name } = result.job;
			return createSuccess({
				[`torrent-${result.outcome}`]: {
					id: numericId,
					hashString: downloadId,
					name,
				},
			});
		},
	};
}

export function createTransmissionFake(
	login: FakeLogin,
	options?: FakeDownloadOptions,
): FakeService<TransmissionState> {
	const state: TransmissionState = {
		...createDownloadState("transmission", { version: "4.0.6", ...options }),
		sessionId: randomBytes(24).toString("hex"),
		settings: {
			"speed-limit-down": 100,
			"speed-limit-down-enabled": false,
			"alt-speed-down": 50,
			"alt-speed-enabled": false,
		},
	};
	const methods = createMethods(state);
	const router = Router();
	router.post(
		"/transmission/rpc",
		requireBasicLogin(login, "Transmission"),
		(request, response) => {
			if (request.get(SESSION_HEADER) !== state.sessionId) {
				response
					.status(409)
					.set(SESSION_HEADER, state.sessionId)
					.send("<h1>409: Conflict</h1>");
				return;
			}
			response.json(
				methods[request.body.method]?.(request.body.arguments ?? {}) ?? {
					result: "method name not recognized",
				},
			);
		},
	);
	return {
		kind: "transmission",
		credentials: {
			authType: "basic",
			username: login.username,
			password: login.secret,
		},
		state,
		router,
		advanceTime: (elapsedSeconds) => advanceDownloads(state, elapsedSeconds),
	};
}
