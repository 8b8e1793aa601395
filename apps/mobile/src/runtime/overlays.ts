import type { AppStore } from "@palmrack/state";
import { t } from "i18next";
import { atom } from "jotai";
import type { ReactNode } from "react";

export interface Confirmation {
	/** Names the item, such as "Stop jellyfin?". */
	title: string;
	/** States the consequence. */
	message: string;
	/** Text that the user compares character by character, such as a fingerprint. */
	code?: string;
	/** The button's label, such as "Stop jellyfin". */
	verb: string;
	isDestructive?: boolean;
	/** Checkboxes, all unchecked at first. */
	options?: { id: string; label: string }[];
}

export interface PendingConfirmation extends Confirmation {
	resolve(checkedOptionIds: string[] | undefined): void;
}

export interface OpenSheet {
	/** The React key. It is never reused, so a sheet cannot inherit the state of one that is closing. */
	id: string;
	content: ReactNode;
	isClosing: boolean;
}

// Neither overlay is a native modal, so one can open while the other closes without hanging iOS.
export const confirmationAtom = atom<PendingConfirmation>();
export const sheetAtom = atom<OpenSheet>();
export const hasUnsavedSheetInputAtom = atom(false);

/** Resolves with the ids of the checked options, or undefined when the user cancels. */
export function requestConfirmation(
	store: AppStore,
	confirmation: Confirmation,
): Promise<string[] | undefined> {
	store.get(confirmationAtom)?.resolve(undefined);
	return new Promise((resolve) => {
		store.set(confirmationAtom, {
			...confirmation,
			resolve(checkedOptionIds) {
				store.set(confirmationAtom, undefined);
				resolve(checkedOptionIds);
			},
		});
	});
}

export async function confirmDiscard(store: AppStore): Promise<boolean> {
	const confirmation = {
		title: t("common.discardTitle"),
		message: t("common.discardMessage"),
		verb: t("common.discard"),
		isDestructive: true,
	};
	return (await requestConfirmation(store, confirmation)) !== undefined;
}
