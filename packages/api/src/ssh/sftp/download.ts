import { noop } from "es-toolkit";
import { concatBytes } from "../../http/encoding";
import { assertRegularFile } from "./attributes";
import type { RemoteFileHandle, SftpChannel } from "./sftp-channel";
import {
	type ByteSink,
	CHUNK_SIZE_BYTES,
	RequestPipeline,
	type TransferOptions,
} from "./transfer";

/** Returns fewer than `length` bytes only at the end of the file, although a server may answer with fewer anywhere. */
async function readFully(
	handle: RemoteFileHandle,
	offset: number,
	length: number,
): Promise<Uint8Array> {
	const bytes = await handle.read(offset, length);
	if (bytes.length === 0 || bytes.length === length) {
		return bytes;
	}
	return concatBytes([
		bytes,
		await readFully(handle, offset + bytes.length, length - bytes.length),
	]);
}

export async function downloadFile(
	sftp: SftpChannel,
	path: string,
	sink: ByteSink,
	{ signal, onProgress }: TransferOptions = {},
): Promise<void> {
	const attributes = await sftp.getAttributes(path);
	assertRegularFile(attributes);
	const handle = await sftp.openFile(path);
	const pipeline = new RequestPipeline<Uint8Array>(signal);
	let requestOffset = 0;
	let transferredBytes = 0;
	let chunk: Uint8Array;
	try {
		// The size only limits the read-ahead: a log grows, and a file in /proc reports 0.
		do {
			while (
				pipeline.isEmpty ||
				(!pipeline.isFull && requestOffset <= attributes.sizeBytes)
			) {
				pipeline.addRequest(readFully(handle, requestOffset, CHUNK_SIZE_BYTES));
				requestOffset += CHUNK_SIZE_BYTES;
			}
			chunk = await pipeline.takeResult();
			sink.writeBytes(chunk);
			transferredBytes += chunk.length;
			onProgress?.({
				transferredBytes,
				totalBytes: Math.max(attributes.sizeBytes, transferredBytes),
			});
		} while (chunk.length === CHUNK_SIZE_BYTES);
	} finally {
		await handle.close().catch(noop);
	}
}
