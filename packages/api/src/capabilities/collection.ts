import type {
	CollectionGrowth,
	CollectionLibrary,
	List,
	RecentlyAddedItem,
} from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export interface CollectionCapability {
	listLibraries(options?: ReadOptions): Promise<List<CollectionLibrary>>;
	/** With the `previous` result, a derived series requests only the items added since. */
	getGrowth(
		previous?: CollectionGrowth,
		options?: ReadOptions,
	): Promise<CollectionGrowth>;
	listRecentlyAdded?(options?: ReadOptions): Promise<List<RecentlyAddedItem>>;
	scanLibrary?(libraryId: string): Promise<void>;
}
