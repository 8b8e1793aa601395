import { expect, it } from "vitest";
import { createPlexFake } from "../../../../test/fake-server/plex";
import {
	createCapability,
	getSession,
} from "../../../../test/support/media-services";
import { startFake } from "../../../../test/support/test-server";

it("reports the 401 of a stop without Plex Pass as a missing subscription", async () => {
	const plex = await startFake(createPlexFake);
	plex.state.hasPlexPass = false;

	const stop = createCapability(plex, "streams").stopStream?.("session");

	await expect(stop).rejects.toMatchObject({
		code: "rejected",
		reason: "subscriptionRequired",
	});
});

it("reports the 401 of a stop with a revoked token as an authentication failure", async () => {
	const plex = await startFake(createPlexFake);
	const streams = createCapability(plex, "streams");
	await streams.listStreams();
	plex.intercept((_request, response) => {
		response.status(401).end();
	});

	await expect(streams.stopStream?.("session")).rejects.toMatchObject({
		code: "authentication",
	});
});

it("reports a stream that has already ended", async () => {
	const plex = await startFake(createPlexFake);

	const stop = createCapability(plex, "streams").stopStream?.("ended");

	await expect(stop).rejects.toMatchObject({ reason: "notFound" });
});

it("marks a player without a session id as not stoppable", async () => {
	const plex = await startFake(createPlexFake);
	getSession(plex.state, "transcode").id = undefined;

	const { items } = await createCapability(plex, "streams").listStreams();

	expect(items.map((stream) => stream.canStop)).toEqual([false, true, true]);
});
