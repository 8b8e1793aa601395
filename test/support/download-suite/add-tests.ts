import type { DownloadsCapability } from "@palmrack/api";
import { expect, it } from "vitest";
import {
	createDownloadFile,
	FIXTURE_SIZE_BYTES,
	generateJobName,
	generateMagnetLink,
} from "../download-fixtures";
import { startServer } from "../test-server";
import { expectPolled, type SuiteContext } from "./context";

function defineMagnetTests(): void {
	it<SuiteContext>("adds a magnet link under its info hash", async ({
		downloads,
	}) => {
		const { hash, url } = generateMagnetLink();

		await downloads.addDownload({ type: "link", url });

		await expectPolled(async () =>
			(await downloads.getQueue()).items.map((item) => item.id.toLowerCase()),
		).toEqual([hash]);
	});

	it<SuiteContext>("rejects a duplicate magnet link", async ({
		downloads,
		driver,
	}) => {
		const { url } = generateMagnetLink();
		await downloads.addDownload({ type: "link", url });
		await expectPolled(driver.listTitles).toHaveLength(1);

		const result = downloads.addDownload({ type: "link", url });

		await expect(result).rejects.toMatchObject({
			code: "rejected",
			reason: "duplicate",
		});
	});
}

export function defineAddTests({ protocol }: DownloadsCapability): void {
	it<SuiteContext>("lists an added file with its size and progress", async ({
		driver,
	}) => {
		const { title } = await driver.addJob();

		await expectPolled(() => driver.findItem(title)).toMatchObject({
			sizeBytes: FIXTURE_SIZE_BYTES,
			progress: 0,
		});
	});

	it<SuiteContext>("keeps reserved and non-ASCII characters in a name", async ({
		driver,
	}) => {
		const name = `Élan & 進撃 + $(${generateJobName()}) 'cut'`;

		await driver.addJob(name);

		expect(await driver.listTitles()).toEqual([name]);
	});

	it<SuiteContext>("adds a file in a category", async ({ driver }) => {
		const { title } = await driver.addJob(generateJobName(), "tv");

		await expectPolled(() => driver.findItem(title)).toMatchObject({
			category: "tv",
		});
	});

	it<SuiteContext>("lists the categories", async ({ downloads, driver }) => {
		await driver.addJob(generateJobName(), "tv");

		expect(await downloads.listCategories()).toContain("tv");
	});

	it<SuiteContext>("lists the files of an item", async ({
		downloads,
		driver,
	}) => {
		const { id } = await driver.addJob();

		const files = await downloads.listFiles(id);

		expect(files.items).toMatchObject([
			{ sizeBytes: FIXTURE_SIZE_BYTES, progress: 0 },
		]);
	});

	it<SuiteContext>("adds the file at a URL", async ({ downloads, driver }) => {
		const name = generateJobName();
		const file = createDownloadFile(protocol, name);
		const fileServer = await startServer((_request, response) => {
			response.attachment(file.name).send(file.bytes);
		});

		await downloads.addDownload({
			type: "link",
			url: `${fileServer.url}/${file.name}`,
		});

		await expectPolled(driver.listTitles).toEqual([name]);
	});

	it<SuiteContext>("rejects a duplicate file", async ({
		downloads,
		driver,
	}) => {
		const { title } = await driver.addJob();

		const result = downloads.addDownload({
			type: "file",
			file: createDownloadFile(protocol, title),
		});

		await expect(result).rejects.toMatchObject({
			code: "rejected",
			reason: "duplicate",
		});
	});

	it<SuiteContext>("rejects an invalid file", async ({ downloads }) => {
		const file = {
			...createDownloadFile(protocol, generateJobName()),
			bytes: Buffer.from("not a download"),
		};

		const result = downloads.addDownload({ type: "file", file });

		await expect(result).rejects.toMatchObject({
			code: "rejected",
			reason: "invalidInput",
		});
	});

	if (protocol === "torrent") {
		defineMagnetTests();
	}
}
