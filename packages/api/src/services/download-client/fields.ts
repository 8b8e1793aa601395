import { clamp } from "es-toolkit";
import * as v from "valibot";
import { lenient } from "../../http/service-response";

export const BYTES_PER_KILOBYTE = 1024;

/** Allows a 64 MB file on a slow uplink, and a client that fetches a URL before it answers. */
export const ADD_TIMEOUT_MS = 180_000;

/** A number that is 0 when it is absent, malformed or a negative sentinel. */
export const quantitySchema = v.fallback(v.pipe(v.number(), v.minValue(0)), 0);

/** An object whose entries are validated later, one by one. */
export const recordSchema = v.custom<Record<string, unknown>>(
	(value) =>
		typeof value === "object" && value !== null && !Array.isArray(value),
);

/** Text that is undefined when it is absent, malformed or empty. */
export const optionalTextSchema = lenient(v.pipe(v.string(), v.nonEmpty()));

/** An error message without its URLs, which can contain an indexer's key or a tracker's passkey. */
export const errorMessageSchema = lenient(
	v.pipe(
		v.string(),
		v.transform((message) =>
			message.replace(/[;:,]? *\b[a-z]+:\/\/\S+/gi, "").trim(),
		),
		v.nonEmpty(),
	),
);

/** Epoch seconds, converted to milliseconds. The clients report an unknown time as 0 or -1. */
export const epochSecondsSchema = lenient(
	v.pipe(
		v.number(),
		v.minValue(1),
		v.transform((seconds) => Math.round(seconds * 1000)),
	),
);

export function calculateProgress(
	completedBytes: number,
	sizeBytes: number,
): number {
	return sizeBytes > 0 ? clamp(completedBytes / sizeBytes, 0, 1) : 0;
}

export function calculateEtaSeconds(
	remainingBytes: number,
	bytesPerSecond: number,
): number | undefined {
	return remainingBytes > 0 && bytesPerSecond > 0
		? Math.ceil(remainingBytes / bytesPerSecond)
		: undefined;
}

export function toKilobytes(byteCount: number): number {
	return Math.round(byteCount / BYTES_PER_KILOBYTE);
}
