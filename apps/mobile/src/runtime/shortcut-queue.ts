export interface ShortcutInvocation {
	id: string;
	/** The spoken search term. */
	term?: string;
}

type ShortcutListener = (invocation: ShortcutInvocation) => void;

export interface ShortcutSource {
	/** Returns the unsubscribe function. */
	subscribe(listener: ShortcutListener): () => void;
}

/** Holds the latest invocation until there is a subscriber, because one can arrive before any screen is mounted. */
export function createShortcutQueue(): ShortcutSource & {
	invoke: ShortcutListener;
} {
	let activeListener: ShortcutListener | undefined;
	let pendingInvocation: ShortcutInvocation | undefined;
	const deliverPending = () => {
		if (activeListener && pendingInvocation) {
			activeListener(pendingInvocation);
			pendingInvocation = undefined;
		}
	};
	return {
		invoke(invocation) {
			pendingInvocation = invocation;
			deliverPending();
		},
		subscribe(listener) {
			activeListener = listener;
			deliverPending();
			return () => {
				activeListener = undefined;
			};
		},
	};
}
