import { noop } from "es-toolkit";
import {
	assertPathUnused,
	assertRegularFile,
	findAttributes,
} from "./attributes";
import { getParentPath, joinRemotePath } from "./remote-path";
import type { RemoteFileHandle, SftpChannel } from "./sftp-channel";
import {
	type ByteSource,
	CHUNK_SIZE_BYTES,
	CHUNKS_PER_BLOCK,
	RequestPipeline,
	type TransferOptions,
} from "./transfer";

const DEFAULT_PERMISSIONS = 0o666;

export interface UploadOptions extends TransferOptions {
	/** Without it, an existing path fails with the reason `nameTaken`. */
	canOverwrite?: boolean;
}

async function writeChunks(
	handle: RemoteFileHandle,
	source: ByteSource,
	{ signal, onProgress }: TransferOptions,
): Promise<void> {
	const pipeline = new RequestPipeline<number>(signal);
	const readBlock = (blockOffset: number) =>
		source.readBytes(blockOffset, CHUNKS_PER_BLOCK * CHUNK_SIZE_BYTES);
	let offset = 0;
	let unsentBytes = await readBlock(offset);
	while (unsentBytes.length > 0 || !pipeline.isEmpty) {
		while (unsentBytes.length > 0 && !pipeline.isFull) {
			const chunk = unsentBytes.subarray(0, CHUNK_SIZE_BYTES);
			const endOffset = offset + chunk.length;
			pipeline.addRequest(handle.write(offset, chunk).then(() => endOffset));
			offset = endOffset;
			unsentBytes =
				unsentBytes.length > chunk.length
					? unsentBytes.subarray(chunk.length)
					: await readBlock(offset);
		}
		const transferredBytes = await pipeline.takeResult();
		onProgress?.({ transferredBytes, totalBytes: source.sizeBytes });
	}
}

/** Writes a temporary file beside `path` and renames it, so an interruption leaves an existing file intact. */
export async function uploadFile(
	sftp: SftpChannel,
	path: string,
	source: ByteSource,
	options: UploadOptions = {},
): Promise<void> {
	if (!options.canOverwrite) {
		await assertPathUnused(sftp, path);
	}
	const replacedFile = options.canOverwrite
		? await findAttributes(sftp, path)
		: undefined;
	if (replacedFile) {
		assertRegularFile(replacedFile);
	}
	// Resolving the path replaces the target of a symbolic link, and keeps the link.
	const targetPath = replacedFile ? await sftp.resolvePath(path) : path;
	const temporaryPath = joinRemotePath(
		getParentPath(targetPath),
		`.palmrack-${Math.random().toString(36).slice(2)}.part`,
	);
	const handle = await sftp.createFile(
		temporaryPath,
		replacedFile?.permissions ?? DEFAULT_PERMISSIONS,
	);
	try {
		await writeChunks(handle, source, options).finally(() => handle.close());
		if (replacedFile) {
			// Only root may change the owner, and some file systems store neither attribute.
			await sftp
				.setOwner(temporaryPath, replacedFile.userId, replacedFile.groupId)
				.catch(noop);
			await sftp
				.setPermissions(temporaryPath, replacedFile.permissions)
				.catch(noop);
			await sftp.replaceFile(temporaryPath, targetPath);
		} else {
			await sftp.renameEntry(temporaryPath, targetPath);
		}
	} catch (error) {
		await sftp.deleteFile(temporaryPath).catch(noop);
		throw error;
	}
}
