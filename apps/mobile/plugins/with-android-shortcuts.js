const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
} = require("expo/config-plugins");

const METADATA_NAME = "android.app.shortcuts";
const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

function renderIcon({ iconPath }) {
	return `<vector ${NAMESPACE} android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
	<path android:fillColor="#242120" android:pathData="M2,24a22,22 0 1,0 44,0a22,22 0 1,0 -44,0" />
	<path android:strokeColor="#2dd4bf" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="${iconPath}" />
</vector>`;
}

function renderLabels({ id, title, shortTitle }) {
	return `
	<string name="shortcut_${id}_short">${shortTitle}</string>
	<string name="shortcut_${id}_long">${title}</string>
	<string-array name="shortcut_${id}_phrases">
		<item>${shortTitle}</item>
		<item>${title}</item>
	</string-array>`;
}

function renderShortcuts(applicationId, { scheme, shortcuts }) {
	const target = `android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}" android:targetClass="${applicationId}.MainActivity"`;
	const renderShortcut = ({ id }) => `
	<shortcut android:shortcutId="${id}" android:icon="@drawable/shortcut_${id}" android:shortcutShortLabel="@string/shortcut_${id}_short" android:shortcutLongLabel="@string/shortcut_${id}_long">
		<intent ${target} android:data="${scheme}://shortcuts/${id}" />
		<capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
			<parameter-binding android:key="feature" android:value="@array/shortcut_${id}_phrases" />
		</capability-binding>
	</shortcut>`;
	return `<shortcuts ${NAMESPACE}>${shortcuts.map(renderShortcut).join("")}
	<capability android:name="actions.intent.OPEN_APP_FEATURE">
		<intent ${target}>
			<url-template android:value="${scheme}://shortcuts{/feature}" />
			<parameter android:name="feature" android:key="feature" />
		</intent>
	</capability>
	<capability android:name="actions.intent.GET_THING">
		<intent ${target}>
			<url-template android:value="${scheme}://search{?term}" />
			<parameter android:name="thing.name" android:key="term" />
		</intent>
	</capability>
</shortcuts>`;
}

async function writeResources(mod, options) {
	const { shortcuts } = options;
	const files = [
		["xml/shortcuts.xml", renderShortcuts(mod.android.package, options)],
		[
			"values/shortcuts.xml",
			`<resources>${shortcuts.map(renderLabels).join("")}\n</resources>`,
		],
		...shortcuts.map((shortcut) => [
			`drawable/shortcut_${shortcut.id}.xml`,
			renderIcon(shortcut),
		]),
	];
	for (const [relativePath, xml] of files) {
		const filePath = path.join(
			mod.modRequest.platformProjectRoot,
			"app/src/main/res",
			relativePath,
		);
		await mkdir(path.dirname(filePath), { recursive: true });
		await writeFile(
			filePath,
			`<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
		);
	}
	return mod;
}

function referenceShortcuts(mod) {
	const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
		mod.modResults,
	);
	activity["meta-data"] = [
		...(activity["meta-data"] ?? []).filter(
			(entry) => entry.$["android:name"] !== METADATA_NAME,
		),
		{
			$: {
				"android:name": METADATA_NAME,
				"android:resource": "@xml/shortcuts",
			},
		},
	];
	return mod;
}

/**
 * Declares launcher shortcuts and App Actions that open links. Android does not use expo-quick-actions,
 * which loses the launch action when a widget or a background task has already started JavaScript.
 */
module.exports = (config, options) =>
	withAndroidManifest(
		withDangerousMod(config, [
			"android",
			(mod) => writeResources(mod, options),
		]),
		referenceShortcuts,
	);
