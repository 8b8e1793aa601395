import type { DownloadProtocol } from "./releases";

const HEADER_BYTES = 1024;

const fileExtensions: Record<DownloadProtocol, string> = {
	torrent: ".torrent",
	usenet: ".nzb",
};

/** Reads the protocol from the content, because Android's content URIs often have no file extension. */
export function detectFileProtocol(
	bytes: Uint8Array,
): DownloadProtocol | undefined {
	const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTES));
	// A torrent is a bencoded dictionary.
	if (/^d\d+:/.test(header)) {
		return "torrent";
	}
	return /<(!DOCTYPE )?nzb[\s>]/i.test(header) ? "usenet" : undefined;
}

/** Usenet clients choose their parser by the extension of the uploaded name. */
export function ensureFileExtension(
	name: string,
	protocol: DownloadProtocol,
): string {
	const extension = fileExtensions[protocol];
	return name.toLowerCase().endsWith(extension) ? name : name + extension;
}
