type PressListener = (url: string) => void;

/** Emits each pressed link once. A press that precedes the subscription is buffered. */
export function createPressEmitter() {
	let listener: PressListener | undefined;
	let lastUrl: string | undefined;
	let bufferedUrl: string | undefined;
	return {
		emitPress(url: unknown): void {
			// A press that launches the app arrives both as an event and as the initial notification.
			if (typeof url !== "string" || url === lastUrl) {
				return;
			}
			lastUrl = url;
			if (listener) {
				listener(url);
			} else {
				bufferedUrl = url;
			}
		},
		subscribeToPresses(nextListener: PressListener): () => void {
			listener = nextListener;
			if (bufferedUrl) {
				listener(bufferedUrl);
				bufferedUrl = undefined;
			}
			return () => {
				listener = undefined;
			};
		},
	};
}
