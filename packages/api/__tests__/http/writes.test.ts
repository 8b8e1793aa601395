import { describe, expect, it } from "vitest";
import {
	createMemoryClient,
	createMemorySessionClient,
	FALLBACK_URL,
	PRIMARY_URL,
	respondAsPrimary,
} from "../support/memory-client";
import {
	advanceUntilSettled,
	dropConnection,
	installFakeTimers,
	redirectTo,
	respondInSequence,
	respondWith,
	withholdResponse,
} from "../support/memory-transport";

// A GET, because the method does not tell whether a request is a write.
const PAUSE = { path: "/pause" };
const PAUSE_URL = `${PRIMARY_URL}/pause`;

installFakeTimers();

describe.each([
	["a dropped connection", dropConnection],
	["a timeout", withholdResponse],
	["a 502", respondWith(502)],
	["a 504", respondWith(504)],
	["a 303", redirectTo("/result", 303)],
])("a write that ends in %s", (_description, responder) => {
	async function sendFailingWrite() {
		const client = createMemoryClient();
		await client.selector.selectHost();
		client.routes[PRIMARY_URL] = responder;
		const [outcome] = await advanceUntilSettled(
			Promise.allSettled([client.http.write(PAUSE)]),
		);
		return { ...client, outcome };
	}

	it("is not sent again", async () => {
		const { listUrls } = await sendFailingWrite();

		expect(listUrls("/pause")).toEqual([PAUSE_URL]);
	});

	it("reports that its result is unknown", async () => {
		const { outcome } = await sendFailingWrite();

		expect(outcome).toMatchObject({ reason: { isResultUnknown: true } });
	});

	it("sends the next write to the other host", async () => {
		const { http, listUrls } = await sendFailingWrite();

		await advanceUntilSettled(http.write({ path: "/resume" }));

		expect(listUrls("/resume")).toEqual([`${FALLBACK_URL}/resume`]);
	});
});

describe("a write that was refused before execution", () => {
	it.each([400, 401, 503])("has a known result after a %i", async (status) => {
		const { http, routes } = createMemoryClient();
		routes[PAUSE_URL] = respondWith(status);

		await expect(http.write(PAUSE)).rejects.not.toMatchObject({
			isResultUnknown: true,
		});
	});

	it("has a known result when no host could be selected", async () => {
		const { http, routes } = createMemoryClient({
			connection: { fallbackUrl: undefined },
		});
		routes[PRIMARY_URL] = dropConnection;

		await expect(http.write(PAUSE)).rejects.toMatchObject({
			code: "unreachable",
			isResultUnknown: undefined,
		});
	});

	it("is sent again in a new session when its session has expired", async () => {
		const { http, routes, listUrls } = createMemorySessionClient();
		routes[PAUSE_URL] = respondInSequence(respondWith(403), respondAsPrimary);

		await http.write(PAUSE);

		expect(listUrls().slice(-3)).toEqual([
			PAUSE_URL,
			`${PRIMARY_URL}/login`,
			PAUSE_URL,
		]);
	});

	it("is sent again only once", async () => {
		const { http, routes, findRequests } = createMemorySessionClient();
		routes[PAUSE_URL] = respondWith(403);

		await expect(http.write(PAUSE)).rejects.toMatchObject({ status: 403 });

		expect(findRequests("/pause")).toHaveLength(2);
	});
});

describe("the transport's isWrite flag", () => {
	it("is set for a write, and not for the probe before it", async () => {
		const { http, requests } = createMemoryClient();

		await http.write(PAUSE);

		expect(requests.filter(({ isWrite }) => isWrite)).toMatchObject([
			{ url: PAUSE_URL },
		]);
	});
});
