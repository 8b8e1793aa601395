export * from "./collection";
export * from "./media-description";
export * from "./playback-stats";
export * from "./resource-metrics";
export * from "./streams";
