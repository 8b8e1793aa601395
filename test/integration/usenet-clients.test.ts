import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createDownloadDriver } from "../support/download-driver";
import {
	createDownloadFile,
	createDownloadsClient,
	generateJobName,
} from "../support/download-fixtures";
import { expectPolled } from "../support/download-suite/context";
import { findFreePort } from "../support/free-port";
import { generateLogin, startServer } from "../support/test-server";
import { type DownloadServer, startDownloadServer } from "./download-servers";
import { type LaunchedServer, launchServer } from "./download-servers/launch";

const PAYLOAD_NAME = "episode.bin";
const PAYLOAD_SIZE_BYTES = 8 * 1024 ** 2;

let newsServer: LaunchedServer;
let newsPort: number;

beforeAll(async () => {
	newsPort = await findFreePort();
	// NZBGet's test server serves the files in a directory over NNTP, and writes an NZB beside each.
	newsServer = await launchServer((directory) => ({
		files: { [PAYLOAD_NAME]: randomBytes(PAYLOAD_SIZE_BYTES) },
		commands: [
			{
				commandLine: `nzbget --nserv -d ${directory} -b 127.0.0.1 -p ${newsPort} -z 100000 -v 0`,
				port: newsPort,
			},
		],
	}));
});
afterAll(() => newsServer?.stop());

describe.each(["sabnzbd", "nzbget"] as const)(
	"real %s with a news server",
	(kind) => {
		let server: DownloadServer;

		beforeAll(async () => {
			server = await startDownloadServer(kind, { newsPort });
		});
		afterAll(() => server?.stop());

		async function findHistoryEntry(title: string) {
			const history = await createDownloadsClient(server).listHistory?.();
			return history?.items.find((entry) => entry.title === title);
		}

		async function startThrottledDownload() {
			const downloads = createDownloadsClient(server);
			const driver = createDownloadDriver(downloads);
			const title = generateJobName();
			const nzb = await readFile(
				join(newsServer.directory, `${PAYLOAD_NAME}.nzb`),
				"utf8",
			);
			// NZBGet drops an NZB with the same message ids as an earlier one. The server ignores their part numbers.
			const bytes = Buffer.from(
				nzb.replaceAll(
					`${PAYLOAD_NAME}?`,
					`${PAYLOAD_NAME}?${randomBytes(2).readUInt16BE()}`,
				),
			);
			await driver.resetServer();
			await downloads.setSpeedLimit(100);
			await downloads.addDownload({
				type: "file",
				file: { name: `${title}.nzb`, bytes },
			});
			await expectPolled(
				async () => (await driver.findItem(title))?.progress ?? 0,
			).toBeGreaterThan(0);
			return { downloads, driver, title };
		}

		async function addFailedJob() {
			const downloads = createDownloadsClient(server);
			const title = generateJobName();
			await createDownloadDriver(downloads).resetServer();
			await downloads.addDownload({
				type: "file",
				file: createDownloadFile("usenet", title),
			});
			await expectPolled(() => findHistoryEntry(title)).toMatchObject({
				state: "failed",
			});
			return { downloads, title };
		}

		it("reports the speed and ETA of the job in transfer", async () => {
			const { driver, title } = await startThrottledDownload();

			await expectPolled(() => driver.findItem(title)).toMatchObject({
				state: "downloading",
				downloadBytesPerSecond: expect.any(Number),
				etaSeconds: expect.any(Number),
			});
		});

		it("finishes a throttled job once the limit is removed", async () => {
			const { downloads, title } = await startThrottledDownload();

			await downloads.setSpeedLimit(0);

			await expectPolled(() => findHistoryEntry(title)).toMatchObject({
				state: "completed",
				canRetry: false,
			});
		});

		it("lists a dead URL in the history without its API key", async () => {
			const downloads = createDownloadsClient(server);
			const indexer = await startServer((_request, response) => {
				response.sendStatus(404);
			});
			const { secret } = generateLogin();
			const serializeHistory = async () =>
				JSON.stringify(await downloads.listHistory?.());
			await createDownloadDriver(downloads).resetServer();

			await downloads.addDownload({
				type: "link",
				url: `${indexer.url}/api?t=get&apikey=${secret}`,
			});

			await expectPolled(serializeHistory).toContain("127.0.0.1");
			expect(await serializeHistory()).not.toContain(secret);
		});

		it("offers a retry for a job whose articles are missing", async () => {
			const { title } = await addFailedJob();

			await expectPolled(() => findHistoryEntry(title)).toMatchObject({
				canRetry: true,
			});
		});

		it("returns a failed job to the queue", async () => {
			const { downloads, title } = await addFailedJob();
			await expectPolled(() => findHistoryEntry(title)).toMatchObject({
				canRetry: true,
			});
			const entry = await findHistoryEntry(title);
			await downloads.pauseAll();

			await downloads.retryHistoryEntry?.(entry?.id ?? "");

			await expectPolled(createDownloadDriver(downloads).listTitles).toEqual([
				title,
			]);
		});
	},
);
