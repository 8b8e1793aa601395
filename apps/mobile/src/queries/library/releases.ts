import type { LibraryTarget } from "@palmrack/models";
import type { ReleaseSource } from "../releases";
import { getLibraryHistoryRef, getLibraryQueueResource } from "./activity";

export function getLibraryReleaseSource(
	connectionId: string,
	target: LibraryTarget,
): ReleaseSource {
	return {
		connectionId,
		key: [JSON.stringify(target)],
		search: ({ getCapability, signal }) =>
			getCapability("library").searchReleases(target, { signal }),
		grab: ({ getCapability }, releaseId) =>
			getCapability("library").grabRelease(releaseId, target),
		invalidates: [
			getLibraryQueueResource(connectionId),
			getLibraryHistoryRef(connectionId),
		],
	};
}
