import { compact, mapValues } from "es-toolkit";
import { type Request, Router } from "express";
import {
	createDownloadId,
	createDownloadState,
	type FakeDownloadOptions,
} from "../download-client/seed";
import { advanceDownloads } from "../download-client/simulation";
import {
	addFakeJob,
	type FakeDownloadState,
	type FakeJobFields,
	findFakeJob,
	moveFakeJob,
	removeFakeJob,
	requeueHistoryEntry,
} from "../download-client/state";
import {
	parseMultipart,
	readNzbSize,
	toJobName,
} from "../download-client/uploads";
import type { FakeLogin, FakeService } from "../fake-service";
import {
	type ApiParameters,
	describeFile,
	describeHistory,
	describeQueue,
} from "./responses";

const MAX_LINE_BYTES_PER_SECOND = 100 * 1024 ** 2;

/** A value with "K" is KiB/s. A bare value is a percentage up to 100, and B/s above. */
function parseSpeedLimit(value: string): number {
	const amount = Number.parseFloat(value);
	if (value.endsWith("K")) {
		return amount * 1024;
	}
	return amount <= 100 ? (amount / 100) * MAX_LINE_BYTES_PER_SECOND : amount;
}

function createJobId(state: FakeDownloadState): string {
	return createDownloadId("sabnzbd", `added:${state.lastNumericId}`);
}

function addJob(
	state: FakeDownloadState,
	fields: Omit<FakeJobFields, "downloadId">,
) {
	const job = addFakeJob(state, { ...fields, downloadId: createJobId(state) });
	return { status: true, nzo_ids: [job.downloadId] };
}

async function addFile(
	state: FakeDownloadState,
	request: Request,
	category = "",
) {
	const file = (await parseMultipart(request)).files.name;
	const sizeBytes = file && readNzbSize(file.content);
	return sizeBytes
		? addJob(state, { name: toJobName(file.name), sizeBytes, category })
		: { status: false, nzo_ids: [] };
}

function editJob(
	state: FakeDownloadState,
	{ name, value = "", del_files }: ApiParameters,
) {
	const job = findFakeJob(state, value);
	if (!job) {
		return { status: name !== "delete", nzo_ids: [] };
	}
	if (name === "delete") {
		removeFakeJob(state, job, { deletesData: del_files === "1" });
	} else {
		job.isPaused = name === "pause";
	}
	return { status: true, nzo_ids: [value] };
}

function switchJob(
	state: FakeDownloadState,
	jobId: string,
	targetIndex: number,
) {
	const job = findFakeJob(state, jobId);
	const targetJob = state.jobs[targetIndex];
	if (!job || !targetJob || job === targetJob) {
		return { result: { position: -1, priority: 0 } };
	}
	moveFakeJob(state, job, targetIndex);
	return { result: { position: targetIndex, priority: 0 } };
}

function retryJob(state: FakeDownloadState, jobId: string) {
	const entry = state.history.find(({ downloadId }) => downloadId === jobId);
	if (!entry) {
		return { status: false, error: "item does not exist" };
	}
	entry.downloadId = createJobId(state);
	return {
		status: true,
		nzo_id: [0, [requeueHistoryEntry(state, entry).downloadId]],
	};
}

function runMode(state: FakeDownloadState, parameters: ApiParameters) {
	const { mode, name = "", value = "", value2, cat = "" } = parameters;
	switch (mode) {
		case "queue":
			return name
				? editJob(state, parameters)
				: { queue: describeQueue(state, parameters) };
		case "history":
			return { history: describeHistory(state, parameters) };
		case "get_files":
			return { files: compact([findFakeJob(state, value)]).map(describeFile) };
		case "get_cats":
			return { categories: ["*", ...state.categories] };
		case "pause":
		case "resume":
			state.isPaused = mode === "pause";
			return { status: true };
		case "switch":
			return switchJob(state, value, Number(value2));
		case "config":
			state.speedLimitBytesPerSecond = parseSpeedLimit(value);
			return { status: true };
		case "addurl":
			return addJob(state, { name: toJobName(name), category: cat });
		case "retry":
			return retryJob(state, value);
		default:
			return { status: false, error: "not implemented" };
	}
}

export function createSabnzbdFake(
	login: FakeLogin,
	options?: FakeDownloadOptions,
): FakeService<FakeDownloadState> {
	const state = createDownloadState("sabnzbd", {
		version: "4.5.0",
		...options,
	});
	const router = Router();
	router.all("/api", async (request, response) => {
		const parameters: ApiParameters = mapValues(request.query, String);
		if (parameters.mode === "version") {
			response.json({ version: state.version });
		} else if (parameters.apikey !== login.secret) {
			response
				.status(403)
				.send(parameters.apikey ? "API Key Incorrect" : "API Key Required");
		} else if (parameters.mode === "addfile") {
			response.json(await addFile(state, request, parameters.cat));
		} else {
			response.json(runMode(state, parameters));
		}
	});
	return {
		kind: "sabnzbd",
		credentials: { authType: "apiKey", apiKey: login.secret },
		state,
		router,
		advanceTime: (elapsedSeconds) => advanceDownloads(state, elapsedSeconds),
	};
}
