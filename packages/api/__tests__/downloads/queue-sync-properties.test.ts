import type { ServiceKind } from "@palmrack/models";
import {
	difference,
	differenceBy,
	mapValues,
	pickBy,
	sortBy,
} from "es-toolkit";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createDownloadsClient } from "../../../../test/support/download-fixtures";
import { PROPERTY_PARAMETERS } from "../../../../test/support/property-parameters";
import { type Responder, respondWith } from "../support/memory-transport";

interface Torrent {
	id: number;
	name: string;
	speed: number;
}

/** Orders `torrents` as a server does: those in `previous` keep their order, and the others follow. */
function orderTorrents(
	torrents: Torrent[],
	previous: Torrent[] = [],
): Torrent[] {
	const orderedIds = [...previous, ...torrents].map(({ id }) => id);
	return sortBy(torrents, [({ id }) => orderedIds.indexOf(id)]);
}

const torrentLists = fc.uniqueArray(
	fc.record({
		id: fc.nat(5),
		name: fc.constantFrom("first", "second"),
		speed: fc.nat(1),
	}),
	{ selector: ({ id }) => id },
);

/** The successive lists of one server, each in queue order. */
const histories = fc
	.array(torrentLists, { minLength: 2, maxLength: 5 })
	.map((lists) => {
		const history: Torrent[][] = [];
		for (const torrents of lists) {
			history.push(orderTorrents(torrents, history.at(-1)));
		}
		return history;
	});

/** Without `previous`, the reply is the full list. */
type ResponderFactory = (current: Torrent[], previous?: Torrent[]) => Responder;

function toQbittorrentRows(torrents: Torrent[]) {
	return Object.fromEntries(
		torrents.map(({ id, name, speed }, index) => [
			`hash${id}`,
			{ name, dlspeed: speed, priority: index + 1 },
		]),
	);
}

/** An update has only the fields that changed. */
const createQbittorrentResponder: ResponderFactory = (current, previous) => {
	const rows = toQbittorrentRows(current);
	const previousRows = toQbittorrentRows(previous ?? []);
	const update = {
		rid: 1,
		full_update: !previous,
		torrents: mapValues(rows, (row, hash) =>
			pickBy(row, (value, field) => value !== previousRows[hash]?.[field]),
		),
		torrents_removed: difference(Object.keys(previousRows), Object.keys(rows)),
	};
	return (request) =>
		respondWith(
			200,
			request.url.includes("maindata") ? update : "v5.1.0",
		)(request);
};

/** An update has whole rows. A torrent whose position only shifted is not "recently active". */
const createTransmissionResponder: ResponderFactory = (
	current,
	previous = [],
) => {
	const torrents = differenceBy(current, previous, (torrent) =>
		JSON.stringify(torrent),
	).map((torrent) => ({
		id: torrent.id,
		hashString: `hash${torrent.id}`,
		name: torrent.name,
		rateDownload: torrent.speed,
		queuePosition: current.indexOf(torrent),
	}));
	const removed = differenceBy(previous, current, ({ id }) => id).map(
		({ id }) => id,
	);
	return respondWith(200, {
		result: "success",
		arguments: { version: "4.1.0", torrents, removed },
	});
};

/** Polls once for each list in `history`, and returns the last queue. */
async function pollHistory(
	kind: ServiceKind,
	createResponder: ResponderFactory,
	history: Torrent[][],
) {
	let responder: Responder;
	const downloads = createDownloadsClient(
		{
			kind,
			url: "http://nas.example.test",
			credentials: { authType: "basic", username: "", password: "" },
		},
		{ transport: { send: (request) => responder(request) } },
	);
	const queues = [];
	for (const [index, torrents] of history.entries()) {
		responder = createResponder(torrents, history[index - 1]);
		queues.push(await downloads.getQueue());
	}
	return queues.at(-1);
}

describe.each([
	["qbittorrent", createQbittorrentResponder],
	["transmission", createTransmissionResponder],
] as const)("the partial updates of %s", (kind, createResponder) => {
	it("merge to the same queue as a full list", async () => {
		await fc.assert(
			fc.asyncProperty(histories, async (history) => {
				const mergedQueue = await pollHistory(kind, createResponder, history);

				expect(mergedQueue).toEqual(
					await pollHistory(kind, createResponder, history.slice(-1)),
				);
			}),
			PROPERTY_PARAMETERS,
		);
	});
});
