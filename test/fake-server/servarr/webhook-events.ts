import { request as sendHttpRequest } from "node:http";
import { request as sendHttpsRequest } from "node:https";

const WEBHOOK_TIMEOUT_MS = 10_000;

export interface FakeNotification {
	id: number;
	name: string;
	implementation: string;
	configContract: string;
	tags: number[];
	fields: { name: string; value?: unknown }[];
	onGrab?: boolean;
	onDownload?: boolean;
	onImportComplete?: boolean;
	onReleaseImport?: boolean;
	onHealthIssue?: boolean;
	includeHealthWarnings?: boolean;
}

export interface NotificationState {
	notifications?: FakeNotification[];
}

interface MediaPayload {
	eventType: "Grab" | "Download";
	series?: { id: number; title: string };
	episodes?: { seasonNumber: number; episodeNumber: number; title: string }[];
	movie?: { id: number; title: string; year?: number };
	artist?: { id: number; name: string };
	/** Lidarr sends `albums` with a grab and `album` with an import. */
	albums?: { title: string }[];
	album?: { title: string };
	release?: {
		releaseTitle: string;
		quality?: string;
		indexer?: string;
		size?: number;
	};
	isUpgrade?: boolean;
}

interface HealthPayload {
	eventType: "Health";
	level: "warning" | "error";
	message: string;
	/** The name of the health check. */
	type: string;
}

export type WebhookPayload = { instanceName: string } & (
	| MediaPayload
	| HealthPayload
);

/** Posts `payload` to the URL of `notification` and returns the response status. */
export function postPayload(
	notification: FakeNotification,
	payload: object,
): Promise<number> {
	const url = String(
		notification.fields.find(({ name }) => name === "url")?.value,
	);
	const sendRequest = url.startsWith("https:")
		? sendHttpsRequest
		: sendHttpRequest;
	return new Promise((resolve, reject) => {
		const request = sendRequest(url, {
			method: "POST",
			headers: { "content-type": "application/json", connection: "close" },
			timeout: WEBHOOK_TIMEOUT_MS,
		});
		request.on("response", (response) =>
			resolve(response.resume().statusCode ?? 0),
		);
		request.on("timeout", () =>
			request.destroy(new Error("Http request timed out")),
		);
		request.on("error", reject);
		request.end(JSON.stringify(payload));
	});
}

/** Each enabled flag posts separately, so both of Sonarr's import flags together duplicate an import. */
function getEnabledFlags(
	notification: FakeNotification,
	payload: WebhookPayload,
) {
	const {
		onGrab,
		onDownload,
		onImportComplete,
		onReleaseImport,
		onHealthIssue,
		includeHealthWarnings,
	} = notification;
	const isError = payload.eventType === "Health" && payload.level === "error";
	const flagsByEventType = {
		Grab: [onGrab],
		Download: [onDownload, onImportComplete, onReleaseImport],
		Health: [onHealthIssue && (isError || includeHealthWarnings)],
	};
	return flagsByEventType[payload.eventType].filter(Boolean);
}

/** Posts `payload` to each webhook in `state` that has its event enabled. As upstream, a failed post is not an error. */
export async function postWebhookEvent(
	{ notifications = [] }: NotificationState,
	payload: WebhookPayload,
): Promise<void> {
	const webhooks = notifications.filter(
		({ implementation }) => implementation === "Webhook",
	);
	await Promise.allSettled(
		webhooks.flatMap((webhook) =>
			getEnabledFlags(webhook, payload).map(() =>
				postPayload(webhook, payload),
			),
		),
	);
}
