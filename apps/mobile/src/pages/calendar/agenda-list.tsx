import type { AgendaEvent } from "@palmrack/models";
import { type CalendarDay, listCalendarRows } from "@palmrack/models";
import { formatMonthDay } from "@palmrack/utils";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/empty-state";
import {
	CalendarDayHeading,
	CalendarEventRow,
} from "../../components/library/calendar-rows";
import { CombinedList } from "../../components/resource/combined-list";
import { ListSkeleton } from "../../components/resource/list-skeleton";
import { ResourceError } from "../../components/resource/resource-notice";
import { Separator } from "../../components/section";
import { CalendarIcon, SearchIcon } from "../../primitives/icons";
import type { ResourceState } from "../../queries/use-resource";
import { AgendaLabels } from "./agenda-status";

interface AgendaListProps {
	days: CalendarDay<AgendaEvent>[];
	states: ResourceState<unknown>[];
	firstDayStartAt: number;
}

function AgendaPlaceholder({
	states,
	firstDayStartAt,
}: Omit<AgendaListProps, "days">) {
	const { t } = useTranslation();
	const router = useRouter();
	const unloadedStates = states.filter(({ data }) => data === undefined);
	if (unloadedStates.some(({ error }) => !error)) {
		return <ListSkeleton shape="poster" />;
	}
	if (states[0] && unloadedStates.length === states.length) {
		return <ResourceError state={states[0]} />;
	}
	return (
		<EmptyState
			icon={CalendarIcon}
			title={t("library.upcoming.emptyTitle")}
			message={t("calendar.emptyMessage", {
				date: formatMonthDay(firstDayStartAt),
			})}
			action={{
				label: t("calendar.findTitles"),
				icon: SearchIcon,
				run: () => router.navigate("/search"),
			}}
		/>
	);
}

export function AgendaList({ days, states, firstDayStartAt }: AgendaListProps) {
	const rows = listCalendarRows(
		days.filter(({ dayStartAt }) => dayStartAt >= firstDayStartAt),
	);
	return (
		<CombinedList
			scrollResetKey={firstDayStartAt}
			states={states}
			data={rows}
			renderItem={({ item: { event, dayStartAt, isFirstOfDay } }) => (
				<>
					{isFirstOfDay ? (
						<CalendarDayHeading dayStartAt={dayStartAt} />
					) : (
						<Separator />
					)}
					<CalendarEventRow connectionId={event.connectionId} event={event}>
						<AgendaLabels event={event} />
					</CalendarEventRow>
				</>
			)}
			ListEmptyComponent={
				<AgendaPlaceholder states={states} firstDayStartAt={firstDayStartAt} />
			}
		/>
	);
}
