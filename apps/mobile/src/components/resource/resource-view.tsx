import type { ReactNode } from "react";
import type { ResourceState } from "../../queries/use-resource";
import { ScrollPage } from "../screen/scroll-page";
import { ListSkeleton } from "./list-skeleton";
import { ResourceError, ResourceNotice } from "./resource-notice";
import { usePageRefresh } from "./use-page-refresh";

interface ResourceViewProps<Data> {
	state: ResourceState<Data>;
	skeleton?: ReactNode;
	children(data: Data): ReactNode;
}

/** One section's data, or its skeleton, or its error with Retry. */
export function ResourceView<Data>({
	state,
	skeleton,
	children,
}: ResourceViewProps<Data>) {
	if (state.data !== undefined) {
		return children(state.data);
	}
	return state.error ? (
		<ResourceError state={state} isCompact />
	) : (
		(skeleton ?? <ListSkeleton rowCount={2} />)
	);
}

interface ResourcePageProps<Data> extends ResourceViewProps<Data> {
	maxWidth?: number;
	/** Makes a pull refresh the visible resources of every connection. */
	hasOtherServices?: boolean;
}

/** A scrolling page around one main resource. A pull also refreshes the connection's other visible resources. */
export function ResourcePage<Data>({
	state,
	skeleton,
	maxWidth,
	hasOtherServices,
	children,
}: ResourcePageProps<Data>) {
	const hasFailed = state.data === undefined && state.error;
	const refreshPage = usePageRefresh(state.connectionId, { hasOtherServices });
	return (
		<ScrollPage maxWidth={maxWidth} onRefresh={refreshPage}>
			<ResourceNotice state={state} />
			{hasFailed ? (
				<ResourceError state={state} />
			) : (
				<ResourceView state={state} skeleton={skeleton ?? <ListSkeleton />}>
					{children}
				</ResourceView>
			)}
		</ScrollPage>
	);
}
