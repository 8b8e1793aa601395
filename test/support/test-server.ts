import { randomBytes } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";
import type { RequestHandler } from "express";
import type { FakeLogin, FakeService } from "../fake-server/fake-service";
import { type Listener, listen } from "../fake-server/listen";
import { findFreePort } from "./free-port";

export interface RecordedRequest {
	method: string;
	/** Path and query, as sent. */
	url: string;
	path: string;
	headers: IncomingHttpHeaders;
	body: unknown;
	status?: number;
	/** The value that the route passed to `response.json`. */
	responseJson?: unknown;
}

export interface TestServer extends Listener {
	requests: RecordedRequest[];
	/** Runs `handler` before the routes, to inject a fault. Pass nothing to remove it. */
	intercept(handler?: RequestHandler): void;
}

export type RunningFake<State = unknown> = TestServer & FakeService<State>;

const runningServers = new Set<Listener>();

export function generateLogin(): FakeLogin {
	return {
		username: `user-${randomBytes(3).toString("hex")}`,
		secret: randomBytes(16).toString("hex"),
	};
}

function createRecorder(requests: RecordedRequest[]): RequestHandler {
	return ({ method, originalUrl, path, headers, body }, response, next) => {
		const record: RecordedRequest = {
			method,
			url: originalUrl,
			path,
			headers,
			body,
		};
		requests.push(record);
		const sendJson = response.json.bind(response);
		response.json = (value) => {
			record.status = response.statusCode;
			record.responseJson = JSON.parse(JSON.stringify(value ?? null));
			return sendJson(value);
		};
		response.on("finish", () => {
			record.status = response.statusCode;
		});
		next();
	};
}

/** Serves `router` on a free loopback port and records its requests, until `stopServers`. */
export async function startServer(
	router: RequestHandler,
	handleUpgrade?: FakeService["handleUpgrade"],
): Promise<TestServer> {
	const requests: RecordedRequest[] = [];
	let interceptor: RequestHandler | undefined;
	const runInterceptor: RequestHandler = (request, response, next) =>
		interceptor ? interceptor(request, response, next) : next();
	const listener = await listen(
		{ router, handleUpgrade },
		{
			port: await findFreePort(),
			middleware: [createRecorder(requests), runInterceptor],
		},
	);
	runningServers.add(listener);
	return {
		...listener,
		requests,
		intercept(handler) {
			interceptor = handler;
		},
	};
}

/** Starts the fake that `createFake` builds from a generated login. */
export async function startFake<State>(
	createFake: (login: FakeLogin) => FakeService<State>,
): Promise<RunningFake<State>> {
	const fake = createFake(generateLogin());
	return { ...fake, ...(await startServer(fake.router, fake.handleUpgrade)) };
}

/** Both test runners call this after each test. */
export async function stopServers(): Promise<void> {
	await Promise.all([...runningServers].map((server) => server.stop()));
	runningServers.clear();
}
