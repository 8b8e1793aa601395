import Constants from "expo-constants";
import type { CrashReporter } from "../dependencies";

export function createCrashReporter(): CrashReporter {
	// A build without Firebase files has no Crashlytics module, so importing it would throw.
	const reporter = Constants.expoConfig?.extra?.hasCrashlytics
		? import("./crashlytics").then(({ startCrashlytics }) => startCrashlytics())
		: undefined;
	return {
		recordError(error, connectionKind) {
			void reporter?.then(({ recordError }) =>
				recordError(error, connectionKind),
			);
		},
	};
}
