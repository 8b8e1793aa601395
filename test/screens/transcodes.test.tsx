import { screen, waitFor } from "@testing-library/react-native";
import { createTdarrFake } from "../fake-server/tdarr";
import { createNode, createWorker } from "../fake-server/tdarr/state";
import { renderService } from "../support/render-service";
import {
	answerConfirmation,
	pressButton,
	pressMenuItem,
	selectOption,
} from "../support/user-actions";

/** Opens Nodes with one node, "Tower", that is halfway through a transcode. */
async function renderNode({ nodePaused = false } = {}) {
	const node = {
		...createNode("Tower", 46, [
			createWorker("first", "transcodegpu", 0, 50, 200),
		]),
		nodePaused,
	};
	const { server } = await renderService(createTdarrFake, "nodes", (state) => {
		state.nodes = [node];
	});
	return { server, node };
}

describe("Nodes", () => {
	it("shows a worker's progress, frame rate and remaining time", async () => {
		await renderNode();

		expect(await screen.findByText("200 fps · 7m 5s left")).toBeOnTheScreen();
		expect(screen.getByText("50%")).toBeOnTheScreen();
	});

	it("pauses a node", async () => {
		const { node } = await renderNode();

		await pressButton("Pause Tower");

		await waitFor(() => expect(node.nodePaused).toBe(true));
		expect(screen.getByText(/^Paused/)).toBeOnTheScreen();
	});

	it("resumes a node", async () => {
		const { node } = await renderNode({ nodePaused: true });

		await pressButton("Resume Tower");

		await waitFor(() => expect(node.nodePaused).toBe(false));
	});

	it("reverts a pause that the server refuses", async () => {
		const { server } = await renderNode();
		server.intercept((request, response, next) =>
			request.path.endsWith("/update-node")
				? response.status(400).send("Node not found")
				: next(),
		);

		await pressButton("Pause Tower");

		await screen.findByText(/Node not found/);
		expect(await screen.findByText(/^1 job/)).toBeOnTheScreen();
	});

	it("pauses all nodes", async () => {
		const { server } = await renderNode();

		await pressButton("Pause All Nodes");

		await waitFor(() => expect(server.state.settings.pauseAllNodes).toBe(true));
		expect(screen.getByText("All nodes are paused")).toBeOnTheScreen();
	});

	it("cancels a job after a confirmation", async () => {
		await renderNode();

		await pressButton(/^More for Afterglow Station/);
		await pressMenuItem("Cancel Job");
		await answerConfirmation("Stop Job");

		expect(await screen.findByText(/^Idle/)).toBeOnTheScreen();
	});

	it("says what to do without a node", async () => {
		await renderService(createTdarrFake, "nodes", (state) => {
			state.nodes = [];
		});

		expect(await screen.findByText("No nodes connected")).toBeOnTheScreen();
	});
});

describe("Queue", () => {
	it("lists the failed files", async () => {
		await renderService(createTdarrFake, "queue");

		await selectOption("Failed");

		expect(await screen.findByText(/^Cinder Road/)).toBeOnTheScreen();
	});
});

describe("Statistics", () => {
	it.each([
		[2048, "Space saved"],
		[-2048, "Space added"],
	])(
		"labels a difference of %i GB as %s",
		async (savedGigabytes, expectedLabel) => {
			await renderService(createTdarrFake, "statistics", (state) => {
				state.savedGigabytes = savedGigabytes;
			});

			expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
			expect(screen.getByText("2 TB")).toBeOnTheScreen();
		},
	);

	it("breaks the files down by codec", async () => {
		await renderService(createTdarrFake, "statistics");

		expect(
			await screen.findByLabelText(/^Video codecs, HEVC 4,335, H\.264 1,310/),
		).toBeOnTheScreen();
	});
});
