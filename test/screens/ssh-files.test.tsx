import { getHomePath } from "@palmrack/dev/stand-ins/ssh/host-state";
import { screen, waitFor } from "@testing-library/react-native";
import { renderSshApp } from "../support/render-ssh";
import {
	answerConfirmation,
	chooseRowAction,
	enterText,
	pressButton,
} from "../support/user-actions";

const UPLOADED_BYTES = Uint8Array.of(1, 2, 3);

async function openFiles() {
	const { host, dependencies } = await renderSshApp("/services/ssh?tab=files");
	await screen.findByText("notes.md");
	const getRemoteNode = (name: string) =>
		host.files.get(`${getHomePath(host.username)}/${name}`);
	return { ...dependencies, getRemoteNode };
}

describe("browsing", () => {
	it("opens a directory and returns by its breadcrumb", async () => {
		await openFiles();
		await pressButton(/^docker/);
		await pressButton(/^caddy/);
		await screen.findByText("Caddyfile");

		await pressButton("Go to docker");

		expect(await screen.findByText("compose.yaml")).toBeVisible();
	});

	it("shows hidden files only on request", async () => {
		await openFiles();
		expect(screen.queryByText(".bashrc")).toBeNull();

		await pressButton("Show hidden files");

		expect(await screen.findByText(".bashrc")).toBeVisible();
	});
});

describe("editing", () => {
	it("creates a directory", async () => {
		await openFiles();

		await pressButton("New Folder");
		await enterText("Name", "photos");
		await pressButton("Create");

		expect(await screen.findByText("photos")).toBeVisible();
	});

	it("renames a file", async () => {
		await openFiles();

		await chooseRowAction("notes.md", "Rename");
		await enterText("Name", "todo.md");
		await pressButton("Rename");

		expect(await screen.findByText("todo.md")).toBeVisible();
	});

	it.each([
		["../notes.md", /can't contain a slash/],
		["disk-report.txt", /already exists/],
	])("refuses to rename a file to %s", async (name, expectedMessage) => {
		await openFiles();

		await chooseRowAction("notes.md", "Rename");
		await enterText("Name", name);
		await pressButton("Rename");

		expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
	});

	it("deletes a directory after confirmation", async () => {
		const { getRemoteNode } = await openFiles();

		await chooseRowAction("docker", "Delete");
		await answerConfirmation("Delete docker");

		await waitFor(() => expect(getRemoteNode("docker")).toBeUndefined());
	});
});

describe("transfers", () => {
	it("downloads a file and shares it", async () => {
		const { shareSheet } = await openFiles();

		await chooseRowAction("notes.md", "Download and Share");

		await waitFor(() =>
			expect(shareSheet.sharedFiles).toMatchObject([{ name: "notes.md" }]),
		);
	});

	it("discards a cancelled download", async () => {
		const { fileAccess, shareSheet } = await openFiles();
		await pressButton(/^backups/);
		await chooseRowAction("sonarr-config.tar.gz", "Download and Share");
		await screen.findByText(/^Downloaded .* of 3.2 MB$/);

		await pressButton("Cancel sonarr-config.tar.gz");

		await waitFor(() => expect(fileAccess.chunksByUri.size).toBe(0));
		expect(shareSheet.sharedFiles).toEqual([]);
	});

	it("lists an uploaded file", async () => {
		const { fileAccess } = await openFiles();
		fileAccess.pickerResults.push({ name: "photo.jpg", bytes: UPLOADED_BYTES });

		await pressButton("Upload");

		expect(
			await screen.findByRole("button", { name: "More for photo.jpg" }),
		).toBeVisible();
	});

	it("replaces a file only after confirmation", async () => {
		const { fileAccess, getRemoteNode } = await openFiles();
		fileAccess.pickerResults.push({ name: "notes.md", bytes: UPLOADED_BYTES });
		await pressButton("Upload");
		await screen.findByText("Replace notes.md?");
		expect(getRemoteNode("notes.md")?.content).not.toEqual(UPLOADED_BYTES);

		await answerConfirmation("Replace notes.md");

		await waitFor(() =>
			expect(getRemoteNode("notes.md")?.content).toEqual(UPLOADED_BYTES),
		);
	});
});

it("removes the temporary files of earlier downloads at launch", async () => {
	const app = await renderSshApp("/services/ssh?tab=files");
	const { fileAccess } = app.dependencies;
	fileAccess.createTemporaryFile("notes.md");

	await app.restart();

	expect(fileAccess.chunksByUri.size).toBe(0);
});
