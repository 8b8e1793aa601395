import { expect, it } from "vitest";
import { createEmbyFake } from "../../../../test/fake-server/emby";
import { createTestClient } from "../../../../test/support/test-client";
import { generateLogin, startFake } from "../../../../test/support/test-server";
import { startStubbedClient } from "./stubbed-client";

it.each(["jellyfin", "emby", "jellystat"] as const)(
	"%s reports a transcode whose play method is null",
	async (kind) => {
		const { streams } = await startStubbedClient(kind, {
			requestPattern: /Sessions/,
			body: [
				{
					NowPlayingItem: { Name: "Title" },
					PlayState: { PlayMethod: null },
					TranscodingInfo: { IsVideoDirect: false },
				},
			],
		});

		const list = await streams?.listStreams();

		expect(list?.items).toMatchObject([{ playMethod: "transcode" }]);
	},
);

it.each([
	["sabnzbd", /mode=queue/, { queue: { slots: [] } }],
	["nzbget", /"status"/, { result: {} }],
] as const)(
	"%s does not report absent free space as zero",
	async (kind, requestPattern, body) => {
		const { downloads } = await startStubbedClient(kind, {
			requestPattern,
			body,
		});

		expect(await downloads?.getQueue()).toMatchObject({
			freeSpaceBytes: undefined,
		});
	},
);

it("Lidarr gives no year to an album with an unset release date", async () => {
	const { library } = await startStubbedClient("lidarr", {
		requestPattern: /\/album\?/,
		body: [
			{ id: 1, releaseDate: "1959-08-17T00:00:00Z" },
			{ id: 2, releaseDate: "0001-01-01T00:00:00Z" },
		],
	});

	const artist = await library?.getItem("1");

	expect(artist?.groups).toMatchObject([{ year: 1959 }, { year: undefined }]);
});

it("Prowlarr names a refusal by its Allowed Hosts setting", async () => {
	const client = await startStubbedClient("prowlarr", {
		requestPattern: /status/,
		status: 400,
		body: "<h2>Bad Request - Invalid Hostname</h2>",
	});

	await expect(client.getStatus()).rejects.toMatchObject({
		reason: "hostNotAllowed",
	});
});

it("an error does not quote the token from a password login", async () => {
	const login = generateLogin();
	const server = await startFake(() => createEmbyFake(login));
	const client = createTestClient(server, {
		credentials: {
			authType: "password",
			username: login.username,
			password: login.secret,
		},
	});
	await client.getStatus();
	server.intercept((request, response) =>
		response.status(500).send(`Invalid ${request.get("x-emby-token")}`),
	);

	await expect(client.getStatus()).rejects.toMatchObject({
		detail: "Invalid [hidden]",
	});
});
