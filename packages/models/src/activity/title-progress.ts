import {
	type FileCounts,
	type FileStatus,
	getFileStatus,
	isQueueItemStuck,
	type LibraryGroup,
	type LibraryHistoryEvent,
	type LibraryItemDetail,
	type LibraryQueueItem,
	type LibrarySubject,
	type LibraryTarget,
} from "../library";
import type { MediaRequest } from "../media-requests";

/** What a manager knows about a title, or about its requested seasons or album. */
export interface TitleProgress {
	/** What to search for or monitor next: the first incomplete requested group, or the whole item. */
	target: LibraryTarget;
	addedAt?: number;
	fileStatus: FileStatus;
	/** A stuck download where there is one, or else the first. */
	queueItem?: LibraryQueueItem;
	/** Newest first. */
	history: LibraryHistoryEvent[];
}

interface TitleRecords {
	item: LibraryItemDetail;
	queue: LibraryQueueItem[];
	history: LibraryHistoryEvent[];
}

/** Returns undefined when `request` covers the whole item. */
function selectRequestedGroups(
	{ groups }: LibraryItemDetail,
	{ mediaType, musicBrainzId, seasons }: MediaRequest,
): LibraryGroup[] | undefined {
	if (mediaType === "album") {
		return groups.filter((group) => group.musicBrainzId === musicBrainzId);
	}
	return seasons.length > 0
		? groups.filter((group) =>
				seasons.some(({ seasonNumber }) => seasonNumber === group.seasonNumber),
			)
		: undefined;
}

function isIncomplete(counts: FileCounts): boolean {
	return getFileStatus(counts) !== "downloaded";
}

/** With `request`, other seasons and albums of the item are ignored. */
export function getTitleProgress(
	{ item, queue, history }: TitleRecords,
	request?: MediaRequest,
): TitleProgress {
	const groups = request && selectRequestedGroups(item, request);
	const isInScope = ({ subject }: { subject?: LibrarySubject }) => {
		const groupId = subject?.target.groupId;
		return (
			subject?.target.itemId === item.id &&
			(!groups ||
				groupId === undefined ||
				groups.some(({ id }) => id === groupId))
		);
	};
	// `groups` is newest first.
	const group = groups?.filter(isIncomplete).at(-1) ?? groups?.[0];
	const counts = group
		? { ...group, isMonitored: item.isMonitored && group.isMonitored }
		: item;
	const queueItems = queue.filter(isInScope);
	return {
		// An unmonitored item overrides its groups, so it is what has to be monitored.
		target: {
			itemId: item.id,
			groupId: item.isMonitored ? group?.id : undefined,
		},
		addedAt: item.addedAt,
		// A manager lists a season or album only once its metadata source does.
		fileStatus: groups?.length === 0 ? "unreleased" : getFileStatus(counts),
		queueItem: queueItems.find(isQueueItemStuck) ?? queueItems[0],
		history: history.filter(isInScope),
	};
}
