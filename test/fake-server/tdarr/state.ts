import { range } from "es-toolkit";
import { libraryMovies } from "../catalog/titles";
import { getCyclicItem, hashSeed, pickInteger, pickItem } from "../random";

/** The queue starts after the files that the workers and the failure tables hold. */
const FIRST_QUEUED_INDEX = 7;

function createFile(index: number) {
	const { title, year } = getCyclicItem(libraryMovies, index);
	const copyIndex = Math.floor(index / libraryMovies.length);
	const suffix = copyIndex > 0 ? ` - Part ${copyIndex + 1}` : "";
	const path = `/media/movies/${title} (${year})/${title} (${year})${suffix}.mkv`;
	return {
		_id: path,
		file: path,
		/** MB */
		file_size: pickInteger(`${path}:size`, 4200, 28_000),
		container: "mkv",
		video_codec_name: pickItem(`${path}:codec`, [
			"h264",
			"h264",
			"h264",
			"vc1",
			"mpeg4",
		]),
		video_resolution: pickItem(`${path}:resolution`, [
			"1080p",
			"1080p",
			"720p",
			"4KUHD",
		]),
	};
}

export function createWorker(
	id: string,
	workerType: string,
	fileIndex: number,
	percentage: number,
	fps: number,
) {
	return {
		id,
		workerType,
		file: createFile(fileIndex),
		percentage,
		fps,
		idle: false,
	};
}

export function createNode(
	nodeName: string,
	cpuPercentage: number,
	workers: FakeWorker[],
) {
	return {
		id: hashSeed(nodeName, 9),
		nodeName,
		nodePaused: false,
		cpuPercentage,
		workers,
	};
}

export function createTdarrState(queuedFileCount: number) {
	const settings: { pauseAllNodes: boolean | string } = {
		pauseAllNodes: false,
	};
	return {
		version: "3.14.00",
		isAuthenticationEnabled: true,
		settings,
		savedGigabytes: 4318.6,
		nodes: [
			createNode("Tower", 46.2, [
				createWorker("calm-crane", "transcodegpu", 0, 64, 212),
				createWorker("keen-koala", "healthcheckcpu", 1, 31, 940),
			]),
			createNode("Office PC", 88.7, [
				createWorker("bold-bison", "transcodecpu", 2, 18, 41),
			]),
			{ ...createNode("Mini PC", 2.1, []), nodePaused: true },
		],
		failedFiles: [3, 4, 5].map(createFile),
		unhealthyFiles: [createFile(6)],
		queuedFiles: range(
			FIRST_QUEUED_INDEX,
			FIRST_QUEUED_INDEX + queuedFileCount,
		).map(createFile),
	};
}

export type FakeWorker = ReturnType<typeof createWorker>;
export type FakeNode = ReturnType<typeof createNode>;
export type TdarrState = ReturnType<typeof createTdarrState>;
