// The system can reassign a stopped server's ephemeral port at once. A client that expects
// a refusal there would then reach another test's server, so each worker cycles through
// a port range of its own, below the ephemeral ports.
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";

const FIRST_PORT = 12_000;
const RANGE_COUNT = 20;
const PORTS_PER_RANGE = 1000;

const workerId = Number(
	process.env.VITEST_POOL_ID ?? process.env.JEST_WORKER_ID ?? process.pid,
);
const rangeStart = FIRST_PORT + (workerId % RANGE_COUNT) * PORTS_PER_RANGE;
let nextPortIndex = randomInt(PORTS_PER_RANGE);

async function isPortFree(port: number): Promise<boolean> {
	const server = createServer().listen(port, "127.0.0.1");
	try {
		await once(server, "listening");
	} catch {
		return false;
	}
	await once(server.close(), "close");
	return true;
}

export async function findFreePort(): Promise<number> {
	for (let attempt = 0; attempt < PORTS_PER_RANGE; attempt++) {
		const port = rangeStart + (nextPortIndex++ % PORTS_PER_RANGE);
		if (await isPortFree(port)) {
			return port;
		}
	}
	throw new Error(
		`None of the ${PORTS_PER_RANGE} ports from ${rangeStart} is free`,
	);
}
