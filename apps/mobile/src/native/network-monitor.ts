import type { NetworkState } from "@palmrack/models";
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import {
	getForegroundPermissionsAsync,
	requestForegroundPermissionsAsync,
} from "expo-location";
import {
	addNetworkStateListener,
	getNetworkStateAsync,
	NetworkStateType,
} from "expo-network";
import { AppState } from "react-native";
import type { NetworkMonitor } from "../dependencies";

function getSsid(state: NetInfoState): string | null {
	return state.type === "wifi" ? (state.details.ssid ?? null) : null;
}

async function readNetworkState(): Promise<NetworkState> {
	const [state, permission] = await Promise.all([
		NetInfo.refresh(),
		getForegroundPermissionsAsync(),
	]);
	const ssid = getSsid(state);
	// A VPN hides the network under it, so only cellular is known not to be a listed Wi-Fi.
	return {
		ssid,
		canReadSsid:
			ssid !== null || (permission.granted && state.type === "cellular"),
	};
}

function subscribeToNetworkChanges(listener: () => void): () => void {
	let previousNetworkId: string | undefined;
	const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
		// NetInfo also reports changes of signal strength and link speed.
		const networkId = `${state.type}/${getSsid(state)}`;
		const hasChanged =
			previousNetworkId !== undefined && networkId !== previousNetworkId;
		previousNetworkId = networkId;
		if (hasChanged) {
			listener();
		}
	});
	// Android emits no event when only the SSID changes.
	const appStateSubscription = AppState.addEventListener(
		"change",
		(appState) => {
			if (appState === "active") {
				void NetInfo.refresh();
			}
		},
	);
	return () => {
		unsubscribeFromNetInfo();
		appStateSubscription.remove();
	};
}

export function createNetworkMonitor(): NetworkMonitor {
	// The default reachability check contacts Google.
	NetInfo.configure({
		shouldFetchWiFiSSID: true,
		reachabilityShouldRun: () => false,
	});
	let networkType: NetworkStateType | undefined;
	const storeNetworkType = ({ type }: { type?: NetworkStateType }) => {
		networkType = type;
	};
	void getNetworkStateAsync().then(storeNetworkType);
	addNetworkStateListener(storeNetworkType);
	return {
		getState: readNetworkState,
		isCellular: () => networkType === NetworkStateType.CELLULAR,
		requestSsidPermission: async () =>
			(await requestForegroundPermissionsAsync()).granted,
		subscribe: subscribeToNetworkChanges,
	};
}
