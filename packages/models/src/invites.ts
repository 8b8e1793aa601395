export type InviteStatus = "active" | "used" | "expired";

/** The number of people who can join with one invite. */
export type InviteUsageLimit = number | "unlimited";

export interface Invite {
	id: string;
	code: string;
	/** Path of the sign-up page below the service's base URL. */
	path: string;
	status: InviteStatus;
	label?: string;
	usageLimit: InviteUsageLimit;
	/** Reported only for a numeric `usageLimit` above 1. */
	useCount?: number;
	/** Days of access after joining. Absent when access does not end. */
	accessDays?: number;
	serverNames: string[];
	createdAt?: number;
	expiresAt?: number;
	usedAt?: number;
}

export interface InviteLibrary {
	id: string;
	name: string;
}

export interface InviteServer {
	id: string;
	name: string;
	libraries: InviteLibrary[];
}

/** What the server accepts in a `NewInvite`. */
export interface InviteOptions {
	expiryDayCounts: number[];
	/** The largest numeric `usageLimit`. */
	maxUsageLimit: number;
	servers: InviteServer[];
}

export interface NewInvite {
	/** Absent for an invite that does not expire. */
	expiresInDays?: number;
	usageLimit: InviteUsageLimit;
	libraryIds: string[];
}
