import { dashboardAtom } from "@palmrack/state";
import {
	act,
	fireEvent,
	screen,
	waitFor,
	within,
} from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { fakeFactories } from "../fake-server/registry";
import { renderApp } from "../support/render-app";
import { PHONE_WIDTH, renderHome, resizeWindow } from "../support/render-home";
import { startFake } from "../support/test-server";
import {
	answerConfirmation,
	chooseRowAction,
	enterText,
	pressButton,
} from "../support/user-actions";

const TABLET_WIDTH = 1180;
const CARD_HEIGHT = 200;

function getCardTypes(column = "single") {
	return within(screen.getByTestId(`column-${column}`))
		.queryAllByTestId(/^card-(?!content)/)
		.map(({ props }) => props.testID.replace("card-", ""));
}

/** Reports the layout of the visible page, which the test renderer does not compute. */
async function layOutCards() {
	const cells = await screen.findAllByTestId(/^card-(?!content|page)/);
	for (const [index, cell] of cells.entries()) {
		await fireEvent(cell, "layout", {
			nativeEvent: {
				layout: {
					x: 0,
					y: index * CARD_HEIGHT,
					width: PHONE_WIDTH,
					height: CARD_HEIGHT,
				},
			},
		});
	}
}

beforeEach(() => resizeWindow(PHONE_WIDTH));

it("acceptance 6: a card dragged to page 2 keeps its position after a restart", async () => {
	const app = await renderHome([
		[["downloads", "sabnzbd"]],
		[["serviceStatus"], ["quickAdd", "radarr"]],
	]);
	await layOutCards();
	const drag = createGestureController("card-drag");

	await act(() => drag.begin({ x: 200, y: 150 }));
	await act(() => drag.activate({ x: 200, y: 150 }));
	await screen.findByRole("button", { name: "Done" });
	await act(() => drag.update({ x: PHONE_WIDTH - 5, y: 150 }));
	await screen.findByRole("button", { name: "Page 2 of 2" });
	await layOutCards();
	await act(() => drag.update({ x: 200, y: CARD_HEIGHT + 10 }));
	await act(() => drag.end());
	await waitFor(() => expect(getCardTypes()).toHaveLength(3));
	await app.restart();
	await pressButton("Page 1 of 2");

	await waitFor(() =>
		expect(getCardTypes()).toEqual(["serviceStatus", "downloads", "quickAdd"]),
	);
});

describe("editing", () => {
	it("adds a new connection's card when it is saved", async () => {
		const sabnzbd = await startFake(fakeFactories.sabnzbd);
		await renderApp({ path: "/connections/new/sabnzbd" });
		await enterText("Primary URL", sabnzbd.url);
		await enterText("API key", sabnzbd.credentials.apiKey);

		await pressButton("Save");

		await waitFor(() =>
			expect(getCardTypes()).toEqual(["serviceStatus", "downloads"]),
		);
	});

	it("offers only the widgets that the services can feed", async () => {
		await renderHome([[["downloads", "sabnzbd"]]]);

		await pressButton("Edit Home");
		await pressButton("Widget");

		expect(
			screen.getByRole("button", { name: /^Downloads/ }),
		).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: /^Requests/ })).toBeNull();
	});

	it("adds a widget to a new page", async () => {
		const { runtime } = await renderHome([[["downloads", "sabnzbd"]]]);
		await pressButton("Edit Home");

		await pressButton("Add Page");
		await fireEvent.press(screen.getAllByRole("button", { name: "Widget" })[0]);
		await pressButton(/^Service Status/);

		expect(runtime.store.get(dashboardAtom)[1].cards).toMatchObject([
			{ type: "serviceStatus" },
		]);
	});

	it("removes a page with cards after confirmation", async () => {
		await renderHome([[["downloads", "sabnzbd"]], [["serviceStatus"]]]);
		await pressButton("Edit Home");

		await pressButton("Remove Page");
		await answerConfirmation("Remove Page");

		await waitFor(() => expect(getCardTypes()).toEqual(["serviceStatus"]));
	});

	it("keeps the phone order when the tablet order changes", async () => {
		await renderHome([[["downloads", "sabnzbd"], ["serviceStatus"]]]);
		await resizeWindow(TABLET_WIDTH);
		await pressButton("Edit Home");

		await chooseRowAction("Downloads", "Move to Right Column");
		const tabletOrder = getCardTypes("right");
		await resizeWindow(PHONE_WIDTH);

		expect([tabletOrder, getCardTypes()]).toEqual([
			["serviceStatus", "downloads"],
			["downloads", "serviceStatus"],
		]);
	});
});
