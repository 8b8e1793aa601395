export type IndexersCapability = object;
