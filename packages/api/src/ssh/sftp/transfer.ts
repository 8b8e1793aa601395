import { AbortError, noop } from "es-toolkit";

/** Fits into one 32 KiB channel packet together with the SFTP header. */
export const CHUNK_SIZE_BYTES = 32_000;
/** Each access to a local file is a native call, so it covers a block of chunks. */
export const CHUNKS_PER_BLOCK = 16;
/** Twice the 2 MB window of an SSH channel, so data is ready whenever the window opens. */
const MAX_PENDING_REQUESTS = 128;

export interface ByteSource {
	sizeBytes: number;
	/** Returns up to `length` bytes from `offset`, and none at the end. */
	readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface ByteSink {
	appendBytes(bytes: Uint8Array): Promise<void>;
}

export interface TransferProgress {
	transferredBytes: number;
	totalBytes: number;
}

export interface TransferOptions {
	signal?: AbortSignal;
	/** Called for every chunk. */
	onProgress?(progress: TransferProgress): void;
}

/** A FIFO queue of requests in flight, which saves a transfer one round trip per chunk. */
export class RequestPipeline<Result> {
	private readonly requests: Promise<Result>[] = [];
	private readonly signal?: AbortSignal;

	constructor(signal?: AbortSignal) {
		this.signal = signal;
	}

	get isEmpty(): boolean {
		return this.requests.length === 0;
	}

	get isFull(): boolean {
		return this.requests.length >= MAX_PENDING_REQUESTS;
	}

	addRequest(request: Promise<Result>): void {
		// After a failure nobody awaits the later requests, whose rejections would be unhandled.
		request.catch(noop);
		this.requests.push(request);
	}

	/** Returns the result of the oldest request. Throws `AbortError` once the signal has aborted. */
	takeResult(): Promise<Result> {
		if (this.signal?.aborted) {
			throw new AbortError();
		}
		const request = this.requests.shift();
		if (!request) {
			throw new RangeError("The pipeline has no pending request");
		}
		return request;
	}
}
