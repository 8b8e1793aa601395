import type { IncomingHttpHeaders } from "node:http";
import { Router } from "express";
import { describe, expect, it } from "vitest";
import { generateMovies } from "../../../../test/fake-server/catalog/media-items";
import { createJellystatFake } from "../../../../test/fake-server/jellystat";
import {
	createCapability,
	createJellystatV2Fake,
} from "../../../../test/support/media-services";
import { createTestClient } from "../../../../test/support/test-client";
import {
	generateLogin,
	startFake,
	startServer,
} from "../../../../test/support/test-server";

const DAY_MS = 86_400_000;

describe("Jellystat v1", () => {
	it("reports a server without keys as an authentication failure", async () => {
		const jellystat = await startFake(createJellystatFake);
		jellystat.state.apiKeys = [];

		await expect(createTestClient(jellystat).getStatus()).rejects.toMatchObject(
			{ code: "authentication" },
		);
	});

	it("names the conflict when a custom Authorization header overrides the key", async () => {
		const jellystat = await startFake(createJellystatFake);
		const headers = [{ key: "Authorization", value: "Bearer proxy" }];

		const status = createTestClient(jellystat, {
			connection: { headers },
		}).getStatus();

		await expect(status).rejects.toMatchObject({ reason: "headerConflict" });
	});

	it("reports that Jellyfin is down instead of an empty list", async () => {
		const jellystat = await startFake(createJellystatFake);
		jellystat.state.isJellyfinReachable = false;

		const streams = createCapability(jellystat, "streams").listStreams();

		await expect(streams).rejects.toMatchObject({
			reason: "upstreamUnreachable",
		});
	});

	it("derives the same growth whether or not deleted titles are archived", async () => {
		const jellystat = await startFake(createJellystatFake);
		const movies = generateMovies(250, Date.now() - DAY_MS, DAY_MS);
		jellystat.state.items = movies.slice(120);
		const collection = createCapability(jellystat, "collection");
		const expectedGrowth = await collection.getGrowth();
		jellystat.state.archivedItems = movies.slice(0, 120);

		expect(await collection.getGrowth()).toEqual(expectedGrowth);
	});
});

describe("Jellystat v2", () => {
	async function startRecordingHandshakes() {
		const fake = createJellystatV2Fake(generateLogin());
		const handshakes: IncomingHttpHeaders[] = [];
		const server = await startServer(fake.router, (request, socket, head) => {
			handshakes.push(request.headers);
			fake.handleUpgrade?.(request, socket, head);
		});
		return { ...fake, ...server, handshakes };
	}

	it("returns its recorded growth", async () => {
		const jellystat = await startFake(createJellystatV2Fake);

		const growth = await createCapability(jellystat, "collection").getGrowth();

		expect(growth.source).toBe("recorded");
	});

	it("omits a library that was deleted in Jellyfin", async () => {
		const jellystat = await startFake(createJellystatV2Fake);
		jellystat.state.archivedLibraryIds = [2];

		const { items } = await createCapability(
			jellystat,
			"collection",
		).listLibraries();

		expect(items.map(({ name }) => name)).toEqual([
			"Movies",
			"Music",
			"Kids TV",
		]);
	});

	it("sends custom headers in the WebSocket handshake", async () => {
		const jellystat = await startRecordingHandshakes();
		const headers = [{ key: "X-Proxy", value: "allowed" }];

		await createCapability(jellystat, "streams", {
			connection: { headers },
		}).listStreams();

		expect(jellystat.handshakes).toMatchObject([{ "x-proxy": "allowed" }]);
	});

	it("opens the WebSocket on the fallback host after the primary stops", async () => {
		const jellystat = await startRecordingHandshakes();
		const primary = await startServer(
			jellystat.router,
			jellystat.handleUpgrade,
		);
		const streams = createCapability(jellystat, "streams", {
			connection: { primaryUrl: primary.url, fallbackUrl: jellystat.url },
		});
		await primary.stop();

		await streams.listStreams();

		expect(jellystat.handshakes).toHaveLength(1);
	});

	it("opens no WebSocket on a path that redirects to another origin", async () => {
		const jellystat = await startRecordingHandshakes();
		const otherOrigin = await startServer(Router());
		jellystat.intercept(
			Router().get("/WebSocket", (_request, response) =>
				response.redirect(otherOrigin.url),
			),
		);

		const streams = createCapability(jellystat, "streams").listStreams();

		await expect(streams).rejects.toMatchObject({ code: "redirect" });
		expect(jellystat.handshakes).toEqual([]);
	});

	it("fails behind a proxy that does not forward WebSockets", async () => {
		const jellystat = await startFake((login) => ({
			...createJellystatV2Fake(login),
			handleUpgrade: undefined,
		}));

		const streams = createCapability(jellystat, "streams").listStreams();

		await expect(streams).rejects.toMatchObject({ code: "unreachable" });
	});
});
