import type { SFTPWrapper, Stats } from "ssh2";
import type {
	FileAttributes,
	RemoteFileHandle,
	SftpChannel,
} from "../sftp/sftp-channel";
import { sendRequest } from "./ssh2-request";

const PERMISSION_MASK = 0o7777;

function getFileType(stats: Stats): FileAttributes["type"] {
	if (stats.isDirectory()) {
		return "directory";
	}
	if (stats.isSymbolicLink()) {
		return "symbolicLink";
	}
	return stats.isFile() ? "file" : "other";
}

function toAttributes(stats: Stats): FileAttributes {
	return {
		type: getFileType(stats),
		sizeBytes: stats.size,
		modifiedAt: stats.mtime * 1000,
		permissions: stats.mode & PERMISSION_MASK,
		userId: stats.uid,
		groupId: stats.gid,
	};
}

function wrapFileHandle(sftp: SFTPWrapper, handle: Buffer): RemoteFileHandle {
	return {
		async read(offset, length) {
			const bytes = new Uint8Array(length);
			const byteCount = await sendRequest<number>((callback) =>
				sftp.read(
					handle,
					Buffer.from(bytes.buffer),
					0,
					length,
					offset,
					callback,
				),
			);
			return bytes.subarray(0, byteCount);
		},
		write(offset, bytes) {
			const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
			return sendRequest((callback) =>
				sftp.write(handle, buffer, 0, buffer.length, offset, callback),
			);
		},
		close: () => sendRequest((callback) => sftp.close(handle, callback)),
	};
}

export function wrapSftpChannel(sftp: SFTPWrapper): SftpChannel {
	return {
		resolvePath: (path) =>
			sendRequest<string>((callback) => sftp.realpath(path, callback)),
		async readDirectory(path) {
			const entries = await sendRequest<{ filename: string; attrs: Stats }[]>(
				(callback) => sftp.readdir(path, callback),
			);
			return entries.map(({ filename, attrs }) => ({
				name: filename,
				...toAttributes(attrs),
			}));
		},
		getAttributes: async (path) =>
			toAttributes(
				await sendRequest<Stats>((callback) => sftp.stat(path, callback)),
			),
		setPermissions: (path, permissions) =>
			sendRequest((callback) => sftp.chmod(path, permissions, callback)),
		setOwner: (path, userId, groupId) =>
			sendRequest((callback) => sftp.chown(path, userId, groupId, callback)),
		async openFile(path) {
			const handle = await sendRequest<Buffer>((callback) =>
				sftp.open(path, "r", callback),
			);
			return wrapFileHandle(sftp, handle);
		},
		async createFile(path, permissions) {
			const handle = await sendRequest<Buffer>((callback) =>
				sftp.open(path, "wx", permissions, callback),
			);
			return wrapFileHandle(sftp, handle);
		},
		renameEntry: (sourcePath, targetPath) =>
			sendRequest((callback) => sftp.rename(sourcePath, targetPath, callback)),
		replaceFile: (sourcePath, targetPath) =>
			sendRequest((callback) =>
				sftp.ext_openssh_rename(sourcePath, targetPath, callback),
			),
		deleteFile: (path) =>
			sendRequest((callback) => sftp.unlink(path, callback)),
		createDirectory: (path) =>
			sendRequest((callback) => sftp.mkdir(path, callback)),
		deleteDirectory: (path) =>
			sendRequest((callback) => sftp.rmdir(path, callback)),
	};
}
