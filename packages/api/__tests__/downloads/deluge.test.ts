import { createDelugeFake } from "@palmrack/test/fake-server/deluge";
import { expect, it } from "vitest";
import { startDownloadClient } from "./start-client";

const startDeluge = () => startDownloadClient(createDelugeFake);

it("logs in again when the cookie has expired", async () => {
	const { fake, downloads } = await startDeluge();
	fake.state.sessionIds.clear();

	await expect(downloads.getQueue()).resolves.toBeDefined();
});

it("connects again when the web server has lost the daemon", async () => {
	const { fake, downloads } = await startDeluge();
	fake.state.isDaemonConnected = false;

	await expect(downloads.getQueue()).resolves.toBeDefined();
});

it("reports a stopped daemon instead of an empty queue", async () => {
	const { fake, downloads } = await startDeluge();
	Object.assign(fake.state, {
		isDaemonConnected: false,
		isDaemonRunning: false,
	});

	await expect(downloads.getQueue()).rejects.toMatchObject({
		reason: "upstreamUnreachable",
	});
});

it("has no categories without the Label plugin", async () => {
	const { fake, downloads } = await startDeluge();
	fake.state.hasLabelPlugin = false;

	expect(await downloads.listCategories()).toEqual([]);
});

it("sends -1 for an unlimited speed", async () => {
	const { fake, downloads } = await startDeluge();

	await downloads.setSpeedLimit(0);

	expect(fake.requests.at(-1)?.body).toMatchObject({
		params: [{ max_download_speed: -1 }],
	});
});

it("rejects a command for an unknown hash", async () => {
	const { downloads } = await startDeluge();

	await expect(downloads.pauseItem("unknown")).rejects.toMatchObject({
		reason: "notFound",
	});
});

it("reduces a traceback to the exception's message", async () => {
	const { downloads, stubResponse } = await startDeluge();
	stubResponse({
		result: null,
		error: {
			code: 4,
			message:
				"Failure: [Failure instance: Traceback (failure with no frames): <class 'deluge.error.WrappedException'>: 404 Not Found\nTraceback…\n]",
		},
	});

	await expect(downloads.pauseAll()).rejects.toMatchObject({
		detail: "404 Not Found",
	});
});
