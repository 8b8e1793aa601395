import type { AppRuntime } from "@palmrack/mobile/src/runtime/app-runtime";
import type { Alert } from "@palmrack/models";
import { recentAlertsAtom } from "@palmrack/state";

const ALERT_SPACING_MS = 37 * 60_000;

const SEEDED_ALERTS: Omit<Alert, "id" | "createdAt" | "pushState">[] = [
	{
		connectionId: "radarr",
		event: "grab",
		title: "Grabbed Neon Monsoon",
		body: "WEBDL-2160p",
		target: { type: "queue" },
	},
	{
		connectionId: "seerr",
		event: "request",
		title: "New request for Aurora Freight",
		body: "nightowl is waiting for your approval.",
		target: { type: "service" },
	},
	{
		connectionId: "sonarr",
		event: "healthWarning",
		title: "Sonarr has a warning",
		body: "Indexers unavailable due to failures for more than 6 hours",
		target: { type: "health" },
	},
	{
		connectionId: "sonarr",
		event: "import",
		title: "Imported Harbor Lights",
		body: "S02E03 · WEBDL-1080p",
		target: { type: "service" },
	},
];

export function seedRecentAlerts({ store }: AppRuntime): void {
	const alerts = SEEDED_ALERTS.map(
		(alert, index): Alert => ({
			...alert,
			id: String(index),
			createdAt: Date.now() - (index + 1) * ALERT_SPACING_MS,
			pushState: "pushed",
		}),
	);
	store.set(recentAlertsAtom, alerts);
}
