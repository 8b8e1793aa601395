import { Router } from "express";
import * as v from "valibot";
import { requireBasicLogin } from "../download-client/access";
import {
	createDownloadState,
	type FakeDownloadOptions,
} from "../download-client/seed";
import { advanceDownloads, updateSpeeds } from "../download-client/simulation";
import {
	type FakeDownloadState,
	type FakeJob,
	findFakeJob,
	getCompletedBytes,
	removeFakeJob,
	toEpochSeconds,
} from "../download-client/state";
import {
	addFakeTorrent,
	DOWNLOAD_DIRECTORY,
	getPeerCount,
} from "../download-client/torrents";
import type { FakeLogin, FakeService } from "../fake-service";
import { Fault, formatResponse, parseCall } from "./xml-rpc";

const MAX_REQUEST_BYTES = 512 * 1024;
const CHUNK_COUNT = 1000;

const callsSchema = v.array(
	v.object({ methodName: v.string(), params: v.array(v.unknown()) }),
);

interface RtorrentState extends FakeDownloadState {
	/** The paused jobs that got `d.pause` instead of `d.stop`, which only `d.resume` undoes. */
	suspendedJobs: Set<FakeJob>;
}

function describeTorrent(
	state: RtorrentState,
	job: FakeJob,
): Record<string, unknown> {
	return {
		"d.hash=": job.downloadId.toUpperCase(),
		"d.name=": job.name,
		"d.size_bytes=": job.sizeBytes,
		"d.completed_bytes=": getCompletedBytes(job),
		"d.down.rate=": job.downloadBytesPerSecond,
		"d.up.rate=": job.uploadBytesPerSecond,
		"d.state=": Number(!job.isPaused || state.suspendedJobs.has(job)),
		"d.is_active=": Number(!job.isPaused && !job.errorMessage),
		"d.custom1=": job.category,
		"d.ratio=": Math.round(job.ratio * 1000),
		"d.peers_connected=": getPeerCount(job),
		"d.timestamp.started=": toEpochSeconds(job.addedAt),
		"d.directory=": DOWNLOAD_DIRECTORY,
		"d.message=": job.errorMessage ?? "",
		"f.path=": `${job.name}.mkv`,
		"f.size_bytes=": job.sizeBytes,
		"f.completed_chunks=": Math.floor(job.progress * CHUNK_COUNT),
		"f.size_chunks=": CHUNK_COUNT,
	};
}

function createMethods(
	state: RtorrentState,
): Record<string, (...params: unknown[]) => unknown> {
	function getJob(hash: unknown): FakeJob {
		const job = findFakeJob(state, String(hash));
		if (!job) {
			throw new Fault(-501, "Could not find info-hash.");
		}
		return job;
	}

	function readRow(job: FakeJob, commands: unknown[]): unknown[] {
		const values = describeTorrent(state, job);
		return commands.map((command) => values[String(command)] ?? 0);
	}

	/** Succeeds for a duplicate and for invalid input too. */
	function loadTorrent(
		_target: unknown,
		source: unknown,
		command: unknown = "",
	): void {
		addFakeTorrent(
			state,
			Buffer.isBuffer(source) ? source : String(source),
			String(command).replace("d.custom1.set=", ""),
		);
	}

	return {
		"system.client_version": () => state.version,
		"system.multicall": (calls) =>
			v.parse(callsSchema, calls).map((call) => {
				const result = callMethod(state, call);
				return result instanceof Fault ? result : [result];
			}),
		"network.xmlrpc.size_limit": () => MAX_REQUEST_BYTES,
		"d.multicall2": (_target, _view, ...commands) =>
			state.jobs.map((job) => readRow(job, commands)),
		"f.multicall": (hash, _pattern, ...commands) => [
			readRow(getJob(hash), commands),
		],
		"d.stop"(hash) {
			getJob(hash).isPaused = true;
		},
		"d.start"(hash) {
			const job = getJob(hash);
			job.isPaused = state.suspendedJobs.has(job);
		},
		"d.resume"(hash) {
			const job = getJob(hash);
			if (state.suspendedJobs.delete(job)) {
				job.isPaused = false;
			}
		},
		"d.erase": (hash) => removeFakeJob(state, getJob(hash)),
		"load.start": loadTorrent,
		"load.raw_start": loadTorrent,
		"throttle.global_down.max_rate": () => state.speedLimitBytesPerSecond,
		"throttle.global_down.max_rate.set_kb"(_target, kilobytes) {
			state.speedLimitBytesPerSecond = Number(kilobytes) * 1024;
			if (Number(kilobytes) >= 1_000_000) {
				throw new Fault(-503, "Max unchoked must be between 0 and 2^16.");
			}
		},
	};
}

/** Returns the result, which is 0 for a command, or a `Fault`. */
function callMethod(
	state: RtorrentState,
	{ methodName, params }: ReturnType<typeof parseCall>,
): unknown {
	const method = createMethods(state)[methodName];
	try {
		return method
			? (method(...params) ?? 0)
			: new Fault(-506, `Method '${methodName}' not defined`);
	} catch (error) {
		return error instanceof Fault ? error : new Fault(-500, String(error));
	}
}

export function createRtorrentFake(
	login: FakeLogin,
	{
		endpointPath = "/RPC2",
		...options
	}: FakeDownloadOptions & { endpointPath?: string } = {},
): FakeService<RtorrentState> {
	const state: RtorrentState = {
		...createDownloadState("rtorrent", { version: "0.9.8", ...options }),
		suspendedJobs: new Set(),
	};
	const router = Router();
	router.post(
		endpointPath,
		requireBasicLogin(login, "rpc"),
		({ body }, response) => {
			updateSpeeds(state);
			const result =
				body.length > MAX_REQUEST_BYTES
					? new Fault(-509, "XML-RPC request too large")
					: callMethod(state, parseCall(body));
			response.type("text/xml").send(formatResponse(result));
		},
	);
	return {
		kind: "rtorrent",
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
