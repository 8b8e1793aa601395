// rTorrent sends its whole list on every poll. Without a JIT, a general XML parser
// needs about 0.8 s for 2,000 torrents, so the few XML-RPC elements are matched directly.
import { chunk } from "es-toolkit";

/** Matches a container tag, a scalar with its text, or a `<value>` without a type, which is a string. */
const TOKEN_PATTERN =
	/<(\/?array|\/?struct|string|name|i4|i8|int|value(?=>[^<]*<\/value>))(?: ?\/>|>([^<]*))/g;
const ENTITY_PATTERN = /&(?:#(x[\da-f]{1,5}|\d{1,6})|(\w+));/gi;
const NAMED_ENTITIES: Record<string, string> = {
	amp: "&",
	lt: "<",
	gt: ">",
	quot: '"',
	apos: "'",
};

function decodeEntities(text: string): string {
	return text.replace(
		ENTITY_PATTERN,
		(entity, codePoint?: string, name = "") =>
			codePoint
				? String.fromCodePoint(Number(`0${codePoint}`))
				: (NAMED_ENTITIES[name] ?? entity),
	);
}

/** Returns the result or the fault in `xml`, or undefined when `xml` is not a complete response. */
export function decodeResponse(xml: string): unknown {
	if (!xml.trimEnd().endsWith("</methodResponse>")) {
		return undefined;
	}
	const parentValueLists: unknown[][] = [];
	let values: unknown[] = [];
	for (const match of xml.matchAll(TOKEN_PATTERN)) {
		const tag = match[1];
		const text = match[2] ?? "";
		if (tag === "i8" || tag === "i4" || tag === "int") {
			values.push(Number(text));
		} else if (tag === "array" || tag === "struct") {
			parentValueLists.push(values);
			values = [];
		} else if (tag === "/array" || tag === "/struct") {
			// The values of a struct alternate between a member's name and its value.
			const container =
				tag === "/array" ? values : Object.fromEntries(chunk(values, 2));
			values = parentValueLists.pop() ?? [];
			values.push(container);
		} else {
			values.push(decodeEntities(text));
		}
	}
	return values[0];
}
