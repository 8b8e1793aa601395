export type DownloadsCapability = object;
