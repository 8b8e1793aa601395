import { hashSeed } from "../random";

/** Unraid prefixes each id with the id of the server. */
export function createPrefixedId(seed: string): string {
	return `${hashSeed("tower", 16)}:${hashSeed(seed, 24)}`;
}

export function getById<Row extends { id: string }>(
	rows: Row[],
	id: string,
): Row {
	const row = rows.find((candidate) => candidate.id === id);
	if (!row) {
		throw new Error(`No such object: ${id}`);
	}
	return row;
}
