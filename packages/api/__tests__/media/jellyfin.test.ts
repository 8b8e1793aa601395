import { range } from "es-toolkit";
import { expect, it } from "vitest";
import { startScan } from "../../../../test/fake-server/catalog/media-server";
import { createJellyfinFake } from "../../../../test/fake-server/jellyfin";
import {
	createCapability,
	getSession,
} from "../../../../test/support/media-services";
import { startFake } from "../../../../test/support/test-server";
import { RECENTLY_ADDED_COUNT } from "../../src/services/media/fields";

it("marks a library whose scan is queued as scanning", async () => {
	const jellyfin = await startFake(createJellyfinFake);
	startScan(jellyfin.state, 1);
	startScan(jellyfin.state, 2);

	const { items } = await createCapability(
		jellyfin,
		"collection",
	).listLibraries();

	expect(items.filter((library) => library.isScanning)).toMatchObject([
		{ name: "Movies" },
		{ name: "TV Shows" },
	]);
});

it("fills the recently added list after the import of a long series", async () => {
	const jellyfin = await startFake(createJellyfinFake);
	const episode = getSession(jellyfin.state, "directPlay").item;
	jellyfin.state.items.unshift(
		...range(150).map((id) => ({ ...episode, id, addedAt: Date.now() })),
	);

	const recentlyAdded = await createCapability(
		jellyfin,
		"collection",
	).listRecentlyAdded?.();

	expect(recentlyAdded?.items).toHaveLength(RECENTLY_ADDED_COUNT);
});

it("reports the stop of a closed session as not found", async () => {
	const jellyfin = await startFake(createJellyfinFake);

	const stop = createCapability(jellyfin, "streams").stopStream?.("closed");

	await expect(stop).rejects.toMatchObject({ reason: "notFound" });
});
