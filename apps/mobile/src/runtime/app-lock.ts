import { type AppStore, preferencesAtom } from "@palmrack/state";
import { atom } from "jotai";
import type { AppDependencies } from "../dependencies";

/** How long a system picker or prompt can stay open before the lock applies anyway. */
const SYSTEM_PROMPT_GRACE_MS = 5 * 60_000;

/** False at launch, and again after the app has been in the background for the chosen delay. */
export const isAuthenticatedAtom = atom(false);
export const isLockedAtom = atom(
	(get) => get(preferencesAtom).appLock && !get(isAuthenticatedAtom),
);

const openPromptCountAtom = atom(0);
const backgroundPeriodAtom = atom<{ startedAt: number; allowedMs: number }>();

/** Android reports the app as backgrounded while a system prompt is open, which must not lock it. */
export function exemptFromLock<Args extends unknown[], Result>(
	store: AppStore,
	showPrompt: (...args: Args) => Promise<Result>,
) {
	return (...args: Args): Promise<Result> => {
		store.set(openPromptCountAtom, (count) => count + 1);
		return showPrompt(...args).finally(() =>
			store.set(openPromptCountAtom, (count) => count - 1),
		);
	};
}

/** Returns `dependencies` with each system prompt and picker exempt from the lock. */
export function exemptSystemPrompts(
	store: AppStore,
	dependencies: AppDependencies,
): AppDependencies {
	const { browser, deviceLock, fileAccess, networkMonitor, shareSheet } =
		dependencies;
	return {
		...dependencies,
		browser: { ...browser, openUrl: exemptFromLock(store, browser.openUrl) },
		deviceLock: {
			...deviceLock,
			authenticate: exemptFromLock(store, deviceLock.authenticate),
		},
		fileAccess: {
			...fileAccess,
			pickFile: exemptFromLock(store, fileAccess.pickFile),
		},
		networkMonitor: {
			...networkMonitor,
			requestSsidPermission: exemptFromLock(
				store,
				networkMonitor.requestSsidPermission,
			),
		},
		shareSheet: {
			shareUrl: exemptFromLock(store, shareSheet.shareUrl),
			shareFile: exemptFromLock(store, shareSheet.shareFile),
		},
	};
}

export function recordBackgrounding(store: AppStore): void {
	const delayMs = store.get(preferencesAtom).appLockDelaySeconds * 1000;
	const graceMs =
		store.get(openPromptCountAtom) > 0 ? SYSTEM_PROMPT_GRACE_MS : 0;
	store.set(
		backgroundPeriodAtom,
		(period) =>
			period ?? {
				startedAt: Date.now(),
				allowedMs: Math.max(delayMs, graceMs),
			},
	);
}

export function lockIfDelayElapsed(store: AppStore): void {
	const period = store.get(backgroundPeriodAtom);
	store.set(backgroundPeriodAtom, undefined);
	// A time before `startedAt` means that the clock was set back.
	if (
		period &&
		(Date.now() < period.startedAt ||
			Date.now() >= period.startedAt + period.allowedMs)
	) {
		store.set(isAuthenticatedAtom, false);
	}
}
