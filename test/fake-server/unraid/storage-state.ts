import { pickInteger } from "../random";
import { createPrefixedId } from "./ids";

const KILOBYTES_PER_TERABYTE = 1e9;
const DAY_MS = 86_400_000;

export interface FakeDisk {
	id: string;
	name: string;
	type: "PARITY" | "DATA" | "CACHE" | "FLASH";
	/** Empty for a slot without a device. */
	device: string;
	status: string;
	/** KiB */
	size: number;
	/** kB, as `fsFree` is. */
	fsUsed: number | null;
	fsFree: number | null;
	temp: number | null;
	isSpinning: boolean;
	numErrors: number;
	warning?: number;
	critical?: number;
}

export interface FakeParityCheck {
	status: string;
	date: string | null;
	duration: number;
	speed: string;
	errors: number;
}

interface FakeShare {
	name: string;
	comment: string;
	used?: number;
	free: number;
}

type DiskRow = [
	name: string,
	type: FakeDisk["type"],
	device: string,
	terabytes: number,
	usage: number | null,
	temp: number | null,
];

const DISK_ROWS: DiskRow[] = [
	["parity", "PARITY", "sdb", 18, null, 36],
	["disk1", "DATA", "sdc", 18, 0.68, 37],
	["disk2", "DATA", "sdd", 18, 0.61, 35],
	["disk3", "DATA", "sde", 12, 0.93, 46],
	["disk4", "DATA", "sdf", 12, 0.54, null],
	["disk5", "DATA", "sdg", 8, 0.22, null],
	["cache", "CACHE", "nvme0n1", 2, 0.41, 44],
	["flash", "FLASH", "sda", 0.032, 0.06, null],
];

function createDisk([
	name,
	type,
	device,
	terabytes,
	usage,
	temp,
]: DiskRow): FakeDisk {
	const kilobytes = terabytes * KILOBYTES_PER_TERABYTE;
	return {
		id: createPrefixedId(name),
		name,
		type,
		device,
		status: "DISK_OK",
		size: Math.round((kilobytes * 1000) / 1024),
		fsUsed: usage === null ? null : Math.round(kilobytes * usage),
		fsFree: usage === null ? null : Math.round(kilobytes * (1 - usage)),
		temp,
		isSpinning: temp !== null || type === "FLASH",
		numErrors: 0,
	};
}

export function createDisks(): FakeDisk[] {
	const unassignedParitySlot = {
		...createDisk(["parity2", "PARITY", "", 0, null, null]),
		status: "DISK_NP_DSBL",
	};
	return [...DISK_ROWS.map(createDisk), unassignedParitySlot];
}

export function createParityHistory(): FakeParityCheck[] {
	return [6, 37, 67, 98, 128].map((ageDays) => {
		const duration = pickInteger(`parity:${ageDays}`, 108_000, 121_000);
		return {
			status: "COMPLETED",
			date: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
			duration,
			speed: String(Math.round(18e12 / duration)),
			errors: ageDays === 67 ? 3 : 0,
		};
	});
}

function createShare(
	name: string,
	comment: string,
	usedTerabytes: number,
	freeTerabytes: number,
): FakeShare {
	return {
		name,
		comment,
		used: Math.round(usedTerabytes * KILOBYTES_PER_TERABYTE),
		free: Math.round(freeTerabytes * KILOBYTES_PER_TERABYTE),
	};
}

export function createShares(): FakeShare[] {
	return [
		createShare("appdata", "Container settings", 0.82, 1.18),
		createShare("backups", "Laptop and phone backups", 8.24, 11.76),
		createShare("domains", "Virtual machine disks", 0.82, 1.18),
		createShare("downloads", "", 2.58, 7.42),
		createShare("isos", "Installer images", 1.76, 6.24),
		createShare("media", "Movies, series and music", 40.86, 19.14),
		createShare("photos", "Family photo library", 11.16, 0.84),
	];
}
