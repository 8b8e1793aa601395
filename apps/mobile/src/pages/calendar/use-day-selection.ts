import { addDays } from "date-fns/addDays";
import { addWeeks } from "date-fns/addWeeks";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { clamp, range } from "es-toolkit";
import { useState } from "react";
import { useToday } from "../../hooks/use-today";
import { UPCOMING_DAY_COUNT } from "../../queries/library/activity";
import { PAST_DAY_COUNT } from "../../queries/library/agenda";

export type DaySelection = ReturnType<typeof useDaySelection>;

/** Days are local midnights in epoch milliseconds. The selection follows today until the user chooses another day. */
export function useDaySelection() {
	const todayStartAt = useToday();
	const [chosenStartAt, setChosenStartAt] = useState<number>();
	const clampToFetchedDays = (startAt: number) =>
		clamp(
			startAt,
			addDays(todayStartAt, -PAST_DAY_COUNT).getTime(),
			addDays(todayStartAt, UPCOMING_DAY_COUNT - 1).getTime(),
		);
	const dayStartAt = clampToFetchedDays(chosenStartAt ?? todayStartAt);
	const weekDayStarts = range(7).map((dayIndex) =>
		addDays(startOfISOWeek(dayStartAt), dayIndex).getTime(),
	);
	const selectDay = (startAt: number) =>
		setChosenStartAt(startAt === todayStartAt ? undefined : startAt);
	const getShiftedDay = (weekCount: number) =>
		clampToFetchedDays(addWeeks(dayStartAt, weekCount).getTime());
	return {
		todayStartAt,
		dayStartAt,
		weekDayStarts,
		selectDay,
		canSelectDay: (startAt: number) => clampToFetchedDays(startAt) === startAt,
		shiftWeeks: (weekCount: number) => selectDay(getShiftedDay(weekCount)),
		canShiftWeeks: (weekCount: number) =>
			!weekDayStarts.includes(getShiftedDay(weekCount)),
	};
}
