import * as itemActions from "@palmrack/mobile/src/actions/downloads/item-actions";
import { screen } from "@testing-library/react-native";
import { downloadsFakes } from "../fake-server/groups/downloads";
import { renderApp } from "./render-app";
import { startFake } from "./test-server";

/** Opens a queue of 2,000 torrents, changes its first 3, and records which rows the next poll renders. */
export async function recordRowRenders(kind: "qbittorrent" | "transmission") {
	// A row calls this hook once in each render.
	const rowHook = jest.spyOn(itemActions, "useToggleDownloadAction");
	const fake = await startFake((login) =>
		downloadsFakes[kind](login, { jobCount: 2000 }),
	);
	await renderApp({ services: [fake], path: `/services/${kind}` });
	await screen.findAllByText("Seeding");
	// The list mounts its rows in batches, and has finished by the second poll.
	fake.state.freeSpaceBytes = 1024 ** 4;
	await screen.findByText("1 TB free");
	const changedJobs = fake.state.jobs.slice(0, 3);

	rowHook.mockClear();
	for (const job of changedJobs) {
		job.name = "Renamed";
	}
	await screen.findAllByText("Renamed");

	const renderedIds = rowHook.mock.calls.map(([, item]) => item.id);
	rowHook.mockRestore();
	return { changedIds: changedJobs.map((job) => job.downloadId), renderedIds };
}
