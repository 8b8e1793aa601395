import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import express, { type RequestHandler } from "express";
import type { FakeService } from "./fake-service";

const BODY_LIMIT = "128mb";

export interface ListenOptions {
	host?: string;
	/** The default, 0, takes any free port. */
	port?: number;
	/** Runs after body parsing and before the routes. */
	middleware?: RequestHandler[];
}

export interface Listener {
	url: string;
	port: number;
	stop(): Promise<void>;
}

/** Serves `router`. `request.body` is parsed JSON, parsed form fields, or a Buffer for any other type. */
export async function listen(
	{
		router,
		handleUpgrade,
	}: { router: RequestHandler } & Pick<FakeService, "handleUpgrade">,
	{ host = "127.0.0.1", port = 0, middleware = [] }: ListenOptions = {},
): Promise<Listener> {
	const app = express();
	app.set("etag", false);
	app.use(
		express.json({ limit: BODY_LIMIT, strict: false }),
		express.urlencoded({ limit: BODY_LIMIT }),
		express.raw({ limit: BODY_LIMIT, type: () => true }),
		...middleware,
		router,
	);
	const server = createServer(app);
	if (handleUpgrade) {
		server.on("upgrade", handleUpgrade);
	}
	await once(server.listen(port, host), "listening");
	const address = server.address() as AddressInfo;
	return {
		url: `http://${host}:${address.port}`,
		port: address.port,
		async stop() {
			if (server.listening) {
				server.close();
				server.closeAllConnections();
				await once(server, "close");
			}
		},
	};
}
