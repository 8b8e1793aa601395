import { describe, expect, it } from "vitest";
import {
	createMemoryClient,
	createMemorySessionClient,
	FALLBACK_URL,
	PRIMARY_URL,
	respondAsPrimary,
} from "../support/memory-client";
import {
	dropConnection,
	respondInSequence,
	respondWith,
} from "../support/memory-transport";

const ITEMS = { path: "/items" };
const LOGIN_URL = `${PRIMARY_URL}/login`;
const SINGLE_HOST = { fallbackUrl: undefined };

function setCookie(cookie: string) {
	return respondWith(200, "", { "set-cookie": cookie });
}

async function createLoggedInClient() {
	const client = createMemorySessionClient();
	client.routes[LOGIN_URL] = respondInSequence(
		setCookie("SID=first; HttpOnly"),
		setCookie("SID=second"),
	);
	await client.selector.selectHost();
	return client;
}

async function createRejectedClient() {
	const client = createMemorySessionClient({ connection: SINGLE_HOST });
	client.routes[LOGIN_URL] = respondInSequence(
		respondWith(401),
		respondAsPrimary,
	);
	await Promise.allSettled([client.http.read(ITEMS), client.http.read(ITEMS)]);
	return client;
}

describe("a session cookie", () => {
	it("is sent with later requests", async () => {
		const { http, requests } = await createLoggedInClient();

		await http.read(ITEMS);

		expect(requests.at(-1)?.headers.cookie).toBe("SID=first");
	});

	it("is not sent to the connection's other host", async () => {
		const { http, routes, findRequests } = await createLoggedInClient();
		routes[PRIMARY_URL] = dropConnection;

		await http.read(ITEMS);

		expect(
			findRequests(`${FALLBACK_URL}/items`)[0]?.headers,
		).not.toHaveProperty("cookie");
	});

	it("is not sent by another connection to the same host", async () => {
		await createLoggedInClient();
		const { http, requests } = createMemorySessionClient();

		await http.read(ITEMS);

		expect(requests.filter(({ headers }) => headers.cookie)).toEqual([]);
	});

	it("is renewed by one login for all concurrent requests", async () => {
		const { http, routes, findRequests } = await createLoggedInClient();
		routes[`${PRIMARY_URL}/items`] = (request) =>
			respondWith(request.headers.cookie === "SID=second" ? 200 : 403)(request);

		await Promise.all([http.read(ITEMS), http.read(ITEMS), http.write(ITEMS)]);

		expect(findRequests("/login")).toHaveLength(2);
	});
});

describe("after a rejected password", () => {
	it("no call logs in again", async () => {
		const { http, selector, findRequests } = await createRejectedClient();

		await expect(http.write(ITEMS)).rejects.toMatchObject({
			code: "authentication",
		});
		selector.handleNetworkChange();
		await expect(selector.selectHost()).rejects.toMatchObject({
			code: "authentication",
		});

		expect(findRequests("/login")).toHaveLength(1);
	});

	it("a client that is restored from the stored health sends nothing", async () => {
		const { device } = await createRejectedClient();
		const { http, requests } = createMemorySessionClient({
			connection: SINGLE_HOST,
			health: device.health,
		});

		await expect(http.read(ITEMS)).rejects.toMatchObject({
			code: "authentication",
		});

		expect(requests).toEqual([]);
	});

	it("the user's retry logs in again", async () => {
		const { http, selector } = await createRejectedClient();

		selector.health.unblockLogins();

		expect(await http.read(ITEMS)).toMatchObject({ status: 200 });
	});

	it("the other host is still selected", async () => {
		const { selector, routes, device } = createMemorySessionClient();
		routes[LOGIN_URL] = respondWith(401);

		await selector.selectHost();

		expect(device.health).toMatchObject({
			activeHost: "fallback",
			rejectedHosts: ["primary"],
		});
	});
});

describe("the next call tries again", () => {
	it("after a rejected API key", async () => {
		const { http, routes } = createMemoryClient({ connection: SINGLE_HOST });
		routes[PRIMARY_URL] = respondInSequence(respondWith(401), respondAsPrimary);
		await expect(http.read(ITEMS)).rejects.toMatchObject({
			code: "authentication",
		});

		expect(await http.read(ITEMS)).toMatchObject({ status: 200 });
	});

	it("after a login that lost its connection", async () => {
		const { http, routes } = createMemorySessionClient({
			connection: SINGLE_HOST,
		});
		routes[LOGIN_URL] = respondInSequence(dropConnection, respondAsPrimary);
		await expect(http.read(ITEMS)).rejects.toMatchObject({
			code: "unreachable",
		});

		expect(await http.read(ITEMS)).toMatchObject({ status: 200 });
	});
});
