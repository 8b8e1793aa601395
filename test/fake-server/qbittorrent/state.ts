import { compare } from "compare-versions";
import type { FakeDownloadState } from "../download-client/state";

export interface QbittorrentState extends FakeDownloadState {
	/** Clear it to expire every cookie. */
	sessionIds: Set<string>;
	failedLoginCount: number;
	/** True when the `Host` header is not the server's own, as behind a Docker port mapping. */
	isHostForeign: boolean;
}

export function hasVersion(
	state: QbittorrentState,
	minVersion: string,
): boolean {
	return compare(state.version, minVersion, ">=");
}
