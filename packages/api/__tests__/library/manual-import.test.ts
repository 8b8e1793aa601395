import { invariant } from "es-toolkit";
import { expect, it } from "vitest";
import { libraryFakes } from "../../../../test/fake-server/groups/library";
import {
	getLibraryItem,
	type LibraryFakeFactory,
	startLibraryManager,
	stubRoute,
} from "../../../../test/support/library-manager";

/** Lists the files of the fake's last download. */
async function startImport(createFake: LibraryFakeFactory) {
	const { fake, library } = await startLibraryManager(createFake);
	const download = fake.state.queue.at(-1);
	invariant(download, "The queue is empty");
	const { items } = await library.listImportCandidates(download.downloadId);
	const files = items.flatMap(({ match, ...candidate }) =>
		match ? [{ ...candidate, match }] : [],
	);
	return { fake, library, download, files };
}

it.each(Object.entries(libraryFakes))(
	"%s imports files as the manager matched them",
	async (_kind, createFake) => {
		const { library, download, files } = await startImport(createFake);

		const result = await library.importFiles(download.downloadId, files);

		expect(result).toEqual({ isComplete: true });
		expect(download.locations.filter(({ entry }) => !entry.file)).toEqual([]);
	},
);

it("imports a file as a corrected title", async () => {
	const { library, download, files } = await startImport(libraryFakes.radarr);
	const match = {
		item: await getLibraryItem(library, "Cinder Road"),
		entries: [],
	};

	await library.importFiles(
		download.downloadId,
		files.map((file) => ({ ...file, match })),
	);

	expect((await getLibraryItem(library, "Cinder Road")).file?.quality).toBe(
		"WEBDL-1080p",
	);
	expect((await getLibraryItem(library, "Low Orbit")).file).toBeUndefined();
});

it("assigns a corrected track to its album's monitored edition", async () => {
	const { fake, library, download, files } = await startImport(
		libraryFakes.lidarr,
	);
	const match = {
		item: { id: "1", title: "" },
		group: { id: "100" },
		entries: [{ id: "10001", number: 1, title: "" }],
	};

	await library.importFiles(
		download.downloadId,
		files.slice(0, 1).map((file) => ({ ...file, match })),
	);

	expect(fake.state.commands[0]?.body.files).toMatchObject([
		{ artistId: 1, albumId: 100, albumReleaseId: 1001, trackIds: [10001] },
	]);
});

it("sends a corrected quality with the parsed revision", async () => {
	const { fake, library, download, files } = await startImport(
		libraryFakes.radarr,
	);
	const correctedQuality = { id: "7", name: "Bluray-1080p" };

	await library.importFiles(
		download.downloadId,
		files.map((file) => ({ ...file, correctedQuality })),
	);

	expect(fake.state.commands[0]?.body.files).toMatchObject([
		{
			quality: {
				quality: { id: 7, name: "Bluray-1080p" },
				revision: { version: 1 },
			},
		},
	]);
});

it("lists the qualities best first, by the id of the quality and not of its definition", async () => {
	const { fake, library } = await startLibraryManager(libraryFakes.sonarr);
	stubRoute(fake, "/qualitydefinition", [
		{ id: 1, weight: 1, quality: { id: 0, name: "Unknown" } },
		{ id: 2, weight: 2, quality: { id: 1, name: "SDTV" } },
	]);

	const { items } = await library.listQualities();

	expect(items).toEqual([
		{ id: "1", name: "SDTV" },
		{ id: "0", name: "Unknown" },
	]);
});

it("lists an unmatched file with the reason", async () => {
	const { library, download } = await startImport(libraryFakes.sonarr);
	download.locations = [];

	const { items } = await library.listImportCandidates(download.downloadId);

	expect(items).toMatchObject([
		{
			name: `${download.releaseName}.mkv`,
			match: undefined,
			rejections: ["Unknown series"],
		},
	]);
});

it("fails with the message of a failed command", async () => {
	const { fake, library, download, files } = await startImport(
		libraryFakes.radarr,
	);
	stubRoute(fake, "/command/1", {
		id: 1,
		status: "failed",
		message: "Disk full",
	});

	await expect(
		library.importFiles(download.downloadId, files),
	).rejects.toMatchObject({ code: "rejected", detail: "Disk full" });
});

it.each(Object.entries(libraryFakes))(
	"%s fails when the command completes without importing one of the files",
	async (_kind, createFake) => {
		const { library, download, files } = await startImport(createFake);
		download.unreadablePaths = files.slice(0, 1).map(({ id }) => id);

		await expect(
			library.importFiles(download.downloadId, files),
		).rejects.toMatchObject({ reason: "importFailed" });
	},
);

it("reports an accepted import as incomplete when its progress cannot be read", async () => {
	const { fake, library, download, files } = await startImport(
		libraryFakes.radarr,
	);
	stubRoute(fake, "/command/1", {}, 500);

	expect(await library.importFiles(download.downloadId, files)).toEqual({
		isComplete: false,
	});
});
