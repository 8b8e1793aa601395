import { createId } from "@palmrack/state";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { FileAccess, InputFile } from "../dependencies";

function getTemporaryDirectory(): Directory {
	return new Directory(Paths.cache, "transfers");
}

function removeEntry(entry: File | Directory): void {
	if (entry.exists) {
		entry.delete();
	}
}

function toInputFile(file: File, name: string): InputFile {
	return {
		name,
		sizeBytes: file.size,
		async readBytes(offset, length) {
			const handle = file.open(FileMode.ReadOnly);
			try {
				handle.offset = offset;
				return await handle.readBytes(length);
			} finally {
				handle.close();
			}
		},
		release: () => removeEntry(file),
	};
}

export const fileAccess: FileAccess = {
	async pickFile() {
		// iOS may not know the torrent and NZB types, so callers validate the content instead.
		const { assets } = await getDocumentAsync({
			type: "*/*",
			copyToCacheDirectory: true,
		});
		const asset = assets?.[0];
		return asset && toInputFile(new File(asset.uri), asset.name);
	},
	createTemporaryFile(name) {
		const directory = new Directory(getTemporaryDirectory(), createId());
		directory.create({ intermediates: true });
		// expo-file-system refuses a backslash, which is valid in a remote file name.
		const file = directory.createFile(name.replaceAll("\\", "_"), null);
		return {
			name,
			uri: file.uri,
			appendBytes: (bytes) => file.write(bytes, { append: true }),
			remove: () => removeEntry(directory),
		};
	},
	removeTemporaryFiles: () => removeEntry(getTemporaryDirectory()),
};

/** Removes iOS's copy of an opened file. It never deletes by `uri`, which a link can aim at any file. */
function removeInboxCopy(name: string): void {
	const inbox = new Directory(Paths.document, "Inbox");
	if (inbox.exists) {
		inbox
			.list()
			.find((entry) => entry.name === name)
			?.delete();
	}
}

export function openIncomingFile(uri: string): InputFile {
	const file = new File(uri);
	return {
		name: file.name,
		sizeBytes: file.size,
		// A content provider can serve a pipe, in which a file handle cannot seek.
		readBytes: async (offset, length) =>
			(await file.bytes()).subarray(offset, offset + length),
		release: () => removeInboxCopy(file.name),
	};
}
