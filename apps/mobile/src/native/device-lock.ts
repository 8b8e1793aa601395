import {
	authenticateAsync,
	getEnrolledLevelAsync,
	SecurityLevel,
} from "expo-local-authentication";
import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { DeviceLock } from "../dependencies";

const FULL_BLUR = 1;

/** The library skips a repeated `preventScreenCaptureAsync`, but a recreated activity's window lacks the flag. */
async function setSecureWindowFlag(isSecure: boolean): Promise<void> {
	await allowScreenCaptureAsync();
	if (isSecure) {
		await preventScreenCaptureAsync();
	}
}

export const deviceLock: DeviceLock = {
	hasPasscode: async () =>
		(await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
	authenticate: async (promptMessage) =>
		(await authenticateAsync({ promptMessage })).success,
	// The system captures the preview before JavaScript can draw a cover. Android's flag also blocks screenshots.
	setPreviewHidden(isHidden) {
		if (Platform.OS === "ios") {
			void (isHidden
				? enableAppSwitcherProtectionAsync(FULL_BLUR)
				: disableAppSwitcherProtectionAsync());
		} else {
			void setSecureWindowFlag(isHidden);
		}
	},
};
