import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { EmptyState, type EmptyStateProps } from "../../components/empty-state";
import { ListSkeleton } from "../../components/resource/list-skeleton";
import { MissingServicesNotice } from "../../components/resource/missing-services-notice";
import { useRefreshControl } from "../../components/screen/use-refresh-control";
import { Separator } from "../../components/section";
import { useContentPadding } from "../../hooks/use-layout";
import { VStack } from "../../primitives/stack";
import { refreshAllConnections } from "../../queries/refresh-all";
import type { ResourceState } from "../../queries/use-resource";
import { useRuntime } from "../../runtime/runtime-context";
import { ActivityRowView } from "./activity-row-view";
import type { ActivityRow } from "./sections";

interface ActivityListProps {
	rows: ActivityRow[];
	states: ResourceState<unknown>[];
	header: ReactNode;
	empty: EmptyStateProps;
}

function RowSeparator({
	leadingItem,
	trailingItem,
}: Record<"leadingItem" | "trailingItem", ActivityRow>) {
	return (
		leadingItem.type !== "heading" &&
		trailingItem.type !== "heading" && <Separator />
	);
}

export function ActivityList({
	rows,
	states,
	header,
	empty,
}: ActivityListProps) {
	const runtime = useRuntime();
	const padding = useContentPadding();
	const refreshControl = useRefreshControl(() =>
		refreshAllConnections(runtime),
	);
	const isLoading = states.some(({ data, error }) => !data && !error);
	return (
		<FlashList
			testID="activity-list"
			data={rows}
			keyExtractor={(row) => row.id}
			getItemType={(row) => row.type}
			renderItem={({ item }) => <ActivityRowView row={item} />}
			refreshControl={refreshControl}
			contentContainerStyle={padding}
			ItemSeparatorComponent={RowSeparator}
			ListHeaderComponent={
				<VStack gap={1.5}>
					<MissingServicesNotice states={states} />
					{header}
				</VStack>
			}
			ListEmptyComponent={
				isLoading ? <ListSkeleton shape="poster" /> : <EmptyState {...empty} />
			}
			// Anchoring would scroll the list when a service that answers late adds rows at its start.
			maintainVisibleContentPosition={{ disabled: true }}
		/>
	);
}
