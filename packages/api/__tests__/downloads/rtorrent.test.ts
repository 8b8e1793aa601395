import { createRtorrentFake } from "@palmrack/test/fake-server/rtorrent";
import {
	createDownloadsClient,
	generateMagnetLink,
} from "@palmrack/test/support/download-fixtures";
import { startFake } from "@palmrack/test/support/test-server";
import { expect, it } from "vitest";
import { startDownloadClient } from "./start-client";

const startRtorrent = () => startDownloadClient(createRtorrentFake);

it.each([
	"/RPC2",
	"/RPC10",
	"/xmlrpc",
	"/xmlrpc/RPC2",
	"/rutorrent/plugins/httprpc/action.php",
	"/user/rutorrent/plugins/rpc/rpc.php",
])("reads the queue from the endpoint %s", async (endpointPath) => {
	const fake = await startFake((login) =>
		createRtorrentFake(login, { jobCount: 2, endpointPath }),
	);
	const downloads = createDownloadsClient({
		...fake,
		url: fake.url + endpointPath,
	});

	const { items } = await downloads.getQueue();

	expect(items).toHaveLength(2);
});

it("resumes a torrent that another interface paused with d.pause", async () => {
	const { fake, downloads, addJob } = await startRtorrent();
	const job = addJob({ isPaused: true });
	fake.state.suspendedJobs.add(job);

	await downloads.resumeItem(job.downloadId);

	expect(job.isPaused).toBe(false);
});

it("keeps a name that looks like a number as text", async () => {
	const { addJob, getFirstItem } = await startRtorrent();
	addJob({ name: "0048" });

	expect(await getFirstItem()).toMatchObject({ title: "0048" });
});

it("percent-encodes a label, so that it stays text in the command", async () => {
	const { fake, downloads } = await startRtorrent();

	await downloads.addDownload(
		{ type: "link", url: generateMagnetLink().url },
		'$tv, "4K"',
	);

	expect(fake.state.jobs).toMatchObject([{ category: "%24tv%2C%20%224K%22" }]);
});

it.each([
	["Kids%20TV", "Kids TV"],
	["100%", "100%"],
])('reads the label "%s" as "%s"', async (label, expectedCategory) => {
	const { addJob, getFirstItem } = await startRtorrent();
	addJob({ category: label });

	expect(await getFirstItem()).toMatchObject({ category: expectedCategory });
});

it("removes the tracker URL from a message", async () => {
	const { addJob, getFirstItem } = await startRtorrent();
	addJob({
		errorMessage: "Tracker: timeout https://tracker.test/passkey/announce",
	});

	expect(await getFirstItem()).toMatchObject({
		errorMessage: "Tracker: timeout",
	});
});

it("rejects a file that exceeds the server's request limit once encoded", async () => {
	const { downloads } = await startRtorrent();
	const file = { name: "large.torrent", bytes: new Uint8Array(400 * 1024) };

	await expect(
		downloads.addDownload({ type: "file", file }),
	).rejects.toMatchObject({ reason: "fileTooLarge" });
});

it("resumes 2,000 torrents within the request limit", async () => {
	const { fake, downloads, addJob } = await startRtorrent();
	while (fake.state.jobs.length < 2000) {
		addJob({ isPaused: true });
	}

	await downloads.resumeAll();

	expect(fake.state.jobs.filter((job) => job.isPaused)).toEqual([]);
});

it("rejects a command for an unknown hash with the fault's text", async () => {
	const { downloads } = await startRtorrent();

	await expect(downloads.pauseItem("UNKNOWN")).rejects.toMatchObject({
		code: "rejected",
		detail: "Could not find info-hash.",
	});
});
