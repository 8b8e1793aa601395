import { describe, expect, it } from "vitest";
import { joinFacts, normalizeSearchText } from "../src";

describe("normalizeSearchText", () => {
	it.each([
		[" The 100 ", "the 100"],
		["Élan", "elan"],
		["E\u0301lan", "elan"],
		["Ørkenen", "orkenen"],
		["進撃", "進撃"],
		["[REC]", "[rec]"],
		["Ocean’s", "ocean's"],
	])('maps "%s" to "%s"', (text, key) => {
		expect(normalizeSearchText(text)).toBe(key);
	});
});

describe("joinFacts", () => {
	it("omits empty parts", () => {
		expect(joinFacts(2019, undefined, "", false, "Drama")).toBe("2019 · Drama");
	});
});
