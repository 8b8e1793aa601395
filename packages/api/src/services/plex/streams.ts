import type { PlayMethod, Stream } from "@palmrack/models";
import * as v from "valibot";
import type { StreamsCapability } from "../../capabilities";
import { lenient, parseRows } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import {
	numberOrZero,
	optionalNumber,
	optionalText,
	optionalUserName,
} from "../media/fields";
import { toPlexStreamIdentity, toStreamProgress } from "../media/stream-fields";
import { describeMetadata, metadataSchema, parseContainer } from "./metadata";

const sessionSchema = v.object({
	...metadataSchema.entries,
	sessionKey: optionalText,
	viewOffset: numberOrZero,
	duration: numberOrZero,
	User: lenient(v.object({ title: optionalUserName })),
	Player: lenient(
		v.object({
			machineIdentifier: optionalText,
			title: optionalText,
			product: optionalText,
			state: optionalText,
		}),
	),
	Session: lenient(v.object({ id: optionalText, bandwidth: optionalNumber })),
	TranscodeSession: lenient(
		v.object({ videoDecision: optionalText, audioDecision: optionalText }),
	),
});
type SessionRow = v.InferOutput<typeof sessionSchema>;

function toPlayMethod({ TranscodeSession }: SessionRow): PlayMethod {
	const decisions = [
		TranscodeSession?.videoDecision,
		TranscodeSession?.audioDecision,
	];
	if (decisions.includes("transcode")) {
		return "transcode";
	}
	return decisions.includes("copy") ? "directStream" : "directPlay";
}

function toStream(row: SessionRow, index: number): Stream {
	const kilobitsPerSecond = row.Session?.bandwidth;
	return {
		...toPlexStreamIdentity(
			row.Session?.id,
			row.sessionKey ?? index,
			row.Player?.machineIdentifier,
		),
		...describeMetadata(row),
		...toStreamProgress(row.viewOffset, row.duration, 1000),
		userName: row.User?.title,
		playerName: row.Player?.title ?? row.Player?.product,
		playMethod: toPlayMethod(row),
		isPaused: row.Player?.state === "paused",
		bitsPerSecond: kilobitsPerSecond && kilobitsPerSecond * 1000,
	};
}

export function createPlexStreams({ http }: ServiceContext): StreamsCapability {
	return {
		async listStreams(options) {
			const response = await http.read({
				path: "/status/sessions",
				...options,
			});
			return parseRows(
				parseContainer(response).Metadata,
				sessionSchema,
				toStream,
			);
		},
		async stopStream(streamId, viewerMessage) {
			const response = await http.write({
				path: "/status/sessions/terminate",
				method: "POST",
				query: { sessionId: streamId, reason: viewerMessage },
				acceptedStatuses: [401, 404],
			});
			if (response.status === 404) {
				throw response.toError("rejected", { reason: "notFound" });
			}
			if (response.status === 401) {
				// A revoked token also gives 401, and fails this read with `authentication`.
				await http.read({ path: "/" });
				throw response.toError("rejected", {
					reason: "subscriptionRequired",
					detail: "Plex Pass",
				});
			}
		},
	};
}
