import type {
	FileAttributes,
	RemoteFileHandle,
	SftpChannel,
} from "@palmrack/api";
import { ServiceError } from "@palmrack/api";
import { delay } from "es-toolkit";
import { type FileNode, listChildren } from "./file-tree";
import { getHomePath, type HostState } from "./host-state";

/** Slow enough that a download shows its progress. */
const READ_BYTES_PER_MS = 1_000;

function toAttributes({ content, modifiedAt }: FileNode): FileAttributes {
	return {
		type: content ? "file" : "directory",
		sizeBytes: content?.length ?? 4096,
		modifiedAt,
		permissions: 0o644,
		userId: 1000,
		groupId: 1000,
	};
}

function createFileHandle(node: FileNode): RemoteFileHandle {
	const getContent = () => node.content ?? new Uint8Array();
	return {
		async read(offset, length) {
			await delay(offset / READ_BYTES_PER_MS);
			return getContent().slice(offset, offset + length);
		},
		async write(offset, bytes) {
			const content = new Uint8Array(
				Math.max(getContent().length, offset + bytes.length),
			);
			content.set(getContent());
			content.set(bytes, offset);
			node.content = content;
		},
		async close() {},
	};
}

export function createSftpChannel({ files, username }: HostState): SftpChannel {
	function getNode(path: string): FileNode {
		const node = files.get(path);
		if (!node) {
			throw new ServiceError("rejected", {
				reason: "notFound",
				detail: "No such file",
			});
		}
		return node;
	}

	async function moveEntry(
		sourcePath: string,
		targetPath: string,
	): Promise<void> {
		for (const [path, node] of [...files]) {
			if (`${path}/`.startsWith(`${sourcePath}/`)) {
				files.delete(path);
				files.set(targetPath + path.slice(sourcePath.length), node);
			}
		}
	}

	async function deleteEntry(path: string): Promise<void> {
		files.delete(path);
	}

	return {
		resolvePath: async (path) => (path === "." ? getHomePath(username) : path),
		readDirectory: async (path) =>
			listChildren(files, path).map(({ name, node }) => ({
				name,
				...toAttributes(node),
			})),
		getAttributes: async (path) => toAttributes(getNode(path)),
		async setPermissions() {},
		async setOwner() {},
		openFile: async (path) => createFileHandle(getNode(path)),
		async createFile(path) {
			const node = { content: new Uint8Array(), modifiedAt: Date.now() };
			files.set(path, node);
			return createFileHandle(node);
		},
		async createDirectory(path) {
			files.set(path, { modifiedAt: Date.now() });
		},
		renameEntry: moveEntry,
		replaceFile: moveEntry,
		deleteFile: deleteEntry,
		deleteDirectory: deleteEntry,
	};
}
