import { screen, waitFor } from "@testing-library/react-native";
import { createSabnzbdFake } from "../fake-server/sabnzbd";
import {
	getRowTitles,
	openQueue,
	QUEUE_TITLES,
} from "../support/download-screens";
import { dragRow } from "../support/drag-row";
import { renderApp } from "../support/render-app";
import { recordRowRenders } from "../support/row-renders";
import { startFake, startServer } from "../support/test-server";
import {
	answerConfirmation,
	chooseRowAction,
	enterText,
	pressButton,
	pressRole,
	pullToRefresh,
	selectOption,
	selectTab,
} from "../support/user-actions";

/** Answers the SABnzbd requests whose query has `name` or `mode` equal to `command`. */
function stubCommand(fake, command: string, body: object) {
	fake.intercept(({ query }, response, next) =>
		(query.name ?? query.mode) === command ? response.json(body) : next(),
	);
}

it("acceptance 5: with both hosts down, the cached queue shows with the Offline banner and Pause is disabled", async () => {
	const sabnzbd = await startFake(createSabnzbdFake);
	const fallback = await startServer(sabnzbd.router);
	const app = await renderApp({
		services: [{ ...sabnzbd, connection: { fallbackUrl: fallback.url } }],
		path: "/services/sabnzbd",
	});
	await screen.findByText("Neon Monsoon");

	await Promise.all([sabnzbd.stop(), fallback.stop()]);
	await app.restart();

	expect(await screen.findByText(/^Offline — updated \d\d:\d\d/)).toBeVisible();
	expect(screen.getByText("Neon Monsoon")).toBeVisible();
	expect(
		screen.getByRole("button", { name: "Pause Neon Monsoon" }),
	).toBeDisabled();
	expect(screen.getByRole("button", { name: "Pause All" })).toBeDisabled();
});

it.each(["sabnzbd", "nzbget"])(
	"acceptance 9: dragging item 3 to the top reorders the queue of %s",
	async (kind) => {
		const { fake, jobs } = await openQueue(kind);

		await dragRow("resource-list", 2, 0);

		await waitFor(() =>
			expect(fake.state.jobs).toEqual([jobs[2], jobs[0], jobs[1]]),
		);
		expect(getRowTitles()).toEqual(["Élan Vital", "Amber Tide", "Copper Sky"]);
	},
);

it.each(["qbittorrent", "transmission"])(
	"renders only the 3 changed rows of 2,000 in %s",
	async (kind) => {
		const { changedIds, renderedIds } = await recordRowRenders(kind);

		expect(renderedIds).toEqual(changedIds);
	},
);

describe("reordering", () => {
	it("reverts a rejected move and shows a toast", async () => {
		const { fake } = await openQueue("sabnzbd");
		stubCommand(fake, "switch", { result: { position: -1 } });

		await dragRow("resource-list", 2, 0);

		expect(await screen.findByText("The server refused.")).toBeOnTheScreen();
		await waitFor(() => expect(getRowTitles()).toEqual(QUEUE_TITLES));
	});

	it("moves the dragged item when a poll shifts the rows during the drag", async () => {
		const { fake, jobs } = await openQueue("sabnzbd");
		const finishFirstJob = async () => {
			fake.state.jobs.shift();
			await screen.findByText(/^1 GB to go/);
		};

		await dragRow("resource-list", 2, 1, finishFirstJob);

		await waitFor(() => expect(fake.state.jobs).toEqual([jobs[2], jobs[1]]));
	});

	it("moves an item from its menu", async () => {
		const { fake, jobs } = await openQueue("transmission");

		await chooseRowAction("Amber Tide", "Move Down");

		await waitFor(() =>
			expect(fake.state.jobs).toEqual([jobs[1], jobs[0], jobs[2]]),
		);
	});

	it("has no drag handle for a client without a move call", async () => {
		await openQueue("qbittorrent");

		expect(screen.queryByRole("button", { name: /^Reorder / })).toBeNull();
	});

	it("moves an item to the top on a client without a move call", async () => {
		const { fake, jobs } = await openQueue("qbittorrent");

		await chooseRowAction("Élan Vital", "Move to Top");

		await waitFor(() => expect(fake.state.jobs[0]).toBe(jobs[2]));
	});
});

