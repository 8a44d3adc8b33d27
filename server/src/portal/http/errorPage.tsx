import type { Context } from 'hono';
import { MAX_EXPORTED_ISSUE_COUNT } from '../../domain/issues.ts';
import { ERROR_STATUSES, type ErrorCode } from '../../errors.ts';
import { formatCount } from '../../formatting/quantities.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { convertToApiError, setErrorHeaders } from '../../http/errorHandler.ts';
import { PublicPage } from '../components/PublicPage.tsx';
import { isHtmxRequest } from './requests.ts';

const ACCESS_ERROR_STATUSES = [401, 403, 404];

interface ErrorText {
  title: string;
  description: string;
}

const INVALID_REQUEST_TEXT: ErrorText = {
  title: 'That didn’t work',
  description:
    'Something in the link or the form is not valid. Go back, check it and try again.',
};
const SERVER_ERROR_TEXT: ErrorText = {
  title: 'Something went wrong',
  description: 'The problem is on our side. Reload the page in a moment.',
};
const TEXT_BY_CODE: Partial<Record<ErrorCode, ErrorText>> = {
  export_too_large: {
    title: 'That is too much to export',
    description: `One file holds up to ${formatCount(MAX_EXPORTED_ISSUE_COUNT, 'issue')}. Go back and choose fewer dates.`,
  },
};
const TEXT_BY_STATUS: Record<number, ErrorText> = {
  403: {
    title: 'You don’t have access',
    description:
      'If you think you should, ask your valet trash company to check your account.',
  },
  404: {
    title: 'Page not found',
    description: 'The link may be incomplete or out of date.',
  },
  413: {
    title: 'That is too large to send',
    description: 'Go back, and send less text or smaller photos.',
  },
  429: {
    title: 'Too many attempts',
    description: 'Wait a few minutes, then try again.',
  },
  500: SERVER_ERROR_TEXT,
  503: SERVER_ERROR_TEXT,
};

export function renderErrorPage(
  error: Error,
  context: Context<AppEnvironment>,
): Response | Promise<Response> {
  const apiError = convertToApiError(error, context);
  const status = ERROR_STATUSES[apiError.code];
  setErrorHeaders(context, apiError);
  if (isHtmxRequest(context) && ACCESS_ERROR_STATUSES.includes(status)) {
    // The reload replaces a page that its user may no longer read.
    context.header('HX-Refresh', 'true');
  }
  const text =
    TEXT_BY_CODE[apiError.code] ??
    TEXT_BY_STATUS[status] ??
    INVALID_REQUEST_TEXT;
  return context.html(
    <PublicPage {...text}>
      {context.req.path.startsWith('/portal') && (
        <a class="button primary" href="/portal">
          Back to the portal
        </a>
      )}
    </PublicPage>,
    status,
  );
}
