import { getSecret } from "@palmrack/models";
import { describe, expect, it } from "vitest";
import { mediaFakes } from "../../../../test/fake-server/groups/media";
import {
	createCapability,
	createJellystatV2Fake,
	getSession,
	mediaServerCases,
	mediaServiceCases,
} from "../../../../test/support/media-services";
import {
	createTestClient,
	type ServiceEndpoint,
} from "../../../../test/support/test-client";
import { startFake } from "../../../../test/support/test-server";

function listStreams(endpoint: ServiceEndpoint) {
	return createCapability(endpoint, "streams").listStreams();
}

async function listStreamIds(endpoint: ServiceEndpoint) {
	const { items } = await listStreams(endpoint);
	return items.map((stream) => stream.id);
}

describe.each(mediaServiceCases)("%s streams", (_name, createFake) => {
	it("reports who plays what, how far and at which bitrate", async () => {
		const fake = await startFake(createFake);
		const session = getSession(fake.state, "transcode");
		session.item.durationSeconds = 4_000;
		session.positionSeconds = 1_000;

		const { items } = await listStreams(fake);

		expect(items[0]).toMatchObject({
			id: session.id,
			title: session.item.title,
			userName: session.userName,
			playerName: session.playerName,
			progress: 0.25,
			remainingSeconds: 3_000,
			bitsPerSecond: session.bitsPerSecond,
		});
	});

	it("removes the domain from a user name that is an email address", async () => {
		const fake = await startFake(createFake);
		getSession(fake.state, "transcode").userName = "maya@example.test";

		const { items } = await listStreams(fake);

		expect(items[0]?.userName).toBe("maya");
	});

	it("distinguishes the three play methods", async () => {
		const { items } = await listStreams(await startFake(createFake));

		expect(items.map((stream) => stream.playMethod)).toEqual([
			"transcode",
			"directPlay",
			"directStream",
		]);
	});

	it("marks a paused stream", async () => {
		const { items } = await listStreams(await startFake(createFake));

		expect(items.map((stream) => stream.isPaused)).toEqual([
			false,
			false,
			true,
		]);
	});

	it("names an episode's series and number", async () => {
		const fake = await startFake(createFake);
		const { title, group, seasonNumber, episodeNumber } = getSession(
			fake.state,
			"directPlay",
		).item;

		const { items } = await listStreams(fake);

		expect(items[1]).toMatchObject({
			title,
			parentTitle: group.title,
			seasonNumber,
			episodeNumber,
		});
	});

	it("reports the bitrate of a direct play", async () => {
		const fake = await startFake(createFake);

		const { items } = await listStreams(fake);

		expect(items[1]?.bitsPerSecond).toBe(
			getSession(fake.state, "directPlay").bitsPerSecond,
		);
	});

	it("keeps markup characters in a title", async () => {
		const fake = await startFake(createFake);
		getSession(fake.state, "transcode").item.title = "<3 & 進撃";

		const { items } = await listStreams(fake);

		expect(items[0]?.title).toBe("<3 & 進撃");
	});

	it("gives a stream without a duration no progress", async () => {
		const fake = await startFake(createFake);
		getSession(fake.state, "transcode").item.durationSeconds = 0;

		const { items } = await listStreams(fake);

		expect(items[0]).not.toHaveProperty("progress");
	});

	it("returns an empty list when nothing plays", async () => {
		const fake = await startFake(createFake);
		fake.state.sessions = [];

		expect(await listStreams(fake)).toEqual({ items: [], skippedCount: 0 });
	});

	it("serves a poster from a path without the key", async () => {
		const fake = await startFake(createFake);
		const { items } = await listStreams(fake);
		const artwork = items[1]?.artwork ?? "";

		const image = await createTestClient(fake).getImage(artwork);

		expect(image.contentType).toMatch(/^image\//);
		expect(artwork).not.toContain(getSecret(fake.credentials));
	});

	it("rejects a malformed reply", async () => {
		const fake = await startFake(createFake);
		const streams = createCapability(fake, "streams");
		await streams.listStreams();
		fake.intercept((_request, response) => {
			response.json({ unrelated: true });
		});

		await expect(streams.listStreams()).rejects.toMatchObject({
			code: "unexpectedResponse",
		});
	});
});

it.each([
	...mediaServerCases,
	["Tautulli", mediaFakes.tautulli],
] satisfies typeof mediaServerCases)(
	"stops only the chosen stream on %s",
	async (_name, createFake) => {
		const fake = await startFake(createFake);
		const [stoppedId = "", ...otherIds] = await listStreamIds(fake);

		await createCapability(fake, "streams").stopStream?.(stoppedId);

		expect(await listStreamIds(fake)).toEqual(otherIds);
	},
);

describe("a stream that two services report", () => {
	it("has one id in Plex and Tautulli", async () => {
		const plex = await startFake(mediaFakes.plex);
		const tautulli = await startFake(mediaFakes.tautulli);

		expect(await listStreamIds(tautulli)).toEqual(await listStreamIds(plex));
	});

	it("has one id in Plex and Tautulli when the player has no session id", async () => {
		const plex = await startFake(mediaFakes.plex);
		const tautulli = await startFake(mediaFakes.tautulli);
		getSession(plex.state, "transcode").id = undefined;
		getSession(tautulli.state, "transcode").id = undefined;

		expect(await listStreamIds(tautulli)).toEqual(await listStreamIds(plex));
	});

	it.each([
		["v1", mediaFakes.jellystat],
		["v2", createJellystatV2Fake],
	])(
		"has one id in Jellyfin and Jellystat %s",
		async (_version, createFake) => {
			const jellyfin = await startFake(mediaFakes.jellyfin);
			const jellystat = await startFake(createFake);

			expect(await listStreamIds(jellystat)).toEqual(
				await listStreamIds(jellyfin),
			);
		},
	);
});

it("gives different ids to two Plex servers' streams that share a session key", async () => {
	const firstPlex = await startFake(mediaFakes.plex);
	const secondPlex = await startFake(mediaFakes.plex);
	const session = {
		...getSession(firstPlex.state, "transcode"),
		id: undefined,
	};
	firstPlex.state.sessions = [{ ...session, playerId: "television" }];
	secondPlex.state.sessions = [{ ...session, playerId: "tablet" }];

	expect(await listStreamIds(firstPlex)).not.toEqual(
		await listStreamIds(secondPlex),
	);
});
