import {
	alertEventsSchema,
	alertSchema,
	pushTokenSchema,
} from "@palmrack/models";
import { memoize } from "es-toolkit";
import { atom } from "jotai/vanilla";
import { atomWithRefresh } from "jotai/vanilla/utils";
import * as v from "valibot";
import { persistenceAtom } from "./app-store";
import { enabledConnectionsAtom, getConnectionSecretKey } from "./connections";
import { createConnectionAtoms, createPersistedAtom } from "./persisted-atom";

/** Creates an atom whose value is the vault entry under `key`, or null without one. */
function createSecretAtom<Value>(
	key: string,
	schema: v.GenericSchema<unknown, Value>,
) {
	const valueAtom = atomWithRefresh(
		(get) => get(persistenceAtom).vault.read(key, schema) ?? null,
	);
	return atom(
		(get) => get(valueAtom),
		(get, set, value: Value | null) => {
			get(persistenceAtom).vault.write(key, value);
			set(valueAtom);
		},
	);
}

export const relayUrlAtom = createPersistedAtom(
	"relay-url",
	v.nullable(v.string()),
	null,
);

export const deviceRegistrationAtom = createSecretAtom(
	"device-registration",
	v.object({
		/** The relay that issued `relayDeviceId`. No other address may receive that id. */
		relayUrl: v.string(),
		relayDeviceId: v.string(),
		pushToken: v.optional(pushTokenSchema),
	}),
);

/** The events that the user has turned on, whether or not the relay has accepted them. */
export const getAlertEventsAtom = createConnectionAtoms(
	"alert-events",
	alertEventsSchema,
	[],
);

export const hasAlertEventsAtom = atom((get) =>
	get(enabledConnectionsAtom).some(
		({ id }) => get(getAlertEventsAtom(id)).length > 0,
	),
);

const subscriptionSchema = v.object({
	relayDeviceId: v.string(),
	/** The events that the relay has accepted. */
	events: alertEventsSchema,
	/** `url` contains the webhook secret. */
	webhook: v.object({ id: v.string(), url: v.string() }),
	/**
	 * The connection's `primaryUrl` when the app saved `webhook` on the server,
	 * or when the user copied its URL. Absent while the server needs an update.
	 */
	configuredServerUrl: v.optional(v.string()),
});

export type AlertSubscription = v.InferOutput<typeof subscriptionSchema>;

export const getSubscriptionAtom = memoize((connectionId: string) =>
	createSecretAtom(
		getConnectionSecretKey(connectionId, "alert-subscription"),
		subscriptionSchema,
	),
);

export const alertCursorAtom = createPersistedAtom(
	"alert-cursor",
	v.object({
		cursor: v.optional(v.string()),
		/** The displayed alerts that the relay can list again after `cursor`. */
		displayedIds: v.array(v.string()),
	}),
	{ displayedIds: [] },
);

/** Newest first. */
export const recentAlertsAtom = createPersistedAtom(
	"recent-alerts",
	v.array(alertSchema),
	[],
);
