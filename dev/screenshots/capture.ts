// Usage: npm run screenshots [-- name-prefix…] [--variant phone-dark]…
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { findFreePort } from "@palmrack/test/support/free-port";
import { waitUntil } from "@palmrack/test/support/server-process";
import { type Browser, chromium, type Page } from "playwright-core";
import { startFakeAccountService, startFakeServices } from "../fake-services";
import { startMetro } from "../metro";
import { startWebhookInbox } from "../webhook-inbox";
import type { Scene } from "./scene";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const BUNDLE_TIMEOUT_MS = 900_000;
const SETTLE_MS = 700;
/** Transmission's session handshake is a 409, a browser has no back button event, and react-native-svg misnames one DOM property. */
const EXPECTED_LOG_PATTERN = /status of 409|BackHandler|transform-origin/;
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };
const VARIANTS = [
	{ name: "phone-dark", viewport: PHONE, colorScheme: "dark" },
	{ name: "phone-light", viewport: PHONE, colorScheme: "light" },
	{ name: "tablet-light", viewport: TABLET, colorScheme: "light" },
	{ name: "tablet-dark", viewport: TABLET, colorScheme: "dark" },
] as const;

const { values, positionals: namePrefixes } = parseArgs({
	allowPositionals: true,
	options: { variant: { type: "string", multiple: true } },
});
const variants = VARIANTS.filter(
	({ name }) => values.variant?.includes(name) ?? true,
);

function loadScenes(): Scene[] {
	const directory = path.join(__dirname, "scenes");
	return readdirSync(directory)
		.flatMap(
			(fileName): Scene[] => require(path.join(directory, fileName)).scenes,
		)
		.filter(
			({ name }) =>
				namePrefixes.length === 0 ||
				namePrefixes.some((prefix) => name.startsWith(prefix)),
		);
}

async function waitUntilLoaded(page: Page): Promise<void> {
	await page
		.getByRole("heading", { includeHidden: true })
		.first()
		.waitFor({ state: "attached", timeout: 120_000 });
	await page
		.locator('[aria-label="Loading"]:not([aria-hidden="true"] *)')
		.filter({ visible: true })
		.first()
		.waitFor({ state: "detached" });
	await page.waitForTimeout(SETTLE_MS);
}

/** Returns the errors that the page raised. */
async function captureScene(
	browser: Browser,
	appUrl: string,
	runId: string,
	scene: Scene,
): Promise<string[]> {
	const page = await browser.newPage({
		viewport: variants[0]?.viewport,
		colorScheme: variants[0]?.colorScheme,
		deviceScaleFactor: 2,
		locale: "en-US",
	});
	const errors: string[] = [];
	page.on("pageerror", (error) => errors.push(error.message));
	page.on(
		"console",
		(message) =>
			message.type() === "error" &&
			!EXPECTED_LOG_PATTERN.test(message.text()) &&
			console.warn(`  console: ${message.text().slice(0, 400)}`),
	);
	try {
		if (scene.isEmpty) {
			// The dev entry seeds only the first load of a run.
			await page.addInitScript(
				(id) => localStorage.setItem("run\\id", id),
				runId,
			);
		}
		await page.goto(appUrl + scene.path, { timeout: BUNDLE_TIMEOUT_MS });
		await waitUntilLoaded(page);
		await scene.prepare?.(page);
	} catch (error) {
		errors.push(String(error));
	}
	for (const { name, viewport, colorScheme } of variants) {
		await page.setViewportSize(viewport);
		await page.emulateMedia({ colorScheme });
		await waitUntilLoaded(page);
		await page.screenshot({
			path: path.join(OUTPUT_DIRECTORY, name, `${scene.name}.png`),
		});
	}
	await page.close();
	return errors;
}

async function captureScenes(): Promise<void> {
	const port = await findFreePort();
	const appUrl = `http://localhost:${port}`;
	const runId = String(port);
	const services = await startFakeServices({ host: "127.0.0.1" });
	const accountUrls = await startFakeAccountService("127.0.0.1", services);
	const relayUrl = await startWebhookInbox("127.0.0.1");
	// CI=1 turns Metro's file watcher off.
	startMetro(
		{ runId, services, accountUrls, relayUrl, isEmpty: false },
		["--localhost", "--port", String(port)],
		{
			stdio: ["ignore", "ignore", "inherit"],
			env: { ...process.env, CI: "1" },
		},
	);
	await waitUntil(
		() => fetch(`${appUrl}/status`),
		"Metro answers",
		BUNDLE_TIMEOUT_MS,
	);
	const browser = await chromium.launch({
		executablePath:
			process.env.CHROMIUM_PATH ??
			execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
		// Third-party artwork is never requested.
		args: [
			"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
		],
	});
	let failureCount = 0;
	for (const scene of loadScenes()) {
		const errors = await captureScene(browser, appUrl, runId, scene).catch(
			(error) => [String(error)],
		);
		console.log(
			[
				`${errors.length > 0 ? "FAILED" : "captured"} ${scene.name}`,
				...errors,
			].join("\n  "),
		);
		failureCount += Math.min(errors.length, 1);
	}
	await browser.close();
	process.exit(failureCount > 0 ? 1 : 0);
}

void captureScenes();
