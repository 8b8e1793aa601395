import { useState } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";

/** Tracks the index of the datum under the finger. `findIndex` takes coordinates in the view that gets `responderProps`. */
export function useTouchSelection(
	findIndex: (x: number, y: number) => number | undefined,
) {
	const [selectedIndex, setSelectedIndex] = useState<number>();
	const selectAtTouch = ({ nativeEvent }: GestureResponderEvent) =>
		setSelectedIndex(findIndex(nativeEvent.locationX, nativeEvent.locationY));
	const clearSelection = () => setSelectedIndex(undefined);
	const responderProps: ViewProps = {
		onStartShouldSetResponder: () => true,
		onResponderGrant: selectAtTouch,
		onResponderMove: selectAtTouch,
		onResponderRelease: clearSelection,
		onResponderTerminate: clearSelection,
		// `locationX` is relative to the touched view, so no child may receive the touch.
		style: { pointerEvents: "box-only" },
	};
	return { selectedIndex, setSelectedIndex, responderProps };
}
