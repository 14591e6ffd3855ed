/** The route files, collected by Metro at build time. */
export const routeContext = require.context('../app', true, /\.js$/);
