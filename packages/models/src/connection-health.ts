import * as v from "valibot";
import { hostSchema } from "./connection";
import { serviceFailureSchema } from "./service-failure";

/** The outcome of a connection's latest host selection. Times are epoch milliseconds. */
export const connectionHealthSchema = v.object({
	/** Undefined before the first selection. */
	activeHost: v.optional(v.union([hostSchema, v.literal("none")])),
	version: v.optional(v.string()),
	lastOkAt: v.optional(v.number()),
	lastError: v.optional(serviceFailureSchema),
	offlineSince: v.optional(v.number()),
	/** Hosts that rejected the password, and so get no automatic login. */
	rejectedHosts: v.array(hostSchema),
});
export type ConnectionHealth = v.InferOutput<typeof connectionHealthSchema>;

export const initialConnectionHealth: ConnectionHealth = { rejectedHosts: [] };
