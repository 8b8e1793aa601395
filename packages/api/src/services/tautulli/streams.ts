import type { List, Stream } from "@palmrack/models";
import * as v from "valibot";
import type { StreamsCapability } from "../../capabilities";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import { ServiceError } from "../../service-error";
import { numberOrZero, optionalNumber, optionalText } from "../media/fields";
import { toPlexStreamIdentity, toStreamProgress } from "../media/stream-fields";
import { readCommand, writeCommand } from "./command";
import { describePlay, playSchema } from "./play";

const activitySchema = v.object({ sessions: v.optional(rowsSchema) });
const sessionSchema = v.object({
	...playSchema.entries,
	session_id: optionalText,
	session_key: optionalText,
	machine_id: optionalText,
	state: optionalText,
	view_offset: numberOrZero,
	duration: numberOrZero,
	bandwidth: optionalNumber,
});

function toStream(
	row: v.InferOutput<typeof sessionSchema>,
	index: number,
): Stream {
	const { playMethod = "directPlay", ...play } = describePlay(row);
	return {
		...toPlexStreamIdentity(
			row.session_id,
			row.session_key ?? index,
			row.machine_id,
		),
		...play,
		...toStreamProgress(row.view_offset, row.duration, 1000),
		playMethod,
		isPaused: row.state === "paused",
		bitsPerSecond: row.bandwidth && row.bandwidth * 1000,
	};
}

export async function listStreams(
	http: HttpClient,
	options?: ReadOptions,
): Promise<List<Stream>> {
	const { sessions } = await readCommand(
		http,
		{ cmd: "get_activity" },
		activitySchema,
		options,
	);
	// With Plex down, the command succeeds with `data: {}`.
	if (!sessions) {
		throw new ServiceError("rejected", {
			reason: "upstreamUnreachable",
			detail: "Plex",
		});
	}
	return parseRows(sessions, sessionSchema, toStream);
}

export function createTautulliStreams({
	http,
}: ServiceContext): StreamsCapability {
	return {
		listStreams: (options) => listStreams(http, options),
		stopStream: (streamId, viewerMessage) =>
			writeCommand(http, {
				cmd: "terminate_session",
				session_id: streamId,
				message: viewerMessage,
			}),
	};
}
