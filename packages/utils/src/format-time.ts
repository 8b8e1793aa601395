import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { isToday } from "date-fns/isToday";
import { once } from "es-toolkit";

// Hermes constructs a DateTimeFormat slowly, so each is created once, on first use.
function createFormatter(options: Intl.DateTimeFormatOptions) {
	const getFormat = once(() => new Intl.DateTimeFormat(undefined, options));
	return (time: number | Date) => getFormat().format(time);
}

export const formatClockTime = createFormatter({
	hour: "2-digit",
	minute: "2-digit",
});
export const formatMonthDay = createFormatter({
	month: "short",
	day: "numeric",
});
export const formatMonthYear = createFormatter({
	month: "short",
	year: "numeric",
});
export const formatWeekday = createFormatter({ weekday: "short" });
export const formatWeekdayDate = createFormatter({
	weekday: "long",
	month: "long",
	day: "numeric",
});
export const formatDate = createFormatter({
	year: "numeric",
	month: "short",
	day: "numeric",
});

/** Returns the clock time, with the date in front unless it is today. */
export function formatTimestamp(epochMs: number): string {
	const clockTime = formatClockTime(epochMs);
	return isToday(epochMs)
		? clockTime
		: `${formatMonthDay(epochMs)}, ${clockTime}`;
}

export function formatRelativeTime(epochMs: number): string {
	return formatDistanceToNowStrict(epochMs, { addSuffix: true });
}

/** Returns the two largest units, such as "1h 5m". */
export function formatDuration(totalSeconds: number): string {
	const seconds = Math.max(0, Math.round(totalSeconds));
	const minutes = Math.floor(seconds / 60);
	const hours = Math.floor(minutes / 60);
	const days = Math.floor(hours / 24);
	if (days > 0) {
		return `${days}d ${hours % 24}h`;
	}
	if (hours > 0) {
		return `${hours}h ${minutes % 60}m`;
	}
	return minutes > 0 ? `${minutes}m ${seconds % 60}s` : `${seconds}s`;
}
