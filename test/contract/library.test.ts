import type { LibraryCapability, ServiceClient } from "@palmrack/api";
import { type LibraryTarget, resolveAddMediaChoices } from "@palmrack/models";
import { compact, invariant } from "es-toolkit";
import { expect, it } from "vitest";
import { libraryFakes } from "../fake-server/groups/library";
import {
	getRow,
	getUpcomingRange,
	startLibraryManager,
} from "../support/library-manager";
import {
	type ContractException,
	findContractViolations,
} from "./openapi-contract";

const commonExceptions: ContractException[] = [
	{
		violation:
			/^(POST .*: undeclared status 201|PUT .*: undeclared status 202)$/,
		reason:
			"The description declares 200, but a create answers 201 and an update 202.",
	},
	{
		violation: /^POST .*\/command: undeclared request property /,
		reason: "The description omits each command's arguments.",
	},
];
const mediaCoverException: ContractException = {
	violation: /^GET \/api\/v3\/mediacover\/.*: undeclared status 200$/,
	reason: "The description lacks this route's success status.",
};

const item = { itemId: "1" };
const season = { ...item, groupId: "1" };
const episode = { ...season, entryId: "10101" };
const album = { ...item, groupId: "100" };

async function callReads(client: ServiceClient, library: LibraryCapability) {
	await client.systemHealth?.listIssues();
	await library.listItems();
	const { id, poster, groups } = await library.getItem(item.itemId);
	for (const artwork of compact([poster, groups[0]?.cover])) {
		await client.getImage(artwork);
	}
	for (const group of groups) {
		await library.listEntries?.(id, group.id);
	}
	await library.listCalendarEvents(getUpcomingRange(30));
	await library.listMissing();
	await library.listHistory(item);
	await library.listDisks();
}

async function callTargetWrites(
	library: LibraryCapability,
	target: LibraryTarget,
) {
	await library.setMonitored(target, true);
	await library.startSearch(target);
	await library.grabRelease(
		getRow(await library.searchReleases(target)).id,
		target,
	);
}

async function callItemWrites(library: LibraryCapability) {
	const choices = resolveAddMediaChoices(await library.getAddOptions(), {});
	invariant(choices, "The fake offers no add options");
	const { id } = await library.addItem(
		getRow(await library.lookUpTitles("harbor")),
		choices,
	);
	await library.setMonitored({ itemId: id }, false);
	await library.setQualityProfile(id, "2");
	await library.startSearch({ itemId: id });
	await library.deleteItem(id, { shouldDeleteFiles: false });
	await library.startMissingSearch();
}

async function callQueueWrites(library: LibraryCapability) {
	const { downloadId = "" } = getRow(await library.getQueue());
	const { match, ...candidate } = getRow(
		await library.listImportCandidates(downloadId),
	);
	invariant(match, "The first file has no match");
	const correctedQuality = getRow(await library.listQualities());
	await library.importFiles(downloadId, [
		{
			...candidate,
			correctedQuality,
			match: { ...match, albumReleaseId: undefined },
		},
	]);
	await library.removeQueueItem(getRow(await library.getQueue()), {
		shouldDeleteData: false,
		shouldBlocklist: true,
		shouldSearchAgain: true,
	});
}

it.each([
	{
		kind: "sonarr",
		fileName: "sonarr.openapi.json",
		targets: [season, episode],
		exceptions: [],
	},
	{
		kind: "sonarr",
		fileName: "sonarr-5-api-v3.openapi.json",
		targets: [season, episode],
		exceptions: [],
	},
	{
		kind: "radarr",
		fileName: "radarr.openapi.json",
		targets: [item],
		exceptions: [mediaCoverException],
	},
	{
		kind: "lidarr",
		fileName: "lidarr.openapi.json",
		targets: [item, album],
		exceptions: [],
	},
] as const)(
	"every $kind request and response matches $fileName",
	async ({ kind, fileName, targets, exceptions }) => {
		const { fake, client, library } = await startLibraryManager(
			libraryFakes[kind],
		);

		await callReads(client, library);
		for (const target of targets) {
			await callTargetWrites(library, target);
		}
		await callItemWrites(library);
		await callQueueWrites(library);

		expect(
			findContractViolations(fileName, fake.requests, {
				exceptions: [...commonExceptions, ...exceptions],
			}),
		).toEqual([]);
	},
);
