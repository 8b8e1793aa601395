import type {
	FileCounts,
	LibraryGroup,
	LibraryMediaType,
	LibraryProfile,
	LibrarySubject,
} from "@palmrack/models";
import { formatEpisodeNumber, joinFacts } from "@palmrack/utils";
import { t } from "i18next";

export function getGroupTitle({
	title,
	seasonNumber,
}: Pick<LibraryGroup, "title" | "seasonNumber">): string {
	return (
		title ??
		t(seasonNumber === 0 ? "library.specials" : "library.season", {
			seasonNumber,
		})
	);
}

function getNumbering({
	seasonNumber,
	episodeNumber,
}: LibrarySubject): string | undefined {
	if (seasonNumber === undefined) {
		return undefined;
	}
	return episodeNumber === undefined
		? getGroupTitle({ seasonNumber })
		: formatEpisodeNumber(seasonNumber, episodeNumber);
}

/** Returns the line below a subject's title: its episode, season, album or year. */
export function describeSubject(subject: LibrarySubject): string {
	return joinFacts(getNumbering(subject), subject.subtitle, subject.year);
}

/** Names a subject on one line, such as "Echo Valley · S01E02". */
export function getSubjectName(subject: LibrarySubject): string {
	return joinFacts(subject.title, getNumbering(subject) ?? subject.subtitle);
}

/** Returns text such as "7 of 10 episodes", or undefined for a movie and before any release. */
export function describeFileCounts(
	mediaType: LibraryMediaType,
	{ fileCount, expectedCount }: FileCounts,
): string | undefined {
	return mediaType === "movie" || expectedCount === 0
		? undefined
		: t(`library.${mediaType}.fileCount`, { fileCount, count: expectedCount });
}

export function toProfileOptions(profiles: LibraryProfile[]) {
	return profiles.map(({ id, name }) => ({ value: id, label: name }));
}
