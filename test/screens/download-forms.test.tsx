import { AddDownloadSheet } from "@palmrack/mobile/src/components/downloads/add-download-sheet";
import { sheetAtom } from "@palmrack/mobile/src/runtime/overlays";
import { MAX_DOWNLOAD_FILE_BYTES } from "@palmrack/models";
import { findConnection } from "@palmrack/state";
import { act, screen, waitFor } from "@testing-library/react-native";
import {
	createDownloadFile,
	generateMagnetLink,
} from "../support/download-fixtures";
import { openQueue } from "../support/download-screens";
import { enterText, pressButton } from "../support/user-actions";

async function openAddSheet(kind, pickedFile?) {
	const app = await openQueue(kind);
	await pressButton("Add Download");
	if (pickedFile) {
		app.dependencies.fileAccess.pickerResults.push(pickedFile);
		await pressButton(/^Choose an? \w+ File$/);
	}
	return app;
}

async function submitFile(kind, file) {
	await openAddSheet(kind, file);
	await screen.findByText(file.name);
	await pressButton(/^Add to /);
}

describe("adding", () => {
	it("adds a magnet link in the chosen category", async () => {
		const { fake } = await openAddSheet("qbittorrent");
		const { url, hash } = generateMagnetLink();

		await enterText("Magnet link or URL", ` ${url}\n`);
		await pressButton("movies");
		await pressButton("Add to qBittorrent");

		await waitFor(() =>
			expect(fake.state.jobs.at(-1)).toMatchObject({
				downloadId: hash,
				category: "movies",
			}),
		);
	});

	it.each([
		["transmission", "torrent"],
		["sabnzbd", "usenet"],
	])("lists a file that was added to %s", async (kind, protocol) => {
		await submitFile(kind, createDownloadFile(protocol, "Deep.Winter.1080p"));

		expect(await screen.findByText("Deep Winter")).toBeVisible();
	});

	it("says that a URL can still fail after the client has accepted it", async () => {
		const { fake } = await openAddSheet("rtorrent");

		await enterText("Magnet link or URL", `${fake.url}/missing.torrent`);
		await pressButton("Add to rTorrent");

		expect(
			await screen.findByText(/^rTorrent has the link. If no download appears/),
		).toBeOnTheScreen();
	});

	it("says that a file is a duplicate", async () => {
		await submitFile(
			"nzbget",
			createDownloadFile("usenet", "Amber.Tide.1080p.WEB-DL"),
		);

		expect(
			await screen.findByText("It has already been added."),
		).toBeOnTheScreen();
	});

	it("says that a file is invalid", async () => {
		await submitFile("deluge", {
			name: "notes.txt",
			bytes: Buffer.from("notes"),
		});

		expect(
			await screen.findByText("That isn't a valid torrent file."),
		).toBeOnTheScreen();
	});

	it("refuses a file above the limit and names the limit", async () => {
		await openAddSheet("qbittorrent", {
			name: "video.mkv",
			bytes: new Uint8Array(MAX_DOWNLOAD_FILE_BYTES + 1),
		});

		expect(
			await screen.findByText("The file is larger than the 64 MB limit."),
		).toBeOnTheScreen();
	});

	it("refuses a magnet link for a usenet client", async () => {
		await openAddSheet("sabnzbd");

		await enterText("NZB URL", generateMagnetLink().url);
		await pressButton("Add to SABnzbd");

		expect(
			await screen.findByText(/^Enter the web address of an NZB/),
		).toBeOnTheScreen();
	});

	it("fills the form from an initial source", async () => {
		const {
			runtime: { store },
		} = await openQueue("qbittorrent");
		const { url } = generateMagnetLink();
		const content = (
			<AddDownloadSheet
				connection={findConnection(store, "qbittorrent")}
				initialSource={{ type: "link", url }}
			/>
		);

		await act(() => store.set(sheetAtom, { id: 1, content, isClosing: false }));

		expect(
			await screen.findByLabelText("Magnet link or URL"),
		).toHaveDisplayValue(url);
	});
});

describe("speed limit", () => {
	async function submitLimit(text: string) {
		await pressButton(/^Speed limit/);
		await enterText("Limit in KB/s", text);
		await pressButton("Set Limit");
	}

	it("sets the limit in KB/s and shows it", async () => {
		const { fake } = await openQueue("sabnzbd");

		await submitLimit("500");

		expect(
			await screen.findByRole("button", { name: "Speed limit: 500 KB/s" }),
		).toBeVisible();
		expect(fake.state.speedLimitBytesPerSecond).toBe(500 * 1024);
	});

	it.each(["", "1.5", "-1", "1e3", "1000001"])('refuses "%s"', async (text) => {
		await openQueue("sabnzbd");

		await submitLimit(text);

		expect(
			await screen.findByText("Enter a whole number from 0 to 1,000,000."),
		).toBeOnTheScreen();
	});
});
