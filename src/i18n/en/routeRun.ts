export const routeRun = {};
