import { TimelineSection } from "../../../components/timeline/timeline-section";
import {
	type LibraryTitle,
	useTitleRequest,
} from "../../../queries/activity/timeline";

export function ItemTimeline(title: LibraryTitle) {
	const { request, states } = useTitleRequest(title);
	return (
		<TimelineSection
			scope="item"
			request={request}
			managerId={title.connectionId}
			title={title}
			lookupStates={states}
		/>
	);
}
