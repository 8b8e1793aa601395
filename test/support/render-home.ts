import { seedDashboard } from "@palmrack/dev/seed-dashboard";
import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { fakeFactories } from "../fake-server/registry";
import { renderApp } from "./render-app";
import { startFake } from "./test-server";

export const PHONE_WIDTH = 390;

export function resizeWindow(width) {
	return act(() =>
		Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } }),
	);
}

/** Starts a fake for each connection that `pages` names. */
export async function renderHome(pages, prepare?) {
	const kinds = [...new Set(pages.flat().map(([, kind]) => kind))].filter(
		Boolean,
	);
	const services = await Promise.all(
		kinds.map((kind) => startFake(fakeFactories[kind])),
	);
	const fakes = Object.fromEntries(services.map((fake) => [fake.kind, fake]));
	const app = await renderApp({
		services,
		prepare(runtime) {
			seedDashboard(runtime, pages);
			prepare?.(runtime, fakes);
		},
	});
	return { ...app, fakes };
}
