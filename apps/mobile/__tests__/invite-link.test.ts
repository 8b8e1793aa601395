import { expect, it } from "vitest";
import { getInviteLink } from "../src/pages/invites/invite-link";

const INVITE = { path: "/j/ABC123" };
const LAN_URL = "http://nas.local:5690";
const VPN_URL = "http://nas.tailnet.ts.net:5690";
const PUBLIC_URL = "https://example.test/wizarr";

it.each([
	["fallback", { primaryUrl: LAN_URL, fallbackUrl: PUBLIC_URL }],
	["primary", { primaryUrl: PUBLIC_URL, fallbackUrl: LAN_URL }],
	["only", { primaryUrl: PUBLIC_URL }],
])("uses a public %s address", (_host, connection) => {
	expect(getInviteLink(connection, INVITE)).toEqual({
		url: `${PUBLIC_URL}/j/ABC123`,
		isPrivate: false,
	});
});

it("marks the link as private when no address is public", () => {
	const link = getInviteLink(
		{ primaryUrl: LAN_URL, fallbackUrl: VPN_URL },
		INVITE,
	);

	expect(link).toEqual({ url: `${VPN_URL}/j/ABC123`, isPrivate: true });
});
