import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
	afterAll,
	beforeAll,
	describe,
	expect,
	it,
	onTestFinished,
} from "vitest";
import { createDownloadDriver } from "../support/download-driver";
import {
	createDownloadsClient,
	createPayload,
	generateJobName,
	generateMagnetLink,
} from "../support/download-fixtures";
import { expectPolled } from "../support/download-suite/context";
import { startTcpProxy } from "../support/tcp-proxy";
import { createTestClient } from "../support/test-client";
import { generateLogin, startServer } from "../support/test-server";
import { type DownloadServer, startDownloadServer } from "./download-servers";

const QBITTORRENT_MAX_FAILED_LOGIN_COUNT = 5;

describe.each(["qbittorrent", "transmission", "deluge", "rtorrent"] as const)(
	"real %s",
	(kind) => {
		let server: DownloadServer;

		beforeAll(async () => {
			server = await startDownloadServer(kind);
		});
		afterAll(() => server?.stop());

		async function addSeed() {
			const downloads = createDownloadsClient(server);
			const driver = createDownloadDriver(downloads);
			const name = generateJobName();
			const payloadPath = join(server.dataDirectory, name);
			await writeFile(payloadPath, createPayload());
			const seed = await driver.addJob(name);
			await expectPolled(() => driver.getState(seed)).toBe("seeding");
			return { downloads, driver, seed, payloadPath };
		}

		it("reports a stopped seed as completed", async () => {
			const { downloads, driver, seed } = await addSeed();

			await downloads.pauseItem(seed.id);

			await expectPolled(() => driver.findItem(seed.title)).toMatchObject({
				state: "completed",
				progress: 1,
			});
		});

		it("keeps the payload of a removed torrent", async () => {
			const { downloads, driver, seed, payloadPath } = await addSeed();

			await downloads.removeItem(seed.id);

			await expectPolled(driver.listTitles).not.toContain(seed.title);
			expect(existsSync(payloadPath)).toBe(true);
		});

		// The other two clients fetch a URL after they have answered.
		if (kind === "transmission" || kind === "deluge") {
			it("rejects a dead URL", async () => {
				const fileServer = await startServer((_request, response) => {
					response.sendStatus(404);
				});

				const result = createDownloadsClient(server).addDownload({
					type: "link",
					url: `${fileServer.url}/missing.torrent`,
				});

				await expect(result).rejects.toMatchObject({
					code: "rejected",
				});
			});
		}

		if (kind === "deluge") {
			it("reduces a traceback to the exception's message", async () => {
				const result = createDownloadsClient(server).addDownload(
					{ type: "link", url: generateMagnetLink().url },
					"unlisted",
				);

				await expect(result).rejects.toMatchObject({
					code: "rejected",
					detail: "Unknown Label",
				});
			});
		}

		if (kind !== "rtorrent") {
			it("deletes the payload on request", async () => {
				const { downloads, seed, payloadPath } = await addSeed();

				await downloads.removeItemWithData?.(seed.id);

				await expectPolled(async () => existsSync(payloadPath)).toBe(false);
			});
		}
	},
);

it("reports the ban of a real qBittorrent after five wrong passwords", async () => {
	const server = await startDownloadServer("qbittorrent");
	onTestFinished(server.stop);
	const { username, secret } = generateLogin();
	for (
		let loginIndex = 0;
		loginIndex < QBITTORRENT_MAX_FAILED_LOGIN_COUNT;
		loginIndex++
	) {
		const client = createTestClient(server, {
			credentials: { authType: "password", username, password: secret },
		});
		await expect(client.getStatus()).rejects.toThrow();
	}

	const status = createTestClient(server).getStatus();

	await expect(status).rejects.toMatchObject({
		code: "authentication",
		reason: "banned",
	});
});

it("does not blame the password when a real qBittorrent is behind a port mapping", async () => {
	const server = await startDownloadServer("qbittorrent");
	onTestFinished(server.stop);
	const proxy = await startTcpProxy(Number(new URL(server.url).port));
	onTestFinished(proxy.stop);

	const status = createTestClient({
		...server,
		url: `http://127.0.0.1:${proxy.port}`,
	}).getStatus();

	await expect(status).rejects.toMatchObject({
		code: "http",
		reason: "hostNotAllowed",
	});
});
