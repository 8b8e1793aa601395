import { getServiceDefinition, type ServiceClient } from "@palmrack/api";
import { expect, it } from "vitest";
import { mediaFakes } from "../fake-server/groups/media";
import { createClientOptions, createTestClient } from "../support/test-client";
import { generateLogin, startFake } from "../support/test-server";
import { findContractViolations } from "./openapi-contract";

async function callEveryOperation(client: ServiceClient): Promise<void> {
	const { streams, collection, playbackStats, resourceMetrics } = client;
	const [stream] = (await streams?.listStreams())?.items ?? [];
	await client.getImage(stream?.artwork ?? "");
	await streams?.stopStream?.(stream?.id ?? "", "Maintenance");
	const [library] = (await collection?.listLibraries())?.items ?? [];
	await collection?.scanLibrary?.(library?.id ?? "");
	await collection?.listRecentlyAdded?.();
	await collection?.getGrowth();
	await playbackStats?.listHistory(0);
	await playbackStats?.getStats(30);
	await resourceMetrics?.getMetrics();
}

/** Without a listed SSID, the client also sends the identity request. */
const connection = { lanSsids: [] };

it("Plex matches its description", async () => {
	const plex = await startFake(mediaFakes.plex);

	await callEveryOperation(createTestClient(plex, { connection }));

	expect(
		findContractViolations("plex.openapi.yml", plex.requests, {
			exceptions: [
				{
					violation: /^GET \/: undeclared response property/,
					reason:
						"The description has these in ServerConfiguration, which it does not link to this route.",
				},
				{
					violation:
						/^GET \/(statistics\/\w+|library\/(sections|recentlyAdded)): unknown route/,
					reason:
						"The description omits these routes; python-plexapi uses them.",
				},
				{
					violation:
						/\/all: unknown query parameter (type|sort|exclude(Fields|Elements))$/,
					reason:
						"The description has these in a query object or only in prose.",
				},
			],
		}),
	).toEqual([]);
});

it.each([
	["jellyfin", mediaFakes.jellyfin],
	["emby", mediaFakes.emby],
])("%s matches its description", async (kind, createFake) => {
	const login = generateLogin();
	const fake = await startFake(() => createFake(login));

	await callEveryOperation(
		createTestClient(fake, {
			connection,
			credentials: {
				authType: "password",
				username: login.username,
				password: login.secret,
			},
		}),
	);

	expect(findContractViolations(`${kind}.openapi.json`, fake.requests)).toEqual(
		[],
	);
});

it("Jellyfin's Quick Connect matches its description", async () => {
	const jellyfin = await startFake(mediaFakes.jellyfin);
	const { signInMethod } = getServiceDefinition("jellyfin");
	expect.assert(signInMethod?.type === "code");

	const signIn = await signInMethod.startSignIn({
		...createClientOptions(jellyfin),
		deviceId: "device-1",
	});
	jellyfin.advanceTime?.(60);
	await signIn.checkApproval();

	expect(
		findContractViolations("jellyfin.openapi.json", jellyfin.requests),
	).toEqual([]);
});

it("Jellystat v1 matches its description", async () => {
	const jellystat = await startFake(mediaFakes.jellystat);

	await callEveryOperation(createTestClient(jellystat, { connection }));

	expect(
		findContractViolations("jellystat.openapi.json", jellystat.requests, {
			exceptions: [
				{
					violation: "GET /System/Info: unknown route or method",
					reason: "This v2 route tells the two versions apart.",
				},
				{
					violation:
						/getLibraryItemsWithStats: unknown query parameter (page|size|sort)$/,
					reason:
						"The route's source reads them; the generated description omits them.",
				},
			],
		}),
	).toEqual([]);
});
