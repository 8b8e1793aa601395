import {
	type CalendarDay,
	type CalendarEvent,
	groupByReleaseDay,
	type List,
} from "@palmrack/models";
import { formatCount, formatMonthDay } from "@palmrack/utils";
import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { sumBy } from "es-toolkit";
import { t } from "i18next";
import { describeSubject } from "../../labels/library";
import {
	type ContentOptions,
	MAX_ROW_COUNT,
	type WidgetContent,
	type WidgetRow,
} from "../widget-props";

const COUNTED_DAY_COUNT = 7;

// Dates are absolute, because "Today" becomes wrong on a widget that is not updated overnight.
function toEventRows({
	dayStartAt,
	events,
}: CalendarDay<CalendarEvent>): WidgetRow[] {
	return events.map(({ subject }, index) => ({
		id: `${dayStartAt}/${index}`,
		title: subject.title,
		subtitle: describeSubject(subject),
		value: formatMonthDay(dayStartAt),
	}));
}

function toDayRow({
	dayStartAt,
	events,
}: CalendarDay<CalendarEvent>): WidgetRow {
	return {
		id: String(dayStartAt),
		title: t("widgets.upcoming.dayCount", { count: events.length }),
		value: formatMonthDay(dayStartAt),
	};
}

export function getUpcomingReleasesContent(
	calendars: List<CalendarEvent>[],
	{ now, hidesTitles }: ContentOptions,
): WidgetContent {
	const todayStartAt = startOfDay(now).getTime();
	const countEndAt = addDays(todayStartAt, COUNTED_DAY_COUNT).getTime();
	const days = groupByReleaseDay(
		calendars.flatMap(({ items }) => items),
	).filter(({ dayStartAt }) => dayStartAt >= todayStartAt);
	const count = sumBy(
		days.filter(({ dayStartAt }) => dayStartAt < countEndAt),
		({ events }) => events.length,
	);
	const firstDays = days.slice(0, MAX_ROW_COUNT);
	const rows = hidesTitles
		? firstDays.map(toDayRow)
		: firstDays.flatMap(toEventRows).slice(0, MAX_ROW_COUNT);
	return {
		headline: formatCount(count),
		caption: t("widgets.upcoming.count", { count }),
		detail: rows.length > 0 ? { type: "rows", rows } : undefined,
	};
}
