export const mediaFakes = {};
