export * from "./app-store";
export * from "./connections";
export * from "./persisted-atom";
export * from "./preferences";
export * from "./record-store";
export * from "./secret-vault";
export * from "./snapshot-store";
export * from "./storage";
