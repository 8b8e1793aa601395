import { deburr } from "es-toolkit";

/** Returns a key for search and sorting that ignores case and accents. */
export function normalizeSearchText(text: string): string {
	const lowerCaseText = text.trim().toLowerCase();
	// `deburr` visits each code point, which is slow over a whole library.
	return /^[ -~]*$/.test(lowerCaseText)
		? lowerCaseText
		: deburr(lowerCaseText).replace(/[‘’]/g, "'");
}

/** Joins the non-empty `parts` with middle dots. */
export function joinFacts(
	...parts: (string | number | false | null | undefined)[]
): string {
	return parts.filter(Boolean).join(" · ");
}
