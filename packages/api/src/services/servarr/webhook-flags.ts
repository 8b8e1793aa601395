import type { AlertEvent, ServiceKind } from "@palmrack/models";
import { matchesVersion } from "../server-version";

const SONARR_IMPORT_COMPLETE_RANGE = ">=4.0.7";

/** Returns the fields of a notification resource that make `kind` post `events`. */
export function toEventFlags(
	kind: ServiceKind,
	version: string,
	events: AlertEvent[],
): Record<string, boolean> {
	const hasGrab = events.includes("grab");
	const hasImport = events.includes("import");
	const hasWarning = events.includes("healthWarning");
	const flags = {
		onGrab: hasGrab,
		onHealthIssue: hasWarning || events.includes("healthError"),
		includeHealthWarnings: hasWarning,
	};
	if (kind === "prowlarr") {
		return { ...flags, includeManualGrabs: hasGrab };
	}
	if (kind === "lidarr") {
		return { ...flags, onReleaseImport: hasImport, onUpgrade: hasImport };
	}
	if (
		kind === "sonarr" &&
		matchesVersion({ version }, SONARR_IMPORT_COMPLETE_RANGE)
	) {
		// `onDownload` posts once per file, so a season pack would raise an alert for each episode.
		return {
			...flags,
			onImportComplete: hasImport,
			onDownload: false,
			onUpgrade: false,
		};
	}
	return { ...flags, onDownload: hasImport, onUpgrade: hasImport };
}
