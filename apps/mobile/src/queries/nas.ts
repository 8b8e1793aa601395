import type {
	List,
	NasArray,
	NasDisk,
	NasHost,
	NasShare,
	NasVitals,
	NasWarning,
	ParityCheck,
} from "@palmrack/models";
import type { ComputeSource } from "./compute";
import type { Resource } from "./resource";
import { appendVitalsSample, type VitalsHistory } from "./vitals-history";

export type NasVitalsHistory = VitalsHistory<NasVitals>;

function createNasResource<Data>(
	connectionId: string,
	name: string,
	fetch: Resource<Data>["fetch"],
): Resource<Data> {
	return {
		connectionId,
		key: ["nas", name],
		refresh: "standard",
		hasSnapshot: true,
		fetch,
	};
}

export function getNasHostResource(connectionId: string): Resource<NasHost> {
	return createNasResource(connectionId, "host", ({ getCapability, signal }) =>
		getCapability("nas").getHost({ signal }),
	);
}

export function getArrayResource(connectionId: string): Resource<NasArray> {
	return createNasResource(connectionId, "array", ({ getCapability, signal }) =>
		getCapability("nas").getArray({ signal }),
	);
}

export function getDisksResource(
	connectionId: string,
): Resource<List<NasDisk>> {
	return createNasResource(connectionId, "disks", ({ getCapability, signal }) =>
		getCapability("nas").listDisks({ signal }),
	);
}

export function getSharesResource(
	connectionId: string,
): Resource<List<NasShare>> {
	return createNasResource(
		connectionId,
		"shares",
		({ getCapability, signal }) => getCapability("nas").listShares({ signal }),
	);
}

export function getWarningsResource(
	connectionId: string,
): Resource<List<NasWarning>> {
	return createNasResource(
		connectionId,
		"warnings",
		({ getCapability, signal }) =>
			getCapability("nas").listWarnings({ signal }),
	);
}

export function getParityHistoryResource(
	connectionId: string,
): Resource<List<ParityCheck>> {
	return createNasResource(
		connectionId,
		"parityHistory",
		({ getCapability, signal }) =>
			getCapability("nas").listParityChecks({ signal }),
	);
}

export function getNasVitalsResource(
	connectionId: string,
): Resource<NasVitalsHistory> {
	return createNasResource<NasVitalsHistory>(
		connectionId,
		"vitals",
		async ({ getCapability, signal }, previousHistory) =>
			appendVitalsSample(
				previousHistory,
				await getCapability("nas").getVitals({ signal }),
			),
	);
}

export function getNasComputeSource(connectionId: string): ComputeSource {
	return {
		connectionId,
		getOperations: ({ getCapability }) => getCapability("nas").compute,
	};
}
