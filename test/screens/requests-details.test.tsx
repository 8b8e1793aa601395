import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createOmbiFake } from "../fake-server/ombi";
import { createSeerrFake } from "../fake-server/seerr";
import { renderApp } from "../support/render-app";
import { getServerRequest, openRequests } from "../support/request-screens";
import { startFake } from "../support/test-server";
import {
	chooseRowAction,
	enterText,
	pressButton,
	pressRole,
} from "../support/user-actions";

const MOCK_ROW_HEIGHT = 100;
const LIST_OR_TITLE_PATH_PATTERN =
	/^\/api\/v1\/(?!auth\/me|status|settings\/public)/;

async function openRequestForm(fake, title) {
	await renderApp({
		services: [fake],
		path: `/services/${fake.kind}/requests/new`,
	});
	await enterText("Search movies and series", title);
	await pressButton(new RegExp(`^${title}`));
}

describe("Seerr titles", () => {
	async function showTwentyRequests() {
		const seerr = await startFake((login) =>
			createSeerrFake(login, { requestCount: 20 }),
		);
		for (const request of seerr.state.requests) {
			request.status = "pending";
		}
		const app = await openRequests(seerr);
		await scrollToEveryTitle(seerr);
		return { seerr, app };
	}

	async function scrollToEveryTitle(seerr) {
		const list = await screen.findByTestId("resource-list");
		for (const [index, { media }] of seerr.state.requests.entries()) {
			await fireEvent.scroll(list, {
				nativeEvent: { contentOffset: { x: 0, y: index * MOCK_ROW_HEIGHT } },
			});
			await screen.findByText(media.title);
		}
	}

	/** Excludes host selection and posters. */
	function countApiCalls(seerr) {
		return seerr.requests.filter(({ path }) =>
			LIST_OR_TITLE_PATH_PATTERN.test(path),
		).length;
	}

	it("take 21 calls for 20 requests the first time", async () => {
		const { seerr } = await showTwentyRequests();

		expect(countApiCalls(seerr)).toBe(21);
	});

	it("take 1 call after a restart on the next day", async () => {
		const { seerr, app } = await showTwentyRequests();
		seerr.requests.length = 0;
		const getRealTime = Date.now;
		jest
			.spyOn(Date, "now")
			.mockImplementation(() => getRealTime() + 86_400_000);

		const { runtime } = await app.restart();
		await scrollToEveryTitle(seerr);
		await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

		expect(countApiCalls(seerr)).toBe(1);
	});

	it("are stored without any email address", async () => {
		const { runtime, dependencies } = await openRequests(
			await startFake(createSeerrFake),
		);
		await screen.findByText("Aurora Freight");

		runtime.snapshots.flush();

		const { snapshotStorage } = dependencies;
		const storedText = snapshotStorage
			.getAllKeys()
			.map((key) => snapshotStorage.getString(key))
			.join();
		expect(storedText).toContain("Aurora Freight");
		expect(storedText).not.toContain("@");
	});

	afterEach(() => jest.restoreAllMocks());
});

describe("detail", () => {
	it("shows the requester, seasons and availability", async () => {
		await openRequests(await startFake(createSeerrFake));

		await pressButton(/^Deep Field/);

		expect(await screen.findByText("nightowl")).toBeOnTheScreen();
		expect(screen.getByText("Season 2")).toBeOnTheScreen();
		expect(screen.getByText("Not in the library yet")).toBeOnTheScreen();
	});

	it("opens from the list's copy while offline", async () => {
		const seerr = await startFake(createSeerrFake);
		await openRequests(seerr);
		await screen.findByText("Deep Field");
		await seerr.stop();

		await chooseRowAction("Deep Field", "Show Details");

		expect(await screen.findByText(/^Offline — updated/)).toBeOnTheScreen();
		expect(screen.getByText("nightowl")).toBeOnTheScreen();
	});

	it("retries a failed request", async () => {
		const seerr = await startFake(createSeerrFake);
		const failedRequest = seerr.state.requests.find(
			({ status }) => status === "failed",
		);
		await renderApp({
			services: [seerr],
			path: `/services/seerr/requests/${failedRequest.id}`,
		});

		await pressButton("Retry Winter Circuit");

		await screen.findByText("Sent Winter Circuit again");
		expect(failedRequest.status).toBe("approved");
	});

	it("says when the request no longer exists", async () => {
		await renderApp({
			services: [await startFake(createSeerrFake)],
			path: "/services/seerr/requests/999",
		});

		expect(
			await screen.findByText("It no longer exists on the server."),
		).toBeOnTheScreen();
	});
});

describe.each([
	["Seerr", createSeerrFake],
	["Ombi", createOmbiFake],
])("new request on %s", (_name, createFake) => {
	it("requests a movie in 4K", async () => {
		const fake = await startFake(createFake);
		await openRequestForm(fake, "Solar Wind");

		await pressRole("switch", "Request in 4K");
		await pressButton("Request");

		await screen.findByText("Requested Solar Wind");
		expect(await getServerRequest(fake, "Solar Wind")).toMatchObject({
			is4k: true,
		});
	});

	it("omits an unchecked season", async () => {
		const fake = await startFake(createFake);
		await openRequestForm(fake, "Harbor Watch");

		await pressRole("checkbox", "Season 1");
		await pressButton("Request");

		await screen.findByText("Requested Harbor Watch");
		const { seasons } = await getServerRequest(fake, "Harbor Watch");
		expect(seasons[0].seasonNumber).toBe(2);
	});

	it("reports a duplicate", async () => {
		await openRequestForm(await startFake(createFake), "Aurora Freight");

		await pressButton("Request");

		expect(
			await screen.findByText(/It has already been added/),
		).toBeOnTheScreen();
	});
});

it("requires a season in a new series request", async () => {
	await openRequestForm(await startFake(createSeerrFake), "Harbor Watch");
	for (const checkbox of await screen.findAllByRole("checkbox")) {
		await fireEvent.press(checkbox);
	}

	await pressButton("Request");

	expect(
		await screen.findByText("Choose at least one season."),
	).toBeOnTheScreen();
});

describe("a 4K request for a series whose first season is requested in HD", () => {
	async function openSeriesForm() {
		const seerr = await startFake(createSeerrFake);
		seerr.state.publicSettings.series4kEnabled = true;
		await openRequestForm(seerr, "Border Static");
		await screen.findByText(/Already requested/);
	}

	it("does not mark that season as requested", async () => {
		await openSeriesForm();

		await pressRole("switch", "Request in 4K");

		expect(screen.queryByText(/Already requested/)).toBeNull();
	});

	it("selects that season", async () => {
		await openSeriesForm();

		await pressRole("switch", "Request in 4K");

		expect(screen.getByRole("checkbox", { name: "Season 1" })).toBeChecked();
	});

	it("keeps the user's own selection", async () => {
		await openSeriesForm();
		await pressRole("checkbox", "Season 1");
		await pressRole("checkbox", "Season 2");

		await pressRole("switch", "Request in 4K");

		expect(
			screen.getByRole("checkbox", { name: "Season 2" }),
		).not.toBeChecked();
	});
});
