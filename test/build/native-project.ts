import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import * as plist from "plist";

const APP_DIRECTORY = path.join(import.meta.dirname, "../../apps/mobile");

export function runExpo(args: string[]): void {
	execFileSync("npx", ["expo", ...args], {
		cwd: APP_DIRECTORY,
		env: {
			...process.env,
			CI: "1",
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
			NODE_ENV: "production",
		},
		stdio: ["ignore", "ignore", "inherit"],
	});
}

/** Reads a file that `expo prebuild` generated, such as "ios/Palmrack/Info.plist". */
export function readGeneratedFile(relativePath: string): string {
	return readFileSync(path.join(APP_DIRECTORY, relativePath), "utf8");
}

export function readAndroidManifest(): string {
	return readGeneratedFile("android/app/src/main/AndroidManifest.xml");
}

export function readPlist(relativePath = "ios/Palmrack/Info.plist") {
	return plist.parse(readGeneratedFile(relativePath));
}
