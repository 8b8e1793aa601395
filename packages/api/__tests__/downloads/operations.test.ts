import type { FakeFactory } from "@palmrack/test/fake-server/fake-service";
import { downloadsFakes } from "@palmrack/test/fake-server/groups/downloads";
import { defineDownloadSuite } from "@palmrack/test/support/download-suite";
import { startFake } from "@palmrack/test/support/test-server";
import { describe } from "vitest";

describe.each([
	["sabnzbd", "4.5.0"],
	["nzbget", "25.4"],
	["qbittorrent", "4.5.2"],
	["qbittorrent", "5.1.0"],
	["qbittorrent", "5.3.2"],
	["transmission", "4.0.6"],
	["deluge", "2.2.0"],
	["rtorrent", "0.9.8"],
] as const)("fake %s %s", (kind, version) => {
	const createFake: FakeFactory = (login) =>
		downloadsFakes[kind](login, { version, jobCount: 0 });

	defineDownloadSuite(kind, () => startFake(createFake));
});
