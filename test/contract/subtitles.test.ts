import { subtitleMediaTypes } from "@palmrack/models";
import { isPlainObject } from "es-toolkit";
import { expect, it } from "vitest";
import { getFirstItem, startBazarr } from "../support/indexer-services";
import type { RecordedRequest } from "../support/test-server";
import {
	type ContractException,
	findContractViolations,
} from "./openapi-contract";

const exceptions: ContractException[] = [
	{
		violation:
			/^GET \/api\/(\w+\/(wanted|history)|providers\/\w+|system\/jobs): undeclared status 200$/,
		reason: "These routes do not declare their success status.",
	},
];

/** Bazarr's argument parser reads the query and the form alike, and describes every argument as a query parameter. */
function moveFormToQuery(request: RecordedRequest): RecordedRequest {
	return isPlainObject(request.body)
		? {
				...request,
				url: `${request.path}?${new URLSearchParams(request.body)}`,
				body: undefined,
			}
		: request;
}

it.each(subtitleMediaTypes)(
	"matches Bazarr's API description for a %s",
	async (mediaType) => {
		const { fake, client, subtitles } = await startBazarr();

		await client.systemHealth?.listIssues();
		const { target, languages } = getFirstItem(
			await subtitles.listMissing(mediaType),
		);
		await subtitles.listProviders();
		await subtitles.listHistory(mediaType);
		await subtitles.getTitleStatus(mediaType, { id: target.itemId });
		await subtitles.downloadBestMatch(
			target,
			getFirstItem({ items: languages }),
		);
		await subtitles.downloadCandidate(
			target,
			getFirstItem(await subtitles.searchCandidates(target)),
		);
		await subtitles.startMissingSearch(mediaType);

		expect(
			findContractViolations(
				"bazarr.openapi.json",
				fake.requests.map(moveFormToQuery),
				{ exceptions },
			),
		).toEqual([]);
	},
);
