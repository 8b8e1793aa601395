import { createPrefixedId } from "./ids";
import {
	createDisks,
	createParityHistory,
	createShares,
} from "./storage-state";

const HOUR_MS = 3_600_000;

const RUNNING_CONTAINER_NAMES = [
	"bazarr",
	"jellyfin",
	"lidarr",
	"plex",
	"prowlarr",
	"qbittorrent",
	"radarr",
	"sabnzbd",
	"sonarr",
	"tautulli",
];

function getPastTimestamp(ageHours: number): string {
	return new Date(Date.now() - ageHours * HOUR_MS).toISOString();
}

export function createContainer(name: string) {
	return {
		id: createPrefixedId(name),
		names: [`/${name}`],
		image: `lscr.io/linuxserver/${name}:latest`,
		state: "RUNNING",
		status: "Up 12 days",
		autoStart: true,
	};
}

export function createVm(name: string, state: string) {
	return { id: createPrefixedId(name), name, state };
}

export function createNotification(
	importance: "INFO" | "WARNING" | "ALERT",
	subject: string,
	description = "",
	ageHours = 0,
) {
	return {
		id: createPrefixedId(subject),
		title: "Unraid Status",
		subject,
		description,
		importance,
		timestamp: getPastTimestamp(ageHours),
	};
}

export function createUnraidState(apiVersion: string) {
	const forbiddenFields: string[] = [];
	return {
		apiVersion,
		osVersion: "7.3.3",
		bootTimestamp: getPastTimestamp(12 * 24 + 7),
		elapsedSeconds: 0,
		/** False for a key with the VIEWER role. */
		canMutate: true,
		/** Top-level fields that the key has no permission to read. */
		forbiddenFields,
		arrayState: "STARTED",
		disks: createDisks(),
		shares: createShares(),
		parity: {
			status: "COMPLETED",
			action: "check P",
			progress: 0,
			errorCount: 0,
			date: getPastTimestamp(6 * 24 + 31),
			duration: 31 * 3600,
		},
		/** Newest first. Empty stands for a server without a log file. */
		parityHistory: createParityHistory(),
		/** Newest first. */
		notifications: [
			createNotification(
				"WARNING",
				"Warning [TOWER] - Disk 3 is hot (46 C)",
				"WDC_WD120EFBX (sde)",
				0.4,
			),
			createNotification(
				"INFO",
				"Notice [TOWER] - Version update available",
				"A new version of Community Applications is available",
				9,
			),
			createNotification(
				"ALERT",
				"Alert [TOWER] - Disk 3 is low on space (93%)",
				"WDC_WD120EFBX (sde)",
				27,
			),
		],
		isDockerEnabled: true,
		logLineCount: 80,
		containers: [
			...RUNNING_CONTAINER_NAMES.map(createContainer),
			{
				...createContainer("syncthing"),
				state: "EXITED",
				status: "Exited (137) 2 hours ago",
			},
			{
				...createContainer("calibre"),
				state: "EXITED",
				status: "Exited (0) 3 weeks ago",
				autoStart: false,
			},
		],
		isVmServiceEnabled: true,
		vms: [
			createVm("Home Assistant", "RUNNING"),
			createVm("Windows 11", "SHUTOFF"),
		],
	};
}

export type UnraidState = ReturnType<typeof createUnraidState>;
