import { invariant } from "es-toolkit";
import type { FakeLogin, FakeService } from "../fake-server/fake-service";
import { fakeFactories } from "../fake-server/registry";
import type { ServarrSystemState } from "../fake-server/servarr/system-router";
import { createTestClient } from "./test-client";
import { startFake, startServer } from "./test-server";

export const servarrKinds = ["sonarr", "radarr", "lidarr", "prowlarr"] as const;

/** Starts the fake of `kind`, and a server that accepts its webhooks. */
export async function startWebhookScenario(
	kind: (typeof servarrKinds)[number],
) {
	const createFake: (login: FakeLogin) => FakeService<ServarrSystemState> =
		fakeFactories[kind];
	const fake = await startFake(createFake);
	const receiver = await startServer((_request, response) =>
		response.sendStatus(202),
	);
	const { webhooks } = createTestClient(fake);
	invariant(webhooks, `Kind "${kind}" has no webhooks capability`);
	return {
		fake,
		receiver,
		webhooks,
		webhook: { id: "first-phone", url: `${receiver.url}/first-secret` },
	};
}
