import { range } from "es-toolkit";
import { getCyclicItem, hashSeed } from "../random";

export const DAY_MS = 86_400_000;

export interface WizarrInvitation {
	id: number;
	code: string;
	label?: string;
	createdAt: number;
	expiresAt?: number;
	isUnlimited: boolean;
	maxPeople?: number;
	useCount: number;
	duration: string;
	serverIds: number[];
	/** The libraries that a viewer gets on joining. */
	grantedLibraryIds: number[];
}

export interface WizarrState {
	version: string;
	servers: {
		id: number;
		name: string;
		server_type: string;
		verified: boolean;
	}[];
	libraries: {
		id: number;
		name: string;
		server_id: number;
		enabled: boolean;
	}[];
	invitations: WizarrInvitation[];
}

export interface WizarrFakeOptions {
	version?: string;
	inviteCount?: number;
}

interface InvitationSeed extends Partial<WizarrInvitation> {
	ageDays: number;
	lifetimeDays?: number;
}

const INVITATION_SEEDS: InvitationSeed[] = [
	{
		ageDays: 64,
		lifetimeDays: 30,
		isUnlimited: true,
		useCount: 3,
		label: "Summer guests",
	},
	{ ageDays: 41, lifetimeDays: 7, useCount: 1, label: "Grandpa" },
	{ ageDays: 12, lifetimeDays: 1 },
	{ ageDays: 9, isUnlimited: true, useCount: 2, label: "Family" },
	{
		ageDays: 4,
		lifetimeDays: 30,
		maxPeople: 5,
		useCount: 2,
		duration: "90",
		label: "Film club",
	},
	{ ageDays: 1, lifetimeDays: 7 },
];

export function createInviteCode(invitationId: number): string {
	return hashSeed(`invitation:${invitationId}`, 10).toUpperCase();
}

function createInvitation(index: number): WizarrInvitation {
	const { ageDays, lifetimeDays, ...fields } = getCyclicItem(
		INVITATION_SEEDS,
		index,
	);
	const createdAt = Date.now() - ageDays * DAY_MS;
	return {
		id: index + 1,
		code: createInviteCode(index + 1),
		createdAt,
		expiresAt: lifetimeDays && createdAt + lifetimeDays * DAY_MS,
		isUnlimited: false,
		useCount: 0,
		duration: "unlimited",
		serverIds: [1],
		grantedLibraryIds: [1, 2],
		...fields,
	};
}

export function createWizarrState({
	version = "2027.1.0",
	inviteCount = INVITATION_SEEDS.length,
}: WizarrFakeOptions): WizarrState {
	return {
		version,
		servers: [
			{ id: 1, name: "Jellyfin", server_type: "jellyfin", verified: true },
			{ id: 2, name: "Plex", server_type: "plex", verified: true },
			{ id: 3, name: "Emby", server_type: "emby", verified: false },
		],
		libraries: [
			{ id: 1, name: "Movies", server_id: 1, enabled: true },
			{ id: 2, name: "Series", server_id: 1, enabled: true },
			{ id: 3, name: "Music", server_id: 1, enabled: true },
			{ id: 4, name: "Home Videos", server_id: 1, enabled: false },
			{ id: 5, name: "4K Movies", server_id: 2, enabled: true },
			{ id: 6, name: "Recordings", server_id: 3, enabled: true },
		],
		invitations: range(inviteCount).map(createInvitation),
	};
}
