import { Router } from "express";
import { sendArtwork } from "../../artwork";
import type { FakeLogin, FakeService } from "../../fake-service";
import { createServarrSystemRouter } from "../system-router";
import { createCommandRouter } from "./command-router";
import type { FakeDialect } from "./dialect";
import { advanceDownloads } from "./downloads";
import { createItemRouter, withItem } from "./item-router";
import { createQueueRouter } from "./queue-router";
import { createReleaseRouter } from "./release-router";
import { seedLibrary } from "./seed";
import { type FakeItem, getItemByTitle, type LibraryState } from "./state";

const GIB = 1024 ** 3;

interface LibrarySeed {
	items: FakeItem[];
	/** Titles whose newest entries have no file. */
	incompleteTitles: string[];
	unmonitoredTitles: string[];
	health: LibraryState["health"];
}

function createState(
	dialect: FakeDialect,
	{ items, health, incompleteTitles, unmonitoredTitles }: LibrarySeed,
): LibraryState {
	const state: LibraryState = {
		version: dialect.version,
		health,
		items,
		queue: [],
		history: [],
		commands: [],
		blocklist: [],
		deletedDownloadIds: [],
		titlesWithDeletedFiles: [],
		releaseCount: 9,
		cachedReleaseGuids: new Set(),
		disks: [
			{
				path: "/data",
				label: "",
				freeSpace: 9420 * GIB,
				totalSpace: 33_500 * GIB,
			},
			{
				path: "/archive",
				label: "",
				freeSpace: 1380 * GIB,
				totalSpace: 7450 * GIB,
			},
			{
				path: "/config",
				label: "",
				freeSpace: 610 * GIB,
				totalSpace: 931 * GIB,
			},
		],
	};
	seedLibrary(state, dialect, incompleteTitles);
	for (const title of unmonitoredTitles) {
		getItemByTitle(state, title).monitored = false;
	}
	return state;
}

function createArtworkRouter(
	state: LibraryState,
	{ apiPath, itemName }: FakeDialect,
): Router {
	const isMusic = itemName === "artist";
	const shape = isMusic ? "square" : "poster";
	const router = Router({ caseSensitive: true });
	router.get(
		`${apiPath}/mediacover${isMusic ? "/artist" : ""}/:id/:fileName`,
		withItem(state, (item, _request, response) =>
			sendArtwork(response, item.title, shape),
		),
	);
	// `images[].url` points here, where the API key does not count as a login.
	router.use("/MediaCover", (_request, response) =>
		response.redirect("/login"),
	);
	// Stands in for the third-party host of `remotePoster`, so it needs no key.
	router.get("/remote-artwork/:title", ({ params }, response) =>
		sendArtwork(response, params.title, shape),
	);
	return router;
}

/** Builds the fake that Sonarr, Radarr and Lidarr have in common. */
export function createLibraryFake(
	login: FakeLogin,
	dialect: FakeDialect,
	seed: LibrarySeed,
): FakeService<LibraryState> {
	const { kind, appName, apiPath } = dialect;
	const state = createState(dialect, seed);
	const router = Router();
	router.use(
		createServarrSystemRouter({
			appName,
			apiPath,
			apiKey: login.secret,
			state,
		}),
	);
	router.use(createArtworkRouter(state, dialect));
	router.use(
		apiPath,
		createItemRouter(state, dialect),
		createQueueRouter(state, dialect),
		createReleaseRouter(state, dialect),
		createCommandRouter(state, dialect),
		dialect.createRouter(state),
	);
	return {
		kind,
		credentials: { authType: "apiKey", apiKey: login.secret },
		state,
		router,
		advanceTime: (elapsedSeconds) => advanceDownloads(state, elapsedSeconds),
	};
}
