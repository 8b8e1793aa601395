export interface List<Item> {
	items: Item[];
	/** Number of rows that were dropped because they had no usable identity. */
	skippedCount: number;
}

export interface Page<Item, Cursor = number> extends List<Item> {
	/** Argument that requests the next page; undefined on the last page. */
	nextCursor?: Cursor;
	totalCount?: number;
}
