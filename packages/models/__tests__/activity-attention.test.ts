import {
	createDownloadItem,
	createQueueItem,
} from "@palmrack/test/support/activity-fixtures";
import { describe, expect, it } from "vitest";
import {
	type ComputeItem,
	type DownloadQueue,
	findArrayProblems,
	findClientHistoryProblems,
	findClientQueueProblems,
	findConnectionProblems,
	findContainerProblems,
	findHealthProblems,
	findIndexerProblems,
	findLibraryDiskProblems,
	findLibraryQueueProblems,
	findNasDiskProblems,
	type LibraryQueueState,
	listAttentionItems,
	type NasDisk,
	type ServiceErrorCode,
} from "../src";

const GIB = 1024 ** 3;
const HOUR_MS = 3_600_000;

function createList<const Item>(...items: Item[]) {
	return { items, skippedCount: 0 };
}

function createClientReport(fields: Partial<DownloadQueue>) {
	const queue = {
		items: [],
		skippedCount: 0,
		isPaused: false,
		downloadBytesPerSecond: 0,
		speedLimitKilobytes: 0,
		...fields,
	};
	return {
		connectionId: "client",
		source: "queue",
		problems: findClientQueueProblems(queue),
	};
}

function createManagerReport(state: LibraryQueueState) {
	return {
		connectionId: "radarr",
		source: "queue",
		problems: findLibraryQueueProblems(createList(createQueueItem({ state }))),
	};
}

function createOfflineReport(
	connectionId: string,
	code: ServiceErrorCode = "unreachable",
) {
	return {
		connectionId,
		source: "connection",
		problems: findConnectionProblems({
			activeHost: "none",
			lastError: { code },
			rejectedHosts: [],
		}),
	};
}

describe("listAttentionItems", () => {
	const stalledReports = [
		createManagerReport("stalled"),
		createClientReport({
			items: [createDownloadItem({ id: "ABC", state: "stalled" })],
		}),
	];
	const stallDismissals = { radarr: { queue: ["abc:stalled"] } };

	it("lists a stalled download once, from its manager", () => {
		expect(listAttentionItems(stalledReports, {})).toMatchObject([
			{ connectionId: "radarr" },
		]);
	});

	it("hides both copies of a dismissed download", () => {
		expect(listAttentionItems(stalledReports, stallDismissals)).toEqual([]);
	});

	it("lists a dismissed download whose state has changed", () => {
		expect(
			listAttentionItems([createManagerReport("failed")], stallDismissals),
		).toHaveLength(1);
	});

	it("lists only the connection problem of an offline service", () => {
		const items = listAttentionItems(
			[createManagerReport("stalled"), createOfflineReport("radarr")],
			{},
		);

		expect(items).toMatchObject([{ problem: { type: "connection" } }]);
	});

	it("lists errors before warnings", () => {
		const items = listAttentionItems(
			[createManagerReport("stalled"), createOfflineReport("plex")],
			{},
		);

		expect(items).toMatchObject([
			{ connectionId: "plex" },
			{ connectionId: "radarr" },
		]);
	});
});

describe("a fingerprint", () => {
	it("is equal for a timeout and an unreachable host", () => {
		expect(createOfflineReport("plex", "timeout").problems).toMatchObject([
			{ fingerprint: "unreachable" },
		]);
	});

	it.each([5 * GIB, 0])(
		"ignores the %d free bytes of a low disk",
		(freeSpaceBytes) => {
			expect(createClientReport({ freeSpaceBytes }).problems).toMatchObject([
				{ fingerprint: "diskSpace" },
			]);
		},
	);
});

describe("problem detection", () => {
	it.each([
		[40, 1000, 1],
		[40, 100, 0],
		[900, 40_000, 0],
		[0, 0, 0],
	])(
		"with %d of %d GiB free in a library finds %d",
		(freeGib, totalGib, expectedCount) => {
			const disk = {
				path: "/data",
				freeBytes: freeGib * GIB,
				totalBytes: totalGib * GIB,
			};

			expect(findLibraryDiskProblems(createList(disk))).toHaveLength(
				expectedCount,
			);
		},
	);

	it.each([
		[23, 1],
		[25, 0],
	])("%d hours after a usenet failure finds %d", (ageHours, expectedCount) => {
		const history = createList({
			id: "1",
			title: "Drift",
			state: "failed",
			finishedAt: 0,
			canRetry: true,
		});

		expect(findClientHistoryProblems(history, ageHours * HOUR_MS)).toHaveLength(
			expectedCount,
		);
	});

	it("finds health errors, and no warnings", () => {
		const issues = createList(
			{ id: "1", severity: "warning", message: "Old branch" },
			{ id: "2", severity: "error", message: "Missing root folder" },
		);

		expect(findHealthProblems(issues)).toMatchObject([{ issue: { id: "2" } }]);
	});

	it.each([
		[true, 1],
		[false, 0],
	])(
		"with isEnabled %s on a blocked indexer finds %d",
		(isEnabled, expectedCount) => {
			const indexers = createList({
				id: "1",
				name: "Tracker",
				protocol: "torrent",
				isEnabled,
				retryAt: 1,
			});

			expect(findIndexerProblems(indexers)).toHaveLength(expectedCount);
		},
	);

	it("finds a missing disk and a stopped array", () => {
		const problems = findArrayProblems({
			state: "stopped",
			totalBytes: 0,
			usedBytes: 0,
			missingDiskCount: 1,
			disabledDiskCount: 0,
			invalidDiskCount: 0,
		});

		expect(problems).toMatchObject([
			{ type: "arrayFault" },
			{ type: "arrayState" },
		]);
	});

	it.each<[Partial<NasDisk>, string[]]>([
		[{}, []],
		[{ status: "disabled" }, ["disk"]],
		[{ errorCount: 3 }, ["disk"]],
		[{ temperatureCelsius: 56 }, ["disk"]],
		[{ usedBytes: 95, freeBytes: 5 }, ["diskSpace"]],
	])("on a NAS disk with %j finds %j", (fields, expectedTypes) => {
		const disk: NasDisk = {
			id: "1",
			name: "disk1",
			role: "data",
			status: "healthy",
			sizeBytes: 100,
			errorCount: 0,
			...fields,
		};

		expect(
			findNasDiskProblems(createList(disk)).map(({ type }) => type),
		).toEqual(expectedTypes);
	});

	it.each<[Partial<ComputeItem>, number]>([
		[{ isAutoStart: true }, 1],
		[{ isAutoStart: false }, 0],
		[{ isAutoStart: true, state: "running" }, 0],
	])("on a container with %j finds %d", (fields, expectedCount) => {
		const container: ComputeItem = {
			id: "1",
			type: "container",
			name: "plex",
			state: "stopped",
			...fields,
		};

		expect(findContainerProblems(createList(container))).toHaveLength(
			expectedCount,
		);
	});
});
