import { type PushGateway, TokenRefusedError } from "@palmrack/api";
import type { PushToken } from "@palmrack/models";
import {
	alertCursorAtom,
	deviceRegistrationAtom,
	relayUrlAtom,
} from "@palmrack/state";
import { noop } from "es-toolkit";
import type { AppRuntime } from "../app-runtime";
import { type PushProblem, pushProblemAtom } from "./status";

export interface RegisteredDevice {
	gateway: PushGateway;
	relayDeviceId: string;
}

interface TokenResult {
	pushToken?: PushToken;
	problem?: PushProblem;
}

/** Returns a gateway to the relay that issued the stored relayDeviceId. */
export function findRegisteredDevice({
	store,
	dependencies,
}: AppRuntime): RegisteredDevice | undefined {
	const registration = store.get(deviceRegistrationAtom);
	if (!registration) {
		return undefined;
	}
	const { relayUrl, relayDeviceId } = registration;
	return {
		gateway: dependencies.createPushGateway(relayUrl, relayDeviceId),
		relayDeviceId,
	};
}

/** Deletes the stored registration on its relay. The request runs in the background, and a failure is ignored. */
export function unregisterDevice(runtime: AppRuntime): void {
	void findRegisteredDevice(runtime)?.gateway.unregister().catch(noop);
}

async function requestToken(
	{ store, dependencies }: AppRuntime,
	vapidPublicKey: string,
): Promise<TokenResult> {
	try {
		const pushToken = await dependencies.notifier.getPushToken(vapidPublicKey);
		return pushToken ? { pushToken } : { problem: "distributorMissing" };
	} catch {
		// An outage of the push service does not invalidate its previous token.
		const pushToken = store.get(deviceRegistrationAtom)?.pushToken;
		return pushToken ? { pushToken } : { problem: "tokenUnavailable" };
	}
}

/** Registers without a token when the relay refuses it, which still allows fetching. */
async function registerToken(
	gateway: PushGateway,
	tokenResult: TokenResult,
): Promise<TokenResult & { relayDeviceId: string }> {
	try {
		return {
			...tokenResult,
			relayDeviceId: await gateway.register(tokenResult.pushToken),
		};
	} catch (error) {
		if (error instanceof TokenRefusedError) {
			return {
				problem: error.refusal,
				relayDeviceId: await gateway.register(undefined),
			};
		}
		throw error;
	}
}

/** Sends the current push token to `relayUrl`, and stores the registration. */
export async function registerDevice(
	runtime: AppRuntime,
	relayUrl: string,
): Promise<RegisteredDevice> {
	const { store, dependencies } = runtime;
	const previous = store.get(deviceRegistrationAtom);
	const previousId =
		previous?.relayUrl === relayUrl ? previous.relayDeviceId : undefined;
	const gateway = dependencies.createPushGateway(relayUrl, previousId);
	const { vapidPublicKey } = await gateway.getRelayInfo();
	const { relayDeviceId, pushToken, problem } = await registerToken(
		gateway,
		await requestToken(runtime, vapidPublicKey),
	);

	// `relayUrlAtom` is null when all data was deleted during the requests.
	if (store.get(relayUrlAtom)) {
		if (!previousId) {
			// This follows the new registration, so a mistyped address loses no subscription.
			unregisterDevice(runtime);
		}
		if (relayDeviceId !== previousId) {
			store.set(alertCursorAtom, { displayedIds: [] });
		}
		store.set(deviceRegistrationAtom, { relayUrl, relayDeviceId, pushToken });
		store.set(pushProblemAtom, problem);
	}
	return { gateway, relayDeviceId };
}
