import type { FakeLogin, FakeService } from "../fake-server/fake-service";
import { renderApp } from "./render-app";
import { startFake } from "./test-server";

/** Starts a fake, lets `arrange` change its state, and opens its service on `tab`. */
export async function renderService<State>(
	createFake: (login: FakeLogin) => FakeService<State>,
	tab: string,
	arrange?: (state: State) => void,
) {
	const server = await startFake(createFake);
	arrange?.(server.state);
	const app = await renderApp({
		services: [server],
		path: `/services/${server.kind}?tab=${tab}`,
	});
	return { ...app, server };
}
