import { waitFor } from "@testing-library/react-native";
import { createDownloadDriver } from "../support/download-driver";
import { createDownloadsClient } from "../support/download-fixtures";
import { dragRow } from "../support/drag-row";
import { renderApp } from "../support/render-app";
import { enterText, pressButton } from "../support/user-actions";
import { type DownloadServer, startDownloadServer } from "./download-servers";

let server: DownloadServer;

beforeAll(async () => {
	server = await startDownloadServer("nzbget");
});
afterAll(() => server?.stop());

async function addConnectionInEditor({ url, credentials }: DownloadServer) {
	await pressButton("Add Service");
	await pressButton(/^NZBGet/);
	await enterText("Primary URL", url);
	await enterText("Username", credentials.username);
	await enterText("Password", credentials.password);
	await pressButton("Save");
}

it("reorders the queue of a real NZBGet that was added in the editor", async () => {
	const { dependencies } = await renderApp();
	const driver = createDownloadDriver(
		createDownloadsClient(server, { transport: dependencies.transport }),
	);
	for (const name of ["First", "Second", "Third"]) {
		await driver.addJob(name);
	}
	await addConnectionInEditor(server);
	await pressButton("Services");
	await pressButton(/^NZBGet, /);

	await dragRow("resource-list", 2, 0);

	await waitFor(async () =>
		expect(await driver.listTitles()).toEqual(["Third", "First", "Second"]),
	);
});
