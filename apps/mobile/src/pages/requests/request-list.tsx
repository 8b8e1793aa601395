import { useTranslation } from "react-i18next";
import { useNewRequestAction } from "../../actions/media-requests";
import { ActionIconButton } from "../../components/action-button";
import { RequestRow } from "../../components/media-requests/request-row";
import { ResourceList } from "../../components/resource/resource-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { CountBadge } from "../../primitives/badge";
import { RequestIcon } from "../../primitives/icons";
import { getRequestListResource } from "../../queries/media-requests";
import { refreshVisibleResources } from "../../queries/resource";
import { usePagedResource } from "../../queries/use-paged-resource";
import { useRuntime } from "../../runtime/runtime-context";

function RequestList({
	connection,
	filter,
}: ConnectionProps & { filter: "pending" | "approved" | "all" }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const requests = usePagedResource(
		getRequestListResource(connection.id, filter),
	);
	const newRequestAction = useNewRequestAction(connection.id);
	// Titles are never polled, so a pull also fetches the visible ones again.
	const refresh = () => refreshVisibleResources(runtime, connection.id);
	return (
		<ResourceList
			state={{ ...requests, refresh }}
			items={requests.data?.items}
			shape="poster"
			renderItem={(request) => (
				<RequestRow connectionId={connection.id} request={request} />
			)}
			empty={{
				icon: RequestIcon,
				title: t(`requests.empty.${filter}.title`),
				message: t(`requests.empty.${filter}.message`),
				action: newRequestAction,
			}}
		/>
	);
}

export function PendingRequestsTab({ connection }: ConnectionProps) {
	return <RequestList connection={connection} filter="pending" />;
}

export function ApprovedRequestsTab({ connection }: ConnectionProps) {
	return <RequestList connection={connection} filter="approved" />;
}

export function AllRequestsTab({ connection }: ConnectionProps) {
	return <RequestList connection={connection} filter="all" />;
}

/** Reads the total of the Pending list, so the badge and that tab share one call. */
export function PendingCountBadge({ connection }: ConnectionProps) {
	const { data } = usePagedResource({
		...getRequestListResource(connection.id, "pending"),
		refresh: "slow",
	});
	return <CountBadge count={data?.totalCount} />;
}

export function NewRequestButton({ connection }: ConnectionProps) {
	return <ActionIconButton action={useNewRequestAction(connection.id)} />;
}
