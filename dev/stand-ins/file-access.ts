import type { FileContent } from "@palmrack/api";
import type { InputFile, OutputFile } from "@palmrack/mobile/src/dependencies";
import { createId } from "@palmrack/state";

function toInputFile({ name, bytes }: FileContent): InputFile {
	return {
		name,
		sizeBytes: bytes.length,
		readBytes: async (offset, length) => bytes.slice(offset, offset + length),
		release: () => undefined,
	};
}

export function createIncomingFiles() {
	const incomingFilesByUri = new Map<string, FileContent>();
	return {
		incomingFilesByUri,
		openIncomingFile(uri: string): InputFile {
			const file = incomingFilesByUri.get(uri);
			if (!file) {
				throw new Error(`No incoming file has the uri "${uri}"`);
			}
			return toInputFile(file);
		},
	};
}

export function createFileAccess() {
	/** The picker returns these in order, and then reports a cancellation. */
	const pickerResults: FileContent[] = [];
	const chunksByUri = new Map<string, Uint8Array[]>();
	return {
		pickerResults,
		chunksByUri,
		async pickFile(): Promise<InputFile | undefined> {
			const file = pickerResults.shift();
			return file && toInputFile(file);
		},
		createTemporaryFile(name: string): OutputFile {
			const uri = `memory://${createId()}`;
			const chunks: Uint8Array[] = [];
			chunksByUri.set(uri, chunks);
			return {
				name,
				uri,
				async appendBytes(bytes) {
					chunks.push(Uint8Array.from(bytes));
				},
				remove: () => chunksByUri.delete(uri),
			};
		},
		removeTemporaryFiles: () => chunksByUri.clear(),
	};
}
