export const requestsFakes = {};
