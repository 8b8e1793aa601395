import { type ClientConnection, testHost } from "@palmrack/api";
import type { Login, NetworkState } from "@palmrack/models";
import {
	afterAll,
	beforeAll,
	describe,
	expect,
	it,
	onTestFinished,
} from "vitest";
import { createDownloadDriver } from "../support/download-driver";
import { createDownloadsClient } from "../support/download-fixtures";
import {
	CELLULAR_NETWORK,
	createClientOptions,
	createTestClient,
	HOME_NETWORK,
} from "../support/test-client";
import { generateLogin } from "../support/test-server";
import { createTrustingTransport } from "../support/trusting-transport";
import { type DownloadServer, startDownloadServer } from "./download-servers";
import {
	type ReverseProxy,
	startReverseProxy,
} from "./download-servers/reverse-proxy";

const STATUS = { version: expect.stringMatching(/^\d+\.\d+/) };

function generatePassword(): string {
	return `${generateLogin().secret}@/?#&=+%41 pässwörd 密码`;
}

function addLogin(url: string, { username, password }: Login): string {
	return url.replace("//", `//${username}:${encodeURIComponent(password)}@`);
}

describe.each(["qbittorrent", "deluge", "sabnzbd"] as const)(
	"real %s behind nginx",
	(kind) => {
		const login = {
			username: generateLogin().username,
			password: generatePassword(),
		};
		let server: DownloadServer;
		let proxy: ReverseProxy;

		beforeAll(async () => {
			// SABnzbd has a generated key instead of a password.
			server = await startDownloadServer(
				kind,
				kind === "sabnzbd" ? {} : { secret: generatePassword() },
			);
			proxy = await startReverseProxy(server.url, login);
		});

		afterAll(() => Promise.all([proxy?.stop(), server?.stop()]));

		function createOverrides(
			connection?: Partial<ClientConnection>,
			network: NetworkState = HOME_NETWORK,
		) {
			return {
				transport: createTrustingTransport(proxy.certificate),
				getNetworkState: async () => network,
				connection: {
					primaryUrl: addLogin(proxy.httpsUrl, login),
					allowSelfSigned: true,
					...connection,
				},
			};
		}

		function createDriver(connection?: Partial<ClientConnection>) {
			return createDownloadDriver(
				createDownloadsClient(server, createOverrides(connection)),
			);
		}

		it("refuses a self-signed certificate by default", async () => {
			const client = createTestClient(
				server,
				createOverrides({ allowSelfSigned: false }),
			);

			await expect(client.getStatus()).rejects.toMatchObject({ code: "tls" });
		});

		it("refuses a self-signed certificate after a redirect from HTTP", async () => {
			const client = createTestClient(
				server,
				createOverrides({
					primaryUrl: addLogin(proxy.httpUrl, login),
					allowSelfSigned: false,
				}),
			);

			await expect(client.getStatus()).rejects.toMatchObject({ code: "tls" });
		});

		it("logs in with reserved and non-ASCII characters in the passwords", async () => {
			const client = createTestClient(server, createOverrides());

			expect(await client.getStatus()).toEqual(STATUS);
		});

		it("uploads a file below the path prefix", async () => {
			const driver = createDriver();

			const job = await driver.addJob();

			expect(await driver.listTitles()).toContain(job.title);
		});

		it("pauses a job through a redirect from HTTP to HTTPS", async () => {
			const job = await createDriver().addJob();
			const driver = createDriver({
				primaryUrl: addLogin(proxy.httpUrl, login),
			});

			await driver.pauseJob(job);

			expect(await driver.getState(job)).toBe("paused");
		});

		it("reports a wrong proxy password", async () => {
			const primaryUrl = addLogin(proxy.httpsUrl, {
				...login,
				password: generatePassword(),
			});
			const client = createTestClient(server, createOverrides({ primaryUrl }));

			await expect(client.getStatus()).rejects.toMatchObject({
				code: "authentication",
				reason: "proxyLogin",
			});
		});

		it("passes Test as a host that is exempt from the identity request", async () => {
			const result = await testHost(
				createClientOptions(server, createOverrides()),
				"primary",
			);

			expect(result).toMatchObject({ isOk: true, isIdentityExempt: true });
		});

		it("reaches an exempt host on cellular", async () => {
			const client = createTestClient(
				server,
				createOverrides({ identityExemptHosts: ["primary"] }, CELLULAR_NETWORK),
			);

			expect(await client.getStatus()).toEqual(STATUS);
		});
	},
);

// These clients need the `Authorization` header themselves, so the proxy has no login.
it.each(["nzbget", "transmission", "rtorrent"] as const)(
	"real %s accepts its own Basic login through nginx",
	async (kind) => {
		const server = await startDownloadServer(kind, {
			secret: generatePassword(),
		});
		onTestFinished(server.stop);
		const proxy = await startReverseProxy(server.url);
		onTestFinished(proxy.stop);
		const driver = createDownloadDriver(
			createDownloadsClient(server, {
				transport: createTrustingTransport(proxy.certificate),
				connection: { primaryUrl: proxy.httpUrl, allowSelfSigned: true },
			}),
		);

		const job = await driver.addJob();

		expect(await driver.listTitles()).toContain(job.title);
	},
);
