import type { FC } from 'hono/jsx';
import type { Language } from '../../domain/languages.ts';
import type { Role } from '../../domain/roles.ts';
import type { Company } from '../../features/company/schemas.ts';
import { Notice } from '../components/Notice.tsx';
import { PublicPage } from '../components/PublicPage.tsx';
import { SIGN_IN_PATH } from '../paths.ts';
import { ACCOUNT_TEXT } from './accountText.ts';

/** The account that an invitation or reset link belongs to, and the visitor's language. */
export interface AccountPageProps {
  language: Language;
  company: Company;
  account: { email: string; displayName: string; role: Role };
}

/** Tells a user who has just set a password where their role signs in. */
export const AccountReadyPage: FC<AccountPageProps & { title: string }> = ({
  language,
  company,
  account,
  title,
}) => {
  const text = ACCOUNT_TEXT[language];
  const isManager = account.role === 'manager';
  const formatInstruction = isManager
    ? text.formatPortalInstruction
    : text.formatAppInstruction;
  return (
    <PublicPage title={title} company={company} lang={language}>
      <Notice tone="success">
        <span class="user-text">{formatInstruction(account.email)}</span>
      </Notice>
      {account.role !== 'porter' && (
        <a class={isManager ? 'button primary' : 'button'} href={SIGN_IN_PATH}>
          {text.signIn}
        </a>
      )}
    </PublicPage>
  );
};
