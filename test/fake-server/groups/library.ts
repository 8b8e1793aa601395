export const libraryFakes = {};
