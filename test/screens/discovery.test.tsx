import { confineToFakes } from "@palmrack/dev/stand-ins/fake-network";
import { getSecret } from "@palmrack/models";
import { screen } from "@testing-library/react-native";
import { fakeFactories } from "../fake-server/registry";
import { createTestDependencies, renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import {
	chooseRowAction,
	enterText,
	pressButton,
} from "../support/user-actions";

const FIND_LABEL = "Find My Other Services";

async function startHost() {
	const [sonarr, radarr, seerr, sabnzbd] = await Promise.all(
		["sonarr", "radarr", "seerr", "sabnzbd"].map((kind) =>
			startFake(fakeFactories[kind]),
		),
	);
	const dependencies = createTestDependencies();
	dependencies.transport = confineToFakes(dependencies.transport, [
		sonarr,
		radarr,
		seerr,
		sabnzbd,
	]);
	return { sonarr, radarr, dependencies };
}

async function saveSonarr() {
	const { sonarr, radarr, dependencies } = await startHost();
	await renderApp({ dependencies, path: "/connections/new/sonarr" });
	await enterText("Primary URL", "http://tower.test:8989");
	await enterText("API key", getSecret(sonarr.credentials));
	await pressButton("Save");
	return { radarr };
}

it("sends nothing when the offer is dismissed", async () => {
	const { radarr } = await saveSonarr();

	await pressButton("Not now");

	expect(screen.queryByRole("button", { name: FIND_LABEL })).toBeNull();
	expect(radarr.requests).toEqual([]);
});

it("sends a service only its identity request", async () => {
	const { radarr } = await saveSonarr();

	await pressButton(FIND_LABEL);
	await screen.findByText("Found 2 services");

	expect(radarr.requests.map(({ url }) => url)).toEqual(["/ping"]);
});

it("prefills the editor with the address of a found service", async () => {
	await saveSonarr();
	await pressButton(FIND_LABEL);

	await pressButton(/^Radarr/);

	expect(await screen.findByLabelText("Primary URL")).toHaveDisplayValue(
		"http://tower.test:7878",
	);
});

it("returns to the remaining services after one is saved", async () => {
	const { radarr } = await saveSonarr();
	await pressButton(FIND_LABEL);
	await pressButton(/^Radarr/);

	await enterText("API key", getSecret(radarr.credentials));
	await pressButton("Save");

	expect(await screen.findByText("Found 1 service")).toBeVisible();
});

it("says when kinds cannot be told apart", async () => {
	const { sonarr, dependencies } = await startHost();
	await renderApp({ dependencies, services: [sonarr], path: "/connections" });

	await chooseRowAction("Sonarr", FIND_LABEL);

	expect(
		await screen.findByText(/can't be told apart without a key/),
	).toBeVisible();
});
