import {
	act,
	fireEvent,
	screen,
	waitFor,
	within,
} from "@testing-library/react-native";
import { Router } from "express";
import {
	fireGestureHandler,
	getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { createOmbiFake } from "../fake-server/ombi";
import {
	createJellyseerrFake,
	createOverseerrFake,
	createSeerrFake,
} from "../fake-server/seerr";
import {
	createSecondClient,
	getServerRequest,
	openRequests,
} from "../support/request-screens";
import { CELLULAR_NETWORK } from "../support/test-client";
import { startFake } from "../support/test-server";
import {
	answerConfirmation,
	pressButton,
	pullToRefresh,
	selectTab,
} from "../support/user-actions";

const TITLE = "Aurora Freight";

async function swipeRow(title, translationX) {
	await screen.findByText(title);
	await act(() =>
		fireGestureHandler(getByGestureTestId(`swipe-${title}`), [
			{ translationX: 0 },
			{ translationX: translationX / 2 },
			{ translationX },
		]),
	);
}

function waitUntilAbsent(text) {
	return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

function getWrites(fake) {
	return fake.requests.filter(({ method }) => method !== "GET");
}

describe.each([
	["Seerr", createSeerrFake],
	["Jellyseerr", createJellyseerrFake],
	["Overseerr", createOverseerrFake],
	["Ombi", createOmbiFake],
])("%s", (_name, createFake) => {
	it("acceptance 7: swiping right moves a request to Approved and approves it on the server", async () => {
		const fake = await startFake((login) =>
			createFake(login, { requestCount: 2 }),
		);
		await openRequests(fake);

		await swipeRow(TITLE, 200);
		await screen.findByText(`Approved ${TITLE}`);

		expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
		await selectTab("Approved");
		expect(await screen.findByText(TITLE)).toBeOnTheScreen();
		expect(await getServerRequest(fake, TITLE)).toMatchObject({
			status: "approved",
		});
	});

	it("declines a request after a left swipe is confirmed", async () => {
		const fake = await startFake((login) =>
			createFake(login, { requestCount: 2 }),
		);
		await openRequests(fake);

		await swipeRow(TITLE, -200);
		await answerConfirmation("Decline Request");
		await screen.findByText(`Declined ${TITLE}`);

		expect(await getServerRequest(fake, TITLE)).toMatchObject({
			status: "declined",
		});
	});

	it("refreshes without an error when the request was handled elsewhere", async () => {
		const fake = await startFake((login) =>
			createFake(login, { requestCount: 1 }),
		);
		await openRequests(fake, "all");
		await screen.findByText(TITLE);
		await createSecondClient(fake).declineRequest(
			(await getServerRequest(fake, TITLE)).id,
		);

		await pressButton(`Approve ${TITLE}`);

		expect(await screen.findByText("Declined")).toBeOnTheScreen();
		expect(screen.queryByText(/already handled/)).not.toBeOnTheScreen();
	});

	it("shows Check API key for a wrong key", async () => {
		const fake = await startFake(createFake);

		await openRequests({
			...fake,
			credentials: { authType: "apiKey", apiKey: "wrong" },
		});

		expect(await screen.findByText("Check API key")).toBeOnTheScreen();
	});
});

describe("row", () => {
	it("shows the title, year, seasons, requester and age", async () => {
		await openRequests(await startFake(createSeerrFake));

		expect(
			await screen.findByRole("button", {
				name: /^Deep Field \d{4} · Seasons 1–2 nightowl · 2 hours ago$/,
			}),
		).toBeOnTheScreen();
	});

	it("marks a 4K request", async () => {
		await openRequests(await startFake(createSeerrFake));

		expect(await screen.findAllByText("4K")).toHaveLength(1);
	});

	it("ignores a short swipe", async () => {
		await openRequests(await startFake(createSeerrFake));

		await swipeRow(TITLE, 60);

		expect(screen.getByText(TITLE)).toBeOnTheScreen();
	});

	it("sends nothing when Decline is cancelled", async () => {
		const seerr = await startFake(createSeerrFake);
		await openRequests(seerr);

		await pressButton(`Decline ${TITLE}`);
		await answerConfirmation("Cancel");

		expect(screen.getByText(TITLE)).toBeOnTheScreen();
		expect(getWrites(seerr)).toEqual([]);
	});

	it("returns with a toast when Ombi answers 200 with result false", async () => {
		const ombi = await startFake(createOmbiFake);
		ombi.intercept(
			Router().post("/api/v1/Request/movie/approve", (_request, response) =>
				response.json({
					result: false,
					errorMessage: "The database is locked",
				}),
			),
		);
		await openRequests(ombi);

		await pressButton(`Approve ${TITLE}`);

		expect(await screen.findByText(/The database is locked/)).toBeOnTheScreen();
		expect(await screen.findByText(TITLE)).toBeOnTheScreen();
	});

	it("leaves Pending when Ombi reports a failure for a saved approval", async () => {
		const ombi = await startFake(createOmbiFake);
		ombi.state.deliveryError = "Radarr is unreachable";
		await openRequests(ombi);

		await pressButton(`Approve ${TITLE}`);

		await screen.findByText(/Radarr is unreachable/);
		await waitUntilAbsent(TITLE);
	});

	it("can be approved while its title is still loading", async () => {
		const seerr = await startFake((login) =>
			createSeerrFake(login, { requestCount: 1 }),
		);
		seerr.intercept(Router().get("/api/v1/movie/:id", () => undefined));
		await openRequests(seerr);

		await pressButton("Approve Movie request");

		await waitFor(() =>
			expect(seerr.state.requests[0].status).toBe("approved"),
		);
	});

	it("disables its buttons while offline", async () => {
		const seerr = await startFake(createSeerrFake);
		await openRequests(seerr);
		await screen.findByText(TITLE);

		await seerr.stop();
		await pullToRefresh();

		await screen.findByText(/^Offline — updated/);
		expect(
			screen.getByRole("button", { name: `Approve ${TITLE}` }),
		).toBeDisabled();
	});
});

describe("list", () => {
	it("lowers the pending count after an approval", async () => {
		await openRequests(await startFake(createSeerrFake));
		const pendingTab = within(screen.getByRole("tab", { name: "Pending" }));
		await pendingTab.findByText("4");

		await pressButton(`Approve ${TITLE}`);

		expect(await pendingTab.findByText("3")).toBeOnTheScreen();
	});

	it("loads the next page at its end", async () => {
		const seerr = await startFake(createSeerrFake);
		await openRequests(seerr, "all");
		await screen.findByText(TITLE);

		await fireEvent(screen.getByTestId("resource-list"), "endReached");

		await waitFor(() =>
			expect(seerr.requests.map(({ url }) => url)).toContainEqual(
				expect.stringContaining("skip=20"),
			),
		);
	});

	it("offers a new request when nothing is pending", async () => {
		await openRequests(
			await startFake((login) => createSeerrFake(login, { requestCount: 0 })),
		);

		await screen.findByText("You're all caught up");

		expect(
			within(screen.getByTestId("resource-list")).getByRole("button", {
				name: "New Request",
			}),
		).toBeEnabled();
	});
});

it("gives a tab its badge count as the accessibility value", async () => {
	await openRequests(await startFake(createSeerrFake));

	expect(
		await screen.findByRole("tab", {
			name: "Pending",
			value: { text: "4" },
		}),
	).toBeVisible();
});

it("refetches a polled list that is still fresh when its connection recovers", async () => {
	const seerr = await startFake(createSeerrFake);
	const { dependencies } = await openRequests(seerr);
	await screen.findAllByRole("button", { name: /^Approve/ });
	seerr.intercept((request) => request.socket.destroy());
	await act(() => dependencies.networkMonitor.changeNetwork(CELLULAR_NETWORK));
	await screen.findByText(/^Offline — updated/);
	seerr.requests.length = 0;

	seerr.intercept();
	await act(() => dependencies.networkMonitor.changeNetwork(CELLULAR_NETWORK));

	await waitFor(() =>
		expect(seerr.requests.map(({ path }) => path)).toContain("/api/v1/request"),
	);
});
