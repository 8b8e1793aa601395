import type { HttpKind } from "../../../../test/support/faults/kind-table";

// Written from each service's documented format, not from its fake.

interface ListReply {
	/** Matches the method, URL and body of the main list's request. */
	requestPattern: RegExp;
	/** The required fields of a row. */
	identity: object;
	/** Optional fields, each with null or an unknown enum value. */
	irregularFields: object;
	createBody(rows: object[]): unknown;
}

const HASH = "0123456789abcdef0123456789abcdef01234567";
const UNKNOWN = "valueFromNewerVersion";

function keyRows(key: string, rows: object[]): object {
	return Object.fromEntries(rows.map((row) => [key, row]));
}

function formatXmlRpcRows(rows: object[]): string {
	const formatArray = (values: string[]) =>
		`<value><array><data>${values.join("")}</data></array></value>`;
	const formatRow = (row: object) =>
		formatArray(
			Object.values(row).map(
				(value) => `<value><string>${value ?? ""}</string></value>`,
			),
		);
	return `<methodResponse><params><param>${formatArray(rows.map(formatRow))}</param></params></methodResponse>`;
}

const libraryReply: ListReply = {
	requestPattern: /\/(series|movie|artist)\b/,
	identity: { id: 1, title: "Title", artistName: "Title" },
	irregularFields: {
		statistics: null,
		added: null,
		images: null,
		status: UNKNOWN,
	},
	createBody: (rows) => rows,
};

const seerrReply: ListReply = {
	requestPattern: /\/request\?/,
	identity: { id: 1 },
	irregularFields: {
		status: 99,
		type: UNKNOWN,
		requestedBy: null,
		seasons: null,
		media: { status: 99, tmdbId: null },
	},
	createBody: (results) => ({ results }),
};

const mediaBrowserReply: ListReply = {
	requestPattern: /\/Sessions/,
	identity: { Id: "1", NowPlayingItem: { Name: "Title" } },
	irregularFields: {
		UserName: null,
		PlayState: { PlayMethod: UNKNOWN, PositionTicks: null },
		TranscodingInfo: null,
	},
	createBody: (rows) => rows,
};

export const listRepliesByKind: Record<HttpKind, ListReply> = {
	sonarr: libraryReply,
	radarr: libraryReply,
	lidarr: libraryReply,
	bazarr: {
		requestPattern: /\/wanted/,
		identity: { radarrId: 1, title: "Title" },
		irregularFields: { missing_subtitles: null },
		createBody: (data) => ({ data }),
	},
	seerr: seerrReply,
	jellyseerr: seerrReply,
	overseerr: seerrReply,
	ombi: {
		requestPattern: /\/v2\/Requests\//,
		identity: { id: 1 },
		irregularFields: { denied: null, requestedUser: null, parentRequest: null },
		createBody: (collection) => ({ collection }),
	},
	sabnzbd: {
		requestPattern: /mode=queue/,
		identity: { nzo_id: "1", filename: "Title" },
		irregularFields: { status: UNKNOWN, mb: null, timeleft: null },
		createBody: (slots) => ({ queue: { slots } }),
	},
	nzbget: {
		requestPattern: /listgroups/,
		identity: { NZBID: 1, NZBName: "Title" },
		irregularFields: { Status: UNKNOWN, Parameters: null, FileSizeLo: null },
		createBody: (result) => ({ result }),
	},
	qbittorrent: {
		requestPattern: /maindata/,
		identity: { name: "Title" },
		irregularFields: { state: UNKNOWN, progress: null, eta: null },
		createBody: (rows) => ({ rid: 1, torrents: keyRows(HASH, rows) }),
	},
	transmission: {
		requestPattern: /torrent-get/,
		identity: { hashString: HASH, name: "Title" },
		irregularFields: { status: 99, labels: null, percentDone: null },
		createBody: (torrents) => ({ result: "success", arguments: { torrents } }),
	},
	deluge: {
		requestPattern: /update_ui/,
		identity: { name: "Title" },
		irregularFields: { state: UNKNOWN, progress: null, queue: null },
		createBody: (rows) => ({ result: { torrents: keyRows(HASH, rows) } }),
	},
	rtorrent: {
		requestPattern: /d\.multicall2/,
		identity: { hash: HASH, name: "Title" },
		irregularFields: { size_bytes: null, completed_bytes: UNKNOWN },
		createBody: formatXmlRpcRows,
	},
	prowlarr: {
		requestPattern: /\/indexer /,
		identity: { id: 1, name: "Title" },
		irregularFields: { protocol: UNKNOWN, privacy: UNKNOWN, priority: null },
		createBody: (rows) => rows,
	},
	unraid: {
		requestPattern: /ArrayDisks/,
		identity: { name: "disk1" },
		irregularFields: { id: null, status: UNKNOWN, size: null, temp: null },
		createBody: (disks) => ({ data: { array: { disks } } }),
	},
	tdarr: {
		requestPattern: /get-nodes/,
		identity: {},
		irregularFields: { workers: { worker: { percentage: null } } },
		createBody: (rows) => keyRows("node", rows),
	},
	tautulli: {
		requestPattern: /get_activity/,
		identity: { session_key: "1", full_title: "Title" },
		irregularFields: { transcode_decision: UNKNOWN, duration: "", year: null },
		createBody: (sessions) => ({
			response: { result: "success", data: { sessions } },
		}),
	},
	jellystat: {
		requestPattern: /getHistory/,
		identity: { Id: "1", FullName: "Title" },
		irregularFields: { PlayMethod: UNKNOWN, PlaybackDuration: null },
		createBody: (results) => ({ results }),
	},
	plex: {
		requestPattern: /status\/sessions/,
		identity: { title: "Title" },
		irregularFields: { type: UNKNOWN, duration: null, Session: null },
		createBody: (rows) => ({
			MediaContainer: rows.length > 0 ? { Metadata: rows } : {},
		}),
	},
	jellyfin: mediaBrowserReply,
	emby: mediaBrowserReply,
	wizarr: {
		requestPattern: /invitations/,
		identity: { id: 1, code: "CODE" },
		irregularFields: { status: UNKNOWN, expires: null, server_names: null },
		createBody: (invitations) => ({ invitations }),
	},
};
