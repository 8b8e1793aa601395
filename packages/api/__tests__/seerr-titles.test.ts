import { libraryMovies } from "@palmrack/test/fake-server/catalog/titles";
import {
	createJellyseerrFake,
	createOverseerrFake,
	createSeerrFake,
} from "@palmrack/test/fake-server/seerr";
import {
	getTmdbRef,
	startRequestManager,
} from "@palmrack/test/support/request-managers";
import { createTestClient } from "@palmrack/test/support/test-client";
import { startFake } from "@palmrack/test/support/test-server";
import { Router } from "express";
import { expect, it } from "vitest";
import { createFetchTransport } from "../src";

it.each(["Aurora Freight", "Deep Field"])(
	"reads the name and year of %s",
	async (name) => {
		const { mediaRequests } = await startRequestManager(createSeerrFake);

		expect(await mediaRequests.getTitle?.(getTmdbRef(name))).toMatchObject({
			name,
			year: expect.any(Number),
		});
	},
);

it("fails when a title has no name", async () => {
	const { fake, mediaRequests } = await startRequestManager(createSeerrFake);
	fake.intercept(
		Router().get("/api/v1/movie/:id", (_request, response) =>
			response.json({}),
		),
	);

	await expect(
		mediaRequests.getTitle?.(getTmdbRef("Drift")),
	).rejects.toMatchObject({ code: "unexpectedResponse" });
});

it("reads at most four titles at a time", async () => {
	let activeCount = 0;
	let maxActiveCount = 0;
	const transport = createFetchTransport((url, init) => {
		activeCount++;
		maxActiveCount = Math.max(maxActiveCount, activeCount);
		return fetch(url, init).finally(() => activeCount--);
	});
	const { mediaRequests } = createTestClient(await startFake(createSeerrFake), {
		transport,
	});

	await Promise.all(
		libraryMovies.map(({ title }) =>
			mediaRequests?.getTitle?.(getTmdbRef(title)),
		),
	);

	expect(maxActiveCount).toBe(4);
});

it.each([
	["Overseerr", createOverseerrFake, false],
	["Jellyseerr", createJellyseerrFake, false],
	["Seerr with image caching", createSeerrFake, true],
])(
	"loads a poster through the image proxy of %s",
	async (_server, createFake, cacheImages) => {
		const { fake, client, mediaRequests } =
			await startRequestManager(createFake);
		fake.state.publicSettings.cacheImages = cacheImages;

		const title = await mediaRequests.getTitle?.(getTmdbRef("Drift"));

		const { contentType } = await client.getImage(title?.poster ?? "");
		expect(contentType).toMatch(/^image\//);
	},
);

it.each(["3.5.2", "develop-1a2b3c"])(
	"takes posters from TMDB on Seerr %s without image caching",
	async (version) => {
		const { fake, mediaRequests } = await startRequestManager(createSeerrFake, {
			version,
		});
		fake.state.publicSettings.cacheImages = false;

		const title = await mediaRequests.getTitle?.(getTmdbRef("Aurora Freight"));

		expect(title?.poster).toBe("https://image.tmdb.org/t/p/w300/950001.jpg");
	},
);

it("uses the image proxy of a server that caches images and reports no version", async () => {
	const { mediaRequests } = await startRequestManager(createSeerrFake, {
		version: "develop-1a2b3c",
	});

	const title = await mediaRequests.getTitle?.(getTmdbRef("Drift"));

	expect(title?.poster).toMatch(/^\/imageproxy\/tmdb/);
});

// The first read of the settings is the identity check.
it.each([
	["/api/v1/status", 1],
	["/api/v1/settings/public", 2],
])(
	"uses the image proxy after %s failed in the probe",
	async (path, failedRequestNumber) => {
		const { fake, mediaRequests } =
			await startRequestManager(createJellyseerrFake);
		fake.state.publicSettings.cacheImages = false;
		let requestCount = 0;
		fake.intercept(
			Router().get(path, (_request, response, next) =>
				++requestCount === failedRequestNumber
					? response.sendStatus(500)
					: next(),
			),
		);

		const title = await mediaRequests.getTitle?.(getTmdbRef("Drift"));

		expect(title?.poster).toMatch(/^\/imageproxy\/tmdb/);
	},
);

it("encodes a search term strictly enough for the request validator", async () => {
	const { fake, mediaRequests } =
		await startRequestManager(createOverseerrFake);

	await mediaRequests.searchTitles("M*A*S*H (it's on!) +&");

	expect(fake.requests.at(-1)?.url).toBe(
		"/api/v1/search?query=M%2AA%2AS%2AH%20%28it%27s%20on%21%29%20%2B%26&page=1",
	);
});

async function readTrackedSeasons(rows) {
	const seasons = rows.map((row) => ({ episodeCount: 8, ...row }));
	const { fake, mediaRequests } = await startRequestManager(createSeerrFake);
	const media = getTmdbRef("Foxglove");
	fake.intercept(
		Router().get("/api/v1/tv/:id", (_request, response) =>
			response.json({ id: media.tmdbId, seasons, mediaInfo: { seasons } }),
		),
	);
	return (await mediaRequests.getRequestOptions(media)).seasons;
}

it("marks a season that is available without a request, but not a deleted one", async () => {
	const seasons = await readTrackedSeasons([
		{ seasonNumber: 1, status: 5 },
		{ seasonNumber: 2, status: 7 },
	]);

	expect(seasons).toMatchObject([
		{ isRequested: true },
		{ isRequested: false },
	]);
});

it("marks a season only in the quality that is available", async () => {
	const seasons = await readTrackedSeasons([
		{ seasonNumber: 1, status: 1, status4k: 5 },
	]);

	expect(seasons).toMatchObject([{ isRequested: false, isRequested4k: true }]);
});

it("does not offer a season that has no episodes yet", async () => {
	expect(
		await readTrackedSeasons([{ seasonNumber: 1, episodeCount: 0 }]),
	).toEqual([]);
});
