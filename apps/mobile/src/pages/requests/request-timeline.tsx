import type { MediaRequest } from "@palmrack/models";
import { useOpenItemAction } from "../../actions/library/navigation";
import { ActionButton } from "../../components/action-button";
import { TimelineSection } from "../../components/timeline/timeline-section";
import { useRequestedTitle } from "../../queries/activity/timeline";

export function RequestTimeline({
	connectionId,
	request,
}: {
	connectionId: string;
	request: MediaRequest;
}) {
	const { title, managerId, states } = useRequestedTitle(request);
	const openItemAction = useOpenItemAction(managerId ?? "", title?.item.id);
	return (
		<TimelineSection
			scope="request"
			request={{ connectionId, item: request }}
			managerId={managerId}
			title={title}
			lookupStates={states}
			trailing={
				openItemAction && (
					<ActionButton
						action={openItemAction}
						variant="plain"
						icon={undefined}
					/>
				)
			}
		/>
	);
}
