export type InvitesCapability = object;
