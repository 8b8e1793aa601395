import {
	FlashList,
	type FlashListProps,
	type FlashListRef,
} from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useContentPadding } from "../../hooks/use-layout";
import type { PagedResourceState } from "../../queries/use-paged-resource";
import type { ResourceState } from "../../queries/use-resource";
import { spacing } from "../../theme/tokens";
import type { ArtworkShape } from "../artwork";
import { EmptyState, type EmptyStateProps } from "../empty-state";
import { useRefreshControl } from "../screen/use-refresh-control";
import { Separator } from "../section";
import { ListSkeleton } from "./list-skeleton";
import { ResourceError, ResourceNotice } from "./resource-notice";

interface ListChromeOptions {
	/** A paged state loads its next page near the end of the list. */
	state: ResourceState<unknown> &
		Partial<Pick<PagedResourceState<unknown>, "loadMore" | "isLoadingMore">>;
	empty: EmptyStateProps;
	/** Controls and summaries that scroll with the rows. */
	header?: ReactNode;
	/** Above 1, lays the items out as a full-width grid. */
	columnCount?: number;
	/** The artwork that the skeleton leaves room for. */
	shape?: ArtworkShape;
}

function ListPlaceholder({
	state,
	empty,
	columnCount,
	shape,
}: ListChromeOptions) {
	if (state.data !== undefined) {
		return <EmptyState {...empty} />;
	}
	return state.error ? (
		<ResourceError state={state} />
	) : (
		<ListSkeleton columnCount={columnCount} shape={shape} />
	);
}

/** Returns the list props for padding, pull-to-refresh, banners, skeleton, error and empty state. */
export function useListChrome(options: ListChromeOptions) {
	const { state, header, columnCount = 1, shape } = options;
	const isGrid = columnCount > 1;
	const padding = useContentPadding(isGrid ? Infinity : undefined);
	// Tiles carry half of the gutter themselves.
	const tilePadding = isGrid ? spacing(0.5) : 0;
	return {
		testID: "resource-list",
		refreshControl: useRefreshControl(state.refresh),
		contentContainerStyle: {
			...padding,
			paddingHorizontal: padding.paddingHorizontal - tilePadding,
		},
		keyboardShouldPersistTaps: "handled" as const,
		keyboardDismissMode: "on-drag" as const,
		onEndReached: state.loadMore,
		ItemSeparatorComponent: isGrid ? undefined : Separator,
		ListHeaderComponent: (
			<View
				style={[
					styles.header,
					{
						paddingHorizontal: tilePadding,
						marginBottom: header ? spacing(isGrid ? 2 : 1) : 0,
					},
				]}
			>
				<ResourceNotice state={state} />
				{header}
			</View>
		),
		ListEmptyComponent: <ListPlaceholder {...options} />,
		ListFooterComponent: state.isLoadingMore ? (
			<ListSkeleton rowCount={1} columnCount={columnCount} shape={shape} />
		) : undefined,
	};
}

interface ResourceListProps<Item>
	extends ListChromeOptions,
		Pick<FlashListProps<Item>, "getItemType"> {
	/** The rows to show, after any filtering. */
	items: readonly Item[] | undefined;
	renderItem(item: Item, index: number): ReactElement;
	/** Overrides the defaults of the underlying list. */
	listProps?: Partial<FlashListProps<Item>>;
	ref?: Ref<FlashListRef<Item>>;
}

export function ResourceList<Item extends { id: string }>({
	items,
	renderItem,
	getItemType,
	listProps,
	ref,
	...options
}: ResourceListProps<Item>) {
	return (
		<FlashList
			{...useListChrome(options)}
			ref={ref}
			data={items}
			numColumns={options.columnCount}
			keyExtractor={(item) => item.id}
			getItemType={getItemType}
			renderItem={({ item, index }) => renderItem(item, index)}
			// Anchoring would scroll the list when a filter or a new row changes its start.
			maintainVisibleContentPosition={{ disabled: true }}
			{...listProps}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { gap: theme.spacing(1.5) },
}));
