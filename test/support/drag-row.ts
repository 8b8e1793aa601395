import { act, fireEvent, screen } from "@testing-library/react-native";
import { delay } from "es-toolkit";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

const ROW_HEIGHT = 60;
const FRAME_MS = 50;

function createLayoutEvent(y: number, height: number) {
	return { nativeEvent: { layout: { x: 0, y, width: 390, height } } };
}

function findCell(element) {
	return element.props.onLayout ? element : findCell(element.parent);
}

function runFrame(action: () => void) {
	return act(async () => {
		action();
		await delay(FRAME_MS);
	});
}

/** Drags the handle of the row at `fromIndex` to `toIndex`, through the list's real pan gesture. */
export async function dragRow(
	listTestId: string,
	fromIndex: number,
	toIndex: number,
	onBeforeDrop?: () => Promise<void>,
) {
	const handles = await screen.findAllByRole("button", { name: /^Reorder / });
	await fireEvent(
		screen.getByTestId(listTestId),
		"layout",
		createLayoutEvent(0, 800),
	);
	for (const [index, handle] of handles.entries()) {
		await fireEvent(
			findCell(handle),
			"layout",
			createLayoutEvent(index * ROW_HEIGHT, ROW_HEIGHT),
		);
	}
	const drag = createGestureController("reorder-drag");
	const startY = (fromIndex + 0.5) * ROW_HEIGHT;
	await runFrame(() => drag.begin({ y: startY, translationY: 0 }));
	await fireEvent(handles[fromIndex], "longPress");
	await runFrame(() => drag.activate({ y: startY, translationY: 0 }));
	for (const fraction of [0.33, 0.66, 1.04]) {
		const translationY = (toIndex - fromIndex) * ROW_HEIGHT * fraction;
		await runFrame(() =>
			drag.update({ y: startY + translationY, translationY }),
		);
	}
	await onBeforeDrop?.();
	await runFrame(() => drag.end());
}
