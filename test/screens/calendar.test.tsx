import { useToday } from "@palmrack/mobile/src/hooks/use-today";
import {
	act,
	renderHook,
	screen,
	waitFor,
} from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { createRadarrFake } from "../fake-server/radarr";
import { createSonarrFake } from "../fake-server/sonarr";
import { stubRoute } from "../support/library-manager";
import { createTenLibraries } from "../support/library-services";
import { renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import { pressButton } from "../support/user-actions";

/** Starts a Sonarr whose calendar has one episode without a file, `dayOffset` days from now. */
async function startSonarr(dayOffset: number) {
	const sonarr = await startFake(createSonarrFake);
	stubRoute(sonarr, "/calendar", [
		{
			id: 1,
			seasonNumber: 1,
			episodeNumber: 1,
			airDateUtc: addDays(Date.now(), dayOffset),
			series: { id: 999, title: "Anchor Point" },
		},
	]);
	return sonarr;
}

it("merges the managers' releases in date order", async () => {
	const radarr = await startFake(createRadarrFake);
	stubRoute(radarr, "/calendar", [
		{ id: 1, title: "Amber Tide", digitalRelease: addDays(Date.now(), 2) },
	]);

	await renderApp({
		services: [await startSonarr(5), radarr],
		path: "/calendar",
	});

	await waitFor(() =>
		expect(
			screen
				.getAllByText(/^(Amber Tide|Anchor Point)$/)
				.map(({ props }) => props.children),
		).toEqual(["Amber Tide", "Anchor Point"]),
	);
});

it("marks last week's episode as missing", async () => {
	await renderApp({ services: [await startSonarr(-7)], path: "/calendar" });
	await screen.findByText("Nothing coming up");

	await pressButton("Previous week");

	expect(await screen.findByText("Missing")).toBeVisible();
});

it("counts a day's releases in the week strip", async () => {
	await renderApp({ services: [await startSonarr(0)], path: "/calendar" });

	expect(
		await screen.findByRole("button", { name: /, 1 release$/ }),
	).toBeSelected();
});

it("shows nine managers while the tenth hangs, and names that one", async () => {
	await renderApp({
		services: await createTenLibraries(await startSonarr(1)),
		path: "/calendar",
	});

	await waitFor(() =>
		expect(screen.getAllByText(/^Library \d$/)).toHaveLength(9),
	);
	expect(await screen.findByText("No answer from Attic")).toBeVisible();
});

it("offers Add Service without a manager", async () => {
	await renderApp({ path: "/calendar" });

	expect(
		await screen.findByRole("button", { name: "Add Service" }),
	).toBeEnabled();
});

describe("useToday", () => {
	afterEach(() => jest.useRealTimers());

	it("returns the next day after midnight", async () => {
		jest.useFakeTimers({ now: new Date(2026, 5, 7, 23, 59, 45) });
		const { result } = await renderHook(useToday);

		await act(() => jest.advanceTimersByTime(30_000));

		expect(result.current).toBe(new Date(2026, 5, 8).getTime());
	});
});
