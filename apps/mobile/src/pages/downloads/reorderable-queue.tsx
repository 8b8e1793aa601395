import type { DownloadItem, DownloadQueue } from "@palmrack/models";
import { cloneElement, type ReactNode, useState } from "react";
import ReorderableList, {
	type ReorderableListReorderEvent,
} from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { useMoveDownloadAction } from "../../actions/downloads/item-actions";
import { DownloadRow } from "../../components/downloads/download-row";
import type { EmptyStateProps } from "../../components/empty-state";
import { useDragProps } from "../../components/reorder-list";
import { useListChrome } from "../../components/resource/resource-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import type { ResourceState } from "../../queries/use-resource";

/** In screen heights. Each mounted cell runs animated reactions, so the default of 21 is too costly. */
const WINDOW_SIZE = 5;

/** Follows `items`, except during a drag: the list tracks a drag by index, so a poll must not shift the rows. */
function useDragStableItems(items: DownloadItem[]) {
	const [isDragging, setIsDragging] = useState(false);
	const [displayedItems, setDisplayedItems] = useState(items);
	if (!isDragging && displayedItems !== items) {
		setDisplayedItems(items);
	}
	const onDragStart = () => {
		"worklet";
		scheduleOnRN(setIsDragging, true);
	};
	const onDragEnd = ({ from, to }: ReorderableListReorderEvent) => {
		"worklet";
		// For a row that has moved, `onReorder` follows the drop animation and calls `endDrag`.
		if (from === to) {
			scheduleOnRN(setIsDragging, false);
		}
	};
	return {
		displayedItems,
		isDragging,
		onDragStart,
		onDragEnd,
		endDrag: () => setIsDragging(false),
	};
}

interface ReorderableQueueProps extends ConnectionProps {
	state: ResourceState<DownloadQueue>;
	/** The rows to show, after any filtering. */
	items: DownloadItem[];
	header: ReactNode;
	empty: EmptyStateProps;
}

export function ReorderableQueue({
	connection,
	state,
	items,
	header,
	empty,
}: ReorderableQueueProps) {
	const moveAction = useMoveDownloadAction(connection.id);
	const { refreshControl, ...chromeProps } = useListChrome({
		state,
		header,
		empty,
	});
	const { displayedItems, isDragging, onDragStart, onDragEnd, endDrag } =
		useDragStableItems(items);
	const moveItem = ({ from, to }: ReorderableListReorderEvent) => {
		const item = displayedItems[from];
		// A filter, or a poll during the drag, makes `to` differ from the index on the server.
		const targetIndex =
			state.data?.items.findIndex(({ id }) => id === displayedItems[to]?.id) ??
			-1;
		if (item) {
			moveAction.run({
				itemId: item.id,
				targetIndex: targetIndex >= 0 ? targetIndex : to,
			});
		}
		endDrag();
	};
	return (
		<ReorderableList
			{...chromeProps}
			{...useDragProps()}
			// On Android, a downward drag would otherwise start a pull-to-refresh.
			refreshControl={
				refreshControl && cloneElement(refreshControl, { enabled: !isDragging })
			}
			data={displayedItems}
			keyExtractor={(item) => item.id}
			renderItem={({ item }) => (
				<DownloadRow connection={connection} item={item} hasDragHandle />
			)}
			windowSize={WINDOW_SIZE}
			dragEnabled={!moveAction.isPending}
			onDragStart={onDragStart}
			onDragEnd={onDragEnd}
			onReorder={moveItem}
		/>
	);
}
