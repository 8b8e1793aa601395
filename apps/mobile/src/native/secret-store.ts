import type { SecretStore } from "@palmrack/state";
import { attempt } from "es-toolkit";
import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItem,
	setItem,
} from "expo-secure-store";

// The default, WHEN_UNLOCKED, would block background refresh on a locked phone.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
	get(key) {
		// Android throws when a Keystore entry no longer decrypts. The connection then asks for its key again.
		const [, value] = attempt(() => getItem(key, options));
		return value ?? undefined;
	},
	set: (key, value) => setItem(key, value, options),
	remove: (key) => deleteItemAsync(key, options),
};
