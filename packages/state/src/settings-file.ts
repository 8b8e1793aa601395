import {
	connectionSchema,
	dashboardSchema,
	preferencesSchema,
} from "@palmrack/models";
import * as v from "valibot";
import type { AppStore } from "./app-store";
import { connectionsAtom } from "./connections";
import { dashboardAtom } from "./dashboard";
import { preferencesAtom } from "./preferences";

export const MAX_SETTINGS_FILE_BYTES = 5 * 1024 * 1024;

const FORMAT = "palmrack-settings";
const FORMAT_VERSION = 1;

const headerSchema = v.object({
	format: v.literal(FORMAT),
	version: v.number(),
});

/** Parsing strips what is omitted here, on export and on import alike. */
const settingsFileSchema = v.object({
	...headerSchema.entries,
	// The app lock changes only after authentication, so a file cannot carry it.
	preferences: v.omit(preferencesSchema, ["appLock", "appLockDelaySeconds"]),
	connections: v.array(
		v.object({
			...v.omit(connectionSchema, ["secretRef", "identityExemptHosts"]).entries,
			// The id becomes part of storage keys.
			id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
			name: v.pipe(v.string(), v.trim(), v.nonEmpty()),
		}),
	),
	dashboard: dashboardSchema,
});
export type SettingsFile = v.InferOutput<typeof settingsFileSchema>;

export class SettingsFileError extends Error {
	override readonly name = "SettingsFileError";
	readonly reason:
		| "tooLarge"
		| "invalidJson"
		| "wrongFormat"
		| "newerVersion"
		| "invalidField";
	/** Path of the invalid field, such as "connections.0.kind". */
	readonly field?: string;

	constructor(reason: SettingsFileError["reason"], field?: string) {
		super(field ? `${reason}: ${field}` : reason);
		this.reason = reason;
		this.field = field;
	}
}

/** Returns the connections, Home pages and preferences as JSON, without any secret. */
export function exportSettings(store: AppStore): string {
	const settings = v.parse(settingsFileSchema, {
		format: FORMAT,
		version: FORMAT_VERSION,
		preferences: store.get(preferencesAtom),
		connections: store.get(connectionsAtom),
		dashboard: store.get(dashboardAtom),
	});
	return JSON.stringify(settings, null, "\t");
}

/** Validates a whole file before anything is imported. Throws `SettingsFileError`. */
export function parseSettingsFile(bytes: Uint8Array): SettingsFile {
	const json = v.safeParse(
		v.pipe(v.string(), v.parseJson()),
		new TextDecoder().decode(bytes),
	);
	if (!json.success) {
		throw new SettingsFileError("invalidJson");
	}
	if (!v.is(headerSchema, json.output)) {
		throw new SettingsFileError("wrongFormat");
	}
	if (json.output.version > FORMAT_VERSION) {
		throw new SettingsFileError("newerVersion");
	}
	const settings = v.safeParse(settingsFileSchema, json.output, {
		abortEarly: true,
	});
	if (!settings.success) {
		throw new SettingsFileError(
			"invalidField",
			v.getDotPath(settings.issues[0]) ?? undefined,
		);
	}
	return settings.output;
}
