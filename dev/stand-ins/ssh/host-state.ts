import type { TerminalSize } from "@palmrack/api";
import { createFileTree, type FileNode } from "./file-tree";

export const HOST_NAME = "homelab";
export const HOST_KEY_FINGERPRINT =
	"SHA256:q3Vb8mJ1xT0aLr5KpN7cWz2HdYe9GuS4oFi6BvM+kXA";
export const CORE_COUNT = 8;

export interface StandInProcess {
	pid: number;
	user: string;
	name: string;
	commandLine: string;
	/** The mean number of cores in use. */
	cpuUsage: number;
	memoryMegabytes: number;
}

export interface StandInContainer {
	id: string;
	name: string;
	image: string;
	statusText: string;
}

/** Mutable, so a test can arrange it and assert on it. */
export interface HostState {
	username: string;
	hostKeyFingerprint: string;
	unreachableHostnames: string[];
	/** The host name of each connection that received credentials. */
	loginHostnames: string[];
	/** Everything typed into a shell. */
	shellInput: string;
	shellSize?: TerminalSize;
	bootedAt: number;
	processes: StandInProcess[];
	containers: StandInContainer[];
	/** By absolute path. */
	files: Map<string, FileNode>;
}

const PROCESS_ROWS: [
	pid: number,
	user: string,
	commandLine: string,
	cpuUsage: number,
	memoryMegabytes: number,
][] = [
	[1, "root", "/lib/systemd/systemd --system", 0, 12],
	[412, "root", "/lib/systemd/systemd-journald", 0.004, 64],
	[688, "root", "/usr/sbin/cron -f", 0, 3],
	[731, "root", "/usr/sbin/sshd -D", 0.004, 9],
	[802, "root", "/usr/sbin/tailscaled --port=41641", 0.03, 71],
	[845, "root", "/usr/bin/containerd", 0.01, 58],
	[990, "root", "/usr/bin/dockerd -H fd://", 0.02, 132],
	[1204, "root", "/usr/sbin/smbd --foreground", 0.05, 41],
	[2310, "media", "/jellyfin/jellyfin --datadir /config", 0.24, 1480],
	[2466, "media", "/app/sonarr/bin/Sonarr -nobrowser -data=/config", 0.04, 412],
	[2518, "media", "/app/radarr/bin/Radarr -nobrowser -data=/config", 0.03, 388],
	[
		2672,
		"media",
		"/usr/bin/python3 /app/sabnzbd/SABnzbd.py --config-file /config",
		0.42,
		356,
	],
	[2790, "media", "/usr/bin/qbittorrent-nox --webui-port=8080", 0.15, 820],
	[
		3044,
		"postgres",
		"/usr/bin/postgres -D /var/lib/postgresql/data",
		0.02,
		264,
	],
	[3127, "root", "/usr/bin/caddy run --config /etc/caddy/Caddyfile", 0.01, 46],
	[
		48211,
		"media",
		"/usr/lib/jellyfin-ffmpeg/ffmpeg -hwaccel vaapi -i /media/movies/Sintel.mkv -f hls",
		1.35,
		610,
	],
];

const CONTAINER_ROWS: [name: string, image: string, statusText: string][] = [
	["caddy", "caddy:2-alpine", "Up 12 days"],
	["jellyfin", "jellyfin/jellyfin:10.11", "Up 3 days (healthy)"],
	["postgres", "postgres:17", "Up 12 days (healthy)"],
	["qbittorrent", "lscr.io/linuxserver/qbittorrent", "Up 5 days"],
	["radarr", "lscr.io/linuxserver/radarr", "Up 5 days"],
	["recyclarr", "ghcr.io/recyclarr/recyclarr:7", "Exited (0) 6 hours ago"],
	["sabnzbd", "lscr.io/linuxserver/sabnzbd", "Up 5 days"],
	["sonarr", "lscr.io/linuxserver/sonarr", "Up 5 days"],
];

export function getHomePath(username: string): string {
	return `/home/${username}`;
}

export function createHostState(username: string): HostState {
	return {
		username,
		hostKeyFingerprint: HOST_KEY_FINGERPRINT,
		unreachableHostnames: [],
		loginHostnames: [],
		shellInput: "",
		bootedAt: Date.now() - 12.2 * 86_400_000,
		processes: PROCESS_ROWS.map(
			([pid, user, commandLine, cpuUsage, memoryMegabytes]) => ({
				pid,
				user,
				name: commandLine.replace(/ .*/, "").replace(/.*\//, ""),
				commandLine,
				cpuUsage,
				memoryMegabytes,
			}),
		),
		containers: CONTAINER_ROWS.map(([name, image, statusText], index) => ({
			id: `c${index}`.repeat(32),
			name,
			image,
			statusText,
		})),
		files: createFileTree(getHomePath(username)),
	};
}
