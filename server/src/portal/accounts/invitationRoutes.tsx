import { Hono, type Context } from 'hono';
import type { FC } from 'hono/jsx';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { ApiError } from '../../errors.ts';
import { getCompany } from '../../features/company/service.ts';
import {
  acceptInvitation,
  getTokenInvitation,
} from '../../features/invitations/acceptanceService.ts';
import { INVITATION_PAGE_PATH } from '../../features/invitations/service.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { getRequestLanguage } from '../../http/requestLanguage.ts';
import { nameSchema } from '../../http/schemas.ts';
import { TextField } from '../components/fields.tsx';
import { PublicPage } from '../components/PublicPage.tsx';
import { renderErrorPage } from '../http/errorPage.tsx';
import { readFormFields } from '../http/forms.ts';
import {
  AccountReadyPage,
  type AccountPageProps,
} from './AccountReadyPage.tsx';
import { ACCOUNT_TEXT } from './accountText.ts';
import {
  findPasswordError,
  NewPasswordFields,
  type PasswordError,
} from './NewPasswordFields.tsx';

interface InvitationPageProps extends AccountPageProps {
  displayName?: string;
  hasNameError?: boolean;
  passwordError?: PasswordError;
}

const InvitationPage: FC<InvitationPageProps> = ({
  language,
  company,
  account,
  displayName = account.displayName,
  hasNameError,
  passwordError,
}) => {
  const text = ACCOUNT_TEXT[language];
  return (
    <PublicPage
      title={text.invitation.formatTitle(company.name)}
      description={text.invitation.descriptions[account.role]}
      company={company}
      lang={language}
    >
      <form class="stack" method="post">
        <TextField
          name="displayName"
          label={text.nameLabel}
          error={hasNameError ? text.nameError : undefined}
          value={displayName}
          autocomplete="name"
          maxlength={MAX_NAME_LENGTH}
          required
        />
        <NewPasswordFields
          language={language}
          email={account.email}
          error={passwordError}
        />
        <button class="button primary">{text.invitation.submit}</button>
      </form>
    </PublicPage>
  );
};

async function loadPageProps(
  context: Context<AppEnvironment>,
  token: string,
): Promise<AccountPageProps> {
  const { dependencies } = context.var;
  const invitation = await getTokenInvitation(dependencies, token);
  const company = await getCompany(dependencies, invitation.companyId);
  return {
    language: getRequestLanguage(context),
    company,
    account: invitation,
  };
}

export const invitationPageRoutes = new Hono<AppEnvironment>();

// Opening the link changes nothing, because mail scanners open links too.
invitationPageRoutes.get(`${INVITATION_PAGE_PATH}/:token`, async context => {
  const pageProps = await loadPageProps(context, context.req.param('token'));
  return context.html(<InvitationPage {...pageProps} />);
});

invitationPageRoutes.post(`${INVITATION_PAGE_PATH}/:token`, async context => {
  const token = context.req.param('token');
  const pageProps = await loadPageProps(context, token);
  const {
    displayName,
    password = '',
    confirmation,
  } = await readFormFields(context);
  const name = nameSchema.safeParse(displayName);
  const passwordError = findPasswordError(password, confirmation);
  if (!name.success || passwordError) {
    return context.html(
      <InvitationPage
        {...pageProps}
        displayName={displayName}
        hasNameError={!name.success}
        passwordError={passwordError}
      />,
      400,
    );
  }
  await acceptInvitation(context.var.dependencies, token, {
    displayName: name.data,
    password,
  });
  const { successTitle } = ACCOUNT_TEXT[pageProps.language].invitation;
  return context.html(<AccountReadyPage {...pageProps} title={successTitle} />);
});

invitationPageRoutes.onError((error, context) => {
  const language = getRequestLanguage(context);
  const { expiredLinkTitle, invitation, signIn } = ACCOUNT_TEXT[language];
  const code = error instanceof ApiError ? error.code : undefined;
  if (code === 'not_found') {
    return context.html(
      <PublicPage
        title={expiredLinkTitle}
        description={invitation.expired}
        lang={language}
      >
        <a class="button" href="/portal/sign-in">
          {signIn}
        </a>
      </PublicPage>,
      404,
    );
  }
  if (code === 'email_in_use') {
    return context.html(
      <PublicPage
        title={invitation.emailInUseTitle}
        description={invitation.emailInUse}
        lang={language}
      />,
      409,
    );
  }
  return renderErrorPage(error, context);
});
