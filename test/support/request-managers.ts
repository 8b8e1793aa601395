import assert from "node:assert";
import type { MediaRequestsCapability } from "@palmrack/api";
import type {
	MediaRequest,
	MediaRequestFilter,
	TmdbRef,
} from "@palmrack/models";
import { getRequestableTitle, isSeries } from "../fake-server/catalog/requests";
import type { FakeLogin, FakeService } from "../fake-server/fake-service";
import { createTestClient } from "./test-client";
import { startFake } from "./test-server";

export async function startRequestManager<State, Options>(
	createFake: (login: FakeLogin, options?: Options) => FakeService<State>,
	options?: Options,
) {
	const fake = await startFake((login) => createFake(login, options));
	const client = createTestClient(fake);
	assert(client.mediaRequests, `Kind "${fake.kind}" lacks mediaRequests`);
	return { fake, client, mediaRequests: client.mediaRequests };
}

/** `title` is a title of the catalog. */
export function getTmdbRef(title: string): TmdbRef {
	const media = getRequestableTitle(title);
	return {
		mediaType: isSeries(media) ? "series" : "movie",
		tmdbId: media.tmdbId,
	};
}

export async function listEveryPage(
	mediaRequests: MediaRequestsCapability,
	filter: MediaRequestFilter,
): Promise<MediaRequest[]> {
	let page = await mediaRequests.listRequests({ filter });
	const requests = [...page.items];
	while (page.nextCursor) {
		page = await mediaRequests.listRequests({
			filter,
			cursor: page.nextCursor,
		});
		requests.push(...page.items);
	}
	return requests;
}

export async function listRequestsByTitle(
	mediaRequests: MediaRequestsCapability,
	title: string,
	filter: MediaRequestFilter = "all",
): Promise<MediaRequest[]> {
	const requests = await listEveryPage(mediaRequests, filter);
	return requests.filter(({ tmdbId }) => tmdbId === getTmdbRef(title).tmdbId);
}

export async function getRequestByTitle(
	mediaRequests: MediaRequestsCapability,
	title: string,
): Promise<MediaRequest> {
	const [request] = await listRequestsByTitle(mediaRequests, title);
	assert(request, `No request has the title "${title}"`);
	return request;
}
