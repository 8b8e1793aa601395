import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getItemByTitle } from "../fake-server/servarr/library/state";
import { stubRoute } from "../support/library-manager";
import { renderLibrary } from "../support/render-library";
import {
	answerConfirmation,
	chooseRowAction,
	pressButton,
	pressMenuItem,
	pressRole,
	selectOption,
} from "../support/user-actions";

const FIRST_ITEM = "/library/items/1";
const FIRST_SEASON = "/library/items/1/1";

function getFirstEpisode(fake) {
	return fake.state.items[0].groups[0].entries[0];
}

function renderFirstSeason() {
	return renderLibrary("sonarr", FIRST_SEASON, (sonarr) => {
		getFirstEpisode(sonarr).title = "Pilot";
	});
}

describe("contents", () => {
	it("shows a movie's overview and file", async () => {
		const { fake } = await renderLibrary("radarr");
		const { overview, groups } = getItemByTitle(fake.state, "Amber Tide");

		await pressButton(/Amber Tide/);

		expect(await screen.findByText(overview)).toBeVisible();
		expect(
			screen.getByText(
				new RegExp(`^${groups[0].entries[0].file.quality} · .* GB$`),
			),
		).toBeVisible();
	});

	it("shows which episodes of a season are missing", async () => {
		await renderLibrary("sonarr");
		await pressButton(/Echo Valley/);

		await pressButton(/^Season 4.*4 of 7 episodes/);

		expect(await screen.findAllByText("Missing")).toHaveLength(3);
	});

	it("shows the quality of an album's tracks", async () => {
		await renderLibrary("lidarr", "/library/items/2");

		await pressButton(/^Resistance.*6 of 9 tracks/);

		expect(await screen.findAllByText("FLAC 24bit")).toHaveLength(6);
	});
});

describe("monitoring", () => {
	it("unmonitors from a tile's menu and marks the tile", async () => {
		const { fake } = await renderLibrary("radarr");
		await fireEvent(await screen.findByText("Cinder Road"), "longPress");

		await pressMenuItem("Unmonitor");

		expect(
			await screen.findByRole("button", { name: /Cinder Road.*Unmonitored/ }),
		).toBeVisible();
		await waitFor(() =>
			expect(getItemByTitle(fake.state, "Cinder Road").monitored).toBe(false),
		);
	});

	it("unmonitors a season together with its episodes", async () => {
		await renderFirstSeason();
		await screen.findByLabelText("Unmonitor Pilot");

		await pressButton("Unmonitor Anchor Point · Season 1");

		expect(await screen.findByLabelText("Monitor Pilot")).toBeVisible();
	});

	it("unmonitors an episode", async () => {
		const { fake } = await renderFirstSeason();

		await pressButton("Unmonitor Pilot");

		await waitFor(() => expect(getFirstEpisode(fake).monitored).toBe(false));
	});

	it("reverts the toggle when the server refuses", async () => {
		await renderLibrary("sonarr", FIRST_ITEM, (sonarr) =>
			stubRoute(sonarr, "/editor", { message: "Database is locked" }, 500),
		);

		await pressButton("Unmonitor Anchor Point");
		await screen.findByText(/Database is locked/);

		expect(
			await screen.findByLabelText("Unmonitor Anchor Point"),
		).toBeVisible();
	});
});

describe("searching", () => {
	it.each([
		[FIRST_ITEM, "SeriesSearch"],
		[FIRST_SEASON, "SeasonSearch"],
	])("Search on %s starts a %s", async (subpath, name) => {
		const { fake } = await renderLibrary("sonarr", subpath);

		await pressButton("Search");
		await screen.findByText(/^Searching for Anchor Point/);

		expect(fake.state.commands).toMatchObject([{ body: { name } }]);
	});

	it("searches for one episode", async () => {
		const { fake } = await renderFirstSeason();

		await chooseRowAction("Pilot", "Search");
		await screen.findByText("Searching for Anchor Point · S01E01");

		expect(fake.state.commands).toMatchObject([
			{ body: { episodeIds: [getFirstEpisode(fake).id] } },
		]);
	});

	it("lists the releases of one episode", async () => {
		await renderFirstSeason();

		await chooseRowAction("Pilot", "Manual Search");

		expect(
			await screen.findByText("Anchor.Point.S01E01.2160p.WEB-DL-LUMEN"),
		).toBeVisible();
	});

	it("asks for a season before a series' manual search", async () => {
		await renderLibrary("sonarr", FIRST_ITEM);

		await pressButton("Manual Search");
		await pressButton("Season 2");

		expect(
			await screen.findByText("Anchor.Point.S02.2160p.WEB-DL-LUMEN"),
		).toBeVisible();
	});
});

it("changes the quality profile", async () => {
	const { fake } = await renderLibrary("radarr", FIRST_ITEM);

	await pressButton(/^Quality profile/);
	await selectOption("Ultra-HD");

	await waitFor(() => expect(fake.state.items[0].qualityProfileId).toBe(2));
	expect(
		screen.getByRole("button", { name: /^Quality profile/ }),
	).toHaveTextContent(/Ultra-HD/);
});

describe("deleting", () => {
	it("keeps the files by default, and returns to a list without the title", async () => {
		const { fake } = await renderLibrary("radarr");
		await pressButton(/Amber Tide/);

		await pressButton("Delete Movie");
		await answerConfirmation("Delete Movie");

		expect(await screen.findByText("31 movies")).toBeVisible();
		expect(fake.state.items).toHaveLength(31);
		expect(fake.state.titlesWithDeletedFiles).toEqual([]);
	});

	it("deletes the files on request", async () => {
		const { fake } = await renderLibrary("lidarr", FIRST_ITEM);

		await pressButton("Delete Artist");
		await pressRole("checkbox", "Also delete its files from disk");
		await answerConfirmation("Delete Artist");
		await screen.findByText("Deleted Analog Orchard");

		expect(fake.state.titlesWithDeletedFiles).toEqual(["Analog Orchard"]);
	});
});

it("shows the stored detail with disabled actions while offline", async () => {
	const { fake, app } = await renderLibrary("sonarr", FIRST_ITEM);
	await screen.findByText("Seasons");
	await fake.stop();

	await app.restart();

	expect(await screen.findByText(/^Offline — updated/)).toBeVisible();
	expect(screen.getByRole("button", { name: "Search" })).toBeDisabled();
	expect(screen.getByRole("button", { name: "Manual Search" })).toBeDisabled();
});
