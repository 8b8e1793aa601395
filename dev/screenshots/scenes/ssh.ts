import type { Page } from "playwright-core";
import { REINSTALLED_HOST_NAME } from "../../stand-ins/ssh";
import type { Scene } from "../scene";

/** Long enough for a few vitals samples, which the sparklines need. */
const SAMPLING_DURATION_MS = 7_000;

function pressButton(page: Page, name: string) {
	return page.getByRole("button", { name }).click();
}

async function runCommands(page: Page, commands: string[]) {
	await page.getByText("Debian GNU/Linux").waitFor();
	const input = page.getByLabel("Terminal input");
	for (const command of commands) {
		await input.pressSequentially(command);
		await input.press("Enter");
		await input.blur();
	}
}

export const scenes: Scene[] = [
	{
		name: "ssh-terminal",
		path: "/services/ssh",
		async prepare(page) {
			await runCommands(page, ["docker ps", "ls", "uptime"]);
			await page.waitForTimeout(SAMPLING_DURATION_MS);
		},
	},
	{
		name: "ssh-terminal-scrollback",
		path: "/services/ssh",
		async prepare(page) {
			await runCommands(page, Array(6).fill("docker ps"));
			await page.mouse.move(200, 250);
			await page.mouse.down();
			await page.mouse.move(200, 550, { steps: 10 });
			await page.mouse.up();
			await page.getByRole("button", { name: "Latest" }).waitFor();
		},
	},
	{
		name: "ssh-terminal-ended",
		path: "/services/ssh",
		prepare: (page) => runCommands(page, ["exit"]),
	},
	{
		name: "ssh-terminal-clipboard",
		path: "/services/ssh",
		async prepare(page) {
			await runCommands(page, ["df"]);
			await pressButton(page, "Copy and Paste");
		},
	},
	{
		name: "ssh-terminal-text-size",
		path: "/services/ssh",
		prepare: (page) => pressButton(page, "Text Size"),
	},
	{
		name: "ssh-processes",
		path: "/services/ssh?tab=processes",
		prepare: (page) => page.waitForTimeout(SAMPLING_DURATION_MS),
	},
	{
		name: "ssh-processes-menu",
		path: "/services/ssh?tab=processes",
		prepare: (page) => pressButton(page, "More for ffmpeg"),
	},
	{ name: "ssh-containers", path: "/services/ssh?tab=containers" },
	{ name: "ssh-files", path: "/services/ssh?tab=files" },
	{
		name: "ssh-files-menu",
		path: "/services/ssh?tab=files",
		prepare: (page) => pressButton(page, "More for notes.md"),
	},
	{
		name: "ssh-files-download",
		path: "/services/ssh?tab=files",
		async prepare(page) {
			await page.getByText("backups").click();
			await pressButton(page, "More for sonarr-config.tar.gz");
			await page.getByRole("menuitem", { name: "Download and Share" }).click();
		},
	},
	{
		name: "ssh-files-new-directory",
		path: "/services/ssh?tab=files",
		prepare: (page) => pressButton(page, "New Folder"),
	},
	{
		name: "ssh-editor",
		path: "/connections/ssh",
		async prepare(page) {
			await page.getByText("Private key").click();
			await page
				.getByRole("button", { name: "Forget Host Key" })
				.scrollIntoViewIfNeeded();
		},
	},
	{
		name: "ssh-host-key",
		path: "/services/ssh",
		async prepare(page) {
			await pressButton(page, "More for SSH");
			await page.getByRole("menuitem", { name: "Edit Connection" }).click();
			await pressButton(page, "Forget Host Key");
			await page
				.getByRole("alertdialog")
				.getByRole("button", { name: "Forget" })
				.click();
			await page.goBack();
			await page.getByText("Trust this host?").waitFor();
		},
	},
	{
		name: "ssh-host-key-test",
		path: "/connections/new/ssh",
		async prepare(page) {
			await page.getByLabel("Primary host").fill("nas.test");
			await page.getByLabel("Username").fill("admin");
			await page.getByRole("textbox", { name: "Password" }).fill("unsent");
			await pressButton(page, "Test");
			await page.getByText("Trust this host?").waitFor();
		},
	},
	{
		name: "ssh-host-key-changed",
		path: "/connections/ssh",
		async prepare(page) {
			await page.getByLabel("Primary host").fill(REINSTALLED_HOST_NAME);
			await pressButton(page, "Save");
			await page.getByRole("tab", { name: "Home" }).first().waitFor();
			await page.goto(new URL("/services/ssh", page.url()).href);
			await page.getByText("Host key changed").waitFor();
		},
	},
];
