import { deleteCookie, getSignedCookie, setSignedCookie } from 'hono/cookie';
import { createMiddleware } from 'hono/factory';
import type { CookieOptions } from 'hono/utils/cookie';
import { ApiError } from '../../errors.ts';
import {
  findPortalActor,
  PORTAL_SESSION_LIFETIME_SECONDS,
} from '../../features/portalSessions/service.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { appendQuery, SIGN_IN_PATH } from '../paths.ts';
import { getRelativeUrl, isHtmxRequest, type PageContext } from './requests.ts';

const SESSION_COOKIE_NAME = 'portal_session';

/** `Lax`, because with `Strict` a link in an email would always lead to sign-in. */
export function getCookieOptions(context: PageContext): CookieOptions {
  const isHttps =
    context.var.dependencies.config.publicUrl.startsWith('https:');
  return {
    path: '/',
    httpOnly: true,
    sameSite: 'Lax',
    secure: isHttps,
    prefix: isHttps ? 'host' : undefined,
  };
}

export function setSessionCookie(
  context: PageContext,
  sessionId: string,
): Promise<void> {
  const { signingSecret } = context.var.dependencies.config;
  return setSignedCookie(
    context,
    SESSION_COOKIE_NAME,
    sessionId,
    signingSecret,
    {
      ...getCookieOptions(context),
      maxAge: PORTAL_SESSION_LIFETIME_SECONDS,
    },
  );
}

export function deleteSessionCookie(context: PageContext): void {
  deleteCookie(context, SESSION_COOKIE_NAME, getCookieOptions(context));
}

/** Returns undefined when the cookie is missing or its signature is invalid. */
export async function readSessionId(
  context: PageContext,
): Promise<string | undefined> {
  const { signingSecret } = context.var.dependencies.config;
  const sessionId = await getSignedCookie(
    context,
    signingSecret,
    SESSION_COOKIE_NAME,
    getCookieOptions(context).prefix,
  );
  return sessionId || undefined;
}

/** Sets `actor` from the session cookie, or redirects to sign-in. */
export const requireSession = createMiddleware<AppEnvironment>(
  async (context, next) => {
    const sessionId = await readSessionId(context);
    const actor =
      sessionId && (await findPortalActor(context.var.dependencies, sessionId));
    if (actor) {
      context.set('actor', actor);
      return next();
    }
    if (isHtmxRequest(context)) {
      throw new ApiError('invalid_token', 'the session has ended');
    }
    const target =
      context.req.method === 'GET' ? getRelativeUrl(context) : undefined;
    return context.redirect(appendQuery(SIGN_IN_PATH, { next: target }), 303);
  },
);
