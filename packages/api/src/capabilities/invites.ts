import type { Invite, InviteOptions, List, NewInvite } from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export interface InvitesCapability {
	/** Returns every invite, newest first. */
	listInvites(options?: ReadOptions): Promise<List<Invite>>;
	getInviteOptions(options?: ReadOptions): Promise<InviteOptions>;
	/** Fails without creating anything when `invite` is outside the current `InviteOptions`. */
	createInvite(invite: NewInvite): Promise<Invite>;
	deleteInvite(inviteId: string): Promise<void>;
}
