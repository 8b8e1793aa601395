import { moveToHistory } from "@palmrack/test/fake-server/download-client/state";
import { createSabnzbdFake } from "@palmrack/test/fake-server/sabnzbd";
import { expect, it } from "vitest";
import { startDownloadClient } from "./start-client";

const startSabnzbd = () => startDownloadClient(createSabnzbdFake);

function createQueueBody(slot: object) {
	return {
		queue: { slots: [{ nzo_id: "SABnzbd_nzo_1", filename: "Drift", ...slot }] },
	};
}

it.each([
	"Access denied - Hostname verification failed: https://sabnzbd.org/hostname-check",
	"External internet access denied - https://sabnzbd.org/access-denied",
])('does not blame the key for the 403 "%s"', async (body) => {
	const { downloads, stubResponse } = await startSabnzbd();
	stubResponse(body, 403);

	await expect(downloads.getQueue()).rejects.toMatchObject({
		code: "http",
		reason: "hostNotAllowed",
		detail: expect.stringContaining("ccess denied"),
	});
});

it("maps a 200 with a key error to an authentication error", async () => {
	const { downloads, stubResponse } = await startSabnzbd();
	stubResponse({ status: false, error: "API Key Incorrect" });

	await expect(downloads.getQueue()).rejects.toMatchObject({
		code: "authentication",
	});
});

it("raises the limit before removing it", async () => {
	const { fake, downloads } = await startSabnzbd();

	await downloads.setSpeedLimit(0);

	const values = fake.requests
		.slice(-2)
		.map(({ url }) => new URL(url, fake.url).searchParams.get("value"));
	expect(values).toEqual(["1000000K", "0"]);
});

it("reports only the first unpaused job as downloading", async () => {
	const { downloads, addJob } = await startSabnzbd();
	addJob({ isPaused: true });
	addJob();
	addJob();

	const { items } = await downloads.getQueue();

	expect(items.map((item) => item.state)).toEqual([
		"paused",
		"downloading",
		"queued",
	]);
});

it("reports the first job as stalled when nothing is transferred", async () => {
	const { addJob, getFirstItem } = await startSabnzbd();
	addJob({ isStalled: true });

	expect(await getFirstItem()).toMatchObject({ state: "stalled" });
});

it("parses an ETA of more than a day", async () => {
	const { stubResponse, getFirstItem } = await startSabnzbd();
	stubResponse(
		createQueueBody({ status: "Downloading", timeleft: "2:01:00:05" }),
	);

	expect(await getFirstItem()).toMatchObject({ etaSeconds: 2 * 86_400 + 3605 });
});

it("reduces the URL in the name of an unfetched job to its host", async () => {
	const { stubResponse, getFirstItem } = await startSabnzbd();
	stubResponse(
		createQueueBody({
			filename:
				"Trying to fetch NZB from https://indexer.test/api?t=get&apikey=1234",
		}),
	);

	expect(await getFirstItem()).toMatchObject({
		title: "Trying to fetch NZB from indexer.test",
	});
});

it("leaves a job's archive password out of the queue", async () => {
	const { downloads, stubResponse } = await startSabnzbd();
	stubResponse(createQueueBody({ password: "marker" }));

	expect(JSON.stringify(await downloads.getQueue())).not.toContain("marker");
});

it("skips and counts a slot without an id", async () => {
	const { downloads, stubResponse } = await startSabnzbd();
	stubResponse(createQueueBody({ nzo_id: null }));

	expect(await downloads.getQueue()).toMatchObject({
		items: [],
		skippedCount: 1,
	});
});

it("rejects a move past the end of the queue", async () => {
	const { downloads, addJob } = await startSabnzbd();

	await expect(
		downloads.moveItem?.(addJob().downloadId, 5),
	).rejects.toMatchObject({ code: "rejected" });
});

it("returns the rest of the history on the second page", async () => {
	const { fake, downloads, addJob } = await startSabnzbd();
	while (fake.state.history.length < 60) {
		moveToHistory(fake.state, addJob(), "completed");
	}
	const firstPage = await downloads.listHistory?.();

	const secondPage = await downloads.listHistory?.(firstPage?.nextCursor);

	expect(secondPage?.items).toHaveLength(10);
	expect(secondPage?.nextCursor).toBeUndefined();
});
