export type MediaCapabilities = Record<never, never>;
