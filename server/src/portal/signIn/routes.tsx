import { Hono } from 'hono';
import { ApiError, ERROR_STATUSES, type ErrorCode } from '../../errors.ts';
import { credentialsSchema } from '../../features/auth/schemas.ts';
import {
  createPortalSession,
  endPortalSession,
} from '../../features/portalSessions/service.ts';
import { getClientAddress } from '../../http/clientAddress.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { setErrorHeaders } from '../../http/errorHandler.ts';
import { parseInput } from '../../http/validation.ts';
import { readFormFields } from '../http/forms.ts';
import { sanitizeRedirectTarget } from '../http/requests.ts';
import {
  deleteSessionCookie,
  readSessionId,
  setSessionCookie,
} from '../http/session.ts';
import { SIGN_IN_PATH, SIGN_OUT_PATH } from '../paths.ts';
import { SignInPage } from './SignInPage.tsx';

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_request: 'Enter your email address and password.',
  invalid_credentials: 'That email or password isn’t right.',
  account_deactivated:
    'This account has been deactivated. Contact your valet trash company.',
  forbidden:
    'The portal is for property managers and admins. Porters sign in to the app.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
};

export const signInRoutes = new Hono<AppEnvironment>();

signInRoutes.get(SIGN_IN_PATH, context =>
  context.html(<SignInPage next={context.req.query('next')} />),
);

signInRoutes.post(SIGN_IN_PATH, async context => {
  const fields = await readFormFields(context);
  try {
    const sessionId = await createPortalSession(
      context.var.dependencies,
      parseInput(credentialsSchema, fields),
      getClientAddress(context),
    );
    await setSessionCookie(context, sessionId);
    return context.redirect(sanitizeRedirectTarget(fields.next), 303);
  } catch (error) {
    if (!(error instanceof ApiError && ERROR_MESSAGES[error.code])) {
      throw error;
    }
    setErrorHeaders(context, error);
    return context.html(
      <SignInPage
        next={fields.next}
        email={fields.email}
        error={ERROR_MESSAGES[error.code]}
      />,
      ERROR_STATUSES[error.code],
    );
  }
});

signInRoutes.post(SIGN_OUT_PATH, async context => {
  const sessionId = await readSessionId(context);
  if (sessionId) {
    await endPortalSession(context.var.dependencies, sessionId);
  }
  deleteSessionCookie(context);
  return context.redirect(SIGN_IN_PATH, 303);
});
