import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const listeners = new Set<(appState: string) => void>();

// React Native's Jest preset drops AppState listeners, so they are collected here.
jest
	.mocked(AppState.addEventListener)
	.mockImplementation((_eventName, listener) => {
		listeners.add(listener);
		return { remove: () => listeners.delete(listener) };
	});

export function changeAppState(appState: "active" | "inactive" | "background") {
	return act(() => {
		for (const listener of [...listeners]) {
			listener(appState);
		}
	});
}

/** Sends the app to the background and brings it back `durationMs` later by the wall clock. */
export async function leaveAppFor(durationMs: number) {
	await changeAppState("background");
	const clock = jest
		.spyOn(Date, "now")
		.mockReturnValue(Date.now() + durationMs);
	await changeAppState("active");
	clock.mockRestore();
}
