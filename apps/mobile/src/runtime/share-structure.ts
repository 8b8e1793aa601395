import { replaceEqualDeep } from "@tanstack/react-query";
import { once } from "es-toolkit";

type Item = Record<string, unknown> & { id: string };

function hasIdentifiedItems(value: unknown): value is { items: Item[] } {
	return (
		typeof value === "object" &&
		value !== null &&
		"items" in value &&
		Array.isArray(value.items) &&
		typeof value.items[0]?.id === "string"
	);
}

function containsFields(item: Item, fields: Item): boolean {
	for (const name in fields) {
		if (item[name] !== fields[name]) {
			return false;
		}
	}
	return true;
}

/**
 * The shallow comparison allocates nothing, unlike `replaceEqualDeep`. It also
 * equates an undefined field with an absent one, which is how a snapshot stores it.
 */
function shareItem(previous: Item | undefined, next: Item): Item {
	return previous &&
		containsFields(previous, next) &&
		containsFields(next, previous)
		? previous
		: replaceEqualDeep(previous, next);
}

/** Items are matched by id, because a removal shifts every later index. */
function shareItems(previousItems: Item[], nextItems: Item[]): Item[] {
	const getItemsById = once(
		() => new Map(previousItems.map((item) => [item.id, item])),
	);
	const items = nextItems.map((item, index) => {
		const itemAtIndex = previousItems[index];
		if (item === itemAtIndex) {
			return item;
		}
		return shareItem(
			itemAtIndex?.id === item.id ? itemAtIndex : getItemsById().get(item.id),
			item,
		);
	});
	const isUnchanged =
		items.length === previousItems.length &&
		items.every((item, index) => item === previousItems[index]);
	return isUnchanged ? previousItems : items;
}

/** Reuses the unchanged parts of `previous`, so memoized rows do not render again. */
export function shareStructure(previous: unknown, next: unknown): unknown {
	if (!hasIdentifiedItems(previous) || !hasIdentifiedItems(next)) {
		return replaceEqualDeep(previous, next);
	}
	const items = shareItems(previous.items, next.items);
	const list = replaceEqualDeep(previous, { ...next, items: previous.items });
	return items === previous.items ? list : { ...list, items };
}
