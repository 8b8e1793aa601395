import type { Page } from "@palmrack/models";
import {
	hashKey,
	type InfiniteData,
	useInfiniteQuery,
} from "@tanstack/react-query";
import { sumBy, uniqBy } from "es-toolkit";
import { useAtomValue } from "jotai";
import { useIsVisible } from "../hooks/use-is-visible";
import { useRuntime } from "../runtime/runtime-context";
import { createServiceAccess } from "../runtime/service-access";
import {
	applyOptimisticUpdates,
	type OptimisticUpdate,
	optimisticUpdatesAtom,
} from "./optimistic-updates";
import {
	type FetchContext,
	getCacheOptions,
	getQueryKey,
	invalidateResource,
	type ResourceOptions,
} from "./resource";
import { type ResourceState, toResourceState } from "./use-resource";

type Pages<Item, Cursor> = InfiniteData<Page<Item, Cursor>, Cursor | null>;

export interface PagedResource<Item, Cursor = number> extends ResourceOptions {
	/** `cursor` is undefined for the first page. */
	fetchPage(
		context: FetchContext,
		cursor: Cursor | undefined,
	): Promise<Page<Item, Cursor>>;
}

export interface PagedResourceState<Item>
	extends ResourceState<Omit<Page<Item>, "nextCursor">> {
	isLoadingMore: boolean;
	loadMore(): void;
}

function mergePages<Item extends { id: string }, Cursor>({
	pages,
}: Pages<Item, Cursor>): Omit<Page<Item>, "nextCursor"> {
	return {
		// A row that is added between two requests pushes another onto both pages.
		items: uniqBy(
			pages.flatMap((page) => page.items),
			(item) => item.id,
		),
		skippedCount: sumBy(pages, (page) => page.skippedCount),
		totalCount: pages[0]?.totalCount,
	};
}

function keepFirstPage({
	pages,
	pageParams,
}: InfiniteData<unknown>): InfiniteData<unknown> {
	return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Like `createOptimisticUpdate`. `updateItems` may change or drop items, and may not add any. */
export function createPagedOptimisticUpdate<Item, Cursor>(
	resource: PagedResource<Item, Cursor>,
	updateItems: (items: Item[]) => Item[],
): OptimisticUpdate<Page<Item, Cursor>> {
	const queryKey = getQueryKey(resource);
	const apply = (page: Page<Item, Cursor>) => {
		const items = updateItems(page.items);
		const droppedCount = page.items.length - items.length;
		return {
			...page,
			items,
			totalCount: page.totalCount && page.totalCount - droppedCount,
		};
	};
	return {
		queryHash: hashKey(queryKey),
		apply,
		async settle(runtime) {
			runtime.queryClient.setQueryData<Pages<Item, Cursor>>(
				queryKey,
				(data) => data && { ...data, pages: data.pages.map(apply) },
				{
					updatedAt: runtime.queryClient.getQueryState(queryKey)?.dataUpdatedAt,
				},
			);
			await invalidateResource(runtime, resource);
		},
	};
}

/** Like `useResource`, for a list that loads in pages. The snapshot holds the first page. */
export function usePagedResource<Item extends { id: string }, Cursor>(
	resource: PagedResource<Item, Cursor>,
	{ isEnabled = true } = {},
): PagedResourceState<Item> {
	const runtime = useRuntime();
	const updates = useAtomValue(optimisticUpdatesAtom);
	const cacheOptions = getCacheOptions<Pages<Item, Cursor>>(runtime, resource);
	const query = useInfiniteQuery<
		Page<Item, Cursor>,
		Error,
		Omit<Page<Item>, "nextCursor">,
		(string | number)[],
		Cursor | null
	>({
		...cacheOptions,
		meta: { ...cacheOptions.meta, toSnapshot: keepFirstPage },
		initialPageParam: null,
		getNextPageParam: (page) => page.nextCursor,
		queryFn: ({ signal, pageParam }) =>
			resource.fetchPage(
				{ ...createServiceAccess(runtime, resource.connectionId), signal },
				(pageParam as Cursor | null) ?? undefined,
			),
		select: mergePages,
		enabled: isEnabled,
		subscribed: useIsVisible(),
	});
	const { hasNextPage, fetchNextPage, isFetchingNextPage, refetch } = query;
	const loadNextPage = async () => {
		// `fetchNextPage` would cancel a refetch in flight, and mark the earlier pages as fresh.
		if (
			runtime.queryClient.getQueryState(cacheOptions.queryKey)?.fetchStatus ===
			"fetching"
		) {
			await refetch({ cancelRefetch: false });
		}
		await fetchNextPage({ cancelRefetch: false });
	};
	return {
		...toResourceState(
			runtime,
			resource.connectionId,
			query,
			applyOptimisticUpdates(updates, resource, query.data),
		),
		isLoadingMore: isFetchingNextPage,
		loadMore() {
			if (hasNextPage && !isFetchingNextPage) {
				void loadNextPage();
			}
		},
	};
}
