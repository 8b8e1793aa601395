import assert from "node:assert";
import { getRequestableTitle } from "@palmrack/test/fake-server/catalog/requests";
import { createOmbiFake } from "@palmrack/test/fake-server/ombi";
import {
	addRequestRow,
	createApproval,
	type OmbiRow,
	type OmbiState,
} from "@palmrack/test/fake-server/ombi/state";
import {
	getRequestByTitle,
	listEveryPage,
	listRequestsByTitle,
	startRequestManager,
} from "@palmrack/test/support/request-managers";
import { Router } from "express";
import { afterEach, expect, it, vi } from "vitest";

function getRow(state: OmbiState, title: string): OmbiRow {
	const row = state.rows.find(({ media }) => media.title === title);
	assert(row, `No row has the title "${title}"`);
	return row;
}

function addSecondSeasonRequest(state: OmbiState): void {
	addRequestRow(state, {
		media: getRequestableTitle("Border Static"),
		status: "pending",
		is4k: false,
		seasonNumbers: [2],
		requesterName: "grandpa",
		requestedAt: Date.now(),
	});
}

afterEach(() => {
	vi.unstubAllEnvs();
});

it("treats HTTP 200 with result false as a failure", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
	fake.state.deliveryError = "Radarr refused the movie";
	const { id } = await getRequestByTitle(mediaRequests, "Aurora Freight");

	await expect(mediaRequests.approveRequest(id)).rejects.toMatchObject({
		code: "rejected",
		detail: "Radarr refused the movie",
	});
});

it("treats an album denial with result false as a success", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
	getRow(fake.state, "Blue Hour").approval = createApproval("pending");

	await expect(
		mediaRequests.declineRequest("album-1"),
	).resolves.toBeUndefined();
});

it("treats the 204 of a cancelled command as a failure", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
	const { id } = await getRequestByTitle(mediaRequests, "Aurora Freight");
	fake.intercept(
		Router().post("/api/v1/Request/movie/approve", (_request, response) =>
			response.status(204).end(),
		),
	);

	await expect(mediaRequests.approveRequest(id)).rejects.toMatchObject({
		code: "unexpectedResponse",
	});
});

it.each(["Aurora Freight", "Deep Field"])(
	"reports the deleted request for %s as already handled",
	async (title) => {
		const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
		const { id } = await getRequestByTitle(mediaRequests, title);
		fake.state.rows = [];

		await expect(mediaRequests.approveRequest(id)).rejects.toMatchObject({
			reason: "alreadyHandled",
		});
	},
);

it("merges the media types by request date", async () => {
	const { mediaRequests } = await startRequestManager(createOmbiFake);

	const { items } = await mediaRequests.listRequests({ filter: "approved" });

	expect(items.slice(0, 3).map(({ title }) => title?.name)).toEqual([
		"Neon Monsoon",
		"Blue Hour",
		"Harbor Lights",
	]);
});

it("keeps an album's artist and MusicBrainz id", async () => {
	const { mediaRequests } = await startRequestManager(createOmbiFake);

	expect(await mediaRequests.getRequest("album-1")).toMatchObject({
		title: { name: "Blue Hour", artistName: "Glacier Choir" },
		musicBrainzId: expect.any(String),
	});
});

it("approves only the album when a movie and a series have the same row id", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake, {
		requestCount: 2,
	});
	getRow(fake.state, "Blue Hour").approval = createApproval("pending");

	await mediaRequests.approveRequest("album-1");

	expect(await listEveryPage(mediaRequests, "approved")).toMatchObject([
		{ mediaType: "album" },
	]);
});

it("lists a movie's standard and 4K requests under their own filters", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
	getRow(fake.state, "Neon Monsoon").approval4k = createApproval("pending");

	expect(
		await listRequestsByTitle(mediaRequests, "Neon Monsoon", "pending"),
	).toMatchObject([{ is4k: true }]);
	expect(
		await listRequestsByTitle(mediaRequests, "Neon Monsoon", "approved"),
	).toMatchObject([{ is4k: false }]);
});

it("lists the requests that the TV list hides", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
	addSecondSeasonRequest(fake.state);

	expect(
		await listRequestsByTitle(mediaRequests, "Border Static", "pending"),
	).toMatchObject([
		{ seasons: [{ seasonNumber: 2 }] },
		{ seasons: [{ seasonNumber: 1 }] },
	]);
});

it.each(["4.53.10", "4.60.23"])(
	"counts a hidden TV request once on %s",
	async (version) => {
		const { fake, mediaRequests } = await startRequestManager(createOmbiFake, {
			version,
		});
		addSecondSeasonRequest(fake.state);

		expect(
			await mediaRequests.listRequests({ filter: "pending" }),
		).toMatchObject({ totalCount: 5, nextCursor: undefined });
	},
);

it("reads a request that was approved and then denied as declined", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
	getRow(fake.state, "Aurora Freight").approval = {
		...createApproval("declined"),
		approved: true,
	};

	expect(
		await getRequestByTitle(mediaRequests, "Aurora Freight"),
	).toMatchObject({ status: "declined", declineReason: "Still in cinemas" });
});

it("reads a request date without an offset as UTC", async () => {
	vi.stubEnv("TZ", "America/New_York");
	const requestedAt = Date.UTC(2026, 5, 8, 1);
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
	getRow(fake.state, "Aurora Freight").approval = createApproval(
		"pending",
		requestedAt,
	);

	expect(
		await getRequestByTitle(mediaRequests, "Aurora Freight"),
	).toMatchObject({ requestedAt });
});

it.each([
	["/poster.jpg", "https://image.tmdb.org/t/p/w300/poster.jpg"],
	["poster.jpg", "https://image.tmdb.org/t/p/w300/poster.jpg"],
	["https://example.test/poster.jpg", "https://example.test/poster.jpg"],
])("resolves the poster path %s", async (posterPath, expectedPoster) => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
	getRow(fake.state, "Deep Field").posterPath = posterPath;

	const { title } = await getRequestByTitle(mediaRequests, "Deep Field");

	expect(title?.poster).toBe(expectedPoster);
});

it("takes the fake's posters from the fake itself", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);

	const { items } = await mediaRequests.listRequests({ filter: "all" });

	const origins = items.map(({ title }) => new URL(title?.poster ?? "").origin);
	expect(new Set(origins)).toEqual(new Set([fake.url]));
});

it("drops an album cover that is a path on Lidarr", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
	getRow(fake.state, "Blue Hour").posterPath = "/MediaCover/Albums/1/cover.jpg";

	const { title } = await mediaRequests.getRequest("album-1");

	expect(title?.poster).toBeUndefined();
});

it("keeps a row that has only an id, and counts a row without one", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);
	fake.state.rows = [];
	fake.intercept(
		Router().use("/api/v2/Requests/movie", (_request, response) =>
			response.json({ collection: [{ id: 7 }, {}], total: 2 }),
		),
	);

	expect(await mediaRequests.listRequests({ filter: "all" })).toMatchObject({
		items: [{ id: "movie-7" }],
		skippedCount: 1,
	});
});

it("sends a search term as one path segment", async () => {
	const { fake, mediaRequests } = await startRequestManager(createOmbiFake);

	await mediaRequests.searchTitles("Face/Off? #1");

	expect(fake.requests.at(-1)?.url).toBe(
		"/api/v2/Search/multi/Face%20Off%3F%20%231",
	);
});
