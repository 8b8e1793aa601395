export type DownloadProtocol = "torrent" | "usenet";

/** An indexer's search result. It has no download link, because those contain API keys. */
export interface Release {
	/** Unique within one search. */
	id: string;
	title: string;
	indexer: string;
	protocol: DownloadProtocol;
	quality?: string;
	sizeBytes?: number;
	seeders?: number;
	/** Epoch milliseconds. */
	publishedAt?: number;
	isRejected: boolean;
	rejections: string[];
}

/** A problem that a service reports about itself. */
export interface HealthIssue {
	id: string;
	severity: "notice" | "warning" | "error";
	message: string;
}
