import type { Stream } from "@palmrack/models";
import { clamp } from "es-toolkit";

/** `position` and `duration` are in a unit of which a second has `unitsPerSecond`. */
export function toStreamProgress(
	position: number,
	duration: number,
	unitsPerSecond: number,
): Pick<Stream, "progress" | "remainingSeconds"> {
	if (duration <= 0) {
		return {};
	}
	const progress = clamp(position / duration, 0, 1);
	return {
		progress,
		remainingSeconds: Math.round(((1 - progress) * duration) / unitsPerSecond),
	};
}

/**
 * Some Plex players have no session id. Plex and Tautulli then still agree on
 * `sessionKey`, which is unique only within one server, and on `playerId`.
 */
export function toPlexStreamIdentity(
	sessionId: string | undefined,
	sessionKey: string | number,
	playerId = "",
): Pick<Stream, "id" | "canStop"> {
	return {
		id: sessionId ?? `${playerId}/${sessionKey}`,
		canStop: sessionId !== undefined,
	};
}
