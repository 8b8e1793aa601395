import type { MediaRequestsCapability } from "@palmrack/api";
import { expect, it } from "vitest";
import {
	createJellyseerrFake,
	createOverseerrFake,
	createSeerrFake,
} from "../fake-server/seerr";
import {
	getRequestByTitle,
	getTmdbRef,
	listEveryPage,
	startRequestManager,
} from "../support/request-managers";
import {
	type ContractException,
	findContractViolations,
} from "./openapi-contract";

// The servers enforce their description for requests, but not for responses.
const EXCEPTIONS: ContractException[] = [
	{
		violation: /settings\/public: undeclared response property/,
		reason:
			"PublicSettings declares few of the settings that the route returns.",
	},
	{
		violation: /undeclared response property \S*\/(type|seasons)$/,
		reason: "MediaRequest omits two fields of the entity.",
	},
	{
		violation:
			/undeclared response property \S*\/media(Info)?\/(mediaType|status4k|externalServiceId(4k)?|downloadStatus(4k)?)$/,
		reason: "MediaInfo omits these fields of the entity.",
	},
	{
		violation: /undeclared response property \S*\/displayName$/,
		reason: "User omits the computed displayName.",
	},
	{
		violation: /undeclared response property \/pageInfo\/pageSize$/,
		reason: "PageInfo omits pageSize.",
	},
];

async function callEveryOperation(
	mediaRequests: MediaRequestsCapability,
): Promise<void> {
	for (const filter of ["pending", "approved", "failed", "all"] as const) {
		await listEveryPage(mediaRequests, filter);
	}
	const movieRequest = await getRequestByTitle(mediaRequests, "Aurora Freight");
	const seriesRequest = await getRequestByTitle(mediaRequests, "Deep Field");
	const failedRequest = await getRequestByTitle(
		mediaRequests,
		"Winter Circuit",
	);
	await mediaRequests.getRequest(movieRequest.id);
	await mediaRequests.approveRequest(movieRequest.id);
	await mediaRequests.declineRequest(seriesRequest.id);
	await mediaRequests.retryRequest?.(failedRequest.id);
	await mediaRequests.searchTitles("harbor");
	for (const media of ["Solar Wind", "Harbor Watch"].map(getTmdbRef)) {
		await mediaRequests.getRequestOptions(media);
		await mediaRequests.createRequest({
			...media,
			is4k: false,
			seasonNumbers: [1],
		});
		await mediaRequests.getTitle?.(media);
		await mediaRequests.listTitleRequests(media);
	}
}

it.each([
	["Seerr", "seerr.openapi.yml", createSeerrFake],
	["Jellyseerr", "seerr.openapi.yml", createJellyseerrFake],
	["Overseerr", "overseerr.openapi.yml", createOverseerrFake],
])(
	"%s's requests and responses follow %s",
	async (_fork, fileName, createFake) => {
		const { fake, mediaRequests } = await startRequestManager(createFake);

		await callEveryOperation(mediaRequests);

		expect(
			findContractViolations(fileName, fake.requests, {
				exceptions: EXCEPTIONS,
			}),
		).toEqual([]);
	},
);
