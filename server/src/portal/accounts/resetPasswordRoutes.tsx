import { Hono, type Context } from 'hono';
import type { FC } from 'hono/jsx';
import { ApiError } from '../../errors.ts';
import {
  getResetTokenUser,
  PASSWORD_RESET_PAGE_PATH,
  resetPassword,
} from '../../features/auth/passwordService.ts';
import { getCompany } from '../../features/company/service.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { getRequestLanguage } from '../../http/requestLanguage.ts';
import { PublicPage } from '../components/PublicPage.tsx';
import { renderErrorPage } from '../http/errorPage.tsx';
import { readFormFields } from '../http/forms.ts';
import {
  AccountReadyPage,
  type AccountPageProps,
} from './AccountReadyPage.tsx';
import { ACCOUNT_TEXT } from './accountText.ts';
import { FORGOT_PASSWORD_PAGE_PATH } from './forgotPasswordRoutes.tsx';
import {
  findPasswordError,
  NewPasswordFields,
  type PasswordError,
} from './NewPasswordFields.tsx';

const ResetPasswordPage: FC<
  AccountPageProps & { passwordError?: PasswordError }
> = ({ language, company, account, passwordError }) => {
  const text = ACCOUNT_TEXT[language].resetPassword;
  return (
    <PublicPage
      title={text.title}
      description={text.description}
      company={company}
      lang={language}
    >
      <form class="stack" method="post">
        <NewPasswordFields
          language={language}
          email={account.email}
          error={passwordError}
        />
        <button class="button primary">{text.submit}</button>
      </form>
    </PublicPage>
  );
};

async function loadPageProps(
  context: Context<AppEnvironment>,
  token: string,
): Promise<AccountPageProps> {
  const { dependencies } = context.var;
  const user = await getResetTokenUser(dependencies, token);
  const company = await getCompany(dependencies, user.companyId);
  return { language: getRequestLanguage(context), company, account: user };
}

export const resetPasswordPageRoutes = new Hono<AppEnvironment>();

resetPasswordPageRoutes.get(
  `${PASSWORD_RESET_PAGE_PATH}/:token`,
  async context => {
    const pageProps = await loadPageProps(context, context.req.param('token'));
    return context.html(<ResetPasswordPage {...pageProps} />);
  },
);

resetPasswordPageRoutes.post(
  `${PASSWORD_RESET_PAGE_PATH}/:token`,
  async context => {
    const token = context.req.param('token');
    const pageProps = await loadPageProps(context, token);
    const { password = '', confirmation } = await readFormFields(context);
    const passwordError = findPasswordError(password, confirmation);
    if (passwordError) {
      return context.html(
        <ResetPasswordPage {...pageProps} passwordError={passwordError} />,
        400,
      );
    }
    await resetPassword(context.var.dependencies, token, password);
    const { successTitle } = ACCOUNT_TEXT[pageProps.language].resetPassword;
    return context.html(
      <AccountReadyPage {...pageProps} title={successTitle} />,
    );
  },
);

resetPasswordPageRoutes.onError((error, context) => {
  if (!(error instanceof ApiError && error.code === 'not_found')) {
    return renderErrorPage(error, context);
  }
  const language = getRequestLanguage(context);
  const text = ACCOUNT_TEXT[language];
  return context.html(
    <PublicPage
      title={text.expiredLinkTitle}
      description={text.resetPassword.expired}
      lang={language}
    >
      <a class="button primary" href={FORGOT_PASSWORD_PAGE_PATH}>
        {text.resetPassword.requestLink}
      </a>
    </PublicPage>,
    404,
  );
});
