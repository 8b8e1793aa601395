import type { ArtworkRef, PlaybackRecord, PlayMethod } from "@palmrack/models";
import * as v from "valibot";
import { appendQuery } from "../../http/encoding";
import { lenient } from "../../http/service-response";
import { removeEmailDomain } from "../account-name";
import {
	optionalNumber,
	optionalText,
	POSTER_SIZE,
	textSchema,
} from "../media/fields";
import { API_PATH } from "./command";

const PLAY_METHODS: Record<string, PlayMethod> = {
	"direct play": "directPlay",
	copy: "directStream",
	transcode: "transcode",
};

/** Tautulli escapes only these two characters, so "&amp;" is literal text. */
const escapedTextSchema = v.pipe(
	textSchema,
	v.transform((text) => text.replaceAll("&lt;", "<").replaceAll("&gt;", ">")),
);

/** The fields that a session and a history row have in common. */
export const playSchema = v.object({
	media_type: optionalText,
	full_title: escapedTextSchema,
	title: lenient(escapedTextSchema),
	grandparent_title: lenient(escapedTextSchema),
	parent_media_index: optionalNumber,
	media_index: optionalNumber,
	year: optionalNumber,
	thumb: optionalText,
	grandparent_thumb: optionalText,
	friendly_name: lenient(escapedTextSchema),
	player: lenient(escapedTextSchema),
	transcode_decision: v.fallback(v.string(), ""),
});

export function getPosterPath(
	thumb: string | undefined,
): ArtworkRef | undefined {
	return (
		thumb &&
		appendQuery(API_PATH, {
			cmd: "pms_image_proxy",
			img: thumb,
			...POSTER_SIZE,
			fallback: "poster",
		})
	);
}

export function describePlay(
	row: v.InferOutput<typeof playSchema>,
): Omit<PlaybackRecord, "id" | "playedAt" | "playSeconds"> {
	const isEpisode = row.media_type === "episode";
	return {
		title: row.title ?? row.full_title,
		parentTitle: row.grandparent_title,
		...(isEpisode && {
			seasonNumber: row.parent_media_index,
			episodeNumber: row.media_index,
		}),
		year: row.year,
		artwork: getPosterPath(
			(isEpisode ? row.grandparent_thumb : undefined) ?? row.thumb,
		),
		userName: row.friendly_name && removeEmailDomain(row.friendly_name),
		playerName: row.player,
		playMethod: PLAY_METHODS[row.transcode_decision],
	};
}
