import { rangeRight, sumBy } from "es-toolkit";
import type { MediaServerState } from "../catalog/media-server";
import { pickInteger } from "../random";

const WINDOW_SECONDS = 120;

function listSampleTimes(intervalSeconds: number): number[] {
	const latestIndex = Math.floor(Date.now() / 1000 / intervalSeconds);
	return rangeRight(WINDOW_SECONDS / intervalSeconds).map(
		(offset) => (latestIndex - offset) * intervalSeconds,
	);
}

export function listResourceRows({ sessions }: MediaServerState) {
	const baseLoad = sumBy(sessions, ({ playMethod }) =>
		playMethod === "transcode" ? 30 : 2,
	);
	return listSampleTimes(5).map((at) => {
		const processLoad =
			baseLoad * (1 + 0.35 * Math.sin(at / 11)) +
			pickInteger(`cpu:${at}`, 0, 6);
		return {
			timespan: 6,
			at,
			hostCpuUtilization: processLoad + 5,
			processCpuUtilization: processLoad,
			hostMemoryUtilization: 62 + 2 * Math.sin(at / 40),
			processMemoryUtilization: 4.5,
		};
	});
}

export function listBandwidthRows({ sessions }: MediaServerState) {
	const playingSessions = sessions.filter(({ isPaused }) => !isPaused);
	return listSampleTimes(1).flatMap((at) =>
		playingSessions.map(({ sessionKey, bitsPerSecond }) => ({
			timespan: 6,
			at,
			deviceID: sessionKey,
			lan: sessionKey % 2 === 0,
			bytes: Math.round(
				(bitsPerSecond / 8) * (1 + 0.2 * Math.sin(at / ((sessionKey % 7) + 3))),
			),
		})),
	);
}
