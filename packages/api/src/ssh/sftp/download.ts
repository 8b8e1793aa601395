import { noop } from "es-toolkit";
import { concatBytes } from "../../http/encoding";
import { assertRegularFile } from "./attributes";
import type { RemoteFileHandle, SftpChannel } from "./sftp-channel";
import {
	type ByteSink,
	CHUNK_SIZE_BYTES,
	CHUNKS_PER_BLOCK,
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

/** `sizeBytes` only limits the read-ahead: a log grows, and a file in /proc reports 0. */
async function readChunks(
	handle: RemoteFileHandle,
	sizeBytes: number,
	sink: ByteSink,
	{ signal, onProgress }: TransferOptions,
): Promise<void> {
	const pipeline = new RequestPipeline<Uint8Array>(signal);
	const blockChunks: Uint8Array[] = [];
	let requestOffset = 0;
	let transferredBytes = 0;
	let isAtEnd = false;
	while (!isAtEnd) {
		while (
			pipeline.isEmpty ||
			(!pipeline.isFull && requestOffset <= sizeBytes)
		) {
			pipeline.addRequest(readFully(handle, requestOffset, CHUNK_SIZE_BYTES));
			requestOffset += CHUNK_SIZE_BYTES;
		}
		const chunk = await pipeline.takeResult();
		isAtEnd = chunk.length < CHUNK_SIZE_BYTES;
		blockChunks.push(chunk);
		if (isAtEnd || blockChunks.length === CHUNKS_PER_BLOCK) {
			await sink.appendBytes(concatBytes(blockChunks.splice(0)));
		}
		transferredBytes += chunk.length;
		onProgress?.({
			transferredBytes,
			totalBytes: Math.max(sizeBytes, transferredBytes),
		});
	}
}

export async function downloadFile(
	sftp: SftpChannel,
	path: string,
	sink: ByteSink,
	options: TransferOptions = {},
): Promise<void> {
	const attributes = await sftp.getAttributes(path);
	assertRegularFile(attributes);
	const handle = await sftp.openFile(path);
	try {
		await readChunks(handle, attributes.sizeBytes, sink, options);
	} finally {
		await handle.close().catch(noop);
	}
}
