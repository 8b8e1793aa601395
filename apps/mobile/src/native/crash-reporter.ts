import Constants from "expo-constants";
import type { CrashReporter } from "../dependencies";

export function createCrashReporter(): CrashReporter {
	const firebase = Constants.expoConfig?.extra?.hasCrashlytics
		? import("@react-native-firebase/crashlytics")
		: undefined;
	return {
		recordError(error) {
			void firebase?.then(({ getCrashlytics, recordError }) =>
				recordError(
					getCrashlytics(),
					new Error(error instanceof Error ? error.name : "Error"),
				),
			);
		},
	};
}
