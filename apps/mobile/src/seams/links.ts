export type LinkDependencies = Record<never, never>;
