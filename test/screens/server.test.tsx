import { screen, waitFor } from "@testing-library/react-native";
import { createUnraidFake } from "../fake-server/unraid";
import {
	createContainer,
	createVm,
	type UnraidState,
} from "../fake-server/unraid/state";
import { renderService } from "../support/render-service";
import {
	answerConfirmation,
	chooseRowAction,
	enterText,
	pressButton,
	pullToRefresh,
	selectOption,
} from "../support/user-actions";

/** Opens Compute with the running container "jellyfin" and the running VM "Debian". */
function renderCompute(overrides: Partial<UnraidState> = {}) {
	return renderService(createUnraidFake, "compute", (state) => {
		state.containers = [createContainer("jellyfin")];
		state.vms = [createVm("Debian", "RUNNING")];
		Object.assign(state, overrides);
	});
}

function findRow(name: string, state: string) {
	return screen.findByRole("button", {
		name: new RegExp(`^${name} ?${state}`),
	});
}

describe("Compute", () => {
	it("acceptance 8: Stop, once confirmed, shows a running container as stopped after a refresh", async () => {
		const { server } = await renderCompute();

		await pressButton("Stop jellyfin");
		await answerConfirmation("Stop jellyfin");
		await pullToRefresh();

		expect(await findRow("jellyfin", "Stopped")).toBeOnTheScreen();
		expect(server.state.containers).toMatchObject([{ state: "EXITED" }]);
	});

	it("leaves a container running when Stop is not confirmed", async () => {
		const { server } = await renderCompute();

		await pressButton("Stop jellyfin");
		await answerConfirmation("Cancel");
		await pullToRefresh();

		expect(server.state.containers).toMatchObject([{ state: "RUNNING" }]);
	});

	it("starts a stopped VM without a confirmation", async () => {
		await renderCompute({ vms: [createVm("Debian", "SHUTOFF")] });

		await pressButton("Start Debian");

		expect(await findRow("Debian", "Running")).toBeOnTheScreen();
	});

	it.each(["Stop", "Restart"])(
		"warns that %s forces a VM off",
		async (action) => {
			await renderCompute();

			await chooseRowAction("Debian", action);

			expect(
				await screen.findByText(/forces power off after about 10 seconds/),
			).toBeOnTheScreen();
		},
	);

	it("restarts a container after a confirmation", async () => {
		await renderCompute();

		await chooseRowAction("jellyfin", "Restart");
		await answerConfirmation("Restart jellyfin");

		expect(await screen.findByText("Up 1 second")).toBeOnTheScreen();
	});

	it("explains the refusal of a read-only key", async () => {
		await renderCompute({ canMutate: false });

		await pressButton("Stop jellyfin");
		await answerConfirmation("Stop jellyfin");

		expect(
			await screen.findByText(/isn't allowed to do that/),
		).toBeOnTheScreen();
	});

	it("still lists the VMs when Docker is off", async () => {
		await renderCompute({ isDockerEnabled: false });

		expect(await findRow("Debian", "Running")).toBeOnTheScreen();
		expect(screen.getByText(/Docker isn't running/)).toBeOnTheScreen();
	});

	it("filters by type", async () => {
		await renderCompute();

		await selectOption("VMs");

		expect(await findRow("Debian", "Running")).toBeOnTheScreen();
		expect(screen.queryByText("jellyfin")).toBeNull();
	});

	it("shows the snapshot with Stop disabled while the server is down", async () => {
		const { server, restart } = await renderCompute();
		await findRow("jellyfin", "Running");

		await server.stop();
		await restart();

		await screen.findByText(/^Offline — updated/);
		expect(
			screen.getByRole("button", { name: "Stop jellyfin" }),
		).toBeDisabled();
	});
});

describe("Container logs", () => {
	it("copies the filtered lines without colour codes", async () => {
		const { dependencies } = await renderCompute();
		await chooseRowAction("jellyfin", "View Logs");

		await enterText("Filter lines", "TIMED OUT");
		await pressButton("Copy Log");

		await waitFor(async () =>
			expect(await dependencies.clipboard.getText()).toMatch(
				/^(\[Warn\] Metadata: .*\n?)+$/,
			),
		);
	});

	it("says that an old server has no logs", async () => {
		await renderCompute({ apiVersion: "4.25.3" });

		await chooseRowAction("jellyfin", "View Logs");

		expect(await screen.findByText("Logs aren't available")).toBeOnTheScreen();
	});
});
