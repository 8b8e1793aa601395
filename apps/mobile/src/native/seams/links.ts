import type { LinkDependencies } from "../../seams/links";
import { openIncomingFile } from "../file-access";
import { createShortcuts } from "../shortcuts";

export function createLinkDependencies(): LinkDependencies {
	return { shortcuts: createShortcuts(), openIncomingFile };
}
