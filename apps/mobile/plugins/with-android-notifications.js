const { cp } = require("node:fs/promises");
const path = require("node:path");
const {
	withDangerousMod,
	withProjectBuildGradle,
} = require("expo/config-plugins");
const { insertAfterAnchor } = require("./insert-after-anchor");

/** notifee and the patched expo-unified-push both look the drawable up by this name. */
async function copyStatusBarIcon(mod) {
	await cp(
		path.join(__dirname, "../assets/notification-icon.xml"),
		path.join(
			mod.modRequest.platformProjectRoot,
			"app/src/main/res/drawable/notification_icon.xml",
		),
	);
	return mod;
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
	withProjectBuildGradle(
		withDangerousMod(config, ["android", copyStatusBarIcon]),
		addNotifeeRepository,
	);
