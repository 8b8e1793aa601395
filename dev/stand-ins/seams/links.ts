import { createShortcutQueue } from "@palmrack/mobile/src/runtime/shortcut-queue";
import { createIncomingFiles } from "../file-access";

export function createLinkStandIns() {
	return { shortcuts: createShortcutQueue(), ...createIncomingFiles() };
}
