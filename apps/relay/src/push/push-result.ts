export const PUSH_TIMEOUT_MS = 10_000;

/** How long a push host keeps a message for a phone that is offline. */
export const PUSH_TTL_SECONDS = 24 * 60 * 60;

/** The final result of a push. A failure that can be retried is thrown instead. */
export interface PushResult {
	outcome: "accepted" | "tokenExpired" | "refused";
	/** For the log. It contains no token. */
	description: string;
}

interface PushResponse {
	status: number;
	/** The statuses with which this channel reports an expired token. */
	expiredStatuses: number[];
	description: string;
}

/** Throws for a status after which a retry can succeed. */
export function toPushResult({
	status,
	expiredStatuses,
	description,
}: PushResponse): PushResult {
	if (status >= 500 || status === 408 || status === 429) {
		throw new Error(description);
	}
	if (expiredStatuses.includes(status)) {
		return { outcome: "tokenExpired", description };
	}
	return { outcome: status < 300 ? "accepted" : "refused", description };
}
