// The aggregations that the statistics services compute from their history.
import { isSameDay } from "date-fns/isSameDay";
import { subDays } from "date-fns/subDays";
import { countBy, orderBy, rangeRight, sumBy, uniqBy } from "es-toolkit";
import type { MediaItemType } from "./media-items";
import type { MediaPlay } from "./media-server";
import { viewerNames } from "./titles";

/** Returns the last `dayCount` days, oldest first. */
export function groupPlaysByDay(plays: MediaPlay[], dayCount: number) {
	return rangeRight(dayCount).map((dayOffset) => {
		const date = subDays(new Date(), dayOffset);
		return {
			date,
			plays: plays.filter((play) => isSameDay(play.playedAt, date)),
		};
	});
}

export function sumPlaySeconds(plays: MediaPlay[]): number {
	return sumBy(plays, (play) => play.playSeconds);
}

function rankPlays(
	plays: MediaPlay[],
	dayCount: number,
	getSubject: (play: MediaPlay) => { id: number; name: string },
) {
	const startAt = subDays(new Date(), dayCount).getTime();
	const subjects = plays
		.filter((play) => play.playedAt >= startAt)
		.map(getSubject);
	const playCounts = countBy(subjects, ({ id }) => id);
	const rankings = uniqBy(subjects, ({ id }) => id).map((subject) => ({
		...subject,
		playCount: playCounts[subject.id] ?? 0,
	}));
	return orderBy(rankings, ["playCount"], ["desc"]);
}

export function rankTitles(
	plays: MediaPlay[],
	dayCount: number,
	type?: MediaItemType,
) {
	return rankPlays(
		plays.filter(({ item }) => !type || item.type === type),
		dayCount,
		({ item }) => ({ id: item.group.id, name: item.group.title }),
	);
}

export function rankUsers(plays: MediaPlay[], dayCount: number) {
	return rankPlays(plays, dayCount, ({ userName }) => ({
		id: viewerNames.indexOf(userName) + 1,
		name: userName,
	}));
}
