import { sortBy } from "es-toolkit";
import { Router } from "express";
import type { FakeDialect } from "./dialect";
import { importDownload, importFiles, toReportedDownloadId } from "./downloads";
import { sendError, toQualityModel } from "./resources";
import type {
	EntryLocation,
	FakeCommand,
	FakeDownload,
	Fields,
	LibraryState,
} from "./state";

function findDownload(
	state: LibraryState,
	downloadId: unknown,
): FakeDownload | undefined {
	return state.queue.find(
		(download) => toReportedDownloadId(download.downloadId) === downloadId,
	);
}

function toImportRow(
	download: FakeDownload,
	dialect: FakeDialect,
	location?: EntryLocation,
): Fields {
	const { releaseName, locations } = download;
	const isMusic = dialect.kind === "lidarr";
	const name =
		location && locations.length > 1
			? `${location.entry.number} - ${location.entry.title}`
			: releaseName;
	return {
		id: location?.entry.id ?? download.id,
		path: `/data/downloads/${releaseName}/${name}.${isMusic ? "flac" : "mkv"}`,
		name,
		size: Math.round(download.sizeBytes / Math.max(1, locations.length)),
		quality: toQualityModel(download.quality),
		languages: isMusic ? undefined : [{ id: 1, name: "English" }],
		downloadId: toReportedDownloadId(download.downloadId),
		rejections: location
			? []
			: [{ reason: `Unknown ${dialect.itemName}`, type: "permanent" }],
		...(location && dialect.toImportMatchFields(location)),
	};
}

function runManualImport(
	state: LibraryState,
	dialect: FakeDialect,
	files: Fields[],
): Omit<FakeCommand, "body"> {
	const download = findDownload(state, files[0]?.downloadId);
	const requiredFields = ["path", "quality", ...dialect.requiredImportFields];
	if (
		!download ||
		!files.every((file) => requiredFields.every((name) => file[name]))
	) {
		return {
			status: "failed",
			message: "Object reference not set to an instance of an object.",
		};
	}
	const readableFiles = files.filter(
		({ path }) => !download.unreadablePaths?.includes(String(path)),
	);
	const locations = readableFiles.flatMap((file) =>
		dialect.selectLocations(state, file),
	);
	if (readableFiles.length === files.length) {
		importDownload(state, download, locations);
	} else {
		importFiles(state, download, locations);
	}
	return { status: "completed" };
}

export function createCommandRouter(
	state: LibraryState,
	dialect: FakeDialect,
): Router {
	const router = Router();
	router.post("/command", ({ body }, response) => {
		if (body.name === "ManualImport") {
			state.commands.push({
				body,
				...runManualImport(state, dialect, body.files),
			});
		} else if (dialect.searchCommandNames.includes(body.name)) {
			state.commands.push({ body, status: "started" });
		} else {
			sendError(response, 500, "Sequence contains no matching element");
			return;
		}
		response
			.status(201)
			.json({ id: state.commands.length, name: body.name, status: "queued" });
	});
	router.get("/command/:id", ({ params }, response) => {
		const id = Number(params.id);
		const command = state.commands[id - 1];
		if (command) {
			response.json({
				id,
				name: command.body.name,
				status: command.status,
				message: command.message,
			});
		} else {
			sendError(response, 404, "NotFound");
		}
	});
	router.get("/qualitydefinition", (_request, response) => {
		response.json(
			sortBy(dialect.qualities, ["bytesPerEntry"]).map(({ name }, index) => ({
				id: index + 1,
				quality: toQualityModel(name).quality,
				title: name,
				weight: index + 1,
			})),
		);
	});
	router.get("/manualimport", ({ query }, response) => {
		const download = findDownload(state, query.downloadId);
		if (!download) {
			response.json([]);
		} else if (download.locations.length === 0) {
			response.json([toImportRow(download, dialect)]);
		} else {
			response.json(
				download.locations.map((location) =>
					toImportRow(download, dialect, location),
				),
			);
		}
	});
	return router;
}
