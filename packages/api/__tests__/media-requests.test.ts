import type {
	FakeLogin,
	FakeService,
} from "@palmrack/test/fake-server/fake-service";
import { createOmbiFake } from "@palmrack/test/fake-server/ombi";
import {
	createJellyseerrFake,
	createOverseerrFake,
	createSeerrFake,
} from "@palmrack/test/fake-server/seerr";
import {
	getRequestByTitle,
	getTmdbRef,
	listEveryPage,
	listRequestsByTitle,
	startRequestManager,
} from "@palmrack/test/support/request-managers";
import {
	CELLULAR_NETWORK,
	createTestClient,
} from "@palmrack/test/support/test-client";
import { uniq } from "es-toolkit";
import { describe, expect, it } from "vitest";

type RequestManagerFactory = (
	login: FakeLogin,
	options?: { requestCount?: number; version?: string },
) => FakeService;

const fakeFactories: Record<string, RequestManagerFactory> = {
	seerr: createSeerrFake,
	jellyseerr: createJellyseerrFake,
	overseerr: createOverseerrFake,
	ombi: createOmbiFake,
};

describe.each(Object.entries(fakeFactories))("%s", (_kind, createFake) => {
	it("reports its version", async () => {
		const { client } = await startRequestManager(createFake, {
			version: "9.8.7",
		});

		expect(await client.getStatus()).toEqual({ version: "9.8.7" });
	});

	it("rejects a wrong key", async () => {
		const { fake } = await startRequestManager(createFake);
		const client = createTestClient(fake, {
			credentials: { authType: "apiKey", apiKey: "wrong" },
		});

		await expect(client.getStatus()).rejects.toMatchObject({
			code: "authentication",
		});
	});

	it("passes the identity check on an unlisted network", async () => {
		const { fake } = await startRequestManager(createFake);
		const client = createTestClient(fake, {
			getNetworkState: async () => CELLULAR_NETWORK,
		});

		await expect(client.getStatus()).resolves.toBeDefined();
	});

	it("lists and counts the pending requests", async () => {
		const { mediaRequests } = await startRequestManager(createFake);

		const page = await mediaRequests.listRequests({ filter: "pending" });

		expect(page.items.map(({ status }) => status)).toEqual(
			Array(4).fill("pending"),
		);
		expect(page.totalCount).toBe(4);
	});

	it("keeps a series request's requester, seasons and external ids", async () => {
		const { mediaRequests } = await startRequestManager(createFake);

		expect(await getRequestByTitle(mediaRequests, "Deep Field")).toMatchObject({
			mediaType: "series",
			requesterName: "nightowl",
			seasons: [
				{ seasonNumber: 1, status: "pending" },
				{ seasonNumber: 2, status: "pending" },
			],
			tmdbId: 750_002,
			tvdbId: 850_002,
		});
	});

	it("marks a 4K request and reads its 4K availability", async () => {
		const { mediaRequests } = await startRequestManager(createFake);

		expect(
			await getRequestByTitle(mediaRequests, "The Glass Desert"),
		).toMatchObject({ is4k: true, availability: "requested" });
	});

	it("keeps fulfilled requests under the approved filter", async () => {
		const { mediaRequests } = await startRequestManager(createFake);

		expect(
			await listRequestsByTitle(mediaRequests, "Amber Tide", "approved"),
		).toMatchObject([{ status: "completed", availability: "available" }]);
	});

	it("returns each request on exactly one page", async () => {
		const { mediaRequests } = await startRequestManager(createFake, {
			requestCount: 75,
		});

		const requests = await listEveryPage(mediaRequests, "all");

		const ids = requests
			.filter(({ mediaType }) => mediaType !== "album")
			.map(({ id }) => id);
		expect(ids).toHaveLength(75);
		expect(uniq(ids)).toEqual(ids);
	});

	it.each(["Aurora Freight", "Deep Field", "The Glass Desert"])(
		"finds the listed request for %s by its TMDB id",
		async (title) => {
			const { mediaRequests } = await startRequestManager(createFake);

			const { items } = await mediaRequests.listTitleRequests(
				getTmdbRef(title),
			);

			expect(items).toEqual([await getRequestByTitle(mediaRequests, title)]);
		},
	);

	it.each(["Solar Wind", "Harbor Watch"])(
		"finds no request for the unrequested title %s",
		async (title) => {
			const { mediaRequests } = await startRequestManager(createFake);

			const { items } = await mediaRequests.listTitleRequests(
				getTmdbRef(title),
			);

			expect(items).toEqual([]);
		},
	);

	it("returns no email address", async () => {
		const { mediaRequests } = await startRequestManager(createFake);

		expect(
			JSON.stringify(await listEveryPage(mediaRequests, "all")),
		).not.toContain("@");
	});

	it.each(["Aurora Freight", "Deep Field", "The Glass Desert"])(
		"approves the request for %s",
		async (title) => {
			const { mediaRequests } = await startRequestManager(createFake);
			const { id } = await getRequestByTitle(mediaRequests, title);

			await mediaRequests.approveRequest(id);

			expect(await mediaRequests.getRequest(id)).toMatchObject({
				status: "approved",
			});
		},
	);

	it.each(["Aurora Freight", "Deep Field", "The Glass Desert"])(
		"declines the request for %s",
		async (title) => {
			const { mediaRequests } = await startRequestManager(createFake);
			const { id } = await getRequestByTitle(mediaRequests, title);

			await mediaRequests.declineRequest(id);

			expect(await mediaRequests.getRequest(id)).toMatchObject({
				status: "declined",
			});
		},
	);

	it("does not overwrite another client's decision", async () => {
		const { fake, mediaRequests } = await startRequestManager(createFake);
		const { id } = await getRequestByTitle(mediaRequests, "Aurora Freight");
		await createTestClient(fake).mediaRequests?.declineRequest(id);

		await expect(mediaRequests.approveRequest(id)).rejects.toMatchObject({
			reason: "alreadyHandled",
		});
		expect(await mediaRequests.getRequest(id)).toMatchObject({
			status: "declined",
		});
	});

	it("fails when a list's body is malformed", async () => {
		const { fake, client, mediaRequests } =
			await startRequestManager(createFake);
		await client.getStatus();
		fake.intercept((_request, response) => response.json({}));

		await expect(
			mediaRequests.listRequests({ filter: "all" }),
		).rejects.toMatchObject({ code: "unexpectedResponse" });
	});

	it("finds only movies and series", async () => {
		const { mediaRequests } = await startRequestManager(createFake);

		expect(await mediaRequests.searchTitles("salt")).toMatchObject({
			items: [
				{ ...getTmdbRef("The Salt Road"), title: { name: "The Salt Road" } },
				{
					...getTmdbRef("Salt and Static"),
					title: { name: "Salt and Static", year: expect.any(Number) },
				},
			],
			skippedCount: 0,
		});
	});

	it("marks the seasons that are already requested", async () => {
		const { mediaRequests } = await startRequestManager(createFake);

		const { seasons } = await mediaRequests.getRequestOptions(
			getTmdbRef("Border Static"),
		);

		expect(seasons.slice(0, 2)).toMatchObject([
			{ seasonNumber: 1, isRequested: true },
			{ seasonNumber: 2, isRequested: false },
		]);
	});

	it("offers 4K only for a media type that has it enabled", async () => {
		const { mediaRequests } = await startRequestManager(createFake);

		const movieOptions = await mediaRequests.getRequestOptions(
			getTmdbRef("Solar Wind"),
		);
		const seriesOptions = await mediaRequests.getRequestOptions(
			getTmdbRef("Harbor Watch"),
		);

		expect(movieOptions.canRequest4k).toBe(true);
		expect(seriesOptions.canRequest4k).toBe(false);
	});

	it("creates a 4K movie request", async () => {
		const { mediaRequests } = await startRequestManager(createFake);

		await mediaRequests.createRequest({
			...getTmdbRef("Solar Wind"),
			is4k: true,
			seasonNumbers: [],
		});

		expect(
			await listRequestsByTitle(mediaRequests, "Solar Wind"),
		).toMatchObject([{ status: "approved", is4k: true }]);
	});

	it("creates a request for the chosen seasons", async () => {
		const { mediaRequests } = await startRequestManager(createFake);

		await mediaRequests.createRequest({
			...getTmdbRef("Harbor Watch"),
			is4k: false,
			seasonNumbers: [2],
		});

		expect(
			await getRequestByTitle(mediaRequests, "Harbor Watch"),
		).toMatchObject({ seasons: [{ seasonNumber: 2 }] });
	});

	it.each(["Aurora Freight", "Border Static"])(
		"reports a second request for %s as a duplicate",
		async (title) => {
			const { mediaRequests } = await startRequestManager(createFake);

			const creation = mediaRequests.createRequest({
				...getTmdbRef(title),
				is4k: false,
				seasonNumbers: [1],
			});

			await expect(creation).rejects.toMatchObject({
				code: "rejected",
				reason: "duplicate",
			});
		},
	);
});
