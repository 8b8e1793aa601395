import { RELEASE_SEARCH_TIMEOUT_MS } from "@palmrack/api/src/http/service-request";
import { describe, expect, it } from "vitest";
import {
	readAndroidManifest,
	readGeneratedFile,
	readPlist,
} from "./native-project";

describe("Android", () => {
	const readSource = (relativePath: string) =>
		readGeneratedFile(`android/app/src/main/java/app/palmrack/${relativePath}`);
	const readSecurityConfig = () =>
		readGeneratedFile(
			"android/app/src/main/res/xml/network_security_config.xml",
		);

	it("allows cleartext HTTP in release builds", () => {
		expect(readAndroidManifest()).toContain(
			'android:networkSecurityConfig="@xml/network_security_config"',
		);
		expect(readSecurityConfig()).toContain('cleartextTrafficPermitted="true"');
	});

	it("trusts the CAs that the user installed", () => {
		expect(readSecurityConfig()).toContain('<certificates src="user" />');
	});

	it.each(["ACCESS_FINE_LOCATION", "ACCESS_WIFI_STATE"])(
		"declares %s for reading the SSID",
		(permission) => {
			expect(readAndroidManifest()).toContain(
				`<uses-permission android:name="android.permission.${permission}"/>`,
			);
		},
	);

	it("sets the trust manager for self-signed requests", () => {
		expect(readSource("MainApplication.kt")).toContain("sharedTrustManager =");
	});

	it("creates its OkHttp clients with HttpClientFactory", () => {
		expect(readSource("MainApplication.kt")).toContain(
			"app.palmrack.http.HttpClientFactory.createClient(",
		);
		expect(readSource("http/HttpClientFactory.java")).toContain(
			"package app.palmrack.http;",
		);
	});
});

describe("iOS", () => {
	const readAppDelegate = () =>
		readGeneratedFile("ios/Palmrack/AppDelegate.swift");

	it("disables the HTTP disk cache", () => {
		expect(readAppDelegate()).toContain("diskCapacity: 0");
	});

	it("raises the native timeout above a release search's", () => {
		const [, timeoutSeconds] =
			/timeoutIntervalForRequest = (\d+)/.exec(readAppDelegate()) ?? [];

		expect(Number(timeoutSeconds) * 1000).toBeGreaterThan(
			RELEASE_SEARCH_TIMEOUT_MS,
		);
	});

	it("allows cleartext HTTP to any address", () => {
		expect(readPlist().NSAppTransportSecurity).toEqual({
			NSAllowsArbitraryLoads: true,
		});
	});

	it.each([
		"NSLocalNetworkUsageDescription",
		"NSLocationWhenInUseUsageDescription",
		"NSFaceIDUsageDescription",
	])("has its own text for %s", (key) => {
		expect(readPlist()[key]).toMatch(/^Palmrack /);
	});

	it("has the entitlement for reading the SSID", () => {
		expect(
			readPlist("ios/Palmrack/Palmrack.entitlements")[
				"com.apple.developer.networking.wifi-info"
			],
		).toBe(true);
	});
});
