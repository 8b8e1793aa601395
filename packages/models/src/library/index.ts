export * from "./activity";
export * from "./add-media";
export * from "./calendar";
export * from "./file-status";
export * from "./item-list";
export * from "./items";
export * from "./manual-import";
