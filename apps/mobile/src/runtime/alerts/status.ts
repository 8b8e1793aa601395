import type { TokenRefusal } from "@palmrack/models";
import { atom } from "jotai";

/** Why the relay cannot push to this device. The app still fetches its alerts. */
export type PushProblem =
	TokenRefusal["refusal"] | "distributorMissing" | "tokenUnavailable";

/** Why a connection's events are not in effect on the relay or on its server. */
export interface SubscriptionProblem {
	type:
		| "relayUnreachable"
		| "relayNotFound"
		| "relayRefused"
		| "serverCannotReachRelay"
		| "webhookUpdateFailed";
	error: unknown;
}

export const isPermissionDeniedAtom = atom(false);

export const pushProblemAtom = atom<PushProblem>();

/** Keyed by connection id. */
export const subscriptionProblemsAtom = atom<
	Record<string, SubscriptionProblem | undefined>
>({});

export const setSubscriptionProblemAtom = atom(
	null,
	(_get, set, connectionId: string, problem: SubscriptionProblem | undefined) =>
		set(subscriptionProblemsAtom, (problems) => ({
			...problems,
			[connectionId]: problem,
		})),
);
