import { getParentPath } from "@palmrack/api";

export interface FileNode {
	/** Undefined for a directory. */
	content?: Uint8Array;
	modifiedAt: number;
}

/** A relative path is below the home directory. */
const FILE_ROWS: [path: string, sizeBytes: number, ageHours: number][] = [
	[".bashrc", 3_526, 4_100],
	[".ssh/authorized_keys", 198, 2_900],
	["backups/radarr-config.tar.gz", 2_840_000, 7],
	["backups/sonarr-config.tar.gz", 3_310_000, 7],
	["docker/caddy/Caddyfile", 742, 310],
	["docker/compose.yaml", 4_870, 122],
	["scripts/backup-configs.sh", 1_204, 890],
	["scripts/check-disks.sh", 655, 1_500],
	["disk-report.txt", 18_300, 31],
	["notes.md", 2_140, 3],
	["rack-diagram.pdf", 486_000, 1_060],
	["/etc/fstab", 912, 5_200],
	["/mnt/media/movies/Sintel (2010)/movie.nfo", 3_080, 240],
	["/var/log/syslog", 1_270_000, 0],
];

export function createFileTree(homePath: string): Map<string, FileNode> {
	const files = new Map<string, FileNode>();
	for (const [relativePath, sizeBytes, ageHours] of FILE_ROWS) {
		const modifiedAt = Date.now() - ageHours * 3_600_000;
		let path = relativePath.startsWith("/")
			? relativePath
			: `${homePath}/${relativePath}`;
		files.set(path, { content: new Uint8Array(sizeBytes), modifiedAt });
		while (path !== "/") {
			path = getParentPath(path);
			files.set(path, { modifiedAt });
		}
	}
	return files;
}

export function listChildren(
	files: Map<string, FileNode>,
	directoryPath: string,
): { name: string; node: FileNode }[] {
	return [...files]
		.filter(([path]) => path !== "/" && getParentPath(path) === directoryPath)
		.map(([path, node]) => ({ name: path.replace(/.*\//, ""), node }));
}
