export const downloadsFakes = {};
