import assert from "node:assert";
import { createTestDependencies, renderApp } from "./render-app";
import { getRequestByTitle } from "./request-managers";
import { createTestClient, type ServiceEndpoint } from "./test-client";

export function openRequests(fake: ServiceEndpoint, tab = "pending") {
	return renderApp({
		services: [fake],
		path: `/services/${fake.kind}?tab=${tab}`,
	});
}

/** A client beside the app, as on another administrator's phone. */
export function createSecondClient(fake: ServiceEndpoint) {
	const { transport } = createTestDependencies();
	const { mediaRequests } = createTestClient(fake, { transport });
	assert(mediaRequests, `Kind "${fake.kind}" lacks mediaRequests`);
	return mediaRequests;
}

export function getServerRequest(fake: ServiceEndpoint, title: string) {
	return getRequestByTitle(createSecondClient(fake), title);
}
