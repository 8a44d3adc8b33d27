import type { routeRun as english } from '../en/routeRun';

export const routeRun: typeof english = {};
