export const indexersFakes = {};
