import type { LibraryEntry, LibraryGroup, LibraryItem } from "./items";

export interface ImportMatch {
	item: Pick<LibraryItem, "id" | "title"> & { fileCount?: number };
	group?: Pick<LibraryGroup, "id" | "seasonNumber" | "title">;
	entries: Pick<LibraryEntry, "id" | "number" | "title" | "file">[];
	/** The edition of the album that `entries` belong to. The default is the monitored one. */
	albumReleaseId?: string;
}

export interface LibraryQuality {
	id: string;
	name: string;
}

/** A downloaded file that can be imported by hand. */
export interface ImportCandidate {
	/** The file's path on the server. */
	id: string;
	name: string;
	sizeBytes?: number;
	quality?: string;
	/** The user's choice, which the import sends instead of the parsed quality. */
	correctedQuality?: LibraryQuality;
	rejections: string[];
	match?: ImportMatch;
	/** What the manager parsed from the file. The import sends it back unchanged. */
	parsedFields: Record<string, unknown>;
}

export type MatchedImportCandidate = ImportCandidate & { match: ImportMatch };

type SelectableImportCandidate = ImportCandidate & { isSelected: boolean };

/** The user's change to one candidate. */
export interface ImportEdit {
	isSelected?: boolean;
	match?: ImportMatch;
	correctedQuality?: LibraryQuality;
}

/** Without an edit, a matched file is selected, unless it is a rejected one among several, such as a sample. */
export function applyImportEdits(
	candidates: ImportCandidate[],
	editsById: Record<string, ImportEdit>,
): SelectableImportCandidate[] {
	return candidates.map((candidate) => {
		const edit = editsById[candidate.id];
		const isAccepted =
			candidate.rejections.length === 0 || candidates.length === 1;
		return {
			...candidate,
			// The rejections were about the manager's own match.
			rejections: edit?.match ? [] : candidate.rejections,
			isSelected: candidate.match !== undefined && isAccepted,
			...edit,
		};
	});
}

export function getImportQualityName({
	correctedQuality,
	quality,
}: ImportCandidate): string | undefined {
	return correctedQuality?.name ?? quality;
}

export function getSelectedImportFiles(
	candidates: SelectableImportCandidate[],
): MatchedImportCandidate[] {
	return candidates.flatMap(({ isSelected, match, ...candidate }) =>
		isSelected && match ? [{ ...candidate, match }] : [],
	);
}

/** True when two files claim one movie, episode or track, so one would replace the other. */
export function hasDuplicateMatch(files: MatchedImportCandidate[]): boolean {
	const ids = files.flatMap(({ match: { item, entries } }) =>
		entries.length > 0 ? entries.map(({ id }) => id) : [item.id],
	);
	return new Set(ids).size < ids.length;
}

/** Counts the `files` whose movie, episode or track already has a file, which the import deletes. */
export function countReplacingFiles(files: MatchedImportCandidate[]): number {
	return files.filter(({ match: { item, entries } }) =>
		entries.length > 0
			? entries.some(({ file }) => file)
			: Boolean(item.fileCount),
	).length;
}
