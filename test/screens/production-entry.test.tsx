import "../support/native-module-mocks";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

const mockRecordEvaluation = jest.fn((_moduleName: string) => ({}));

jest.mock("ssh2", () => mockRecordEvaluation("ssh2"));
jest.mock("react-native-quick-crypto", () =>
	mockRecordEvaluation("react-native-quick-crypto"),
);
jest.mock("@xterm/headless", () => mockRecordEvaluation("@xterm/headless"));
// The same route files, listed without Metro.
jest.mock("@palmrack/mobile/src/routes", () => ({
	routes: require("expo-router/testing-library").getMockContext(
		"apps/mobile/src/app",
	),
}));

// The entry starts timers that last as long as the app.
jest.useFakeTimers();
const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
require("@palmrack/mobile");

async function renderRegisteredRoot() {
	const [, getRoot] = registerComponent.mock.lastCall;
	const Root = getRoot();
	await render(<Root />);
	await screen.findByRole("tab", { name: "Home", selected: true });
}

describe("the production entry", () => {
	it("shows the empty Home on the first launch", async () => {
		await renderRegisteredRoot();

		expect(screen.getByText("No services yet")).toBeVisible();
	});

	it("evaluates no SSH, cryptography or terminal library at start-up", async () => {
		await renderRegisteredRoot();

		expect(mockRecordEvaluation).not.toHaveBeenCalled();
	});
});
