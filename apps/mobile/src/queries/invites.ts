import type { Invite, InviteOptions, List } from "@palmrack/models";
import type { Resource } from "./resource";

export function getInvitesResource(
	connectionId: string,
): Resource<List<Invite>> {
	return {
		connectionId,
		key: ["invites", "list"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("invites").listInvites({ signal }),
	};
}

export function getInviteOptionsResource(
	connectionId: string,
): Resource<InviteOptions> {
	return {
		connectionId,
		key: ["invites", "options"],
		refresh: "standard",
		fetch: ({ getCapability, signal }) =>
			getCapability("invites").getInviteOptions({ signal }),
	};
}
