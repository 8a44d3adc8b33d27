import type { Hono } from 'hono';
import type { AppEnvironment } from '../http/environment.ts';
import { forgotPasswordPageRoutes } from './accounts/forgotPasswordRoutes.tsx';
import { invitationPageRoutes } from './accounts/invitationRoutes.tsx';
import { resetPasswordPageRoutes } from './accounts/resetPasswordRoutes.tsx';
import { residentPageRoutes } from './residents/routes.tsx';

/** The routers of the pages under /portal and /r that need no sign-in. */
export const publicRouters: Hono<AppEnvironment>[] = [
  forgotPasswordPageRoutes,
  invitationPageRoutes,
  resetPasswordPageRoutes,
  residentPageRoutes,
];
