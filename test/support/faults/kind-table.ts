import type { ServiceClient } from "@palmrack/api";
import { type List, type ServiceKind, serviceKinds } from "@palmrack/models";

export type HttpKind = Exclude<ServiceKind, "ssh">;

export const httpKinds = serviceKinds.filter((kind) => kind !== "ssh");

export interface WriteOperation {
	/** Matches the method, URL and body of the request that has the side effect. */
	requestPattern: RegExp;
	/** `itemId` is that of the first item in the main list. */
	send(client: ServiceClient, itemId: string): Promise<unknown> | undefined;
}

interface KindOperations {
	readList(client: ServiceClient): Promise<List<{ id: string }>> | undefined;
	/** Absent for a read-only kind. */
	write?: WriteOperation;
}

const libraryOperations: KindOperations = {
	readList: ({ library }) => library?.listItems(),
	write: {
		requestPattern: /^DELETE /,
		send: ({ library }, itemId) =>
			library?.deleteItem(itemId, { shouldDeleteFiles: false }),
	},
};

const requestOperations: KindOperations = {
	readList: ({ mediaRequests }) =>
		mediaRequests?.listRequests({ filter: "pending" }),
	write: {
		requestPattern: /\/approve/,
		send: ({ mediaRequests }, itemId) => mediaRequests?.approveRequest(itemId),
	},
};

function createDownloadOperations(requestPattern: RegExp): KindOperations {
	return {
		readList: ({ downloads }) => downloads?.getQueue(),
		write: {
			requestPattern,
			send: ({ downloads }, itemId) => downloads?.pauseItem(itemId),
		},
	};
}

const listStreams: KindOperations["readList"] = ({ streams }) =>
	streams?.listStreams();

function createStreamOperations(requestPattern: RegExp): KindOperations {
	return {
		readList: listStreams,
		write: {
			requestPattern,
			send: ({ streams }, itemId) => streams?.stopStream?.(itemId),
		},
	};
}

export const operationsByKind: Record<HttpKind, KindOperations> = {
	sonarr: libraryOperations,
	radarr: libraryOperations,
	lidarr: libraryOperations,
	bazarr: {
		readList: ({ subtitles }) => subtitles?.listMissing("movie"),
		write: {
			requestPattern: /^PATCH /,
			send: ({ subtitles }, itemId) =>
				subtitles?.downloadBestMatch(
					{ mediaType: "movie", itemId },
					{
						code: "en",
						name: "English",
						isForced: false,
						isHearingImpaired: false,
					},
				),
		},
	},
	seerr: requestOperations,
	jellyseerr: requestOperations,
	overseerr: requestOperations,
	ombi: requestOperations,
	sabnzbd: createDownloadOperations(/name=pause/),
	nzbget: createDownloadOperations(/GroupPause/),
	qbittorrent: createDownloadOperations(/torrents\/(stop|pause)/),
	transmission: createDownloadOperations(/torrent-stop/),
	deluge: createDownloadOperations(/pause_torrents/),
	rtorrent: createDownloadOperations(/d\.stop/),
	prowlarr: {
		readList: ({ indexers }) => indexers?.listIndexers(),
		write: {
			requestPattern: /indexer\/bulk/,
			send: ({ indexers }, itemId) =>
				indexers?.setIndexerEnabled(itemId, false),
		},
	},
	unraid: {
		readList: ({ nas }) => nas?.listDisks(),
		write: {
			requestPattern: /mutation /,
			send: ({ nas }) => nas?.startParityCheck(),
		},
	},
	tdarr: {
		readList: ({ transcodes }) => transcodes?.listNodes(),
		write: {
			requestPattern: /update-node/,
			send: ({ transcodes }, itemId) => transcodes?.pauseNode(itemId),
		},
	},
	tautulli: createStreamOperations(/terminate_session/),
	// The stream list of Jellystat v1 does not check the key.
	jellystat: { readList: ({ playbackStats }) => playbackStats?.listHistory(0) },
	plex: {
		readList: listStreams,
		write: {
			requestPattern: /\/refresh/,
			send: ({ collection }) => collection?.scanLibrary?.("1"),
		},
	},
	jellyfin: createStreamOperations(/Playing\/Stop/),
	emby: createStreamOperations(/Playing\/Stop/),
	wizarr: {
		readList: ({ invites }) => invites?.listInvites(),
		write: {
			requestPattern: /^DELETE /,
			send: ({ invites }, itemId) => invites?.deleteInvite(itemId),
		},
	},
};
