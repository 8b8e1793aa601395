export * from "./format-number";
export * from "./format-time";
export * from "./release-name";
export * from "./text";
