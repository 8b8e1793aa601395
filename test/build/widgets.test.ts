import { widgetNames } from "@palmrack/mobile/src/widgets/widget-props";
import { describe, expect, it } from "vitest";
import {
	readAndroidManifest,
	readGeneratedFile,
	readPlist,
} from "./native-project";

describe("iOS", () => {
	it("has a widget extension target", () => {
		const project = readGeneratedFile("ios/Palmrack.xcodeproj/project.pbxproj");

		expect(project).toContain("com.apple.product-type.app-extension");
		expect(project).toContain("app.palmrack.widgets");
	});

	it.each(["Palmrack", "ExpoWidgetsTarget"])(
		"gives %s the app group",
		(target) => {
			expect(
				readPlist(`ios/${target}/${target}.entitlements`)[
					"com.apple.security.application-groups"
				],
			).toEqual(["group.app.palmrack"]);
		},
	);

	it.each(widgetNames)("offers %s in the small and medium sizes", (name) => {
		expect(readGeneratedFile(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain(
			".systemSmall, .systemMedium",
		);
	});

	it("permits the background task", () => {
		const { UIBackgroundModes, BGTaskSchedulerPermittedIdentifiers } =
			readPlist();

		expect(UIBackgroundModes).toContain("processing");
		expect(BGTaskSchedulerPermittedIdentifiers).toContain(
			"com.expo.modules.backgroundtask.processing",
		);
	});
});

describe.each(widgetNames)("the Android widget %s", (name) => {
	const readProviderInfo = () =>
		readGeneratedFile(
			`android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`,
		);

	it("has a provider in the manifest", () => {
		expect(readAndroidManifest()).toContain(
			`<receiver android:name=".widget.${name}"`,
		);
	});

	it("can be resized", () => {
		expect(readProviderInfo()).toContain('resizeMode="horizontal|vertical"');
	});

	it("is updated every 30 minutes", () => {
		expect(readProviderInfo()).toContain('updatePeriodMillis="1800000"');
	});
});
