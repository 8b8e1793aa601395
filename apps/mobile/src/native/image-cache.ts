import { createId } from "@palmrack/state";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { ImageCache } from "../dependencies";

async function getUri(cacheKey: string): Promise<string | undefined> {
	const path = await Image.getCachePathAsync(cacheKey);
	return path ? `file://${path}` : undefined;
}

/** Uses expo-image's disk cache, which evicts old entries. */
export const imageCache: ImageCache = {
	getUri,
	async storeImage(cacheKey, { bytes }) {
		// expo-image seeds its cache only from a file.
		const file = new File(Paths.cache, createId());
		await file.write(bytes);
		await Image.writeToCacheAsync(file.uri, cacheKey).finally(() =>
			file.delete(),
		);
		const uri = await getUri(cacheKey);
		if (!uri) {
			throw new Error(
				"expo-image has no entry for cacheKey after writeToCacheAsync",
			);
		}
		return uri;
	},
	async clear() {
		await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
	},
};
