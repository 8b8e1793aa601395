import { createId } from "@palmrack/state";
import { useSetAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { Keyboard } from "react-native";
import { hasUnsavedSheetInputAtom, sheetAtom } from "../runtime/overlays";

/** Controls the app's one bottom sheet. Opening it replaces its content. */
export function useSheet() {
	const setSheet = useSetAtom(sheetAtom);
	return {
		openSheet: (content: ReactNode) => {
			Keyboard.dismiss();
			setSheet({ id: createId(), content, isClosing: false });
		},
		closeSheet: () => {
			Keyboard.dismiss();
			setSheet((sheet) => sheet && { ...sheet, isClosing: true });
		},
	};
}

/** While `hasUnsavedInput` is true, dismissing the enclosing sheet asks first. */
export function useSheetDiscardGuard(hasUnsavedInput: boolean): void {
	const setHasUnsavedInput = useSetAtom(hasUnsavedSheetInputAtom);
	useEffect(() => {
		setHasUnsavedInput(hasUnsavedInput);
		return () => setHasUnsavedInput(false);
	}, [hasUnsavedInput, setHasUnsavedInput]);
}
