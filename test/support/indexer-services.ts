import assert from "node:assert";
import { createBazarrFake } from "../fake-server/bazarr";
import { createProwlarrFake } from "../fake-server/prowlarr";
import { createTestClient } from "./test-client";
import { startFake } from "./test-server";

export async function startProwlarr() {
	const fake = await startFake(createProwlarrFake);
	const client = createTestClient(fake);
	assert(client.indexers);
	return { fake, client, indexers: client.indexers };
}

export async function startBazarr() {
	const fake = await startFake(createBazarrFake);
	const client = createTestClient(fake);
	assert(client.subtitles);
	return { fake, client, subtitles: client.subtitles };
}

export function getFirstItem<Item>({ items }: { items: Item[] }): Item {
	const [item] = items;
	assert(item, "items must not be empty");
	return item;
}
