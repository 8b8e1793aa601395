import { Router } from "express";
import * as v from "valibot";
import { requireBasicLogin } from "../download-client/access";
import {
	createDownloadState,
	type FakeDownloadOptions,
} from "../download-client/seed";
import { advanceDownloads, updateSpeeds } from "../download-client/simulation";
import {
	addFakeJob,
	type FakeDownloadState,
	type FakeJob,
	moveFakeJob,
	moveToHistory,
	removeFakeJob,
	requeueHistoryEntry,
} from "../download-client/state";
import { readNzbSize, toJobName } from "../download-client/uploads";
import type { FakeLogin, FakeService } from "../fake-service";
import {
	describeFile,
	describeGroup,
	describeHistoryEntry,
	describeStatus,
} from "./responses";

const INVALID_PARAMETER_ERROR = {
	name: "JSONRPCError",
	code: 2,
	message: "Invalid parameter",
};

const editParamsSchema = v.tuple([
	v.string(),
	v.string(),
	v.tuple([v.number()]),
]);
const appendParamsSchema = v.looseTuple([v.string(), v.string(), v.string()]);
const rateParamsSchema = v.tuple([v.pipe(v.number(), v.minValue(0))]);

function editGroup(
	state: FakeDownloadState,
	job: FakeJob,
	command: string,
	argument: string,
): boolean {
	switch (command) {
		case "GroupPause":
		case "GroupResume":
			job.isPaused = command === "GroupPause";
			return true;
		case "GroupMoveOffset":
			moveFakeJob(state, job, state.jobs.indexOf(job) + Number(argument));
			return true;
		case "GroupDelete":
		case "GroupParkDelete":
			removeFakeJob(state, job, { deletesData: command === "GroupDelete" });
			moveToHistory(state, job, "removed");
			return true;
		default:
			return false;
	}
}

function editQueue(state: FakeDownloadState, params: unknown[]): boolean {
	const [command, argument, [nzbId]] = v.parse(editParamsSchema, params);
	const entry = state.history.find(({ numericId }) => numericId === nzbId);
	if (entry && command === "HistoryRedownload") {
		requeueHistoryEntry(state, entry);
		return true;
	}
	const job = state.jobs.find(({ numericId }) => numericId === nzbId);
	return job !== undefined && editGroup(state, job, command, argument);
}

/** Returns a positive id for a duplicate and for an invalid file too. */
function appendJob(state: FakeDownloadState, params: unknown[]): number {
	const [fileName, content, category] = v.parse(appendParamsSchema, params);
	const isUrl = /^https?:/.test(content);
	const name = toJobName(isUrl ? content : fileName);
	const isDuplicate = state.jobs.some((job) => job.name === name);
	const job = addFakeJob(state, {
		downloadId: String(state.lastNumericId + 1),
		name,
		category,
	});
	if (!isUrl) {
		job.sizeBytes = readNzbSize(Buffer.from(content, "base64"));
	}
	if (isDuplicate || job.sizeBytes === 0) {
		moveToHistory(state, job, isDuplicate ? "duplicate" : "invalid");
	}
	return job.numericId;
}

function callMethod(
	state: FakeDownloadState,
	login: FakeLogin,
	method: string,
	params: unknown[],
): unknown {
	updateSpeeds(state);
	switch (method) {
		case "version":
			return state.version;
		case "status":
			return describeStatus(state);
		case "listgroups":
			return state.jobs.map(describeGroup);
		case "listfiles":
			return state.jobs
				.filter((job) => job.numericId === params[2])
				.map(describeFile);
		case "history":
			return state.history.map(describeHistoryEntry);
		case "config":
			return [
				{ Name: "ControlPassword", Value: login.secret },
				...state.categories.map((Value, index) => ({
					Name: `Category${index + 1}.Name`,
					Value,
				})),
			];
		case "pausedownload":
		case "resumedownload":
			state.isPaused = method === "pausedownload";
			return true;
		case "rate":
			state.speedLimitBytesPerSecond =
				v.parse(rateParamsSchema, params)[0] * 1024;
			return true;
		case "editqueue":
			return editQueue(state, params);
		case "append":
			return appendJob(state, params);
		default:
			throw new RangeError(`Unknown method "${method}"`);
	}
}

export function createNzbgetFake(
	login: FakeLogin,
	options?: FakeDownloadOptions,
): FakeService<FakeDownloadState> {
	const state = createDownloadState("nzbget", { version: "25.4", ...options });
	const router = Router();
	router.post(
		"/jsonrpc",
		requireBasicLogin(login, "NZBGet"),
		({ body }, response) => {
			try {
				response.json({
					version: "1.1",
					result: callMethod(state, login, body.method, body.params),
				});
			} catch {
				response.json({ version: "1.1", error: INVALID_PARAMETER_ERROR });
			}
		},
	);
	return {
		kind: "nzbget",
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
