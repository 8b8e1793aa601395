import {
	dismissBrowser,
	openAuthSessionAsync,
	openBrowserAsync,
} from "expo-web-browser";
import { Platform } from "react-native";
import type { Browser } from "../dependencies";

export const browser: Browser = {
	async openUrl(url) {
		// On Android `openBrowserAsync` resolves at once; only an auth session waits for the return.
		await (Platform.OS === "android"
			? openAuthSessionAsync(url)
			: openBrowserAsync(url));
	},
	dismiss() {
		// An app cannot close an Android custom tab.
		if (Platform.OS === "ios") {
			void dismissBrowser();
		}
	},
};
