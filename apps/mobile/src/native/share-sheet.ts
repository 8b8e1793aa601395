import { shareAsync } from "expo-sharing";
import mime from "mime/lite";
import { Platform, Share } from "react-native";
import type { ShareSheet } from "../dependencies";

export const shareSheet: ShareSheet = {
	// expo-sharing accepts only files on Android, where React Native's Share ignores `url`.
	async shareUrl(url) {
		await Share.share(Platform.OS === "ios" ? { url } : { message: url });
	},
	shareFile: ({ uri, name }) =>
		shareAsync(uri, {
			mimeType: mime.getType(name) ?? "application/octet-stream",
		}),
};
