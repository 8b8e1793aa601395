import { colord } from "colord";
import { describe, expect, it } from "vitest";
import { createColors } from "../src/theme/colors";

const ACCENTS = [
	"#000000",
	"#ffffff",
	"#777777",
	"#ffff00",
	"#0000ff",
	"#14b8a6",
];

describe.each(["light", "dark"])("the %s theme", (scheme) => {
	it.each(ACCENTS)("keeps text on the accent %s readable", (accentHex) => {
		const { onAccent, accentFill } = createColors(scheme, accentHex);

		expect(colord(onAccent).contrast(accentFill)).toBeGreaterThanOrEqual(4.5);
	});

	it.each(ACCENTS)("keeps text in the accent %s readable", (accentHex) => {
		const { accent, background } = createColors(scheme, accentHex);

		expect(colord(accent).contrast(background)).toBeGreaterThanOrEqual(4.5);
	});
});
