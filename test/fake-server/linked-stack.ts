import type { CatalogDownload } from "./catalog/downloads";
import type { FakeLogin } from "./fake-service";
import { libraryFakes } from "./groups/library";
import {
	deleteFromClient,
	sendToClient,
	syncManagerQueue,
} from "./links/download-link";
import { sendToManager, syncRequest } from "./links/request-link";
import { createQbittorrentFake } from "./qbittorrent";
import { createSabnzbdFake } from "./sabnzbd";
import { createSeerrFake } from "./seerr";
import type { FakeDownload } from "./servarr/library/state";
import { toWebhookPayload } from "./servarr/library/webhook-payload";
import { postWebhookEvent } from "./servarr/webhook-events";

/**
 * Creates fakes that act on each other as the real services do. An approval adds the title
 * to its manager, a grab adds a job to the client and posts the webhook, a manager's
 * `advanceTime` reads the clients' progress, and an import makes the request available.
 */
export function createLinkedStack(
	login: FakeLogin,
	{ shouldBlockImports = false } = {},
) {
	const sabnzbd = createSabnzbdFake(login);
	const qbittorrent = createQbittorrentFake(login);
	const clients = { sabnzbd: sabnzbd.state, qbittorrent: qbittorrent.state };

	function createManager(kind: CatalogDownload["manager"]) {
		const fake = libraryFakes[kind](login);
		const postEvent = (
			eventType: "Grab" | "Download",
			download: FakeDownload,
		) => {
			const payload = toWebhookPayload(kind, eventType, download);
			if (payload) {
				void postWebhookEvent(fake.state, payload);
			}
		};
		fake.state.downloadListener = {
			onGrab(download) {
				sendToClient(clients, kind, download);
				postEvent("Grab", download);
			},
			onImport(download) {
				syncRequests();
				postEvent("Download", download);
			},
			onDelete: (download) => deleteFromClient(clients, download),
		};
		fake.advanceTime = () =>
			syncManagerQueue(fake.state, clients, shouldBlockImports);
		return fake;
	}

	const sonarr = createManager("sonarr");
	const radarr = createManager("radarr");
	const lidarr = createManager("lidarr");
	const managers = { sonarr: sonarr.state, radarr: radarr.state };
	const seerr = createSeerrFake(login, {
		onApprove: (request) => sendToManager(managers, request),
	});

	function syncRequests(): void {
		for (const request of seerr.state.requests) {
			syncRequest(managers, request);
		}
	}

	seerr.advanceTime = syncRequests;
	syncRequests();
	// In the order that progress propagates, so one `advanceTime` on each brings all up to date.
	return { sabnzbd, qbittorrent, sonarr, radarr, lidarr, seerr };
}
