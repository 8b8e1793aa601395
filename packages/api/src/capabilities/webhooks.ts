export type WebhooksCapability = object;
