import { hash, randomBytes } from "node:crypto";
import {
	chmodSync,
	existsSync,
	mkdirSync,
	readdirSync,
	readFileSync,
	statSync,
	symlinkSync,
	writeFileSync,
} from "node:fs";
import { join } from "node:path";
import type { ByteSource, SshClient } from "@palmrack/api";
import { CHUNK_SIZE_BYTES } from "@palmrack/api/src/ssh/sftp/transfer";
import { AbortError } from "es-toolkit";
import { assert, describe, expect } from "vitest";
import { it as baseIt } from "./fixtures";

const it = baseIt.extend<{ directory: string }>({
	async directory({ server }, provideFixture) {
		const directory = join(server.directory, "files");
		mkdirSync(directory);
		await provideFixture(directory);
	},
});

function createSource(content: Buffer): ByteSource {
	return {
		sizeBytes: content.length,
		readBytes: async (offset, length) =>
			content.subarray(offset, offset + length),
	};
}

async function downloadContent(
	client: SshClient,
	path: string,
): Promise<Buffer> {
	const chunks: Uint8Array[] = [];
	await client.files.downloadFile(path, {
		async appendBytes(bytes) {
			chunks.push(bytes);
		},
	});
	return Buffer.concat(chunks);
}

function createFile(directory: string, name = "config.yaml"): string {
	const path = join(directory, name);
	writeFileSync(path, "original");
	return path;
}

describe("transfers", () => {
	it.for([
		`it's "quoted".bin`,
		"$(touch injected) & `id`.bin",
		"🎬 進撃 *.bin",
		"back\\slash.bin",
	])("round-trips a file named %s", async (name, { client, directory }) => {
		const content = randomBytes(3_000_001);

		await client.files.uploadFile(join(directory, name), createSource(content));
		const { items } = await client.files.listDirectory(directory);
		const downloadedContent = await downloadContent(
			client,
			items[0]?.path ?? "",
		);

		expect(readdirSync(directory)).toEqual([name]);
		expect(hash("sha256", downloadedContent)).toBe(hash("sha256", content));
	});

	it.for([0, CHUNK_SIZE_BYTES])(
		"round-trips a file of %i bytes",
		async (sizeBytes, { client, directory }) => {
			const content = randomBytes(sizeBytes);
			const path = join(directory, "data.bin");

			await client.files.uploadFile(path, createSource(content));

			expect(await downloadContent(client, path)).toEqual(content);
		},
	);

	it("downloads a file that reports a size of 0", async ({ client }) => {
		const content = await downloadContent(client, "/proc/version");

		expect(content).toEqual(readFileSync("/proc/version"));
	});

	it("stops a cancelled download", async ({ client, directory }) => {
		const path = join(directory, "large.bin");
		writeFileSync(path, randomBytes(8_000_000));
		const controller = new AbortController();

		const download = client.files.downloadFile(
			path,
			{ appendBytes: async () => controller.abort() },
			{ signal: controller.signal },
		);

		await expect(download).rejects.toBeInstanceOf(AbortError);
	});
});

describe("overwriting", () => {
	const largeContent = randomBytes(8_000_000);

	it("is refused without permission", async ({ client, directory }) => {
		const upload = client.files.uploadFile(
			createFile(directory),
			createSource(Buffer.from("new")),
		);

		await expect(upload).rejects.toMatchObject({ reason: "nameTaken" });
	});

	it("keeps the file's mode", async ({ client, directory }) => {
		const path = createFile(directory);
		chmodSync(path, 0o770);

		await client.files.uploadFile(path, createSource(Buffer.from("new")), {
			canOverwrite: true,
		});

		expect(statSync(path).mode & 0o777).toBe(0o770);
	});

	it("replaces the target of a symbolic link", async ({
		client,
		directory,
	}) => {
		const path = createFile(directory);
		symlinkSync(path, join(directory, "link"));

		await client.files.uploadFile(
			join(directory, "link"),
			createSource(Buffer.from("new")),
			{ canOverwrite: true },
		);

		expect(readFileSync(path, "utf8")).toBe("new");
	});

	it("leaves only the existing file after a cancellation", async ({
		client,
		directory,
	}) => {
		const path = createFile(directory);
		const controller = new AbortController();

		const upload = client.files.uploadFile(path, createSource(largeContent), {
			canOverwrite: true,
			signal: controller.signal,
			onProgress: () => controller.abort(),
		});

		await expect(upload).rejects.toBeInstanceOf(AbortError);
		expect(readdirSync(directory)).toEqual(["config.yaml"]);
		expect(readFileSync(path, "utf8")).toBe("original");
	});

	it("leaves the existing file intact when the connection drops", async ({
		client,
		proxy,
		directory,
	}) => {
		const path = createFile(directory);

		const upload = client.files.uploadFile(path, createSource(largeContent), {
			canOverwrite: true,
			onProgress: proxy.dropConnections,
		});

		await expect(upload).rejects.toMatchObject({ code: "unreachable" });
		expect(readFileSync(path, "utf8")).toBe("original");
	});
});

describe("directories", () => {
	it("lists directories and links to them first", async ({
		client,
		directory,
	}) => {
		createFile(directory, "Beta");
		createFile(directory, "alpha");
		await client.files.createDirectory(join(directory, "media"));
		symlinkSync("media", join(directory, "shortcut"));
		symlinkSync("missing", join(directory, "dangling"));

		const { items } = await client.files.listDirectory(directory);

		expect(items.map(({ name }) => name)).toEqual([
			"media",
			"shortcut",
			"alpha",
			"Beta",
			"dangling",
		]);
	});

	it("reports a missing directory", async ({ client, directory }) => {
		const listing = client.files.listDirectory(join(directory, "missing"));

		await expect(listing).rejects.toMatchObject({ reason: "notFound" });
	});

	it("renames a file", async ({ client, directory }) => {
		await client.files.renameEntry(
			createFile(directory),
			join(directory, "renamed"),
		);

		expect(readdirSync(directory)).toEqual(["renamed"]);
	});

	it("does not rename over another file", async ({ client, directory }) => {
		const renaming = client.files.renameEntry(
			createFile(directory, "first"),
			createFile(directory, "second"),
		);

		await expect(renaming).rejects.toMatchObject({ reason: "nameTaken" });
	});

	it("deletes a directory tree without following its links", async ({
		client,
		directory,
	}) => {
		mkdirSync(join(directory, "deleted/nested"), { recursive: true });
		mkdirSync(join(directory, "kept"));
		const keptPath = createFile(join(directory, "kept"));
		symlinkSync(
			join(directory, "kept"),
			join(directory, "deleted/nested/link"),
		);
		const [deletedDirectory] = (await client.files.listDirectory(directory))
			.items;
		assert(deletedDirectory);

		await client.files.deleteEntry(deletedDirectory);

		expect(readdirSync(directory)).toEqual(["kept"]);
		expect(existsSync(keptPath)).toBe(true);
	});
});

it("keeps the target of a link that has replaced a deleted directory", async ({
	client,
	directory,
}) => {
	const keptPath = createFile(directory);
	const path = join(directory, "listed-as-directory");
	symlinkSync(directory, path);

	await client.files.deleteEntry({
		path,
		isDirectory: true,
		isSymbolicLink: false,
	});

	expect(existsSync(keptPath)).toBe(true);
});
