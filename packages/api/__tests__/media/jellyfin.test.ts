import { expect, it } from "vitest";
import { startScan } from "../../../../test/fake-server/catalog/media-server";
import { createJellyfinFake } from "../../../../test/fake-server/jellyfin";
import { createCapability } from "../../../../test/support/media-services";
import { startFake } from "../../../../test/support/test-server";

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
