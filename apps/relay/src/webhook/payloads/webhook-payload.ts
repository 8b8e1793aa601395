import * as v from "valibot";
import type { AlertContent } from "../../alert/alert-content";
import { seerrPayloadSchema, toSeerrAlert } from "./seerr-payload";
import { servarrPayloadSchema, toServarrAlert } from "./servarr-payload";

// In UTF-16 code units. Both limits together keep a push message below the 4,096 bytes of either channel.
const MAX_TITLE_LENGTH = 200;
const MAX_BODY_LENGTH = 600;

export const webhookPayloadSchema = v.union(
	[servarrPayloadSchema, seerrPayloadSchema],
	"The body must be the JSON payload of a Servarr or Seerr webhook",
);
export type WebhookPayload = v.InferOutput<typeof webhookPayloadSchema>;

function toDisplayText(text: string, maxLength: number): string {
	const shortText =
		text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
	// PostgreSQL rejects NUL, and `slice` can leave half of a surrogate pair.
	return shortText
		.replace(/\p{Control}+/gu, " ")
		.replace(/\p{Surrogate}/gu, "");
}

/** Returns undefined for an event that raises no alert. */
export function toAlertContent(
	payload: WebhookPayload,
): AlertContent | undefined {
	const content =
		"eventType" in payload ? toServarrAlert(payload) : toSeerrAlert(payload);
	return (
		content && {
			...content,
			title: toDisplayText(content.title, MAX_TITLE_LENGTH),
			body: toDisplayText(content.body, MAX_BODY_LENGTH),
		}
	);
}
