const DAY_SECONDS = 86_400;

const UNIT_SECONDS: Record<string, number> = {
	second: 1,
	minute: 60,
	hour: 3_600,
	day: DAY_SECONDS,
	week: 7 * DAY_SECONDS,
	month: 30 * DAY_SECONDS,
	year: 365 * DAY_SECONDS,
};
const PHRASE_SECONDS: Record<string, number> = {
	now: 0,
	yesterday: DAY_SECONDS,
	"day before": 2 * DAY_SECONDS,
};

function parseAgeSeconds(text: string): number | undefined {
	const [, count = "1", unit = ""] =
		/^(?:(\d+)|an?|last) ([a-z]+?)s?(?: ago)?$/.exec(text) ?? [];
	const unitSeconds = UNIT_SECONDS[unit];
	return unitSeconds ? Number(count) * unitSeconds : PHRASE_SECONDS[text];
}

/**
 * Converts a history time such as "3 hours ago" or "last week" to epoch
 * milliseconds. The row's absolute time is unusable, because it has no time zone.
 */
export function parseRelativeTime(
	text: string,
	now: number,
): number | undefined {
	const ageSeconds = parseAgeSeconds(text);
	return ageSeconds === undefined ? undefined : now - ageSeconds * 1000;
}
