import { hashSeed } from "../random";
import type { ServarrSystemState } from "../servarr/system-router";

export interface FakeIndexer {
	id: number;
	name: string;
	protocol: "torrent" | "usenet";
	privacy: "public" | "semiPrivate" | "private";
	priority: number;
	enable: boolean;
	/** The tracker's credential. */
	passkey: string;
	/** Makes every test fail with this message. */
	errorMessage?: string;
	isBlocked?: boolean;
}

export interface ProwlarrState extends ServarrSystemState {
	indexers: FakeIndexer[];
	/** Titles of search results by `${indexerId}_${guid}`. Clear it to expire them. */
	releaseCache: Map<string, string>;
	grabbedTitles: string[];
	hasDownloadClient: boolean;
}

const INDEXERS: Omit<FakeIndexer, "id" | "passkey">[] = [
	{
		name: "Newsharbor",
		protocol: "usenet",
		privacy: "private",
		priority: 5,
		enable: true,
	},
	{
		name: "Binary Atlas",
		protocol: "usenet",
		privacy: "private",
		priority: 10,
		enable: true,
	},
	{
		name: "Seedvault",
		protocol: "torrent",
		privacy: "private",
		priority: 15,
		enable: true,
	},
	{
		name: "Open Tide",
		protocol: "torrent",
		privacy: "public",
		priority: 25,
		enable: true,
	},
	{
		name: "Lantern Tracker",
		protocol: "torrent",
		privacy: "semiPrivate",
		priority: 25,
		enable: true,
		isBlocked: true,
		errorMessage:
			"Unable to connect to indexer, indexer's server is unavailable. Try again later.",
	},
	{
		name: "Retro Reels",
		protocol: "torrent",
		privacy: "public",
		priority: 40,
		enable: false,
	},
];

export function createProwlarrState(): ProwlarrState {
	return {
		version: "3.2.0.5412",
		health: [
			{
				source: "IndexerStatusCheck",
				type: "warning",
				message: "Indexers unavailable due to failures: Lantern Tracker",
			},
		],
		indexers: INDEXERS.map((indexer, index) => ({
			...indexer,
			id: index + 1,
			passkey: hashSeed(indexer.name, 32),
		})),
		releaseCache: new Map(),
		grabbedTitles: [],
		hasDownloadClient: true,
	};
}
