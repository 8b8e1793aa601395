import type { MediaRequest, RequestTitle } from "@palmrack/models";
import { formatPercent, joinFacts } from "@palmrack/utils";
import { t } from "i18next";
import type { Tone } from "../../theme/colors";

export const STATUS_TONES = {
	pending: "warning",
	approved: "accent",
	declined: "secondary",
	failed: "error",
	completed: "success",
} as const;

export const AVAILABILITY_TONES = {
	unavailable: "secondary",
	requested: "warning",
	processing: "accent",
	partial: "success",
	available: "success",
	blocklisted: "error",
	deleted: "secondary",
} as const;

/** Falls back to the media type, so a request stays usable without its title. */
export function getRequestName(
	{ mediaType }: MediaRequest,
	title: RequestTitle | undefined,
): string {
	return title?.name || t(`requests.untitled.${mediaType}`);
}

export function describeSeason(seasonNumber: number): string {
	return seasonNumber === 0
		? t("requests.specials")
		: t("requests.season", { seasonNumber });
}

/** Returns "Season 2", "Seasons 1, 3" or "Seasons 1–4". `seasonNumbers` is ascending and not empty. */
function describeSeasons(seasonNumbers: number[]): string {
	const firstNumber = Math.min(...seasonNumbers);
	const lastNumber = Math.max(...seasonNumbers);
	if (seasonNumbers.length === 1) {
		return describeSeason(firstNumber);
	}
	const isContiguous = lastNumber - firstNumber === seasonNumbers.length - 1;
	return t("requests.seasonList", {
		numbers: isContiguous
			? `${firstNumber}–${lastNumber}`
			: seasonNumbers.join(", "),
	});
}

export function describeRequestedMedia(
	{ mediaType, seasons }: MediaRequest,
	title: RequestTitle | undefined,
): string {
	const scope =
		seasons.length > 0
			? describeSeasons(seasons.map(({ seasonNumber }) => seasonNumber))
			: t(`requests.mediaTypes.${mediaType}`);
	return joinFacts(title?.year, scope, title?.artistName);
}

/** An approved request is described by how far its media has come. */
export function describeRequestState({
	status,
	availability,
	progress,
}: MediaRequest): { label: string; tone: Tone } {
	if (status === "approved" && progress !== undefined) {
		return {
			label:
				progress < 1
					? t("requests.downloading", { percent: formatPercent(progress) })
					: t("requests.downloaded"),
			tone: "accent",
		};
	}
	const isApproved = status === "approved" || status === "completed";
	const hasOutcome = [
		"partial",
		"available",
		"blocklisted",
		"deleted",
	].includes(availability);
	return isApproved && hasOutcome
		? {
				label: t(`requests.availabilities.${availability}`),
				tone: AVAILABILITY_TONES[availability],
			}
		: { label: t(`requests.statuses.${status}`), tone: STATUS_TONES[status] };
}
