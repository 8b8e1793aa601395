import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";

/** For a long press, the start of a drag and a completed swipe. */
export function playImpactHaptic(): void {
	void impactAsync(ImpactFeedbackStyle.Medium);
}

/** For each step of a continuous gesture. */
export function playSelectionHaptic(): void {
	void selectionAsync();
}
