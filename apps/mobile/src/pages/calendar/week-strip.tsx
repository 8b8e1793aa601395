import type { AgendaEvent, CalendarDay } from "@palmrack/models";
import { formatWeekday, formatWeekdayDate } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "../../primitives/button";
import { IconButton } from "../../primitives/icon-button";
import { BackIcon, ChevronIcon } from "../../primitives/icons";
import { Pressable } from "../../primitives/pressable";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";
import { agendaStatusAppearances } from "./agenda-status";
import type { DaySelection } from "./use-day-selection";

const MAX_DOT_COUNT = 3;
/** Seven cells share the width of a small phone. */
const MAX_FONT_SCALE = 1.3;

interface SelectionProps {
	selection: DaySelection;
}

function DayCell({
	dayStartAt,
	events,
	selection,
}: SelectionProps & CalendarDay<AgendaEvent>) {
	const { t } = useTranslation();
	const isSelected = dayStartAt === selection.dayStartAt;
	const isToday = dayStartAt === selection.todayStartAt;
	const unselectedTone = isToday ? "accent" : "text";
	return (
		<Pressable
			aria-label={t("calendar.dayLabel", {
				date: formatWeekdayDate(dayStartAt),
				count: events.length,
			})}
			aria-selected={isSelected}
			disabled={!selection.canSelectDay(dayStartAt)}
			onPress={() => selection.selectDay(dayStartAt)}
			style={styles.cell}
		>
			<Text
				variant="captionLabel"
				tone={isToday ? "accent" : "secondary"}
				numberOfLines={1}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
			>
				{formatWeekday(dayStartAt)}
			</Text>
			<View style={[styles.date, isSelected && styles.selectedDate]}>
				<Text
					variant="rowTitle"
					tone={isSelected ? "onAccent" : unselectedTone}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
				>
					{new Date(dayStartAt).getDate()}
				</Text>
			</View>
			<View style={styles.dots}>
				{events.slice(0, MAX_DOT_COUNT).map(({ id, status }) => (
					<View
						key={id}
						style={styles.dot(agendaStatusAppearances[status].tone)}
					/>
				))}
			</View>
		</Pressable>
	);
}

export function WeekStrip({
	days,
	selection,
}: SelectionProps & { days: CalendarDay<AgendaEvent>[] }) {
	return (
		<View style={styles.strip}>
			{selection.weekDayStarts.map((dayStartAt) => (
				<DayCell
					key={dayStartAt}
					dayStartAt={dayStartAt}
					events={
						days.find((day) => day.dayStartAt === dayStartAt)?.events ?? []
					}
					selection={selection}
				/>
			))}
		</View>
	);
}

export function WeekButtons({ selection }: SelectionProps) {
	const { t } = useTranslation();
	return (
		<>
			{selection.dayStartAt !== selection.todayStartAt && (
				<Button
					label={t("calendar.today")}
					variant="plain"
					onPress={() => selection.selectDay(selection.todayStartAt)}
				/>
			)}
			<IconButton
				icon={BackIcon}
				label={t("calendar.previousWeek")}
				isDisabled={!selection.canShiftWeeks(-1)}
				onPress={() => selection.shiftWeeks(-1)}
			/>
			<IconButton
				icon={ChevronIcon}
				label={t("calendar.nextWeek")}
				isDisabled={!selection.canShiftWeeks(1)}
				onPress={() => selection.shiftWeeks(1)}
			/>
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	strip: {
		flexDirection: "row",
		alignSelf: "center",
		width: "100%",
		maxWidth: theme.layout.contentMaxWidth,
		paddingHorizontal: theme.spacing(0.5),
		paddingBottom: theme.spacing(1),
	},
	cell: {
		flex: 1,
		alignItems: "center",
		gap: theme.spacing(0.5),
		paddingTop: theme.spacing(0.5),
	},
	date: {
		width: 36,
		height: 36,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: theme.radius.pill,
	},
	selectedDate: { backgroundColor: theme.colors.accentFill },
	dots: { flexDirection: "row", gap: 3, height: 5 },
	dot: (tone: Tone) => ({
		width: 5,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors[tone],
	}),
}));
