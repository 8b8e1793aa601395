import { expect, it, vi } from "vitest";
import { getItemByTitle } from "../fake-server/servarr/library/state";
import { startLinkedStack } from "../support/linked-services";
import { createTestClient } from "../support/test-client";
import { startServer } from "../support/test-server";

it("posts the Grab and Download webhooks of a release that its client finishes", async () => {
	const { stack, services, advanceTime } = await startLinkedStack();
	const receiver = await startServer((_request, response) => response.end());
	stack.radarr.state.notifications = [
		{
			id: 1,
			name: "Test",
			implementation: "Webhook",
			configContract: "WebhookSettings",
			tags: [],
			fields: [{ name: "url", value: receiver.url }],
			onGrab: true,
			onDownload: true,
		},
	];
	const { library } = createTestClient(
		services.find(({ kind }) => kind === "radarr"),
	);
	const target = {
		itemId: String(getItemByTitle(stack.radarr.state, "Cinder Road").id),
	};
	const { items: releases } = await library.searchReleases(target);

	await library.grabRelease(releases[0].id, target);
	advanceTime(3600);

	await vi.waitFor(() =>
		expect(receiver.requests.map(({ body }) => body.eventType).sort()).toEqual([
			"Download",
			"Grab",
		]),
	);
});
