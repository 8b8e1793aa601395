import { act, fireEvent, screen } from "@testing-library/react-native";
import { delay } from "es-toolkit";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

const ROW_HEIGHT = 60;
const FRAME_MS = 50;
/** The list moves a row by at most one index for each gesture update. */
const UPDATES_PER_ROW = 3;
/** The list skips `onReorder` for a row that is released exactly at its target offset. */
const OVERSHOOT_FACTOR = 1.04;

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
	const distance = (toIndex - fromIndex) * ROW_HEIGHT * OVERSHOOT_FACTOR;
	const updateCount = Math.abs(toIndex - fromIndex) * UPDATES_PER_ROW;
	for (let updateIndex = 1; updateIndex <= updateCount; updateIndex++) {
		const translationY = (distance * updateIndex) / updateCount;
		await runFrame(() =>
			drag.update({ y: startY + translationY, translationY }),
		);
	}
	await onBeforeDrop?.();
	await runFrame(() => drag.end());
}
