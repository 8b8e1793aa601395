import {
	getCrashlytics,
	recordError,
	setAttribute,
} from "@react-native-firebase/crashlytics";
import type { CrashReporter } from "../dependencies";
import { redactError } from "../runtime/redact-error";

export function startCrashlytics(): CrashReporter {
	const crashlytics = getCrashlytics();
	// `getCrashlytics` installs a handler that uploads `error.message`, so this outer one redacts first.
	const crashlyticsHandler = ErrorUtils.getGlobalHandler();
	ErrorUtils.setGlobalHandler((error, isFatal) =>
		crashlyticsHandler(redactError(error), isFatal),
	);
	return {
		async recordError(error, connectionKind) {
			await setAttribute(
				crashlytics,
				"connectionKind",
				connectionKind ?? "none",
			);
			recordError(crashlytics, error);
		},
	};
}
