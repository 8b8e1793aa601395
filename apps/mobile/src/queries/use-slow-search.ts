import { useIsFetching } from "@tanstack/react-query";
import { useState } from "react";
import { useRuntime } from "../runtime/runtime-context";
import { getQueryKey, type Resource } from "./resource";
import { type ResourceState, useResource } from "./use-resource";

/** `refresh` discards the results and searches again. */
export interface SlowSearchState<Data> extends ResourceState<Data> {
	isCancelled: boolean;
	cancel(): void;
}

/** Like `useResource`, for a search that can take minutes and that the user can cancel. */
export function useSlowSearch<Data>(
	resource: Resource<Data>,
): SlowSearchState<Data> {
	const { queryClient } = useRuntime();
	const [isCancelled, setIsCancelled] = useState(false);
	const state = useResource(resource, { isEnabled: !isCancelled });
	const filters = { queryKey: getQueryKey(resource), exact: true };
	// The previous results may have expired on the server, so a new search hides them.
	const hasOutcome = useIsFetching(filters) === 0 && !isCancelled;
	return {
		...state,
		data: hasOutcome ? state.data : undefined,
		error: hasOutcome ? state.error : undefined,
		isCancelled,
		cancel() {
			setIsCancelled(true);
			void queryClient.cancelQueries(filters);
		},
		async refresh() {
			setIsCancelled(false);
			// Not awaited, because the search shows its own progress in place of the pull's spinner.
			void state.refresh();
		},
	};
}
