import { Hono } from 'hono';
import type { FC } from 'hono/jsx';
import type { Language } from '../../domain/languages.ts';
import { RateLimitError } from '../../errors.ts';
import { requestPasswordReset } from '../../features/auth/passwordService.ts';
import { getClientAddress } from '../../http/clientAddress.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { setErrorHeaders } from '../../http/errorHandler.ts';
import { getRequestLanguage } from '../../http/requestLanguage.ts';
import { emailSchema } from '../../http/schemas.ts';
import { TextField } from '../components/fields.tsx';
import { Notice } from '../components/Notice.tsx';
import { PublicPage } from '../components/PublicPage.tsx';
import { readFormFields } from '../http/forms.ts';
import { ACCOUNT_TEXT } from './accountText.ts';

export const FORGOT_PASSWORD_PAGE_PATH = '/portal/forgot-password';

const SignInLink: FC<{ language: Language }> = ({ language }) => (
  <a class="text-link" href="/portal/sign-in">
    {ACCOUNT_TEXT[language].backToSignIn}
  </a>
);

const ForgotPasswordPage: FC<{
  language: Language;
  email?: string;
  error?: string;
}> = ({ language, email, error }) => {
  const { emailLabel, forgotPassword: text } = ACCOUNT_TEXT[language];
  return (
    <PublicPage
      title={text.title}
      description={text.description}
      lang={language}
      footer={<SignInLink language={language} />}
    >
      <form class="stack" method="post">
        <TextField
          name="email"
          label={emailLabel}
          error={error}
          value={email}
          type="email"
          autocomplete="username"
          required
        />
        <button class="button primary">{text.submit}</button>
      </form>
    </PublicPage>
  );
};

export const forgotPasswordPageRoutes = new Hono<AppEnvironment>();

forgotPasswordPageRoutes.get(FORGOT_PASSWORD_PAGE_PATH, context =>
  context.html(<ForgotPasswordPage language={getRequestLanguage(context)} />),
);

forgotPasswordPageRoutes.post(FORGOT_PASSWORD_PAGE_PATH, async context => {
  const language = getRequestLanguage(context);
  const { emailError, forgotPassword: text } = ACCOUNT_TEXT[language];
  const fields = await readFormFields(context);
  const email = emailSchema.safeParse(fields.email).data;
  if (!email) {
    return context.html(
      <ForgotPasswordPage
        language={language}
        email={fields.email}
        error={emailError}
      />,
      400,
    );
  }
  try {
    await requestPasswordReset(
      context.var.dependencies,
      { email, language },
      getClientAddress(context),
    );
  } catch (error) {
    if (!(error instanceof RateLimitError)) {
      throw error;
    }
    setErrorHeaders(context, error);
    return context.html(
      <ForgotPasswordPage
        language={language}
        email={email}
        error={text.rateLimited}
      />,
      429,
    );
  }
  return context.html(
    <PublicPage
      title={text.successTitle}
      lang={language}
      footer={<SignInLink language={language} />}
    >
      <Notice tone="success">
        <span class="user-text">{text.formatSuccess(email)}</span>
      </Notice>
    </PublicPage>,
  );
});
