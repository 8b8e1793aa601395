import {
	type ConnectionHealth,
	initialConnectionHealth,
	type NetworkState,
} from "@palmrack/models";
import * as v from "valibot";
import {
	createClientOptions,
	HOME_NETWORK,
} from "../../../../test/support/test-client";
import { generateLogin } from "../../../../test/support/test-server";
import {
	type AuthenticatorFactory,
	authenticateWithHeader,
} from "../../src/http/authenticator";
import {
	ConnectionHttpClient,
	type HttpClientOptions,
} from "../../src/http/connection-http-client";
import type { ClientConnection } from "../../src/http/host-config";
import type { HttpServiceDefinition } from "../../src/service-definition";
import { createMemoryTransport, respondWith } from "./memory-transport";

export const PRIMARY_URL = "http://nas.example.test:8989";
export const FALLBACK_URL = "https://public.example.test";

export const respondAsPrimary = respondWith(200, { version: "primary" });
export const respondAsFallback = respondWith(200, { version: "fallback" });

const statusSchema = v.object({ version: v.string() });

/** Logs in at `/login`, which answers 401 to a wrong password. An expired session gets 403. */
const createSessionAuthenticator: AuthenticatorFactory = () => ({
	authorize: (request) => request,
	isSessionRefusal: ({ status }) => status === 403,
	async openSession(send) {
		const response = await send({ path: "/login", method: "POST" });
		if (response.status === 401) {
			throw response.toError("authentication");
		}
	},
});

function createDefinition(
	createAuthenticator: AuthenticatorFactory,
): HttpServiceDefinition {
	return {
		kind: "sonarr",
		displayName: "Example",
		category: "library",
		protocol: "http",
		defaultPort: 8989,
		authTypes: ["apiKey", "password"],
		createAuthenticator,
		checkIdentity: async (send) =>
			v.is(statusSchema, (await send({ path: "/identity" })).getJson()),
		getStatus: async (http) =>
			(await http.read({ path: "/status" })).parse(statusSchema),
		capabilities: {},
	};
}

interface MemoryClientOptions
	extends Partial<
		Pick<HttpClientOptions, "credentials" | "health" | "getNetworkState">
	> {
	connection?: Partial<ClientConnection>;
	network?: NetworkState;
	createAuthenticator?: AuthenticatorFactory;
}

/** Returns the HTTP client of a minimal kind with an API key. By default both hosts answer, and the SSID is listed. */
export function createMemoryClient({
	connection,
	network = HOME_NETWORK,
	createAuthenticator = authenticateWithHeader("x-api-key"),
	...overrides
}: MemoryClientOptions = {}) {
	const { secret: apiKey } = generateLogin();
	const { transport, ...recorder } = createMemoryTransport({
		[PRIMARY_URL]: respondAsPrimary,
		[FALLBACK_URL]: respondAsFallback,
	});
	const device: { network: NetworkState; health: ConnectionHealth } = {
		network,
		health: initialConnectionHealth,
	};
	const options = createClientOptions(
		{
			kind: "sonarr",
			url: PRIMARY_URL,
			credentials: { authType: "apiKey", apiKey },
		},
		{
			transport,
			connection: { fallbackUrl: FALLBACK_URL, ...connection },
			getNetworkState: async () => device.network,
			onHealthChange: (health) => {
				device.health = health;
			},
			...overrides,
		},
	);
	const http = new ConnectionHttpClient(
		createDefinition(createAuthenticator),
		options,
	);
	return { ...recorder, http, selector: http.selector, device, apiKey };
}

/** Like `createMemoryClient`, for a kind that logs in with a password. */
export function createMemorySessionClient(options?: MemoryClientOptions) {
	const { username, secret: password } = generateLogin();
	return createMemoryClient({
		credentials: { authType: "password", username, password },
		createAuthenticator: createSessionAuthenticator,
		...options,
	});
}
