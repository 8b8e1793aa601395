import * as v from "valibot";
import { authTypes } from "./credentials";
import { serviceKinds } from "./service-kind";

export const hostSchema = v.picklist(["primary", "fallback"]);
export type Host = v.InferOutput<typeof hostSchema>;

export const connectionSchema = v.object({
	id: v.string(),
	kind: v.picklist(serviceKinds),
	name: v.string(),
	primaryUrl: v.string(),
	fallbackUrl: v.optional(v.string()),
	lanSsids: v.array(v.string()),
	authType: v.picklist(authTypes),
	/** Secure store key of the `ConnectionSecrets`; absent until they are entered. */
	secretRef: v.optional(v.string()),
	/** Names of the custom headers. Their values are in the secure store. */
	headerNames: v.array(v.string()),
	allowSelfSigned: v.boolean(),
	/** Hosts that `allowSelfSigned` covers. The default is the first HTTPS host. */
	selfSignedHosts: v.optional(v.array(hostSchema)),
	/** Hosts behind an authenticating proxy, which cannot answer the identity request. */
	identityExemptHosts: v.array(hostSchema),
	enabled: v.boolean(),
	sortIndex: v.number(),
});
export type Connection = v.InferOutput<typeof connectionSchema>;

export interface NetworkState {
	/** Null when the device is not on Wi-Fi. */
	ssid: string | null;
	/** False without the location permission, or when Wi-Fi reports no SSID. */
	canReadSsid: boolean;
}

/** No API says which instance holds the 4K copies, so the connection's name decides. */
export function has4kName({ name }: Pick<Connection, "name">): boolean {
	return /4k|uhd|2160/i.test(name);
}
