/** The route modules. Only Metro implements `require.context`. */
export const routes = require.context("./app");
