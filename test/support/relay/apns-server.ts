import { once } from "node:events";
import {
	createServer,
	type Http2Session,
	type IncomingHttpHeaders,
} from "node:http2";
import { json } from "node:stream/consumers";
import { findFreePort } from "../free-port";

interface ApnsRequest {
	headers: IncomingHttpHeaders;
	body: unknown;
}

/** "disconnect" closes the connection without a response. */
type ApnsFailure = { status: number; reason: string } | "disconnect";

export type ApnsServer = Awaited<ReturnType<typeof startApnsServer>>;

/** Imitates APNs over cleartext HTTP/2 on loopback. It accepts a request unless `failures` has a next entry. */
export async function startApnsServer() {
	const requests: ApnsRequest[] = [];
	const failures: ApnsFailure[] = [];
	const sessions: Http2Session[] = [];
	const server = createServer(async (request, response) => {
		requests.push({ headers: request.headers, body: await json(request) });
		const failure = failures.shift();
		if (failure === "disconnect") {
			request.stream.session?.destroy();
		} else if (failure) {
			response
				.writeHead(failure.status)
				.end(JSON.stringify({ reason: failure.reason }));
		} else {
			response.end();
		}
	});
	server.on("session", (session) => sessions.push(session));
	const port = await findFreePort();
	await once(server.listen(port, "127.0.0.1"), "listening");
	return {
		url: `http://127.0.0.1:${port}`,
		requests,
		failures,
		async stop() {
			for (const session of sessions) {
				session.destroy();
			}
			server.close();
			await once(server, "close");
		},
	};
}
