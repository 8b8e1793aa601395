import { describe, expect, it } from "vitest";
import {
	readAndroidManifest,
	readGeneratedFile,
	readPlist,
} from "./native-project";

describe("Android", () => {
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
		expect(
			readGeneratedFile(
				"android/app/src/main/java/app/palmrack/MainApplication.kt",
			),
		).toContain("sharedTrustManager =");
	});
});

describe("iOS", () => {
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
