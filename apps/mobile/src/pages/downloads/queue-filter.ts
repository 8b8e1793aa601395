import type { DownloadItem, DownloadState } from "@palmrack/models";
import { normalizeSearchText } from "@palmrack/utils";

export interface QueueFilter {
	searchText: string;
	state: DownloadState | "all";
	/** The empty string matches every category. */
	category: string;
}

export const emptyQueueFilter: QueueFilter = {
	searchText: "",
	state: "all",
	category: "",
};

/** Each word is matched separately, because a release name has dots where the user types spaces. */
export function filterQueueItems(
	items: DownloadItem[],
	{ searchText, state, category }: QueueFilter,
): DownloadItem[] {
	const searchWords = normalizeSearchText(searchText)
		.split(/\s+/)
		.filter(Boolean);
	const matchesSearch = ({ title }: DownloadItem) => {
		const searchKey = normalizeSearchText(title);
		return searchWords.every((word) => searchKey.includes(word));
	};
	return items.filter(
		(item) =>
			(state === "all" || item.state === state) &&
			(category === "" || item.category === category) &&
			(searchWords.length === 0 || matchesSearch(item)),
	);
}
