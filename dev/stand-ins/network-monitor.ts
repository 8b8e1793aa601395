import type { NetworkState } from "@palmrack/models";

export const HOME_SSID = "Home";

export function createNetworkMonitor() {
	let state: NetworkState = { ssid: HOME_SSID, canReadSsid: true };
	const listeners = new Set<() => void>();
	return {
		getState: async () => state,
		isCellular: () => state.ssid === null && state.canReadSsid,
		requestSsidPermission: async () => state.canReadSsid,
		subscribe(listener: () => void) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		changeNetwork(nextState: NetworkState) {
			state = nextState;
			for (const listener of listeners) {
				listener();
			}
		},
	};
}
