import type { MediaDescription } from "./media-description";

export type PlayMethod = "directPlay" | "directStream" | "transcode";

export interface Stream extends MediaDescription {
	/** The media server's session id, so it is equal in every service that reports the stream. */
	id: string;
	userName?: string;
	playerName?: string;
	playMethod: PlayMethod;
	isPaused: boolean;
	/** Undefined for live TV, like `remainingSeconds`. */
	progress?: number;
	remainingSeconds?: number;
	bitsPerSecond?: number;
	/** False when the service cannot stop this session. */
	canStop: boolean;
}

export interface StreamSummary {
	streamCount: number;
	transcodeCount: number;
	/** Total of the streams that are not paused. */
	bitsPerSecond: number;
}

export function summarizeStreams(streams: Stream[]): StreamSummary {
	return {
		streamCount: streams.length,
		transcodeCount: streams.filter(
			(stream) => stream.playMethod === "transcode",
		).length,
		bitsPerSecond: streams
			.filter((stream) => !stream.isPaused)
			.reduce((total, stream) => total + (stream.bitsPerSecond ?? 0), 0),
	};
}
