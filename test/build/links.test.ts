import { shortcutIds } from "@palmrack/mobile/src/runtime/link-routing";
import { describe, expect, it } from "vitest";
import {
	readAndroidManifest,
	readGeneratedFile,
	readPlist,
} from "./native-project";

describe("Android", () => {
	const readShortcuts = () =>
		readGeneratedFile("android/app/src/main/res/xml/shortcuts.xml");

	it("references shortcuts.xml from the manifest", () => {
		expect(readAndroidManifest()).toContain(
			'android:name="android.app.shortcuts" android:resource="@xml/shortcuts"',
		);
	});

	it.each(shortcutIds)("declares the %s shortcut", (id) => {
		expect(readShortcuts()).toContain(
			`android:data="palmrack://shortcuts/${id}"`,
		);
	});

	it("passes the spoken term to the search link", () => {
		expect(readShortcuts()).toMatch(
			/GET_THING.*palmrack:\/\/search\{\?term\}/s,
		);
	});

	it.each([
		'android:scheme="magnet"',
		'android:mimeType="application/x-bittorrent"',
		'android:mimeType="application/x-nzb"',
	])("has an intent filter for %s", (attribute) => {
		expect(readAndroidManifest()).toContain(attribute);
	});
});

describe("iOS", () => {
	it("declares a quick action for each shortcut", () => {
		expect(readPlist()).toMatchObject({
			UIApplicationShortcutItems: shortcutIds.map((id) => ({
				UIApplicationShortcutItemType: id,
			})),
		});
	});

	it("compiles the App Intents into the app target", () => {
		expect(readGeneratedFile("ios/Palmrack.xcodeproj/project.pbxproj")).toMatch(
			/fileSystemSynchronizedGroups = \([^)]*\/\* app-intents \*\//,
		);
	});

	it.each(shortcutIds)("has an App Intent that dispatches %s", (id) => {
		expect(readGeneratedFile("app-intents/Intents.swift")).toContain(
			`dispatch(name: "${id}"`,
		);
	});

	it("registers the magnet scheme", () => {
		expect(readPlist()).toHaveProperty(
			"CFBundleURLTypes.0.CFBundleURLSchemes",
			expect.arrayContaining(["palmrack", "magnet"]),
		);
	});

	it("opens torrent and NZB files", () => {
		expect(readPlist()).toMatchObject({
			CFBundleDocumentTypes: [
				{ LSItemContentTypes: ["org.bittorrent.torrent"] },
				{ LSItemContentTypes: ["com.newzbin.nzb"] },
			],
		});
	});
});
