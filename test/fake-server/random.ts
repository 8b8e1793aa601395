import { createHash } from "node:crypto";

/** Returns `length` hexadecimal digits that depend only on `seed`. */
export function hashSeed(seed: string, length = 40): string {
	return createHash("sha256").update(seed).digest("hex").slice(0, length);
}

/** Returns an integer from `min` to `max` inclusive that depends only on `seed`. */
export function pickInteger(seed: string, min: number, max: number): number {
	return min + (Number.parseInt(hashSeed(seed, 12), 16) % (max - min + 1));
}

export function pickItem<Item>(seed: string, items: readonly Item[]): Item {
	return getCyclicItem(items, pickInteger(seed, 0, items.length - 1));
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(
	items: readonly Item[],
	index: number,
): Item {
	const item = items[index % items.length];
	if (item === undefined) {
		throw new RangeError("items must not be empty");
	}
	return item;
}
