import { expect, it } from "vitest";
import { getFirstItem, startProwlarr } from "../support/indexer-services";
import {
	type ContractException,
	findContractViolations,
} from "./openapi-contract";

const exceptions: ContractException[] = [
	{
		violation: "PUT /api/v1/indexer/bulk: undeclared status 202",
		reason: "Every route is declared as 200; an update answers 202.",
	},
	{
		violation: /^POST \/api\/v1\/indexer\/test(all)?: undeclared status 400$/,
		reason: "Error responses are not described; a failed test answers 400.",
	},
];

it("matches Prowlarr's API description", async () => {
	const { fake, client, indexers } = await startProwlarr();

	await client.systemHealth?.listIssues();
	const { items } = await indexers.listIndexers();
	await Promise.all(items.map(({ id }) => indexers.testIndexer(id)));
	await indexers.testAllIndexers();
	await indexers.listStats(7);
	const release = getFirstItem(
		await indexers.searchReleases({ term: "Drift", category: "movies" }),
	);
	await indexers.grabRelease(release.id);
	await indexers.setIndexerEnabled("1", false);

	expect(
		findContractViolations("prowlarr.openapi.json", fake.requests, {
			exceptions,
		}),
	).toEqual([]);
});
