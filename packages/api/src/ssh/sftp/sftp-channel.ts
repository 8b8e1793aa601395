export interface FileAttributes {
	type: "file" | "directory" | "symbolicLink" | "other";
	sizeBytes: number;
	modifiedAt: number;
	/** The low 12 bits of the mode. */
	permissions: number;
	userId: number;
	groupId: number;
}

export interface DirectoryEntry extends FileAttributes {
	name: string;
}

/** Calls may overlap; the server executes them in order. */
export interface RemoteFileHandle {
	/** Returns at most `length` bytes, and none at the end of the file. */
	read(offset: number, length: number): Promise<Uint8Array>;
	write(offset: number, bytes: Uint8Array): Promise<void>;
	close(): Promise<void>;
}

/** The requests of SFTP version 3. A missing path fails with the reason `notFound`. */
export interface SftpChannel {
	/** Returns the absolute path without symbolic links. "." is the home directory. */
	resolvePath(path: string): Promise<string>;
	/** Does not follow the symbolic links among the entries. */
	readDirectory(path: string): Promise<DirectoryEntry[]>;
	/** Follows symbolic links. */
	getAttributes(path: string): Promise<FileAttributes>;
	setPermissions(path: string, permissions: number): Promise<void>;
	setOwner(path: string, userId: number, groupId: number): Promise<void>;
	openFile(path: string): Promise<RemoteFileHandle>;
	/** Fails when `path` exists. The server's umask applies to `permissions`. */
	createFile(path: string, permissions: number): Promise<RemoteFileHandle>;
	/** Fails when `targetPath` exists. */
	renameEntry(sourcePath: string, targetPath: string): Promise<void>;
	/** Renames over the existing `targetPath` atomically. */
	replaceFile(sourcePath: string, targetPath: string): Promise<void>;
	deleteFile(path: string): Promise<void>;
	createDirectory(path: string): Promise<void>;
	/** Fails unless the directory is empty. */
	deleteDirectory(path: string): Promise<void>;
}
