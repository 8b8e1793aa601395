import * as v from "valibot";

export const MIN_REFRESH_SECONDS = 10;

const accentHexSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));

export const preferencesSchema = v.object({
	accentHex: v.optional(accentHexSchema, "#14b8a6"),
	colorScheme: v.optional(v.picklist(["system", "light", "dark"]), "system"),
	/** Main tab names and connection ids. An absent entry sorts last. */
	tabOrder: v.optional(v.array(v.string()), []),
	classicLayout: v.optional(v.boolean(), false),
	appLock: v.optional(v.boolean(), false),
	appLockDelaySeconds: v.optional(
		v.pipe(v.number(), v.integer(), v.minValue(0)),
		60,
	),
	refreshSeconds: v.optional(
		v.pipe(
			v.number(),
			v.integer(),
			v.minValue(MIN_REFRESH_SECONDS),
			v.maxValue(86_400),
		),
		30,
	),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const defaultPreferences: Preferences = v.parse(preferencesSchema, {});
