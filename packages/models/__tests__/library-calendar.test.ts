import { afterEach, expect, it, vi } from "vitest";
import { getReleaseDayStart, groupByReleaseDay } from "../src";

const episode = {
	releaseAt: Date.parse("2026-06-08T01:00:00Z"),
	isAllDay: false,
};
const album = { releaseAt: Date.parse("2011-01-01T00:00:00Z"), isAllDay: true };

afterEach(() => {
	vi.unstubAllEnvs();
});

it.each([
	["Europe/Berlin", "Mon Jun 08 2026"],
	["America/New_York", "Sun Jun 07 2026"],
])("dates an episode by its air time in %s", (timeZone, expectedDate) => {
	vi.stubEnv("TZ", timeZone);

	expect(new Date(getReleaseDayStart(episode)).toDateString()).toBe(
		expectedDate,
	);
});

it.each(["Pacific/Honolulu", "UTC", "Pacific/Auckland"])(
	"keeps an all-day date in %s",
	(timeZone) => {
		vi.stubEnv("TZ", timeZone);

		expect(new Date(getReleaseDayStart(album)).toDateString()).toBe(
			"Sat Jan 01 2011",
		);
	},
);

it("groups by local day in chronological order", () => {
	vi.stubEnv("TZ", "America/New_York");
	const sameDayMovie = {
		releaseAt: Date.parse("2026-06-07T00:00:00Z"),
		isAllDay: true,
	};
	const nextDayMovie = {
		releaseAt: Date.parse("2026-06-08T00:00:00Z"),
		isAllDay: true,
	};

	const days = groupByReleaseDay([nextDayMovie, episode, sameDayMovie]);

	expect(days.map((day) => day.events)).toEqual([
		[sameDayMovie, episode],
		[nextDayMovie],
	]);
});
