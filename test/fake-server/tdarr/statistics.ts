import type { TdarrState } from "./state";

const FILE_COUNT = 6240;
/** Counted in `table1Count`, but not in `table1ViewableCount`. */
const DISABLED_LIBRARY_FILE_COUNT = 12;

function toSlices(countByName: Record<string, number>) {
	return Object.entries(countByName).map(([name, value]) => ({ name, value }));
}

export function serializeStatistics(state: TdarrState) {
	return {
		_id: "statistics",
		totalFileCount: FILE_COUNT,
		totalTranscodeCount: 3874,
		totalHealthCheckCount: 6105,
		sizeDiff: state.savedGigabytes,
		tdarrScore: "96.41",
		healthCheckScore: "97.84",
		table1Count: state.queuedFiles.length + DISABLED_LIBRARY_FILE_COUNT,
		table1ViewableCount: state.queuedFiles.length,
		table3Count: state.failedFiles.length,
		table6Count: state.unhealthyFiles.length,
	};
}

export function serializePies(state: TdarrState) {
	return {
		totalFiles: FILE_COUNT,
		sizeDiff: state.savedGigabytes,
		video: {
			codecs: toSlices({
				h264: 1310,
				hevc: 4335,
				av1: 452,
				vc1: 88,
				mpeg4: 55,
			}),
			containers: toSlices({ mkv: 5480, mp4: 705, avi: 55 }),
			resolutions: toSlices({
				"480p": 210,
				"720p": 940,
				"1080p": 4260,
				"4KUHD": 830,
			}),
		},
	};
}
