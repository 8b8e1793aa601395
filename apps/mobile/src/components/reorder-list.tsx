import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, {
	type ReorderableListProps,
	reorderItems,
	useReorderableDrag,
} from "react-native-reorderable-list";
import { StyleSheet } from "react-native-unistyles";
import type { ActionList } from "../actions/action";
import { useBarInsets, useContentPadding } from "../hooks/use-layout";
import { Icon } from "../primitives/icon";
import { DragIcon, MoveDownIcon, MoveUpIcon } from "../primitives/icons";
import { Pressable } from "../primitives/pressable";
import { Separator } from "./section";

const DRAG_DELAY_MS = 150;

/** Starts the drag of its row in a `ReorderableList` that has the props of `useDragProps`. */
export function DragHandle({
	title,
	isDisabled,
}: {
	title: string;
	isDisabled?: boolean;
}) {
	const { t } = useTranslation();
	return (
		<Pressable
			aria-label={t("common.reorder", { title })}
			disabled={isDisabled}
			delayLongPress={DRAG_DELAY_MS}
			onLongPress={useReorderableDrag()}
			style={styles.handle}
		>
			<Icon glyph={DragIcon} size={20} tone="secondary" />
		</Pressable>
	);
}

export function useDragProps(): Pick<
	ReorderableListProps<unknown>,
	"panGesture" | "autoscrollThresholdOffset"
> {
	const { top, bottom } = useBarInsets();
	// The pan waits for the handle's long press, so it does not block scrolling or pull-to-refresh.
	const [panGesture] = useState(() =>
		Gesture.Pan()
			.activateAfterLongPress(DRAG_DELAY_MS + 20)
			.withTestId("reorder-drag"),
	);
	return {
		// The list calls the builder API, but its type names Gesture Handler 3's hook-based gesture.
		panGesture:
			panGesture as unknown as ReorderableListProps<unknown>["panGesture"],
		autoscrollThresholdOffset: { start: top, end: bottom },
	};
}

interface ReorderListProps<Item> {
	items: Item[];
	header?: ReactElement;
	onReorder(items: Item[]): void;
	/** `moveActions` are the menu equivalents of the drag. */
	renderRow(item: Item, moveActions: ActionList): ReactElement;
}

/** A screen's list of locally stored items that the user puts in order. */
export function ReorderList<Item extends { id: string }>({
	items,
	header,
	onReorder,
	renderRow,
}: ReorderListProps<Item>) {
	const { t } = useTranslation();
	const moveItem = (fromIndex: number, toIndex: number) =>
		onReorder(reorderItems(items, fromIndex, toIndex));
	const getMoveActions = (index: number): ActionList => [
		index > 0 && {
			label: t("common.moveUp"),
			icon: MoveUpIcon,
			run: () => moveItem(index, index - 1),
		},
		index < items.length - 1 && {
			label: t("common.moveDown"),
			icon: MoveDownIcon,
			run: () => moveItem(index, index + 1),
		},
	];
	return (
		<ReorderableList
			{...useDragProps()}
			testID="reorder-list"
			data={items}
			keyExtractor={(item) => item.id}
			renderItem={({ item, index }) => renderRow(item, getMoveActions(index))}
			onReorder={({ from, to }) => moveItem(from, to)}
			ListHeaderComponent={header}
			ItemSeparatorComponent={Separator}
			contentContainerStyle={useContentPadding()}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	handle: {
		alignItems: "center",
		justifyContent: "center",
		width: theme.layout.touchTarget,
		height: theme.layout.touchTarget,
	},
}));
