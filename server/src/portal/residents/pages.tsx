import type { FC } from 'hono/jsx';
import { globeOutline } from 'ionicons/icons';
import type { Language } from '../../domain/languages.ts';
import { MAX_RESIDENT_UNIT_LENGTH } from '../../domain/residents.ts';
import type { RegistrationTarget } from '../../features/residents/registrationService.ts';
import type { RegistrationForm } from '../../features/residents/schemas.ts';
import { SMS_WORDING } from '../../features/residents/wording.ts';
import { CheckboxField, TextField } from '../components/fields.tsx';
import { Icon } from '../components/Icon.tsx';
import { Notice } from '../components/Notice.tsx';
import { PublicPage } from '../components/PublicPage.tsx';
import { RESIDENT_TEXT } from './residentText.ts';

export interface ResidentPageProps {
  target: RegistrationTarget;
  language: Language;
}

interface RegistrationPageProps extends ResidentPageProps {
  /** The submitted values. */
  fields?: Record<string, string>;
  invalidFieldNames?: string[];
  isRateLimited?: boolean;
}

const LanguageLink: FC<{ language: Language }> = ({ language }) => {
  const otherLanguage = language === 'en' ? 'es' : 'en';
  return (
    <a
      class="text-link"
      href={`?lang=${otherLanguage}`}
      lang={otherLanguage}
      hreflang={otherLanguage}
    >
      <Icon source={globeOutline} />
      <u>{RESIDENT_TEXT[otherLanguage].languageLink}</u>
    </a>
  );
};

export const RegistrationPage: FC<RegistrationPageProps> = ({
  target,
  language,
  fields = {},
  invalidFieldNames = [],
  isRateLimited,
}) => {
  const text = RESIDENT_TEXT[language];
  // The browser scrolls to the first `autofocus` field, which may be below a phone's viewport.
  const getErrorProps = (name: keyof RegistrationForm) =>
    invalidFieldNames.includes(name)
      ? { error: text.errors[name], autofocus: true }
      : {};
  return (
    <PublicPage
      title={text.title}
      description={text.formatDescription(target.propertyName)}
      company={target.company}
      lang={language}
    >
      <p>
        <LanguageLink language={language} />
      </p>
      {invalidFieldNames.length > 0 && (
        <Notice tone="danger">{text.invalidFields}</Notice>
      )}
      {isRateLimited && <Notice tone="danger">{text.rateLimited}</Notice>}
      {/* The browser's own validation messages would not follow the page's language. */}
      <form class="stack" method="post" action={`?lang=${language}`} novalidate>
        <TextField
          name="unitNumber"
          label={text.unitLabel}
          hint={text.unitHint}
          {...getErrorProps('unitNumber')}
          value={fields.unitNumber}
          maxlength={MAX_RESIDENT_UNIT_LENGTH}
          autocomplete="address-line2"
          required
        />
        <TextField
          name="phone"
          label={text.phoneLabel}
          hint={text.phoneHint}
          {...getErrorProps('phone')}
          value={fields.phone}
          type="tel"
          autocomplete="tel"
          required
        />
        <CheckboxField
          name="consent"
          label={SMS_WORDING[language].formatConsent(target.company.name)}
          {...getErrorProps('consent')}
          checked={fields.consent === 'on'}
          required
        />
        <button class="button primary">{text.submit}</button>
      </form>
    </PublicPage>
  );
};

export const RegisteredPage: FC<ResidentPageProps> = ({ target, language }) => {
  const text = RESIDENT_TEXT[language].success;
  return (
    <PublicPage
      title={text.title}
      company={target.company}
      lang={language}
      footer={<LanguageLink language={language} />}
    >
      <Notice tone="success">
        <span class="user-text">{text.formatMessage(target.propertyName)}</span>
      </Notice>
      <p>{target.isSmsConfigured ? text.confirmation : text.notConfigured}</p>
      <p class="muted small">{text.optOut}</p>
    </PublicPage>
  );
};

export const InvalidCodePage: FC<{ language: Language }> = ({ language }) => (
  <PublicPage
    {...RESIDENT_TEXT[language].invalidCode}
    lang={language}
    footer={<LanguageLink language={language} />}
  />
);
