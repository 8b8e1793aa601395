export const serverFakes = {};
