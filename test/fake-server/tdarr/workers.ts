import type { FakeNode, FakeWorker, TdarrState } from "./state";

const FRAMES_PER_FILE = 170_000;

function formatEta({ percentage, fps }: FakeWorker): string {
	const seconds = ((1 - percentage / 100) * FRAMES_PER_FILE) / fps;
	// "H:MM:SS"
	return new Date(seconds * 1000).toISOString().slice(12, 19);
}

function serializeWorker(worker: FakeWorker) {
	const { id, workerType, idle, file, percentage, fps } = worker;
	if (idle) {
		return { _id: id, workerType, idle };
	}
	const gigabytes = file.file_size / 1024;
	return {
		_id: id,
		workerType,
		idle,
		file: file.file,
		status: "Processing",
		percentage: Number(percentage.toFixed(2)),
		fps,
		ETA: formatEta(worker),
		originalfileSizeInGbytes: gigabytes,
		estSize: workerType.startsWith("transcode") ? gigabytes * 0.42 : 0,
	};
}

export function serializeNode({
	id,
	nodeName,
	nodePaused,
	cpuPercentage,
	workers,
}: FakeNode) {
	return {
		_id: id,
		nodeName,
		nodePaused,
		workers: Object.fromEntries(
			workers.map((worker) => [worker.id, serializeWorker(worker)]),
		),
		resStats: {
			os: {
				cpuPerc: cpuPercentage.toFixed(2),
				memUsedGB: (2 + 3 * workers.length).toFixed(1),
				memTotalGB: "32.0",
			},
		},
	};
}

export function advanceWorkers(
	state: TdarrState,
	elapsedSeconds: number,
): void {
	for (const worker of state.nodes.flatMap((node) => node.workers)) {
		worker.percentage += (100 * worker.fps * elapsedSeconds) / FRAMES_PER_FILE;
		if (worker.percentage >= 100) {
			// The finished file is queued again, so the queue never drains.
			state.queuedFiles.push(worker.file);
			worker.file = state.queuedFiles.shift() ?? worker.file;
			worker.percentage = 0;
		}
	}
}
