import { globSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DEV_LOGIN } from "@palmrack/dev/environment";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { runExpo } from "./native-project";

const MAX_BUNDLE_BYTES = 9_000_000;
const outputDirectory = mkdtempSync(path.join(tmpdir(), "palmrack-export-"));

beforeAll(() =>
	runExpo([
		"export",
		"--platform",
		"ios",
		"--platform",
		"android",
		"--source-maps",
		"--output-dir",
		outputDirectory,
	]),
);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(["ios", "android"])("the %s production bundle", (platform) => {
	function readOutput(extension) {
		const [filePath] = globSync(
			`${outputDirectory}/_expo/static/js/${platform}/*.${extension}`,
		);
		return readFileSync(filePath);
	}

	it("is under 9 MB of Hermes bytecode", () => {
		const byteCount = readOutput("hbc").length;

		console.log(`${platform} bundle: ${byteCount} bytes`);
		expect(byteCount).toBeLessThan(MAX_BUNDLE_BYTES);
	});

	it("has the device implementations and nothing from dev/ or test/", () => {
		const { sources } = JSON.parse(readOutput("hbc.map"));

		expect(sources).toContain("/apps/mobile/src/native/index.ts");
		expect(
			sources.filter((source) =>
				/^\/(dev|test)\/|react-native-web/.test(source),
			),
		).toEqual([]);
	});

	it("has no test login", () => {
		expect(readOutput("hbc").includes(DEV_LOGIN.secret)).toBe(false);
	});
});
