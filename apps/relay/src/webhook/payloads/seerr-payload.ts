import { referenceIdSchema } from "@palmrack/models";
import * as v from "valibot";
import type { AlertContent } from "../../alert/alert-content";
import { createTestAlert } from "./test-alert";

/** The fields of the default JSON template of Seerr, Jellyseerr and Overseerr. */
export const seerrPayloadSchema = v.object({
	notification_type: v.string(),
	subject: v.string(),
	request: v.nullish(
		v.object({
			request_id: referenceIdSchema,
			requestedBy_username: v.optional(v.string()),
		}),
	),
});
type SeerrPayload = v.InferOutput<typeof seerrPayloadSchema>;

function toRequestAlert({ subject, request }: SeerrPayload): AlertContent {
	// The server uses the email address for a user who has no display name.
	const requesterName = request?.requestedBy_username?.split("@")[0];
	return {
		event: "request",
		title: `New request for ${subject}`,
		body: `${requesterName || "Someone"} is waiting for your approval.`,
		target: request
			? { type: "request", id: request.request_id }
			: { type: "service" },
	};
}

export function toSeerrAlert(payload: SeerrPayload): AlertContent | undefined {
	switch (payload.notification_type) {
		case "MEDIA_PENDING":
			return toRequestAlert(payload);
		case "TEST_NOTIFICATION":
			return createTestAlert();
		default:
			return undefined;
	}
}
