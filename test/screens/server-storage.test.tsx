import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createUnraidFake } from "../fake-server/unraid";
import type { UnraidState } from "../fake-server/unraid/state";
import type { FakeDisk } from "../fake-server/unraid/storage-state";
import { renderService } from "../support/render-service";
import { getByName } from "../support/server-clients";
import {
	answerConfirmation,
	enterText,
	pressButton,
} from "../support/user-actions";

function renderWithDisk(tab: string, changes: Partial<FakeDisk>) {
	return renderService(createUnraidFake, tab, (state) => {
		Object.assign(getByName(state.disks, "disk2"), changes);
	});
}

function renderWithParity(
	changes: Partial<UnraidState["parity"]>,
	apiVersion = "4.37.19",
) {
	return renderService(createUnraidFake, "overview", (state) => {
		Object.assign(state.parity, changes);
		state.apiVersion = apiVersion;
	});
}

describe("Overview", () => {
	it("shows the array's state and capacity", async () => {
		await renderService(createUnraidFake, "overview");

		expect(await screen.findByText("Array started")).toBeOnTheScreen();
		expect(screen.getByText("42.6 TB of 68 TB used")).toBeOnTheScreen();
	});

	it("describes the latest CPU and memory sample to screen readers", async () => {
		await renderService(createUnraidFake, "overview");

		expect(
			await screen.findByLabelText("CPU and memory usage"),
		).toHaveAccessibilityValue({ text: /CPU 24%, Memory 38%$/ });
	});

	it("repeats a sample's value in a tooltip when the chart is touched", async () => {
		await renderService(createUnraidFake, "overview");

		await fireEvent(
			await screen.findByLabelText("CPU and memory usage"),
			"responderGrant",
			{ nativeEvent: { locationX: 0, locationY: 0 } },
		);

		expect(screen.getAllByText("24%")).toHaveLength(2);
	});

	it("announces a missing disk", async () => {
		await renderWithDisk("overview", { device: "", status: "DISK_NP_MISSING" });

		expect(await screen.findByText("1 disk is missing")).toBeOnTheScreen();
	});

	it("dismisses a warning on the server", async () => {
		const { server } = await renderService(createUnraidFake, "overview");

		await pressButton("Dismiss Disk 3 is hot (46 C)");

		await waitFor(() => expect(server.state.notifications).toHaveLength(2));
		expect(screen.queryByText("Disk 3 is hot (46 C)")).toBeNull();
	});
});

describe("Parity", () => {
	it("shows the errors of the last check", async () => {
		await renderWithParity({ errorCount: 1200 });

		expect(
			await screen.findByText("6 days ago · Took 1d 7h · 1,200 errors"),
		).toBeOnTheScreen();
	});

	it("starts a check after a confirmation", async () => {
		const { server } = await renderWithParity({ status: "COMPLETED" });

		await pressButton("Start Check");
		await answerConfirmation("Start Check");

		await waitFor(() => expect(server.state.parity.status).toBe("RUNNING"));
		expect(screen.getByText("Check running")).toBeOnTheScreen();
	});

	it("pauses a check", async () => {
		const { server } = await renderWithParity({ status: "RUNNING" });

		await pressButton("Pause");

		await waitFor(() => expect(server.state.parity.status).toBe("PAUSED"));
	});

	it("cancels a check after a confirmation", async () => {
		const { server } = await renderWithParity({ status: "RUNNING" });

		await pressButton("Cancel Check");
		await answerConfirmation("Stop Checking");

		await waitFor(() => expect(server.state.parity.status).toBe("CANCELLED"));
	});

	it("omits Pause where resuming would restart the check", async () => {
		await renderWithParity({ status: "RUNNING" }, "4.34.0");

		await screen.findByText("Check running");

		expect(screen.queryByRole("button", { name: "Pause" })).toBeNull();
	});

	it("does not offer to cancel a rebuild", async () => {
		await renderWithParity({ status: "RUNNING", action: "recon D2" });

		await screen.findByText("Rebuild running");

		expect(screen.queryByRole("button", { name: "Cancel Check" })).toBeNull();
	});

	it("lists earlier checks with their errors", async () => {
		await renderService(createUnraidFake, "overview");

		await pressButton("History");

		expect(await screen.findByText("3 errors")).toBeOnTheScreen();
	});
});

describe("Disks", () => {
	it("marks the drives in standby", async () => {
		await renderService(createUnraidFake, "disks");

		expect(await screen.findAllByText("Standby")).toHaveLength(2);
	});

	it("marks a hot drive", async () => {
		await renderWithDisk("disks", { temp: 57 });

		expect(await screen.findByText("Hot · 57 °C")).toBeOnTheScreen();
	});

	it("shows a disabled disk in a banner and in its row", async () => {
		await renderWithDisk("disks", { status: "DISK_DSBL", numErrors: 128 });

		expect(await screen.findByText("1 disk is disabled")).toBeOnTheScreen();
		expect(await screen.findByText("Disabled · 128 errors")).toBeOnTheScreen();
	});
});

describe("Shares", () => {
	it("shows the usage of the share that matches a search", async () => {
		await renderService(createUnraidFake, "shares");

		await enterText("Search shares", "movies");

		expect(await screen.findByText(/ used$/)).toHaveTextContent(
			"40.9 TB of 60 TB used",
		);
	});
});
