import type { Alert } from "@palmrack/models";

/** All that the relay keeps of a webhook payload. */
export type AlertContent = Pick<Alert, "event" | "title" | "body" | "target">;
