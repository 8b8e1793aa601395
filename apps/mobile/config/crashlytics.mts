import type { ExpoConfig } from "expo/config";
import firebase from "../firebase-files.js";

export function addCrashlytics(config: ExpoConfig): ExpoConfig {
	if (!firebase.hasFirebaseFiles) {
		return config;
	}
	return {
		...config,
		ios: { ...config.ios, googleServicesFile: firebase.firebaseFiles.ios },
		android: {
			...config.android,
			googleServicesFile: firebase.firebaseFiles.android,
		},
		plugins: [
			...(config.plugins ?? []),
			// Firebase's Swift pods cannot be linked as static libraries.
			[
				"expo-build-properties",
				{
					ios: {
						useFrameworks: "static",
						forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"],
					},
				},
			],
			["@react-native-firebase/app", { ios: { disableSPM: true } }],
			"@react-native-firebase/crashlytics",
			"./plugins/with-firebase-configure.js",
		],
		extra: { ...config.extra, hasCrashlytics: true },
	};
}
