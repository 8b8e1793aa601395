import { useAtomValue } from "jotai";
import { type PropsWithChildren, useState } from "react";
import { isLockedAtom } from "../../runtime/app-lock";

/** Mounts its children once the app is unlocked, and keeps them through a later lock. */
export function AfterUnlock({ children }: PropsWithChildren) {
	const isLocked = useAtomValue(isLockedAtom);
	const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
	if (!isLocked && !hasUnlocked) {
		setHasUnlocked(true);
	}
	return hasUnlocked ? children : null;
}
