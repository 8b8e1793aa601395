import { describe, expect, it } from "vitest";
import type { FakeLogin } from "../../../../test/fake-server/fake-service";
import { mediaFakes } from "../../../../test/fake-server/groups/media";
import {
	createClientOptions,
	createTestClient,
	type ServiceEndpoint,
} from "../../../../test/support/test-client";
import { generateLogin, startFake } from "../../../../test/support/test-server";
import { type ClientConnection, testHost } from "../../src";
import { jellyfinDefinition } from "../../src/services/jellyfin";
import { startQuickConnect } from "../../src/services/jellyfin/quick-connect";

const behindProxy = {
	headers: [{ key: "Authorization", value: "Bearer proxy" }],
};

function withPassword(
	endpoint: ServiceEndpoint,
	{ username, secret }: FakeLogin,
): ServiceEndpoint {
	return {
		...endpoint,
		credentials: { authType: "password", username, password: secret },
	};
}

describe.each([
	["Jellyfin", mediaFakes.jellyfin],
	["Emby", mediaFakes.emby],
])("%s password sign-in", (_name, createFake) => {
	it("accepts reserved and non-ASCII characters", async () => {
		const login = generateLogin();
		login.secret += ' "&%ü進';
		const fake = await startFake(() => createFake(login));

		const status = createTestClient(withPassword(fake, login)).getStatus();

		await expect(status).resolves.toHaveProperty("version");
	});

	it("reports a wrong password after one attempt", async () => {
		const fake = await startFake(createFake);

		const status = createTestClient(
			withPassword(fake, generateLogin()),
		).getStatus();

		await expect(status).rejects.toMatchObject({ code: "authentication" });
		expect(fake.requests).toHaveLength(1);
	});

	it("signs in again after its token was revoked", async () => {
		const login = generateLogin();
		const fake = await startFake(() => createFake(login));
		const client = createTestClient(withPassword(fake, login));
		await client.getStatus();

		fake.state.tokensByDeviceId.clear();

		expect((await client.streams?.listStreams())?.items).toHaveLength(3);
	});

	it("does not revoke one host's token by signing in on the other", async () => {
		const login = generateLogin();
		const fake = await startFake(() => createFake(login));
		const options = createClientOptions(withPassword(fake, login), {
			connection: { fallbackUrl: fake.url },
		});

		await testHost(options, "primary");
		await testHost(options, "fallback");

		expect(fake.state.tokensByDeviceId.size).toBe(2);
	});
});

describe("Jellyfin behind a proxy that uses Authorization", () => {
	it("sends the key as a query parameter", async () => {
		const jellyfin = await startFake(mediaFakes.jellyfin);

		await createTestClient(jellyfin, { connection: behindProxy }).getStatus();

		expect(jellyfin.requests).toMatchObject([
			{
				url: expect.stringContaining("?ApiKey="),
				headers: { authorization: "Bearer proxy" },
			},
		]);
	});

	it("names the conflict for a password", async () => {
		const jellyfin = await startFake(mediaFakes.jellyfin);

		const status = createTestClient(withPassword(jellyfin, generateLogin()), {
			connection: behindProxy,
		}).getStatus();

		await expect(status).rejects.toMatchObject({ reason: "headerConflict" });
	});
});

describe("Jellyfin Quick Connect", () => {
	function startSignIn(
		endpoint: ServiceEndpoint,
		connection?: Partial<ClientConnection>,
	) {
		return startQuickConnect(jellyfinDefinition, {
			...createClientOptions(endpoint, { connection }),
			deviceId: "device-1",
		});
	}

	it("has no token before the code is entered", async () => {
		const { checkApproval } = await startSignIn(
			await startFake(mediaFakes.jellyfin),
		);

		expect(await checkApproval()).toBeUndefined();
	});

	it("returns the issued token after the code is entered", async () => {
		const jellyfin = await startFake(mediaFakes.jellyfin);
		const { checkApproval } = await startSignIn(jellyfin);
		jellyfin.advanceTime?.(60);

		const token = await checkApproval();

		expect([...jellyfin.state.tokensByDeviceId.values()]).toEqual([token]);
	});

	it("sends the connection's custom headers", async () => {
		const jellyfin = await startFake(mediaFakes.jellyfin);

		await startSignIn(jellyfin, {
			headers: [{ key: "X-Proxy", value: "allowed" }],
		});

		expect(jellyfin.requests.at(-1)?.headers["x-proxy"]).toBe("allowed");
	});

	it("reports that the feature is turned off", async () => {
		const jellyfin = await startFake(mediaFakes.jellyfin);
		jellyfin.state.isQuickConnectEnabled = false;

		await expect(startSignIn(jellyfin)).rejects.toMatchObject({
			code: "rejected",
			reason: "featureDisabled",
		});
	});

	it("reports an expired code", async () => {
		const jellyfin = await startFake(mediaFakes.jellyfin);
		const { checkApproval } = await startSignIn(jellyfin);

		jellyfin.state.quickConnectRequests = [];

		await expect(checkApproval()).rejects.toMatchObject({ reason: "expired" });
	});
});
