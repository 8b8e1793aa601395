import type { ImageCache } from "@palmrack/mobile/src/dependencies";
import base64 from "react-native-base64";

export function createImageCache(): ImageCache {
	const dataUris = new Map<string, string>();
	return {
		getUri: async (cacheKey) => dataUris.get(cacheKey),
		async storeImage(cacheKey, { bytes, contentType }) {
			const dataUri = `data:${contentType.split(";")[0]};base64,${base64.encodeFromByteArray(bytes)}`;
			dataUris.set(cacheKey, dataUri);
			return dataUri;
		},
		clear: async () => dataUris.clear(),
	};
}
