import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { isHtmxRequest, type PageContext } from './requests.ts';
import { getCookieOptions } from './session.ts';

const TOAST_COOKIE_NAME = 'portal_toast';
const TOAST_COOKIE_LIFETIME_SECONDS = 30;

/** Redirects to `path`, whose next full page load shows `message` once. */
export function redirectWithToast(
  context: PageContext,
  path: string,
  message: string,
): Response {
  if (!isHtmxRequest(context)) {
    setCookie(context, TOAST_COOKIE_NAME, message, {
      ...getCookieOptions(context),
      maxAge: TOAST_COOKIE_LIFETIME_SECONDS,
    });
  }
  return context.redirect(path, 303);
}

export function consumeToastMessage(context: PageContext): string | undefined {
  const options = getCookieOptions(context);
  if (
    isHtmxRequest(context) ||
    !getCookie(context, TOAST_COOKIE_NAME, options.prefix)
  ) {
    return undefined;
  }
  return deleteCookie(context, TOAST_COOKIE_NAME, options);
}
