export type AlertDependencies = Record<never, never>;
