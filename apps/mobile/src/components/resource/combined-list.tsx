import type { FlashListRef } from "@shopify/flash-list";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useContentPadding } from "../../hooks/use-layout";
import { refreshAllConnections } from "../../queries/refresh-all";
import type { ResourceState } from "../../queries/use-resource";
import { useRuntime } from "../../runtime/runtime-context";
import { useRefreshControl } from "../screen/use-refresh-control";
import { MissingServicesNotice } from "./missing-services-notice";

interface CombinedListProps<Item> extends FlashListProps<Item> {
	states: ResourceState<unknown>[];
	/** A change scrolls back to the top. */
	scrollResetKey: string | number;
}

/** Rows from several services, under a notice that names those which have not answered. */
export function CombinedList<Item extends { id: string }>({
	states,
	scrollResetKey,
	...listProps
}: CombinedListProps<Item>) {
	const runtime = useRuntime();
	const listRef = useRef<FlashListRef<Item>>(null);
	const previousKeyRef = useRef(scrollResetKey);
	useEffect(() => {
		if (previousKeyRef.current !== scrollResetKey) {
			previousKeyRef.current = scrollResetKey;
			listRef.current?.scrollToTop();
		}
	}, [scrollResetKey]);
	return (
		<FlashList
			ref={listRef}
			testID="combined-list"
			keyExtractor={(item) => item.id}
			contentContainerStyle={useContentPadding()}
			refreshControl={useRefreshControl(() => refreshAllConnections(runtime))}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			maintainVisibleContentPosition={{ disabled: true }}
			ListHeaderComponent={<MissingServicesNotice states={states} />}
			{...listProps}
		/>
	);
}
