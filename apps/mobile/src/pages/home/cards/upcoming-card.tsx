import {
	type CalendarEvent,
	getReleaseDayStart,
	groupByReleaseDay,
} from "@palmrack/models";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useTranslation } from "react-i18next";
import { useOpenItemAction } from "../../../actions/library/navigation";
import { LibraryArtwork } from "../../../components/library/library-artwork";
import { useToday } from "../../../hooks/use-today";
import { CalendarIcon } from "../../../primitives/icons";
import { getUpcomingResource } from "../../../queries/library/activity";
import { useResource } from "../../../queries/use-resource";
import { CardMessage, type CardProps, CardResource } from "./card-parts";
import { PosterGrid, PosterTile } from "./poster-grid";

function EventTile({
	connection,
	size,
	event,
}: CardProps & { event: CalendarEvent }) {
	const { t } = useTranslation();
	const { subject } = event;
	const openAction = useOpenItemAction(connection.id, subject.target.itemId);
	const dayCount = differenceInCalendarDays(
		getReleaseDayStart(event),
		useToday(),
	);
	return (
		<PosterTile
			size={size}
			artwork={
				<LibraryArtwork connectionId={connection.id} artwork={subject.poster} />
			}
			title={subject.title}
			subtitle={t("library.upcoming.relativeDay", { count: dayCount })}
			onPress={openAction?.run}
		/>
	);
}

export function UpcomingCard(props: CardProps) {
	const { t } = useTranslation();
	const todayStartAt = useToday();
	const state = useResource(getUpcomingResource(props.connection.id));
	return (
		<CardResource state={state}>
			{({ items }) => {
				const events = groupByReleaseDay(items)
					.filter(({ dayStartAt }) => dayStartAt >= todayStartAt)
					.flatMap((day) => day.events);
				return events.length === 0 ? (
					<CardMessage
						icon={CalendarIcon}
						message={t("home.cards.upcoming.empty")}
					/>
				) : (
					<PosterGrid
						items={events}
						size={props.size}
						renderTile={(event) => <EventTile {...props} event={event} />}
					/>
				);
			}}
		</CardResource>
	);
}
