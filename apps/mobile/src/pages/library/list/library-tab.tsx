import type { LibraryItem } from "@palmrack/models";
import { getLibraryViewAtom } from "@palmrack/state";
import type { FlashListRef } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { useDeferredValue, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenAddMediaAction } from "../../../actions/library/navigation";
import { ActionIconButton } from "../../../components/action-button";
import { SearchField } from "../../../components/controls/search-field";
import type { EmptyStateProps } from "../../../components/empty-state";
import {
	LibraryItemRow,
	LibraryItemTile,
} from "../../../components/library/item-cells";
import { ResourceList } from "../../../components/resource/resource-list";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { useBarInsets, usePosterColumnCount } from "../../../hooks/use-layout";
import { useMediaTraits } from "../../../hooks/use-media-traits";
import { SearchIcon } from "../../../primitives/icons";
import { getLibraryItemsResource } from "../../../queries/library/items";
import { useResource } from "../../../queries/use-resource";
import { spacing } from "../../../theme/tokens";
import { LETTER_INDEX_WIDTH, LetterIndex } from "./letter-index";
import { LibraryControls, LibrarySummary } from "./library-controls";
import { useVisibleItems } from "./use-visible-items";

export function AddMediaButton({ connection }: ConnectionProps) {
	return <ActionIconButton action={useOpenAddMediaAction(connection.id)} />;
}

function useEmptyState(
	connectionId: string,
	hasItems: boolean,
	term: string,
): EmptyStateProps {
	const { t } = useTranslation();
	const { icon } = useMediaTraits(connectionId);
	const action = useOpenAddMediaAction(connectionId, term);
	return hasItems
		? {
				icon: SearchIcon,
				title: t("common.noMatches"),
				message: t("common.noMatchesHint"),
				action: term ? action : undefined,
			}
		: {
				icon,
				title: t("library.emptyTitle"),
				message: t("library.emptyMessage"),
				action,
			};
}

export function LibraryTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const library = useResource(getLibraryItemsResource(connection.id));
	const view = useAtomValue(getLibraryViewAtom(connection.id));
	const { mediaType, shape } = useMediaTraits(connection.id);
	const posterColumnCount = usePosterColumnCount();
	const barInsets = useBarInsets();
	const listRef = useRef<FlashListRef<LibraryItem>>(null);
	const [term, setTerm] = useState("");
	const items = library.data?.items;
	const hasItems = items !== undefined && items.length > 0;
	const { visibleItems, letterEntries } = useVisibleItems(
		items,
		view,
		useDeferredValue(term),
	);
	const emptyState = useEmptyState(connection.id, hasItems, term);

	const isGrid = view.layout === "grid";
	const ItemCell = isGrid ? LibraryItemTile : LibraryItemRow;
	// The gutter stays while a search hides the index, so typing does not resize the tiles.
	const indexGutter =
		view.sort.key === "title" ? LETTER_INDEX_WIDTH - spacing(2) : 0;
	const scrollToItem = (index: number) =>
		listRef.current?.scrollToIndex({
			index,
			viewOffset: -(barInsets.top + spacing(1)),
		});

	return (
		<View style={{ flex: 1, paddingRight: indexGutter }}>
			<ResourceList
				key={view.layout}
				ref={listRef}
				state={library}
				items={visibleItems}
				columnCount={isGrid ? posterColumnCount : 1}
				shape={shape}
				renderItem={(item) => (
					<ItemCell connectionId={connection.id} item={item} />
				)}
				listProps={{ showsVerticalScrollIndicator: indexGutter === 0 }}
				empty={emptyState}
				header={
					<>
						{hasItems && (
							<LibrarySummary connectionId={connection.id} items={items} />
						)}
						<SearchField
							placeholder={t(`library.${mediaType}.search`)}
							value={term}
							onChangeText={setTerm}
						/>
						<LibraryControls connectionId={connection.id} />
					</>
				}
			/>
			{letterEntries.length > 1 && (
				<LetterIndex entries={letterEntries} onSelect={scrollToItem} />
			)}
		</View>
	);
}
