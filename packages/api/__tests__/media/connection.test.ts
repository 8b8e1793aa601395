import { createCredentials } from "@palmrack/models";
import { describe, expect, it } from "vitest";
import { mediaServiceCases } from "../../../../test/support/media-services";
import {
	CELLULAR_NETWORK,
	createTestClient,
} from "../../../../test/support/test-client";
import {
	generateLogin,
	startFake,
	startServer,
} from "../../../../test/support/test-server";
import { getServiceDefinition, parseServiceUrl } from "../../src";

const onCellular = { getNetworkState: async () => CELLULAR_NETWORK };

describe.each(mediaServiceCases)("%s connection", (_name, createFake) => {
	it("passes the identity request and reports a version", async () => {
		const fake = await startFake(createFake);

		const status = await createTestClient(fake, onCellular).getStatus();

		expect(status.version).toMatch(/^\d+\./);
	});

	it("reports a wrong key as an authentication failure", async () => {
		const fake = await startFake(createFake);
		const credentials = createCredentials(
			fake.credentials.authType,
			generateLogin().secret,
		);

		const status = createTestClient(fake, { credentials }).getStatus();

		await expect(status).rejects.toMatchObject({ code: "authentication" });
	});

	it("does not use an unrelated device at the same address", async () => {
		const fake = await startFake(createFake);
		const device = await startServer((_request, response) => {
			response.json({ model: "printer" });
		});

		const status = createTestClient(
			{ ...fake, url: device.url },
			onCellular,
		).getStatus();

		await expect(status).rejects.toMatchObject({ reason: "identityMismatch" });
	});

	it("reports a proxy's sign-in page", async () => {
		const fake = await startFake(createFake);
		fake.intercept((_request, response) => {
			response.send("<html><title>Sign in</title></html>");
		});

		const status = createTestClient(fake).getStatus();

		await expect(status).rejects.toMatchObject({ reason: "signInPage" });
	});
});

it.each([
	["plex", "http://nas:32400/web/index.html#!/", "http://nas:32400"],
	["jellyfin", "http://nas/jellyfin/web/#/home", "http://nas/jellyfin"],
	["emby", "http://nas:8096/emby/web/index.html", "http://nas:8096"],
	["tautulli", "http://nas/tautulli/api/v2", "http://nas/tautulli"],
] as const)(
	"reduces a pasted %s address to its base URL",
	(kind, input, expectedUrl) => {
		expect(parseServiceUrl(input, getServiceDefinition(kind))?.url).toBe(
			expectedUrl,
		);
	},
);