describe("pausing", () => {
	it("pauses one item", async () => {
		const { jobs } = await openQueue("deluge");

		await pressButton("Pause Copper Sky");

		await waitFor(() =>
			expect(jobs.map((job) => job.isPaused)).toEqual([false, true, false]),
		);
	});

	it("keeps a row paused while the server's reads lag", async () => {
		const { fake } = await openQueue("sabnzbd");
		stubCommand(fake, "pause", { status: true });
		await pressButton("Pause Amber Tide");

		fake.state.freeSpaceBytes = 1024 ** 4;
		await pullToRefresh();
		await screen.findByText("1 TB free");

		expect(
			screen.getByRole("button", { name: "Resume Amber Tide" }),
		).toBeVisible();
	});

	it("resumes only what Pause All paused, after a restart too", async () => {
		const { jobs, restart } = await openQueue("qbittorrent");
		jobs[1].isPaused = true;
		await pressButton("Pause All");
		await screen.findByRole("button", { name: "Resume Amber Tide" });
		await restart();

		await pressButton("Resume All");

		await waitFor(() =>
			expect(jobs.map((job) => job.isPaused)).toEqual([false, true, false]),
		);
	});
});

describe("filtering", () => {
	it("searches without regard to case, accents or dots", async () => {
		await openQueue("sabnzbd");

		await enterText("Search the queue", "elan VITAL");

		expect(getRowTitles()).toEqual(["Élan Vital"]);
	});

	it("filters by state", async () => {
		const { jobs } = await openQueue("qbittorrent");
		jobs[1].isStalled = true;
		await screen.findByText("Stalled");

		await pressButton(/^Filter: All/);
		await selectOption(/^Stalled/);

		await waitFor(() => expect(getRowTitles()).toEqual(["Copper Sky"]));
	});
});

describe("removing", () => {
	it("keeps the data by default", async () => {
		const { fake } = await openQueue("qbittorrent");

		await chooseRowAction("Amber Tide", "Remove");
		await answerConfirmation("Remove");

		await waitFor(() => expect(fake.state.jobs).toHaveLength(2));
		expect(fake.state.deletedDataIds).toEqual([]);
	});

	it("deletes the data when that option is checked", async () => {
		const { fake, jobs } = await openQueue("qbittorrent");

		await chooseRowAction("Amber Tide", "Remove");
		await pressRole("checkbox", "Also delete the downloaded data");
		await answerConfirmation("Remove");

		await waitFor(() =>
			expect(fake.state.deletedDataIds).toEqual([jobs[0].downloadId]),
		);
	});

	it("omits that option for a client that cannot delete data", async () => {
		await openQueue("rtorrent");

		await chooseRowAction("Amber Tide", "Remove");

		expect(await screen.findByText("Remove Amber Tide?")).toBeVisible();
		expect(screen.queryByRole("checkbox")).toBeNull();
	});
});

describe("item detail", () => {
	it("shows the item's files", async () => {
		await openQueue("transmission");

		await pressButton(/^Amber Tide/);

		expect(
			await screen.findByText("Amber.Tide.1080p.WEB-DL.mkv"),
		).toBeVisible();
	});

	it("says when the item has left the queue", async () => {
		const { fake } = await openQueue("sabnzbd");
		await pressButton(/^Amber Tide/);

		fake.state.jobs.shift();

		expect(await screen.findByText("No longer in the queue")).toBeVisible();
	});
});

describe("history", () => {
	it("shows why a job failed", async () => {
		await openQueue("nzbget");

		await selectTab("History");

		expect(
			await screen.findAllByText("The files couldn't be repaired."),
		).not.toHaveLength(0);
	});

	it("returns a failed job to the queue", async () => {
		const { fake } = await openQueue("sabnzbd");
		const failedEntry = fake.state.history.find(
			(entry) => entry.outcome === "failed",
		);
		fake.state.history = [failedEntry];
		await selectTab("History");

		await pressButton(/^Retry /);

		await waitFor(() =>
			expect(fake.state.jobs.at(-1).name).toBe(failedEntry.name),
		);
	});
});
