import type {
	TranscodeNode,
	TranscodeNodeList,
	TranscodeWorker,
} from "@palmrack/models";
import { clamp } from "es-toolkit";
import * as v from "valibot";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { lenient, parseRows } from "../../http/service-response";
import { numericSchema } from "../numeric-schema";
import {
	createPostRequest,
	fileNameSchema,
	gigabytesSchema,
} from "./wire-format";

export const NODES_PATH = "/api/v2/get-nodes";

const GLOBAL_SETTINGS_DOCUMENT = {
	collection: "SettingsGlobalJSONDB",
	docID: "globalsettings",
};

/** Converts an object keyed by id to `[id, value]` rows. */
const entriesSchema = v.pipe(
	v.record(v.string(), v.unknown()),
	v.transform((record) => Object.entries(record)),
);
const etaSchema = v.pipe(
	v.string(),
	v.regex(/^\d+(:\d+){1,2}$/),
	v.transform((eta) =>
		eta.split(":").reduce((seconds, part) => seconds * 60 + Number(part), 0),
	),
);
const workerSchema = v.object({
	idle: lenient(v.boolean()),
	workerType: v.fallback(v.string(), ""),
	file: lenient(fileNameSchema),
	status: lenient(v.string()),
	percentage: v.fallback(numericSchema, 0),
	fps: lenient(numericSchema),
	ETA: lenient(etaSchema),
	originalfileSizeInGbytes: lenient(gigabytesSchema),
	estSize: lenient(gigabytesSchema),
});
const nodeSchema = v.object({
	nodeName: lenient(v.string()),
	nodePaused: v.fallback(v.boolean(), false),
	workers: v.fallback(v.record(v.string(), lenient(workerSchema)), {}),
	resStats: lenient(
		v.object({
			os: v.object({
				cpuPerc: lenient(numericSchema),
				memUsedGB: lenient(gigabytesSchema),
				memTotalGB: lenient(gigabytesSchema),
			}),
		}),
	),
});
const nodeEntrySchema = v.tuple([v.string(), nodeSchema]);
const globalSettingsSchema = v.object({
	pauseAllNodes: v.optional(v.unknown()),
});

function toWorker(
	id: string,
	worker: v.InferOutput<typeof workerSchema>,
): TranscodeWorker {
	return {
		id,
		task: worker.workerType.startsWith("healthcheck")
			? "healthCheck"
			: "transcode",
		processor: worker.workerType.endsWith("gpu") ? "gpu" : "cpu",
		fileName: worker.file,
		step: worker.status,
		progress: clamp(worker.percentage / 100, 0, 1),
		// Each of these is 0 until the encoder reports its first progress.
		framesPerSecond: worker.fps || undefined,
		etaSeconds: worker.ETA || undefined,
		estimatedSizeBytes: worker.estSize || undefined,
		originalSizeBytes: worker.originalfileSizeInGbytes,
	};
}

function toNode([id, node]: v.InferOutput<
	typeof nodeEntrySchema
>): TranscodeNode {
	const resources = node.resStats?.os;
	return {
		id,
		name: node.nodeName ?? id,
		isPaused: node.nodePaused,
		workers: Object.entries(node.workers).flatMap(([workerId, worker]) =>
			worker && !worker.idle ? [toWorker(workerId, worker)] : [],
		),
		cpuUsage:
			resources?.cpuPerc === undefined ? undefined : resources.cpuPerc / 100,
		memoryUsedBytes: resources?.memUsedGB,
		memoryTotalBytes: resources?.memTotalGB,
	};
}

export async function listNodes(
	http: HttpClient,
	options?: ReadOptions,
): Promise<TranscodeNodeList> {
	const [nodesResponse, settingsResponse] = await Promise.all([
		http.read({ path: NODES_PATH, ...options }),
		http.read({
			...createPostRequest("cruddb", {
				...GLOBAL_SETTINGS_DOCUMENT,
				mode: "getById",
			}),
			...options,
		}),
	]);
	const { pauseAllNodes } = settingsResponse.parse(globalSettingsSchema);
	return {
		...parseRows(nodesResponse.parse(entriesSchema), nodeEntrySchema, toNode),
		// The value is a boolean, or a cause such as "manual".
		areAllPaused: Boolean(pauseAllNodes),
	};
}

export async function setNodePaused(
	http: HttpClient,
	nodeId: string,
	isPaused: boolean,
): Promise<void> {
	await http.write(
		createPostRequest("update-node", {
			nodeID: nodeId,
			nodeUpdates: { nodePaused: isPaused },
		}),
	);
}

export async function setAllNodesPaused(
	http: HttpClient,
	isPaused: boolean,
): Promise<void> {
	await http.write(
		createPostRequest("cruddb", {
			...GLOBAL_SETTINGS_DOCUMENT,
			mode: "update",
			obj: { pauseAllNodes: isPaused },
		}),
	);
}

export async function cancelJob(
	http: HttpClient,
	nodeId: string,
	workerId: string,
): Promise<void> {
	await http.write(
		createPostRequest("cancel-worker-item", {
			nodeID: nodeId,
			workerID: workerId,
			cause: "user",
		}),
	);
}
