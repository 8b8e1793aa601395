import * as v from "valibot";

const alertEvents = [
	"grab",
	"import",
	"healthWarning",
	"healthError",
	"request",
] as const;
export type AlertEvent = (typeof alertEvents)[number];

export const alertEventsSchema = v.pipe(
	v.array(v.picklist(alertEvents)),
	v.maxLength(alertEvents.length),
);

/** The id of a connection, library item or request, as the relay stores it. */
export const referenceIdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const pushTokenSchema = v.variant("channel", [
	v.object({
		channel: v.literal("webPush"),
		endpoint: v.pipe(v.string(), v.maxLength(1000), v.url()),
		/** An uncompressed P-256 point in base64url. */
		publicKey: v.pipe(v.string(), v.regex(/^B[\w-]{86}=?$/)),
		/** 16 bytes in base64url. */
		authSecret: v.pipe(v.string(), v.regex(/^[\w-]{22}(==)?$/)),
	}),
	v.object({
		channel: v.literal("apns"),
		deviceToken: v.pipe(v.string(), v.regex(/^[\da-fA-F]{64,400}$/)),
	}),
]);
export type PushToken = v.InferOutput<typeof pushTokenSchema>;
export type WebPushToken = Extract<PushToken, { channel: "webPush" }>;
export type ApnsToken = Extract<PushToken, { channel: "apns" }>;

/** The screen that an alert opens. "service" is the connection's first tab. */
export const alertTargetSchema = v.variant("type", [
	v.object({
		type: v.picklist(["libraryItem", "request"]),
		id: referenceIdSchema,
	}),
	v.object({ type: v.picklist(["queue", "health", "service"]) }),
]);
export type AlertTarget = v.InferOutput<typeof alertTargetSchema>;

export const alertSchema = v.object({
	/** A decimal integer that is unique on one relay. */
	id: v.string(),
	connectionId: referenceIdSchema,
	event: v.picklist([...alertEvents, "test"]),
	title: v.string(),
	body: v.string(),
	target: alertTargetSchema,
	createdAt: v.number(),
	/**
	 * The platform displays a "pushed" alert and the app displays a "notPushed"
	 * one. A "pending" alert is listed again until it has one of those states.
	 */
	pushState: v.picklist(["pending", "pushed", "notPushed"]),
});
export type Alert = v.InferOutput<typeof alertSchema>;

export const alertPageSchema = v.object({
	/** Oldest first. */
	items: v.array(alertSchema),
	/** The `cursor` of the next call. It never passes a pending alert. */
	nextCursor: v.string(),
	/** True when a call with `nextCursor` should follow at once. */
	hasMore: v.boolean(),
});
export type AlertPage = v.InferOutput<typeof alertPageSchema>;

export const relayInfoSchema = v.object({
	/** The key that a UnifiedPush registration needs. */
	vapidPublicKey: v.string(),
	hasApnsKey: v.boolean(),
});
export type RelayInfo = v.InferOutput<typeof relayInfoSchema>;

/** A device without a `token` receives its alerts only by listing them. */
export const deviceRequestSchema = v.object({
	token: v.optional(pushTokenSchema),
});
export type DeviceRequest = v.InferOutput<typeof deviceRequestSchema>;

export const deviceResponseSchema = v.object({ relayDeviceId: v.string() });

/** The body of status 422: the relay's settings give it no way to push to a token. */
export const tokenRefusalSchema = v.object({
	refusal: v.picklist(["apnsKeyMissing", "pushHostNotListed"]),
	message: v.string(),
});
export type TokenRefusal = v.InferOutput<typeof tokenRefusalSchema>;

export const subscriptionRequestSchema = v.object({
	events: alertEventsSchema,
});
export type SubscriptionRequest = v.InferOutput<
	typeof subscriptionRequestSchema
>;

export const subscriptionResponseSchema = v.object({
	webhookSecret: v.string(),
});

/** Returns the deep link of a notification. `alertTargetSchema` parses the target from its query parameters. */
export function createAlertUrl({
	id,
	connectionId,
	target,
}: Pick<Alert, "id" | "connectionId" | "target">): string {
	const query = new URLSearchParams({ alertId: id, connectionId, ...target });
	return `palmrack://alerts/open?${query}`;
}
