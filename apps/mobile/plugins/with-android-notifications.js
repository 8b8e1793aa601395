const { readFileSync } = require("node:fs");
const path = require("node:path");
const { withProjectBuildGradle } = require("expo/config-plugins");
const { insertAfterAnchor } = require("./insert-after-anchor");
const { withAndroidFile } = require("./with-android-file");

/** notifee and the patched expo-unified-push both look the drawable up by this name. */
function withStatusBarIcon(config) {
	return withAndroidFile(
		config,
		"res/drawable/notification_icon.xml",
		readFileSync(path.join(__dirname, "../assets/notification-icon.xml")),
	);
}

/** notifee adds this repository itself, but too late for `expo run:android`, which configures projects on demand. */
function addNotifeeRepository(mod) {
	const packageDirectory = path.dirname(
		require.resolve("@notifee/react-native/package.json"),
	);
	const relativePath = path
		.relative(mod.modRequest.platformProjectRoot, packageDirectory)
		.replaceAll(path.sep, "/");
	return insertAfterAnchor(
		mod,
		"allprojects {",
		`\n  repositories { maven { url = "$rootDir/${relativePath}/android/libs" } }`,
	);
}

module.exports = (config) =>
	withProjectBuildGradle(withStatusBarIcon(config), addNotifeeRepository);
