import { groupByReleaseDay, listCalendarRows } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { useOpenAddMediaAction } from "../../actions/library/navigation";
import {
	CalendarDayHeading,
	CalendarEventRow,
} from "../../components/library/calendar-rows";
import { ResourceList } from "../../components/resource/resource-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { CalendarIcon } from "../../primitives/icons";
import {
	getUpcomingResource,
	UPCOMING_DAY_COUNT,
} from "../../queries/library/activity";
import { useResource } from "../../queries/use-resource";

export function UpcomingTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const upcoming = useResource(getUpcomingResource(connection.id));
	const { shape } = useMediaTraits(connection.id);
	const addAction = useOpenAddMediaAction(connection.id);
	const rows = listCalendarRows(groupByReleaseDay(upcoming.data?.items ?? []));
	return (
		<ResourceList
			state={upcoming}
			items={rows}
			shape={shape}
			renderItem={({ event, dayStartAt, isFirstOfDay }) => (
				<>
					{isFirstOfDay && <CalendarDayHeading dayStartAt={dayStartAt} />}
					<CalendarEventRow connectionId={connection.id} event={event} />
				</>
			)}
			empty={{
				icon: CalendarIcon,
				title: t("library.upcoming.emptyTitle"),
				message: t("library.upcoming.emptyMessage", {
					dayCount: UPCOMING_DAY_COUNT,
				}),
				action: addAction,
			}}
		/>
	);
}
