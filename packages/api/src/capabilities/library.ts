export type LibraryCapability = object;
