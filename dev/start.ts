// Usage: npm run dev [-- --empty] [--lan] [--port 8081]
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { DEV_LOGIN } from "./environment";
import { startFakeAccountService, startFakeServices } from "./fake-services";
import { startMetro } from "./metro";
import { HOST_NAME } from "./stand-ins/ssh/host-state";
import { startWebhookInbox } from "./webhook-inbox";

const FIRST_FAKE_PORT = 18700;

function findLanAddress(): string {
	const address = Object.values(networkInterfaces())
		.flat()
		.find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
	if (!address) {
		throw new Error("--lan needs a network interface with an IPv4 address");
	}
	return address.address;
}

async function startDevelopment(): Promise<void> {
	const { values } = parseArgs({
		options: {
			empty: { type: "boolean", default: false },
			lan: { type: "boolean", default: false },
			port: { type: "string", default: "8081" },
		},
	});
	const host = values.lan ? findLanAddress() : "127.0.0.1";
	const services = await startFakeServices({
		host,
		firstPort: FIRST_FAKE_PORT,
	});
	const accountUrls = await startFakeAccountService(host, services);
	const relayUrl = await startWebhookInbox(host);
	console.log(`
Fake services (username "${DEV_LOGIN.username}"; key, token or password "${DEV_LOGIN.secret}"):
${services.map(({ kind, url }) => `  ${kind.padEnd(14)}${url}`).join("\n")}
  ${"ssh".padEnd(14)}ssh://${HOST_NAME}:22
  ${"alert relay".padEnd(14)}${relayUrl}

Browser preview:  http://localhost:${values.port}
Phone:            install a development build of dev/ (docs/building.md), and start with --lan
Stop:             Ctrl+C
`);
	const metro = startMetro(
		{
			runId: crypto.randomUUID(),
			services,
			accountUrls,
			relayUrl,
			isEmpty: values.empty,
		},
		[values.lan ? "--lan" : "--localhost", "--port", values.port],
		{ stdio: "inherit" },
	);
	metro.on("exit", (exitCode) => process.exit(exitCode));
}

void startDevelopment();
