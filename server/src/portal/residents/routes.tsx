import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import { z } from 'zod';
import { LANGUAGES } from '../../domain/languages.ts';
import { RateLimitError } from '../../errors.ts';
import {
  findRegistrationTarget,
  registerResident,
} from '../../features/residents/registrationService.ts';
import { registrationFormSchema } from '../../features/residents/schemas.ts';
import { getClientAddress } from '../../http/clientAddress.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { setErrorHeaders } from '../../http/errorHandler.ts';
import { getRequestLanguage } from '../../http/requestLanguage.ts';
import { readFormFields } from '../http/forms.ts';
import {
  InvalidCodePage,
  RegisteredPage,
  RegistrationPage,
  type ResidentPageProps,
} from './pages.tsx';

const resolveQrToken = createMiddleware<
  AppEnvironment & { Variables: { page: ResidentPageProps } }
>(async (context, next) => {
  const language =
    LANGUAGES.find(supported => supported === context.req.query('lang')) ??
    getRequestLanguage(context);
  const target = await findRegistrationTarget(
    context.var.dependencies,
    context.req.param('qrToken') ?? '',
  );
  if (!target) {
    return context.html(<InvalidCodePage language={language} />, 404);
  }
  context.set('page', { target, language });
  return next();
});

export const residentPageRoutes = new Hono<AppEnvironment>();

residentPageRoutes.get('/r/:qrToken', resolveQrToken, context =>
  context.html(<RegistrationPage {...context.var.page} />),
);

residentPageRoutes.get('/r/:qrToken/registered', resolveQrToken, context =>
  context.html(<RegisteredPage {...context.var.page} />),
);

residentPageRoutes.post('/r/:qrToken', resolveQrToken, async context => {
  const { dependencies, page } = context.var;
  const { target, language } = page;
  const fields = await readFormFields(context);
  const form = registrationFormSchema.safeParse(fields);
  if (!form.success) {
    const invalidFieldNames = Object.keys(
      z.flattenError(form.error).fieldErrors,
    );
    return context.html(
      <RegistrationPage
        {...page}
        fields={fields}
        invalidFieldNames={invalidFieldNames}
      />,
      400,
    );
  }
  try {
    await registerResident(
      dependencies,
      target,
      { ...form.data, language },
      getClientAddress(context),
    );
  } catch (error) {
    if (!(error instanceof RateLimitError)) {
      throw error;
    }
    setErrorHeaders(context, error);
    return context.html(
      <RegistrationPage {...page} fields={fields} isRateLimited />,
      429,
    );
  }
  return context.redirect(
    `/r/${target.qrToken}/registered?lang=${language}`,
    303,
  );
});
