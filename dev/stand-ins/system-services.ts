import type { OutputFile } from "@palmrack/mobile/src/dependencies";
import type { ServiceKind } from "@palmrack/models";

export function createShareSheet() {
	const sharedUrls: string[] = [];
	const sharedFiles: OutputFile[] = [];
	return {
		sharedUrls,
		sharedFiles,
		async shareUrl(url: string) {
			sharedUrls.push(url);
		},
		async shareFile(file: OutputFile) {
			sharedFiles.push(file);
		},
	};
}

/** A page stays open until `dismiss`, which also stands for the user closing it. */
export function createBrowser() {
	const openedUrls: string[] = [];
	let closePage: (() => void) | undefined;
	return {
		openedUrls,
		openUrl(url: string) {
			openedUrls.push(url);
			return new Promise<void>((resolve) => {
				closePage = resolve;
			});
		},
		dismiss: () => closePage?.(),
	};
}

export function createClipboard() {
	let text = "";
	return {
		getText: async () => text,
		async setText(nextText: string) {
			text = nextText;
		},
	};
}

export function createCrashReporter() {
	const reports: { error: Error; connectionKind?: ServiceKind }[] = [];
	return {
		reports,
		recordError(error: Error, connectionKind?: ServiceKind) {
			console.error(error);
			reports.push({ error, connectionKind });
		},
	};
}
