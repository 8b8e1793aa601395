export type NasCapability = object;
