import { expect, it } from "vitest";
import { connectToTdarr, getByName } from "../support/server-clients";
import { findContractViolations } from "./openapi-contract";

it("matches Tdarr's OpenAPI description", async () => {
	const { server, transcodes } = await connectToTdarr();

	const node = getByName((await transcodes.listNodes()).items, "Tower");
	await transcodes.pauseNode(node.id);
	await transcodes.resumeNode(node.id);
	await transcodes.setAllNodesPaused(true);
	await transcodes.cancelJob(node.id, "calm-crane");
	await transcodes.listFiles({ filter: "queued" });
	await transcodes.getStatistics();
	await transcodes.getBreakdown();

	expect(findContractViolations("tdarr.openapi.json", server.requests)).toEqual(
		[],
	);
});
