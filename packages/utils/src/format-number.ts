import { filesize } from "filesize";

const countFormat = new Intl.NumberFormat();

/** Formats in powers of 1024, as the download clients and library managers do. */
export function formatBytes(byteCount: number): string {
	return filesize(byteCount, { standard: "jedec", round: 1 });
}

/** Formats in powers of 1000, as drive labels and Unraid do. */
export function formatDecimalBytes(byteCount: number): string {
	return filesize(byteCount, { round: 1 });
}

export function formatSpeed(bytesPerSecond: number): string {
	return `${formatBytes(Math.round(bytesPerSecond))}/s`;
}

export function formatBitrate(bitsPerSecond: number): string {
	return `${filesize(bitsPerSecond / 8, { bits: true, round: 1 })}/s`;
}

export function formatCount(count: number): string {
	return countFormat.format(count);
}

/** `fraction` is 1 for 100%. */
export function formatPercent(fraction: number): string {
	return `${Math.round(fraction * 100)}%`;
}

export function formatEpisodeNumber(
	seasonNumber: number,
	episodeNumber: number,
): string {
	const season = String(seasonNumber).padStart(2, "0");
	const episode = String(episodeNumber).padStart(2, "0");
	return `S${season}E${episode}`;
}
