import { formatMonthYear } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { NoLibraries } from "../../components/library/no-libraries";
import { MainScreen } from "../../components/navigation/main-screen";
import { useConnectionsWith } from "../../hooks/use-connections";
import { CalendarIcon } from "../../primitives/icons";
import { useAgenda } from "../../queries/library/agenda";
import { AgendaList } from "./agenda-list";
import { useDaySelection } from "./use-day-selection";
import { WeekButtons, WeekStrip } from "./week-strip";

export function CalendarPage() {
	const { t } = useTranslation();
	const hasLibraries = useConnectionsWith("library").length > 0;
	const { days, states } = useAgenda();
	const selection = useDaySelection();
	if (!hasLibraries) {
		return (
			<MainScreen tabId="calendar">
				<NoLibraries
					icon={CalendarIcon}
					message={t("calendar.noLibrariesMessage")}
				/>
			</MainScreen>
		);
	}
	return (
		<MainScreen
			tabId="calendar"
			subtitle={formatMonthYear(selection.dayStartAt)}
			headerActions={<WeekButtons selection={selection} />}
			headerAccessory={<WeekStrip days={days} selection={selection} />}
		>
			<AgendaList
				days={days}
				states={states}
				firstDayStartAt={selection.dayStartAt}
			/>
		</MainScreen>
	);
}
