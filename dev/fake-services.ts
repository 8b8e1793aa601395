import type { AccountUrls } from "@palmrack/api";
import { serviceKinds } from "@palmrack/models";
import type {
	FakeFactory,
	FakeService,
} from "@palmrack/test/fake-server/fake-service";
import { createLinkedStack } from "@palmrack/test/fake-server/linked-stack";
import { listen } from "@palmrack/test/fake-server/listen";
import {
	createPlexAccountFake,
	toAccountUrls,
} from "@palmrack/test/fake-server/plex/account";
import { fakeFactories } from "@palmrack/test/fake-server/registry";
import { DEV_LOGIN, type DevService } from "./environment";
import { previewMiddleware } from "./preview/middleware";

const TICK_SECONDS = 1;
const APPROVAL_INTERVAL_MS = 3_000;

interface FakeServicesOptions {
	host: string;
	/** The port of the first kind; the others follow in order. Without it, each takes any free port. */
	firstPort?: number;
}

/** Starts one fake per kind. They run until the process exits. */
export function startFakeServices({
	host,
	firstPort,
}: FakeServicesOptions): Promise<DevService[]> {
	const linkedFakes: Record<string, FakeService> = createLinkedStack(DEV_LOGIN);
	const fakes = Object.entries<FakeFactory>(fakeFactories).map(
		([kind, createFake]) => linkedFakes[kind] ?? createFake(DEV_LOGIN),
	);
	setInterval(() => {
		for (const fake of fakes) {
			fake.advanceTime?.(TICK_SECONDS);
		}
	}, TICK_SECONDS * 1000);
	return Promise.all(
		fakes.map(async (fake) => {
			const port = firstPort && firstPort + serviceKinds.indexOf(fake.kind);
			const { url } = await listen(fake, {
				host,
				port,
				middleware: previewMiddleware,
			});
			return { kind: fake.kind, url, credentials: fake.credentials };
		}),
	);
}

/** Starts the fake of Plex's account service, whose account owns the Plex fake in `services`. */
export async function startFakeAccountService(
	host: string,
	services: DevService[],
): Promise<AccountUrls> {
	const account = createPlexAccountFake(
		services
			.filter(({ kind }) => kind === "plex")
			.map(({ url }) => ({
				name: "Tower",
				accessToken: DEV_LOGIN.secret,
				connections: [{ uri: url, local: true }],
			})),
	);
	// The browser stand-in shows no page, so each sign-in is approved without the user.
	setInterval(account.approvePins, APPROVAL_INTERVAL_MS);
	const { url } = await listen(account, {
		host,
		middleware: previewMiddleware,
	});
	return toAccountUrls(url);
}
