import assert from "node:assert";
import { describe, expect, it } from "vitest";
import { createTautulliFake } from "../../../../test/fake-server/tautulli";
import { createCapability } from "../../../../test/support/media-services";
import { createTestClient } from "../../../../test/support/test-client";
import { generateLogin, startFake } from "../../../../test/support/test-server";

it("reports that Plex is down instead of an empty list", async () => {
	const tautulli = await startFake(createTautulliFake);
	tautulli.state.isPlexReachable = false;

	const streams = createCapability(tautulli, "streams").listStreams();

	await expect(streams).rejects.toMatchObject({
		reason: "upstreamUnreachable",
		detail: "Plex",
	});
});

it("reports that Plex is down instead of an empty collection", async () => {
	const tautulli = await startFake(createTautulliFake);
	tautulli.state.isPlexReachable = false;

	const libraries = createCapability(tautulli, "collection").listLibraries();

	await expect(libraries).rejects.toMatchObject({
		reason: "upstreamUnreachable",
	});
});

it("gives each artist of a compilation its own ranking id", async () => {
	const tautulli = await startFake(createTautulliFake);
	const play = tautulli.state.plays.find(({ item }) => item.type === "track");
	assert(play);
	tautulli.state.plays = ["First Artist", "Second Artist"].map((artist) => ({
		...play,
		item: { ...play.item, artist },
	}));

	const { topTitles } = await createCapability(
		tautulli,
		"playbackStats",
	).getStats(30);

	expect(new Set(topTitles.map(({ id }) => id)).size).toBe(2);
});

it("reports a stop without Plex Pass as a missing subscription", async () => {
	const tautulli = await startFake(createTautulliFake);
	tautulli.state.hasPlexPass = false;

	const stop = createCapability(tautulli, "streams").stopStream?.("session");

	await expect(stop).rejects.toMatchObject({ reason: "subscriptionRequired" });
});

it("reports that the API is turned off", async () => {
	const tautulli = await startFake(createTautulliFake);
	tautulli.intercept((_request, response) => {
		response
			.status(404)
			.json({ response: { result: "error", message: "API not enabled" } });
	});

	await expect(createTestClient(tautulli).getStatus()).rejects.toMatchObject({
		reason: "featureDisabled",
	});
});

describe("before 2.18.0", () => {
	const startOldTautulli = () =>
		startFake((login) => createTautulliFake(login, { version: "2.17.2" }));

	it("authenticates although the key header is ignored", async () => {
		const client = createTestClient(await startOldTautulli());

		expect(await client.getStatus()).toEqual({ version: "2.17.2" });
	});

	it("reports the 400 of a wrong key as an authentication failure", async () => {
		const client = createTestClient(await startOldTautulli(), {
			credentials: { authType: "apiKey", apiKey: generateLogin().secret },
		});

		await expect(client.getStatus()).rejects.toMatchObject({
			code: "authentication",
			status: 400,
		});
	});
});
