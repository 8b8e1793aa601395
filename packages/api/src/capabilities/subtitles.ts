export type SubtitlesCapability = object;
