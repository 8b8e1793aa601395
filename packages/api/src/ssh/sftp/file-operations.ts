import type { RemoteDirectory, RemoteFile } from "@palmrack/models";
import { normalizeSearchText } from "@palmrack/utils";
import { orderBy } from "es-toolkit";
import { runAbortable } from "../../abort";
import type { ReadOptions } from "../../http/service-request";
import { assertPathUnused } from "./attributes";
import { downloadFile } from "./download";
import { getParentPath, isValidFileName, joinRemotePath } from "./remote-path";
import type { DirectoryEntry, SftpChannel } from "./sftp-channel";
import type { ByteSink, ByteSource, TransferOptions } from "./transfer";
import { type UploadOptions, uploadFile } from "./upload";

/** A listing may have to wait for drives to spin up. */
const LIST_TIMEOUT_MS = 60_000;

export interface FileOperations {
	/** "." is the home directory. */
	listDirectory(path: string, options?: ReadOptions): Promise<RemoteDirectory>;
	/** Fails with the reason `nameTaken` when `path` exists. */
	createDirectory(path: string): Promise<void>;
	/** Fails with the reason `nameTaken` when `targetPath` exists. */
	renameEntry(sourcePath: string, targetPath: string): Promise<void>;
	/** Deletes a directory with its contents, and a symbolic link without its target. */
	deleteEntry(file: RemoteFile): Promise<void>;
	downloadFile(
		path: string,
		sink: ByteSink,
		options?: TransferOptions,
	): Promise<void>;
	uploadFile(
		path: string,
		source: ByteSource,
		options?: UploadOptions,
	): Promise<void>;
}

/** A name becomes part of local and remote paths, so one such as "../x" is dropped. */
async function readValidEntries(
	sftp: SftpChannel,
	path: string,
): Promise<DirectoryEntry[]> {
	const entries = await sftp.readDirectory(path);
	return entries.filter(({ name }) => isValidFileName(name));
}

async function toRemoteFile(
	sftp: SftpChannel,
	directoryPath: string,
	entry: DirectoryEntry,
): Promise<RemoteFile> {
	const path = joinRemotePath(directoryPath, entry.name);
	const isSymbolicLink = entry.type === "symbolicLink";
	// A dangling link keeps its own attributes.
	const { type, sizeBytes, modifiedAt } = isSymbolicLink
		? await sftp.getAttributes(path).catch(() => entry)
		: entry;
	return {
		id: path,
		path,
		name: entry.name,
		isDirectory: type === "directory",
		isSymbolicLink,
		sizeBytes,
		modifiedAt,
	};
}

async function listDirectory(
	sftp: SftpChannel,
	requestedPath: string,
): Promise<RemoteDirectory> {
	const path = await sftp.resolvePath(requestedPath);
	const entries = await readValidEntries(sftp, path);
	const files = await Promise.all(
		entries.map((entry) => toRemoteFile(sftp, path, entry)),
	);
	const sortableFiles = files.map((file) => ({
		file,
		isDirectory: file.isDirectory,
		sortKey: normalizeSearchText(file.name),
	}));
	return {
		path,
		items: orderBy(
			sortableFiles,
			["isDirectory", "sortKey"],
			["desc", "asc"],
		).map(({ file }) => file),
	};
}

/** Reads the parent again, because following a link that has replaced `path` would empty its target. */
async function isRealDirectory(
	sftp: SftpChannel,
	path: string,
): Promise<boolean> {
	const parentPath = getParentPath(path);
	const siblings = await readValidEntries(sftp, parentPath);
	return siblings.some(
		({ name, type }) =>
			type === "directory" && joinRemotePath(parentPath, name) === path,
	);
}

async function deleteRecursively(
	sftp: SftpChannel,
	path: string,
): Promise<void> {
	for (const { name, type } of await readValidEntries(sftp, path)) {
		const entryPath = joinRemotePath(path, name);
		await (type === "directory"
			? deleteRecursively(sftp, entryPath)
			: sftp.deleteFile(entryPath));
	}
	await sftp.deleteDirectory(path);
}

export function createFileOperations(
	getChannel: () => Promise<SftpChannel>,
): FileOperations {
	return {
		listDirectory: (path, options) =>
			runAbortable(
				{ signals: [options?.signal], timeoutMs: LIST_TIMEOUT_MS },
				async () => listDirectory(await getChannel(), path),
			),
		async createDirectory(path) {
			const sftp = await getChannel();
			await assertPathUnused(sftp, path);
			await sftp.createDirectory(path);
		},
		async renameEntry(sourcePath, targetPath) {
			const sftp = await getChannel();
			await assertPathUnused(sftp, targetPath);
			await sftp.renameEntry(sourcePath, targetPath);
		},
		async deleteEntry({ path, isDirectory }) {
			const sftp = await getChannel();
			await (isDirectory && (await isRealDirectory(sftp, path))
				? deleteRecursively(sftp, path)
				: sftp.deleteFile(path));
		},
		downloadFile: async (path, sink, options) =>
			downloadFile(await getChannel(), path, sink, options),
		uploadFile: async (path, source, options) =>
			uploadFile(await getChannel(), path, source, options),
	};
}
