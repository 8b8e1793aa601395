import { satisfies } from "compare-versions";
import { omit } from "es-toolkit";
import { type Request, Router } from "express";
import {
	createInviteCode,
	DAY_MS,
	type WizarrInvitation,
	type WizarrState,
} from "./state";

interface CreateBody {
	server_ids?: number[];
	library_ids?: number[];
	expires_in_days?: number;
	unlimited?: boolean;
	max_people?: number;
	duration?: string;
}

/** SQLite returns UTC without an offset. */
function formatTime(epochMs: number | undefined): string | null {
	return epochMs === undefined
		? null
		: new Date(epochMs).toISOString().replace("Z", "000");
}

function supportsMaxPeople({ version }: WizarrState): boolean {
	return satisfies(version, ">=2027.1.0");
}

/** An unlimited invitation is "used" after one use, although it stays valid. */
function getStatus({
	useCount,
	maxPeople = 1,
	expiresAt = Number.POSITIVE_INFINITY,
}: WizarrInvitation): string {
	if (useCount >= maxPeople) {
		return "used";
	}
	return expiresAt <= Date.now() ? "expired" : "pending";
}

function toResource(
	state: WizarrState,
	request: Request,
	invitation: WizarrInvitation,
) {
	const urlOrigin = satisfies(state.version, ">=2026.7.0")
		? ""
		: `http://${request.get("host")}`;
	return {
		id: invitation.id,
		code: invitation.code,
		url: `${urlOrigin}/j/${invitation.code}`,
		status: getStatus(invitation),
		created: formatTime(invitation.createdAt),
		expires: formatTime(invitation.expiresAt),
		used_at:
			invitation.useCount > 0
				? formatTime(invitation.createdAt + DAY_MS)
				: null,
		duration: invitation.duration,
		unlimited: invitation.isUnlimited,
		specific_libraries: [],
		server_names: state.servers
			.filter(({ id }) => invitation.serverIds.includes(id))
			.map(({ name }) => name),
		...(supportsMaxPeople(state) && {
			label: invitation.label ?? null,
			max_people: invitation.maxPeople ?? null,
			places_used: invitation.maxPeople ? invitation.useCount : null,
		}),
	};
}

function findCreateError(
	state: WizarrState,
	{ server_ids = [], expires_in_days, max_people, unlimited }: CreateBody,
): string | undefined {
	const invalidServerIds = server_ids.filter(
		(serverId) =>
			!state.servers.some(({ id, verified }) => id === serverId && verified),
	);
	if (expires_in_days !== undefined && ![1, 7, 30].includes(expires_in_days)) {
		return "Input payload validation failed";
	}
	if (server_ids.length === 0) {
		return "Server selection is required. Please specify server_ids in request.";
	}
	if (invalidServerIds.length > 0) {
		return `Server IDs [${invalidServerIds}] not found or not verified`;
	}
	if (max_people !== undefined && (max_people < 2 || max_people > 1000)) {
		return "The number of people must be from 2 to 1000";
	}
	return max_people && unlimited
		? "Use max_people or unlimited, not the two together"
		: undefined;
}

/** A server with no selected library grants all of its enabled ones. */
function getGrantedLibraryIds(
	state: WizarrState,
	{ server_ids = [], library_ids = [] }: CreateBody,
): number[] {
	return server_ids.flatMap((serverId) => {
		const libraries = state.libraries.filter(
			({ server_id }) => server_id === serverId,
		);
		const selectedLibraries = libraries.filter(({ id }) =>
			library_ids.includes(id),
		);
		const grantedLibraries =
			selectedLibraries.length > 0
				? selectedLibraries
				: libraries.filter(({ enabled }) => enabled);
		return grantedLibraries.map(({ id }) => id);
	});
}

function addInvitation(state: WizarrState, body: CreateBody): WizarrInvitation {
	const id =
		Math.max(0, ...state.invitations.map((invitation) => invitation.id)) + 1;
	const invitation = {
		id,
		code: createInviteCode(id),
		createdAt: Date.now(),
		expiresAt:
			body.expires_in_days && Date.now() + body.expires_in_days * DAY_MS,
		isUnlimited: body.unlimited ?? body.max_people === undefined,
		maxPeople: body.max_people,
		useCount: 0,
		duration: body.duration ?? "unlimited",
		serverIds: body.server_ids ?? [],
		grantedLibraryIds: getGrantedLibraryIds(state, body),
	};
	state.invitations.push(invitation);
	return invitation;
}

export function createInvitationRouter(state: WizarrState): Router {
	const router = Router();
	router.get("/", (request, response) => {
		response.json({
			invitations: state.invitations.map((invitation) =>
				toResource(state, request, invitation),
			),
			count: state.invitations.length,
		});
	});
	router.post("/", (request, response) => {
		const body: CreateBody = supportsMaxPeople(state)
			? request.body
			: omit(request.body, ["max_people"]);
		const error = findCreateError(state, body);
		if (error) {
			response.status(400).json({ error });
			return;
		}
		const resource = toResource(state, request, addInvitation(state, body));
		response.status(201).json({
			message: "Invitation created successfully",
			invitation: omit(resource, ["status", "created"]),
		});
	});
	router.delete("/:invitationId", (request, response) => {
		const index = state.invitations.findIndex(
			({ id }) => id === Number(request.params.invitationId),
		);
		if (index === -1) {
			response.status(404).json({ error: "Invitation not found" });
			return;
		}
		state.invitations.splice(index, 1);
		response.json({ message: "Invitation deleted successfully" });
	});
	return router;
}
