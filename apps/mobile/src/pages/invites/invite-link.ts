import { isPrivateUrl } from "@palmrack/api";
import type { Connection, Invite } from "@palmrack/models";

interface InviteLink {
	url: string;
	/** True when the connection has no address that works outside its LAN or VPN. */
	isPrivate: boolean;
}

/** The recipient is on another network, so the active host plays no part. */
export function getInviteLink(
	{
		primaryUrl,
		fallbackUrl = primaryUrl,
	}: Pick<Connection, "primaryUrl" | "fallbackUrl">,
	{ path }: Pick<Invite, "path">,
): InviteLink {
	const publicUrl = [fallbackUrl, primaryUrl].find((url) => !isPrivateUrl(url));
	return {
		url: (publicUrl ?? fallbackUrl) + path,
		isPrivate: publicUrl === undefined,
	};
}
