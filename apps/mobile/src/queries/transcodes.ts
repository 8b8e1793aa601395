import type {
	TranscodeBreakdown,
	TranscodeFile,
	TranscodeFileFilter,
	TranscodeNodeList,
	TranscodeStatistics,
} from "@palmrack/models";
import type { Resource } from "./resource";
import type { PagedResource } from "./use-paged-resource";

export function getNodesResource(
	connectionId: string,
): Resource<TranscodeNodeList> {
	return {
		connectionId,
		key: ["transcodes", "nodes"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("transcodes").listNodes({ signal }),
	};
}

export function getTranscodeFilesResource(
	connectionId: string,
	filter: TranscodeFileFilter,
): PagedResource<TranscodeFile> {
	return {
		connectionId,
		key: ["transcodes", "files", filter],
		refresh: "standard",
		hasSnapshot: true,
		fetchPage: ({ getCapability, signal }, cursor) =>
			getCapability("transcodes").listFiles({ filter, cursor }, { signal }),
	};
}

export function getTranscodeStatisticsResource(
	connectionId: string,
): Resource<TranscodeStatistics> {
	return {
		connectionId,
		key: ["transcodes", "statistics"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("transcodes").getStatistics({ signal }),
	};
}

export function getTranscodeBreakdownResource(
	connectionId: string,
): Resource<TranscodeBreakdown> {
	return {
		connectionId,
		key: ["transcodes", "breakdown"],
		refresh: "library",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("transcodes").getBreakdown({ signal }),
	};
}
