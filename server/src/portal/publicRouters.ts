import type { Hono } from 'hono';
import type { AppEnvironment } from '../http/environment.ts';

/** The routers of the pages under /portal and /r that need no sign-in. */
export const publicRouters: Hono<AppEnvironment>[] = [];
