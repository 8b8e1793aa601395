export type TranscodesCapability = object;
