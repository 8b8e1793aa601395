import type { InputFile } from "../dependencies";
import type { ShortcutSource } from "../runtime/shortcut-queue";

export interface LinkDependencies {
	/** Quick actions and Siri on iOS. Android sends its shortcuts as links. */
	shortcuts: ShortcutSource;
	/** Opens a file that another app passed with "Open with". */
	openIncomingFile(uri: string): InputFile;
}
