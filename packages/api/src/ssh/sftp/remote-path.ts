export function joinRemotePath(directoryPath: string, name: string): string {
	return `${directoryPath.replace(/\/$/, "")}/${name}`;
}

/** `path` must be absolute. The root is its own parent. */
export function getParentPath(path: string): string {
	return path.slice(0, path.lastIndexOf("/")) || "/";
}

/** True when `name` denotes an entry of one directory. */
export function isValidFileName(name: string): boolean {
	return (
		!["", ".", ".."].includes(name) &&
		!name.includes("/") &&
		!name.includes("\0")
	);
}
