import assert from "node:assert";
import { createTdarrFake } from "../fake-server/tdarr";
import { createUnraidFake } from "../fake-server/unraid";
import { createTestClient } from "./test-client";
import { type RecordedRequest, startFake } from "./test-server";

/** Starts an Unraid fake, of the newest API version by default. */
export async function connectToUnraid(apiVersion?: string) {
	const server = await startFake((login) =>
		createUnraidFake(login, { apiVersion }),
	);
	const client = createTestClient(server);
	assert(client.nas);
	return { server, client, nas: client.nas };
}

export async function connectToTdarr(queuedFileCount?: number) {
	const server = await startFake((login) =>
		createTdarrFake(login, { queuedFileCount }),
	);
	const client = createTestClient(server);
	assert(client.transcodes);
	return { server, client, transcodes: client.transcodes };
}

export function getGraphqlDocuments(requests: RecordedRequest[]): string[] {
	return requests.map(({ body }) => {
		assert(body instanceof Object && "query" in body);
		return String(body.query);
	});
}

export function getByName<Row extends { name: string }>(
	rows: Row[],
	name: string,
): Row {
	const row = rows.find((candidate) => candidate.name === name);
	assert(row, `No row has the name "${name}"`);
	return row;
}
