import { confineToFakes } from "@palmrack/dev/stand-ins/fake-network";
import type { FakeFactory } from "@palmrack/test/fake-server/fake-service";
import { fakeFactories } from "@palmrack/test/fake-server/registry";
import { startFake, startServer } from "@palmrack/test/support/test-server";
import { afterEach, expect, it, vi } from "vitest";
import {
	createFetchTransport,
	getServiceDefinition,
	type HttpTransport,
	ServiceError,
} from "../src";
import { discoverServices } from "../src/discover-services";
import { PROBE_TIMEOUT_MS } from "../src/hosts/race-hosts";

const HOSTNAME = "tower.test";

function discoverFakes(services: Parameters<typeof confineToFakes>[1]) {
	return discoverServices(
		HOSTNAME,
		confineToFakes(createFetchTransport(fetch), services),
	);
}

afterEach(() => {
	vi.useRealTimers();
});

it.each(Object.entries<FakeFactory>(fakeFactories))(
	"finds %s on its default port",
	async (_kind, createFake) => {
		const fake = await startFake(createFake);
		const expectedUrl = new URL(
			`http://${HOSTNAME}:${getServiceDefinition(fake.kind).defaultPort}`,
		).origin;

		expect(await discoverFakes([fake])).toEqual([
			{ url: expectedUrl, kinds: expect.arrayContaining([fake.kind]) },
		]);
	},
);

it.each(["sabnzbd", "qbittorrent"] as const)(
	"tells %s from the other kind on port 8080",
	async (kind) => {
		const fake = await startFake<unknown>(fakeFactories[kind]);

		expect(await discoverFakes([fake])).toMatchObject([{ kinds: [kind] }]);
	},
);

it("lists every kind that gives the same answer", async () => {
	const fake = await startFake(fakeFactories.seerr);

	expect(await discoverFakes([fake])).toMatchObject([
		{ kinds: ["seerr", "jellyseerr", "overseerr"] },
	]);
});

it("ignores another program on a default port", async () => {
	const { url } = await startServer(
		(_request, response) => void response.send("<title>Grafana</title>"),
	);

	expect(await discoverFakes([{ kind: "jellystat", url }])).toEqual([]);
});

it("contacts no other host, even when redirected to one", async () => {
	const send = vi.fn<HttpTransport["send"]>().mockResolvedValue({
		status: 302,
		headers: { location: "http://other.test/" },
		body: new Uint8Array(),
	});

	await discoverServices(HOSTNAME, { send });

	expect(
		new Set(send.mock.calls.map(([{ url }]) => new URL(url).hostname)),
	).toEqual(new Set([HOSTNAME]));
});

it("sends no authentication header", async () => {
	const send = vi
		.fn<HttpTransport["send"]>()
		.mockRejectedValue(new ServiceError("unreachable"));

	await discoverServices(HOSTNAME, { send });

	expect(
		new Set(send.mock.calls.flatMap(([{ headers }]) => Object.keys(headers))),
	).toEqual(new Set(["accept", "connection", "content-type"]));
});

it("ends after one probe timeout when every port hangs", async () => {
	vi.useFakeTimers();

	const discovery = discoverServices(HOSTNAME, {
		send: () => new Promise(() => undefined),
	});
	await vi.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS);

	expect(await discovery).toEqual([]);
});
