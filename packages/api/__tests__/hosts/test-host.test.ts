import type { RequestHandler } from "express";
import { describe, expect, it } from "vitest";
import { createProwlarrFake } from "../../../../test/fake-server/prowlarr";
import { createQbittorrentFake } from "../../../../test/fake-server/qbittorrent";
import { createClientOptions } from "../../../../test/support/test-client";
import { startFake } from "../../../../test/support/test-server";
import { testHost } from "../../src/test-host";

const sendSignInPage: RequestHandler = (_request, response) =>
	response.send("<html><title>Sign in</title></html>");
const redirectToLoginHost: RequestHandler = (_request, response) =>
	response.redirect("https://login.example.test/");

describe("testHost", () => {
	it("returns the version", async () => {
		const fake = await startFake(createProwlarrFake);

		const result = await testHost(createClientOptions(fake), "primary");

		expect(result).toEqual({
			host: "primary",
			isOk: true,
			version: fake.state.version,
			isIdentityExempt: false,
		});
	});

	it("contacts only the given host", async () => {
		const primary = await startFake(createProwlarrFake);
		const fallback = await startFake(createProwlarrFake);
		const connection = { primaryUrl: primary.url, fallbackUrl: fallback.url };

		const result = await testHost(
			createClientOptions(fallback, { connection }),
			"fallback",
		);

		expect(result.isOk).toBe(true);
		expect(primary.requests).toEqual([]);
	});

	it("reports a wrong key", async () => {
		const fake = await startFake(createProwlarrFake);
		const options = createClientOptions(fake, {
			credentials: { authType: "apiKey", apiKey: "wrong" },
		});

		expect(await testHost(options, "primary")).toMatchObject({
			failure: { code: "authentication" },
		});
	});

	it.each(["lidarr", "sonarr"] as const)(
		"names the service that answered at an address saved as %s",
		async (kind) => {
			const fake = await startFake(createProwlarrFake);

			const result = await testHost(
				createClientOptions({ ...fake, kind }),
				"primary",
			);

			expect(result).toMatchObject({
				failure: { reason: "wrongService", detail: "Prowlarr" },
			});
		},
	);

	it.each([
		[true, 1],
		[false, 0],
	])(
		"with allowSelfSigned %s logs out %i times, because only that transport shares the native cookies",
		async (allowSelfSigned, logoutCount) => {
			const fake = await startFake(createQbittorrentFake);

			await testHost(
				createClientOptions(fake, { connection: { allowSelfSigned } }),
				"primary",
			);

			expect(
				fake.requests.filter(({ path }) => path.endsWith("/logout")),
			).toHaveLength(logoutCount);
		},
	);

	it("reports an invalid address", async () => {
		const fake = await startFake(createProwlarrFake);

		const result = await testHost(
			createClientOptions({ ...fake, url: "my nas" }),
			"primary",
		);

		expect(result).toMatchObject({ failure: { reason: "invalidAddress" } });
	});

	it("reports a dropped connection", async () => {
		const fake = await startFake(createProwlarrFake);
		fake.intercept((request) => request.socket.destroy());

		expect(await testHost(createClientOptions(fake), "primary")).toMatchObject({
			failure: { code: "unreachable" },
		});
	});
});

describe.each([
	["answers with a sign-in page", sendSignInPage, { reason: "signInPage" }],
	["redirects to a login host", redirectToLoginHost, { code: "redirect" }],
])(
	"testHost behind a proxy that %s",
	(_description, refuseRequest, failure) => {
		async function startProxiedFake() {
			const fake = await startFake(createProwlarrFake);
			fake.intercept((request, response, next) =>
				request.get("x-proxy-token")
					? next()
					: refuseRequest(request, response, next),
			);
			return fake;
		}

		it("fails without the custom header", async () => {
			const options = createClientOptions(await startProxiedFake());

			expect(await testHost(options, "primary")).toMatchObject({
				isOk: false,
				failure,
			});
		});

		it("passes as exempt from the identity request with the custom header", async () => {
			const headers = [{ key: "X-Proxy-Token", value: "token" }];
			const options = createClientOptions(await startProxiedFake(), {
				connection: { headers },
			});

			expect(await testHost(options, "primary")).toMatchObject({
				isOk: true,
				isIdentityExempt: true,
			});
		});
	},
);
