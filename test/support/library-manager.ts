import type { LibraryCapability } from "@palmrack/api";
import type { CalendarRange, List } from "@palmrack/models";
import { invariant } from "es-toolkit";
import type { FakeLogin, FakeService } from "../fake-server/fake-service";
import type { LibraryState } from "../fake-server/servarr/library/state";
import { createTestClient } from "./test-client";
import { startFake, type TestServer } from "./test-server";

const DAY_MS = 86_400_000;

export type LibraryFakeFactory = (
	login: FakeLogin,
) => FakeService<LibraryState>;

export async function startLibraryManager(createFake: LibraryFakeFactory) {
	const fake = await startFake(createFake);
	const client = createTestClient(fake);
	invariant(client.library, `Kind "${fake.kind}" has no library capability`);
	return { fake, client, library: client.library };
}

/** Returns the first row of `list` that matches `predicate`, or throws. */
export function getRow<Row>(
	list: List<Row>,
	predicate: (row: Row) => unknown = () => true,
): Row {
	const row = list.items.find(predicate);
	invariant(row, "No row matches the predicate");
	return row;
}

export async function getLibraryItem(
	library: LibraryCapability,
	title: string,
) {
	const { id } = getRow(
		await library.listItems(),
		(item) => item.title === title,
	);
	return library.getItem(id);
}

/** Answers requests whose path ends with `pathSuffix` with `body`, instead of the fake's route. */
export function stubRoute(
	server: TestServer,
	pathSuffix: string,
	body: unknown,
	status = 200,
): void {
	server.intercept((request, response, next) =>
		request.path.endsWith(pathSuffix)
			? response.status(status).json(body)
			: next(),
	);
}

export function getUpcomingRange(dayCount: number): CalendarRange {
	const startAt = new Date().setHours(0, 0, 0, 0);
	return { startAt, endAt: startAt + dayCount * DAY_MS };
}
