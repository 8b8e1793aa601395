export type MediaRequestsCapability = object;
