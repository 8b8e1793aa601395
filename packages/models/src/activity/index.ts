export * from "./attention";
export * from "./joins";
export * from "./problems";
export * from "./request-match";
export * from "./timeline";
export * from "./title-progress";
