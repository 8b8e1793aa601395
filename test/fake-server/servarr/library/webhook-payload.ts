import type { WebhookPayload } from "../webhook-events";
import type { FakeDialect } from "./dialect";
import type { FakeDownload } from "./state";

/** Returns the body that the manager `kind` posts about `download`, or undefined when it matches no title. */
export function toWebhookPayload(
	kind: FakeDialect["kind"],
	eventType: "Grab" | "Download",
	{ locations, releaseName, quality, sizeBytes }: FakeDownload,
): WebhookPayload | undefined {
	const [location] = locations;
	if (!location) {
		return undefined;
	}
	const { id, title, year } = location.item;
	const event = {
		eventType,
		release: { releaseTitle: releaseName, quality, size: sizeBytes },
	};
	const album = { title: location.group.title ?? "" };
	switch (kind) {
		case "radarr":
			return { ...event, instanceName: "Radarr", movie: { id, title, year } };
		case "sonarr":
			return {
				...event,
				instanceName: "Sonarr",
				series: { id, title },
				episodes: locations.map(({ group, entry }) => ({
					seasonNumber: group.id,
					episodeNumber: entry.number,
					title: entry.title,
				})),
			};
		case "lidarr":
			return {
				...event,
				instanceName: "Lidarr",
				artist: { id, name: title },
				...(eventType === "Grab" ? { albums: [album] } : { album }),
			};
	}
}
