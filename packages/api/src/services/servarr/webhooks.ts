import type { ServiceKind } from "@palmrack/models";
import * as v from "valibot";
import type { WebhookRef, WebhooksCapability } from "../../capabilities";
import { encodeJson } from "../../http/encoding";
import { readErrorMessage } from "../../http/response-error";
import type { HttpClient, ServiceRequest } from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import { ServiceError } from "../../service-error";
import { toEventFlags } from "./webhook-flags";

const POST_METHOD_ID = 1;
/** Longer than the 100 s that the server waits for an answer to its Test event. */
const TEST_EVENT_TIMEOUT_MS = 110_000;

/** Loose, so an update keeps what the owner changed on the server, such as tags or headers. */
const notificationSchema = v.looseObject({
	id: v.number(),
	name: v.string(),
	implementation: v.literal("Webhook"),
	fields: v.array(
		v.looseObject({ name: v.string(), value: v.optional(v.unknown()) }),
	),
});
type Notification = v.InferOutput<typeof notificationSchema>;

function formatName(webhook: WebhookRef): string {
	return `Palmrack (${webhook.id})`;
}

function hasUrl({ fields }: Notification, url: string): boolean {
	return fields.some((field) => field.name === "url" && field.value === url);
}

function replaceUrl(notification: Notification, url: string): Notification {
	const fields = notification.fields.map((field) =>
		field.name === "url" ? { ...field, value: url } : field,
	);
	return { ...notification, fields };
}

function toNewNotification(webhook: WebhookRef) {
	return {
		name: formatName(webhook),
		implementation: "Webhook",
		configContract: "WebhookSettings",
		tags: [],
		fields: [
			{ name: "url", value: webhook.url },
			{ name: "method", value: POST_METHOD_ID },
		],
	};
}

/** Sends a request during which the server can post a Test event. */
async function writeWithTestEvent(
	http: HttpClient,
	request: ServiceRequest,
): Promise<void> {
	const failureStatuses = [400, 500];
	const response = await http.write({
		...request,
		timeoutMs: TEST_EVENT_TIMEOUT_MS,
		acceptedStatuses: failureStatuses,
	});
	if (failureStatuses.includes(response.status)) {
		// The Test event gives 500 when it cannot connect, and a validation failure for an HTTP error.
		const hasTestFailed =
			response.status === 500 ||
			/Unable to (post|send)/i.test(response.getText());
		throw response.toError("rejected", {
			reason: hasTestFailed ? "upstreamUnreachable" : undefined,
			detail: readErrorMessage(response),
		});
	}
}

export function createWebhooks(
	{ http, getProbedStatus }: ServiceContext,
	kind: ServiceKind,
	apiPath: string,
): WebhooksCapability {
	const path = `${apiPath}/notification`;

	async function findNotification(
		webhook: WebhookRef,
	): Promise<Notification | undefined> {
		const response = await http.read({ path });
		const { items } = parseRows(
			response.parse(rowsSchema),
			notificationSchema,
			(row) => row,
		);
		// The URL holds this device's secret, so it identifies a webhook that the owner renamed.
		return (
			items.find(({ name }) => name === formatName(webhook)) ??
			items.find((item) => hasUrl(item, webhook.url))
		);
	}

	return {
		async saveWebhook(webhook, events) {
			const notification = await findNotification(webhook);
			const { version } = await getProbedStatus();
			const flags = toEventFlags(kind, version, events);
			if (!notification) {
				const body = encodeJson({ ...toNewNotification(webhook), ...flags });
				return writeWithTestEvent(http, { path, body });
			}
			return writeWithTestEvent(http, {
				method: "PUT",
				path: `${path}/${notification.id}`,
				// `forceSave` skips the Test event, which would raise an alert for each changed toggle.
				query: { forceSave: hasUrl(notification, webhook.url) },
				body: encodeJson({
					...replaceUrl(notification, webhook.url),
					...flags,
				}),
			});
		},
		async testWebhook(webhook) {
			const notification = await findNotification(webhook);
			if (!notification) {
				throw new ServiceError("rejected", { reason: "notFound" });
			}
			await writeWithTestEvent(http, {
				path: `${path}/test`,
				body: encodeJson(notification),
			});
		},
		async removeWebhook(webhook) {
			const notification = await findNotification(webhook);
			if (notification) {
				await http.write({
					method: "DELETE",
					path: `${path}/${notification.id}`,
					acceptedStatuses: [404],
				});
			}
		},
	};
}
