import {
	type CardPosition,
	type DashboardPage,
	moveCard,
	type WidgetCard,
} from "@palmrack/models";
import { dashboardAtom } from "@palmrack/state";
import { isEqual } from "es-toolkit";
import { useSetAtom } from "jotai";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useInterval } from "usehooks-ts";
import { useBarInsets, useIsTablet } from "../../hooks/use-layout";
import { playImpactHaptic } from "../../primitives/haptics";
import type { DragGeometry, Point } from "./drag-geometry";

const LONG_PRESS_MS = 400;
const EDITING_LONG_PRESS_MS = 150;
const HIT_TEST_INTERVAL_MS = 60;
const PAGE_TURN_DELAY_MS = 700;
const PAGE_EDGE_WIDTH = 32;
const SCROLL_EDGE_HEIGHT = 64;

type Direction = -1 | 0 | 1;

export interface CardDrag {
	card: WidgetCard;
	position: CardPosition;
	/** Non-zero while the pointer is at the left or right edge. */
	pageDirection: Direction;
	/** Non-zero while the pointer is at the top or bottom edge. */
	scrollDirection: Direction;
}

interface CardDragOptions {
	page: DashboardPage;
	geometry: DragGeometry;
	isEditing: boolean;
	onStartEditing(): void;
	onTurnPage(direction: Direction): void;
}

function getEdgeDirection(
	coordinate: number,
	start: number,
	end: number,
): Direction {
	if (coordinate < start) {
		return -1;
	}
	return coordinate > end ? 1 : 0;
}

/** The gesture belongs to the whole pager, so it continues when the page turns under the dragged card. */
export function useCardDrag({
	page,
	geometry,
	isEditing,
	onStartEditing,
	onTurnPage,
}: CardDragOptions) {
	const updateDashboard = useSetAtom(dashboardAtom);
	const isTablet = useIsTablet();
	const { width, height } = useWindowDimensions();
	const barInsets = useBarInsets();
	const pointer = useSharedValue<Point>({ x: 0, y: 0 });
	const [drag, setDrag] = useState<CardDrag>();

	const startDrag = (point: Point) => {
		const { card, position } = geometry.locatePoint(page, isTablet, point);
		playImpactHaptic();
		onStartEditing();
		setDrag(card && { card, position, pageDirection: 0, scrollDirection: 0 });
	};
	const updateDrag = () => {
		const point = pointer.get();
		const changes = {
			position: geometry.locatePoint(page, isTablet, point).position,
			pageDirection: getEdgeDirection(
				point.x,
				PAGE_EDGE_WIDTH,
				width - PAGE_EDGE_WIDTH,
			),
			scrollDirection: getEdgeDirection(
				point.y,
				barInsets.top + SCROLL_EDGE_HEIGHT,
				height - barInsets.bottom - SCROLL_EDGE_HEIGHT,
			),
		};
		setDrag((current) =>
			!current || isEqual(current, { ...current, ...changes })
				? current
				: { ...current, ...changes },
		);
	};
	const endDrag = (point: Point, isCanceled: boolean) => {
		if (drag && !isCanceled) {
			updateDashboard((dashboard) =>
				moveCard(
					dashboard,
					drag.card,
					geometry.locatePoint(page, isTablet, point).position,
				),
			);
		}
		setDrag(undefined);
	};

	// Polling also follows scrolling and page turns, which move the cards under a resting pointer.
	useInterval(updateDrag, drag ? HIT_TEST_INTERVAL_MS : null);
	useInterval(
		() => onTurnPage(drag?.pageDirection ?? 0),
		drag?.pageDirection ? PAGE_TURN_DELAY_MS : null,
	);

	const gesture = usePanGesture({
		testID: "card-drag",
		activateAfterLongPress: isEditing ? EDITING_LONG_PRESS_MS : LONG_PRESS_MS,
		onActivate: ({ x, y }) => {
			"worklet";
			pointer.set({ x, y });
			scheduleOnRN(startDrag, { x, y });
		},
		onUpdate: ({ x, y }) => {
			"worklet";
			pointer.set({ x, y });
		},
		onDeactivate: ({ canceled }) => {
			"worklet";
			scheduleOnRN(endDrag, pointer.get(), canceled);
		},
	});
	return { gesture, drag, pointer };
}
