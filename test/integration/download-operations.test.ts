import { afterAll, beforeAll, describe } from "vitest";
import { defineDownloadSuite } from "../support/download-suite";
import { generateLogin } from "../support/test-server";
import {
	type DownloadServer,
	type DownloadServerKind,
	startDownloadServer,
} from "./download-servers";

const KINDS: DownloadServerKind[] = [
	"sabnzbd",
	"nzbget",
	"qbittorrent",
	"transmission",
	"deluge",
	"rtorrent",
];

describe.each(KINDS)("real %s", (kind) => {
	let server: DownloadServer;

	beforeAll(async () => {
		// Every test also shows that reserved and non-ASCII characters in a secret work.
		server = await startDownloadServer(kind, {
			secret: `p&+é€@${generateLogin().secret}`,
		});
	});
	afterAll(() => server?.stop());

	defineDownloadSuite(kind, async () => server);
});
