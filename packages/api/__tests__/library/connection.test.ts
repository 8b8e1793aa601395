import { invariant } from "es-toolkit";
import { expect, it } from "vitest";
import { createTestClient } from "../../../../test/support/test-client";
import { generateLogin } from "../../../../test/support/test-server";
import {
	advanceUntilSettled,
	createMemoryTransport,
	installFakeTimers,
	type Responder,
	respondAfter,
	respondWith,
} from "../support/memory-transport";

const RADARR_URL = "http://radarr.example.test:7878";

installFakeTimers();

function createLibrary(route: string, responder: Responder) {
	const { transport } = createMemoryTransport({
		[`${RADARR_URL}/api/v3/system/status`]: respondWith(200, {
			version: "7.2",
		}),
		[`${RADARR_URL}/api/v3/${route}`]: responder,
	});
	const { library } = createTestClient(
		{
			kind: "radarr",
			url: RADARR_URL,
			credentials: { authType: "apiKey", apiKey: generateLogin().secret },
		},
		{ transport },
	);
	invariant(library, "Radarr has no library capability");
	return library;
}

it("waits 70 s for a library list", async () => {
	const library = createLibrary(
		"movie",
		respondAfter(70_000, respondWith(200, [{ id: 1, title: "Slow" }])),
	);

	const { items } = await advanceUntilSettled(library.listItems());

	expect(items).toMatchObject([{ title: "Slow" }]);
});

it("waits 150 s for a release search", async () => {
	const library = createLibrary(
		"release",
		respondAfter(150_000, respondWith(200, [])),
	);

	const { items } = await advanceUntilSettled(
		library.searchReleases({ itemId: "1" }),
	);

	expect(items).toEqual([]);
});

it("reports a host name that Allowed Hosts does not list", async () => {
	const library = createLibrary(
		"system/status",
		respondWith(
			400,
			"<HTML><TITLE>Bad Request</TITLE><h2>Bad Request - Invalid Hostname</h2></HTML>",
		),
	);

	await expect(advanceUntilSettled(library.listItems())).rejects.toMatchObject({
		status: 400,
		reason: "hostNotAllowed",
	});
});
