import { screen } from "@testing-library/react-native";
import { addFakeJob } from "../fake-server/download-client/state";
import { downloadsFakes } from "../fake-server/groups/downloads";
import { hashSeed } from "../fake-server/random";
import { renderApp } from "./render-app";
import { startFake } from "./test-server";

export const QUEUE_TITLES = ["Amber Tide", "Copper Sky", "Élan Vital"];

/** Starts the fake of `kind` with a job for each of `QUEUE_TITLES`, and opens its queue. */
export async function openQueue(kind: keyof typeof downloadsFakes) {
	const fake = await startFake((login) =>
		downloadsFakes[kind](login, { jobCount: 0 }),
	);
	const jobs = QUEUE_TITLES.map((title) =>
		addFakeJob(fake.state, {
			downloadId: hashSeed(title),
			name: `${title.replace(" ", ".")}.1080p.WEB-DL`,
			progress: 0.5,
		}),
	);
	const app = await renderApp({ services: [fake], path: `/services/${kind}` });
	await screen.findByText("Amber Tide");
	return { ...app, fake, jobs };
}

/** Returns the titles of the queue's rows, from top to bottom. */
export function getRowTitles(): string[] {
	return screen
		.queryAllByRole("button", { name: /^More for / })
		.map(({ props }) => props.accessibilityLabel.replace("More for ", ""))
		.filter((title) => QUEUE_TITLES.includes(title));
}
