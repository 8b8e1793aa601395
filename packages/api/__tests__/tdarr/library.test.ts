import { describe, expect, it } from "vitest";
import { connectToTdarr } from "../../../../test/support/server-clients";

describe("Tdarr files", () => {
	it.each([
		["queued", 24],
		["failed", 3],
		["unhealthy", 1],
	] as const)("lists the %s table", async (filter, expectedCount) => {
		const { transcodes } = await connectToTdarr();

		expect((await transcodes.listFiles({ filter })).items).toHaveLength(
			expectedCount,
		);
	});

	it("pages by row offset until the last row", async () => {
		const { server, transcodes } = await connectToTdarr(70);

		const firstPage = await transcodes.listFiles({ filter: "queued" });
		const lastPage = await transcodes.listFiles({
			filter: "queued",
			cursor: firstPage.nextCursor,
		});

		expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
			server.state.queuedFiles.map(({ _id }) => _id),
		);
		expect(lastPage.nextCursor).toBeUndefined();
	});

	it("converts the file size from MB", async () => {
		const { server, transcodes } = await connectToTdarr(1);
		server.state.queuedFiles = server.state.queuedFiles.map((file) => ({
			...file,
			file_size: 1.5,
		}));

		expect(
			(await transcodes.listFiles({ filter: "queued" })).items,
		).toMatchObject([{ sizeBytes: 1_572_864 }]);
	});
});

describe("Tdarr statistics", () => {
	it("keeps the sign of the saved space", async () => {
		const { server, transcodes } = await connectToTdarr();
		server.state.savedGigabytes = -2;

		expect((await transcodes.getStatistics()).savedBytes).toBe(-2 * 1024 ** 3);
	});

	it("prefers a table's viewable count where it has one", async () => {
		const { transcodes } = await connectToTdarr(24);

		expect((await transcodes.getStatistics()).fileCountByFilter).toEqual({
			queued: 24,
			failed: 3,
			unhealthy: 1,
		});
	});

	it("sorts the codecs by descending file count", async () => {
		const { transcodes } = await connectToTdarr();

		const { codecs } = await transcodes.getBreakdown();

		expect(codecs.map(({ name }) => name)).toEqual([
			"hevc",
			"h264",
			"av1",
			"vc1",
			"mpeg4",
		]);
	});

	it("has an empty breakdown for a server without video statistics", async () => {
		const { client, server, transcodes } = await connectToTdarr();
		await client.getStatus();
		server.intercept((_request, response) => {
			response.json({ pieStats: { totalFiles: 0 } });
		});

		expect(await transcodes.getBreakdown()).toEqual({
			codecs: [],
			containers: [],
			resolutions: [],
		});
	});
});
