import { describe, expect, it } from "vitest";
import {
	createNode,
	createWorker,
} from "../../../../test/fake-server/tdarr/state";
import { connectToTdarr } from "../../../../test/support/server-clients";

describe("Tdarr nodes", () => {
	it("converts the object keyed by id, and its string statistics", async () => {
		const { server, transcodes } = await connectToTdarr();
		const node = createNode("Tower", 50, []);
		server.state.nodes = [node];

		expect((await transcodes.listNodes()).items).toMatchObject([
			{
				id: node.id,
				name: "Tower",
				cpuUsage: 0.5,
				memoryTotalBytes: 32 * 1024 ** 3,
			},
		]);
	});

	it("reports a worker's file, progress, frame rate and ETA", async () => {
		const { server, transcodes } = await connectToTdarr();
		server.state.nodes = [
			createNode("Tower", 50, [
				createWorker("first", "transcodegpu", 0, 50, 20),
			]),
		];

		const { items } = await transcodes.listNodes();

		expect(items[0]?.workers).toMatchObject([
			{
				id: "first",
				task: "transcode",
				processor: "gpu",
				fileName: expect.stringMatching(/^Afterglow Station/),
				progress: 0.5,
				framesPerSecond: 20,
				etaSeconds: 4250,
			},
		]);
	});

	it("omits idle workers", async () => {
		const { server, transcodes } = await connectToTdarr();
		server.state.nodes = [
			createNode("Tower", 50, [
				{ ...createWorker("first", "transcodecpu", 0, 0, 1), idle: true },
			]),
		];

		expect((await transcodes.listNodes()).items).toMatchObject([
			{ workers: [] },
		]);
	});

	it("keeps a worker that has reported no progress yet", async () => {
		const { server, transcodes } = await connectToTdarr();
		const workers = {
			first: { file: "D:\\Movies\\Drift.mkv", ETA: "Calculating..." },
		};
		server.intercept((request, response, next) =>
			request.path.endsWith("/get-nodes")
				? response.json({ node: { nodeName: "Tower", workers } })
				: next(),
		);

		const { items } = await transcodes.listNodes();

		expect(items[0]?.workers).toMatchObject([
			{ fileName: "Drift.mkv", progress: 0, etaSeconds: undefined },
		]);
	});

	it.each([true, "manual"])(
		"reads pauseAllNodes %s as paused",
		async (pauseAllNodes) => {
			const { server, transcodes } = await connectToTdarr();
			server.state.settings.pauseAllNodes = pauseAllNodes;

			expect((await transcodes.listNodes()).areAllPaused).toBe(true);
		},
	);

	it.each([
		["pauseNode", true],
		["resumeNode", false],
	] as const)(
		"%s sets nodePaused to %s and accepts the plain-text answer",
		async (method, isPaused) => {
			const { server, transcodes } = await connectToTdarr();
			const node = { ...createNode("Tower", 50, []), nodePaused: !isPaused };
			server.state.nodes = [node];

			await transcodes[method](node.id);

			expect(node.nodePaused).toBe(isPaused);
		},
	);

	it("reports a command for a node whose id has changed", async () => {
		const { transcodes } = await connectToTdarr();

		await expect(transcodes.pauseNode("previous-id")).rejects.toMatchObject({
			code: "http",
			detail: "Node not found",
		});
	});

	it("pauses all nodes", async () => {
		const { server, transcodes } = await connectToTdarr();

		await transcodes.setAllNodesPaused(true);

		expect(server.state.settings.pauseAllNodes).toBe(true);
	});

	it("cancels a job", async () => {
		const { server, transcodes } = await connectToTdarr();
		const node = createNode("Tower", 50, [
			createWorker("first", "transcodecpu", 0, 50, 20),
		]);
		server.state.nodes = [node];

		await transcodes.cancelJob(node.id, "first");

		expect(node.workers).toEqual([]);
	});
});
