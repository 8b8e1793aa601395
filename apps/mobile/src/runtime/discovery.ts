import { type DiscoveredService, discoverServices } from "@palmrack/api";
import type { ServiceKind } from "@palmrack/models";
import { atom } from "jotai";
import type { AppRuntime } from "./app-runtime";

export interface Discovery {
	hostname: string;
	/** Absent while the requests are in flight. */
	services?: DiscoveredService[];
}

/** The id of the newly saved connection for which Home offers a discovery. */
export const discoveryOfferAtom = atom<string>();

export const discoveryAtom = atom<Discovery>();

/** Prefills the editor. As a route parameter, it would let a link choose where a key is sent. */
export const chosenServiceAtom = atom<{ kind: ServiceKind; url: string }>();

export async function runDiscovery(
	{ store, dependencies }: AppRuntime,
	hostname: string,
): Promise<void> {
	const pendingDiscovery = { hostname };
	store.set(discoveryAtom, pendingDiscovery);
	const services = await discoverServices(hostname, dependencies.transport);
	if (store.get(discoveryAtom) === pendingDiscovery) {
		store.set(discoveryAtom, { hostname, services });
	}
}
