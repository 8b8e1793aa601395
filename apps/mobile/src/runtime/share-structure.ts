import { replaceEqualDeep } from "@tanstack/react-query";

function hasIdentifiedItems(
	value: unknown,
): value is { items: { id: string }[] } {
	return (
		typeof value === "object" &&
		value !== null &&
		"items" in value &&
		Array.isArray(value.items) &&
		typeof value.items[0]?.id === "string"
	);
}

/**
 * Reuses the unchanged parts of `previous`, so memoized rows do not render
 * again. Items are matched by id, because a removal shifts every later index.
 */
export function shareStructure(previous: unknown, next: unknown): unknown {
	if (
		!hasIdentifiedItems(previous) ||
		!hasIdentifiedItems(next) ||
		next.items.every((item, index) => item.id === previous.items[index]?.id)
	) {
		return replaceEqualDeep(previous, next);
	}
	const previousItemsById = new Map(
		previous.items.map((item) => [item.id, item]),
	);
	return replaceEqualDeep(
		{
			...previous,
			items: next.items.map((item) => previousItemsById.get(item.id)),
		},
		next,
	);
}
