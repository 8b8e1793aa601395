import { moveToHistory } from "@palmrack/test/fake-server/download-client/state";
import { createNzbgetFake } from "@palmrack/test/fake-server/nzbget";
import { createTestClient } from "@palmrack/test/support/test-client";
import { expect, it } from "vitest";
import { startDownloadClient } from "./start-client";

const startNzbget = () => startDownloadClient(createNzbgetFake);

async function readGroup(group: object) {
	const { fake, getFirstItem } = await startNzbget();
	fake.intercept((request, response, next) => {
		if (request.body.method === "listgroups") {
			response.json({ result: [{ NZBID: 7, NZBName: "Drift", ...group }] });
		} else {
			next();
		}
	});
	return getFirstItem();
}

it("identifies a job without a drone parameter by its NZBID", async () => {
	expect(await readGroup({ Parameters: [] })).toMatchObject({ id: "7" });
});

it("excludes paused repair files from the size and progress", async () => {
	const item = await readGroup({
		FileSizeLo: 1100,
		RemainingSizeLo: 600,
		PausedSizeLo: 100,
	});

	expect(item).toMatchObject({ sizeBytes: 1000, progress: 0.5 });
});

it("reports a post-processing stage as processing", async () => {
	expect(await readGroup({ Status: "UNPACKING" })).toMatchObject({
		state: "processing",
	});
});

it("reduces the name of an unfetched URL to its host", async () => {
	const item = await readGroup({
		Kind: "URL",
		NZBName: "indexer.test/api?t=get&apikey=1234",
	});

	expect(item?.title).toBe("indexer.test");
});

it("moves a job with one call whose offset is a string", async () => {
	const { fake, downloads, addJob } = await startNzbget();
	const [, , third] = [addJob(), addJob(), addJob()];

	await downloads.moveItem?.(third.downloadId, 0);

	expect(fake.requests.at(-1)?.body).toMatchObject({
		method: "editqueue",
		params: ["GroupMoveOffset", "-2", [third.numericId]],
	});
});

it("rejects a command for a job that has left the queue", async () => {
	const { downloads } = await startNzbget();

	await expect(downloads.pauseItem("999")).rejects.toMatchObject({
		code: "rejected",
		reason: "notFound",
	});
});

it("translates the status of a failed job to a cause", async () => {
	const { fake, downloads, addJob } = await startNzbget();
	moveToHistory(fake.state, addJob(), "failed");

	const history = await downloads.listHistory?.();

	expect(history?.items[0]).toMatchObject({
		state: "failed",
		failureCause: "repair",
		canRetry: true,
	});
});

it("reports a wrong password when the server resets the connection of a POST", async () => {
	const { fake } = await startNzbget();
	fake.intercept((request, response) => {
		if (request.method === "POST") {
			request.socket.resetAndDestroy();
		} else {
			response.status(401).end();
		}
	});

	await expect(createTestClient(fake).getStatus()).rejects.toMatchObject({
		code: "authentication",
	});
});
