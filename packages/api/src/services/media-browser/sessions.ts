import type { List, PlayMethod, Stream } from "@palmrack/models";
import * as v from "valibot";
import { lenient, parseRows } from "../../http/service-response";
import {
	booleanOrFalse,
	numberOrZero,
	optionalNumber,
	optionalText,
	optionalUserName,
} from "../media/fields";
import { toStreamProgress } from "../media/stream-fields";
import { describeItem, type GetPosterPath, itemSchema } from "./item";

const TICKS_PER_SECOND = 10_000_000;
const PLAY_METHODS: Record<string, PlayMethod> = {
	DirectPlay: "directPlay",
	DirectStream: "directStream",
	Transcode: "transcode",
};

export const optionalPlayMethod = lenient(
	v.pipe(
		v.string(),
		v.transform((name) => PLAY_METHODS[name]),
	),
);

const idleSessionSchema = v.object({ NowPlayingItem: v.optional(v.null()) });
const trackSchema = v.object({
	Type: optionalText,
	Index: optionalNumber,
	BitRate: numberOrZero,
});
const sessionSchema = v.object({
	Id: optionalText,
	UserName: optionalUserName,
	Client: optionalText,
	DeviceName: optionalText,
	SupportsRemoteControl: booleanOrFalse,
	NowPlayingItem: v.object({
		...itemSchema.entries,
		RunTimeTicks: numberOrZero,
		MediaStreams: v.fallback(v.array(trackSchema), []),
	}),
	PlayState: lenient(
		v.object({
			PositionTicks: optionalNumber,
			IsPaused: booleanOrFalse,
			PlayMethod: optionalPlayMethod,
			AudioStreamIndex: optionalNumber,
		}),
	),
	TranscodingInfo: lenient(
		v.object({
			Bitrate: optionalNumber,
			IsVideoDirect: booleanOrFalse,
			IsAudioDirect: booleanOrFalse,
		}),
	),
	// Only Jellystat v2 has these two.
	Paused: booleanOrFalse,
	IsDirectPlay: lenient(v.boolean()),
});
type SessionRow = v.InferOutput<typeof sessionSchema>;

function toPlayMethod({
	PlayState,
	TranscodingInfo,
	IsDirectPlay,
}: SessionRow): PlayMethod {
	const isDirectPlay = IsDirectPlay ?? !TranscodingInfo;
	const method =
		PlayState?.PlayMethod ?? (isDirectPlay ? "directPlay" : "transcode");
	// A change of container alone is reported as a transcode too.
	const isRemux =
		TranscodingInfo?.IsVideoDirect && TranscodingInfo.IsAudioDirect;
	return method === "transcode" && isRemux ? "directStream" : method;
}

/** The server measures no bandwidth, so this is the bitrate of the transcode or of the playing tracks. */
function getBitrate({
	NowPlayingItem,
	PlayState,
	TranscodingInfo,
}: SessionRow): number | undefined {
	const video = NowPlayingItem.MediaStreams.find(
		(track) => track.Type === "Video",
	);
	const audioTracks = NowPlayingItem.MediaStreams.filter(
		(track) => track.Type === "Audio",
	);
	const audio =
		audioTracks.find((track) => track.Index === PlayState?.AudioStreamIndex) ??
		audioTracks[0];
	const sourceBitrate = (video?.BitRate ?? 0) + (audio?.BitRate ?? 0);
	return TranscodingInfo?.Bitrate || sourceBitrate || undefined;
}

/** Converts the session objects of Jellyfin, Emby or Jellystat. Idle clients are not streams. */
export function parseSessions(
	rows: unknown[],
	getPosterPath: GetPosterPath,
): List<Stream> {
	const playingRows = rows.filter((row) => !v.is(idleSessionSchema, row));
	return parseRows(playingRows, sessionSchema, (row, index) => ({
		id: row.Id ?? `session-${index}`,
		...describeItem(row.NowPlayingItem, getPosterPath),
		...toStreamProgress(
			row.PlayState?.PositionTicks ?? 0,
			row.NowPlayingItem.RunTimeTicks,
			TICKS_PER_SECOND,
		),
		userName: row.UserName,
		playerName: row.DeviceName ?? row.Client,
		playMethod: toPlayMethod(row),
		isPaused: row.PlayState?.IsPaused || row.Paused,
		bitsPerSecond: getBitrate(row),
		canStop: row.SupportsRemoteControl,
	}));
}
