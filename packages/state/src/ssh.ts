import { sshHostKeySchema } from "@palmrack/models";
import { atom } from "jotai/vanilla";
import * as v from "valibot";
import { createConnectionAtoms, createPersistedAtom } from "./persisted-atom";

export const TERMINAL_FONT_SIZES = { min: 7, default: 13, max: 24 };

/** Null until the user trusts a key, and again after forgetting it. */
export const getHostKeyAtom = createConnectionAtoms(
	"host-key",
	v.nullable(sshHostKeySchema),
	null,
);

export const trustHostKeyAtom = atom(
	null,
	(_get, set, connectionId: string, fingerprint: string) => {
		set(getHostKeyAtom(connectionId), {
			connectionId,
			fingerprint,
			trustedAt: Date.now(),
		});
	},
);

export const terminalFontSizeAtom = createPersistedAtom(
	"terminal-font-size",
	v.pipe(
		v.number(),
		v.minValue(TERMINAL_FONT_SIZES.min),
		v.maxValue(TERMINAL_FONT_SIZES.max),
	),
	TERMINAL_FONT_SIZES.default,
);
