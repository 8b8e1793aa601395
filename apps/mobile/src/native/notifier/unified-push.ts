import type { WebPushToken } from "@palmrack/models";
import { noop, withTimeout } from "es-toolkit";
import UnifiedPush, { subscribeDistributorMessages } from "expo-unified-push";

/** `registerDevice` resolves at once; the distributor's answer arrives as a message. */
function registerWithDistributor(
	timeoutMs: number,
	vapidPublicKey: string,
): Promise<WebPushToken> {
	let unsubscribe = noop;
	const token = new Promise<WebPushToken>((resolve, reject) => {
		unsubscribe = subscribeDistributorMessages(({ action, data }) => {
			if (action === "registered") {
				resolve({
					channel: "webPush",
					endpoint: data.url,
					publicKey: data.pubKey,
					authSecret: data.auth,
				});
			} else if (action === "registrationFailed") {
				reject(new Error(`UnifiedPush registration failed: ${data.reason}`));
			}
		});
		UnifiedPush.registerDevice(vapidPublicKey).catch(reject);
	});
	return withTimeout(() => token, timeoutMs).finally(unsubscribe);
}

/** Returns undefined when no distributor app is installed. */
export async function requestPushToken(
	timeoutMs: number,
	vapidPublicKey: string,
): Promise<WebPushToken | undefined> {
	// The internal distributor delivers through FCM.
	const distributors = UnifiedPush.getDistributors().filter(
		({ isInternal }) => !isInternal,
	);
	const distributor =
		distributors.find(({ isSaved }) => isSaved) ?? distributors[0];
	if (!distributor) {
		return undefined;
	}
	UnifiedPush.saveDistributor(distributor.id);
	return registerWithDistributor(timeoutMs, vapidPublicKey);
}
