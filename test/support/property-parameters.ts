/** The fixed seed makes every run check the same cases. */
export const PROPERTY_PARAMETERS = { seed: 1, numRuns: 300 };
