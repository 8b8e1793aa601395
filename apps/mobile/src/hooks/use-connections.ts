import {
	type CapabilityName,
	hasCapability,
	type ServiceClient,
} from "@palmrack/api";
import type { Connection } from "@palmrack/models";
import {
	connectionsAtom,
	enabledConnectionsAtom,
	getHealthAtom,
} from "@palmrack/state";
import { memoize } from "es-toolkit";
import { atom, useAtomValue } from "jotai";
import { useRuntime } from "../runtime/runtime-context";

export const getIsOfflineAtom = memoize((connectionId: string) =>
	atom((get) => get(getHealthAtom(connectionId)).activeHost === "none"),
);

export function useConnection(
	connectionId: string | undefined,
): Connection | undefined {
	return useAtomValue(connectionsAtom).find(({ id }) => id === connectionId);
}

/** Returns the enabled connections whose kind has `capability`. */
export function useConnectionsWith(capability: CapabilityName): Connection[] {
	return useAtomValue(enabledConnectionsAtom).filter(({ kind }) =>
		hasCapability(kind, capability),
	);
}

export function useIsOffline(connectionId: string): boolean {
	return useAtomValue(getIsOfflineAtom(connectionId));
}

/** For checking which optional operations exist. Requests go through queries and actions. */
export function useServiceClient(
	connection: Connection,
): ServiceClient | undefined {
	return useRuntime().clients.findClient(connection);
}
