import { EMAILED_RESET_LINK_LIFETIME_MINUTES } from '../../domain/accounts.ts';
import type { MailContent } from '../../emails/mailContent.ts';
import type { PasswordResetRequest } from './schemas.ts';

const TEXT_BY_LANGUAGE = {
  en: {
    subject: 'Reset your password',
    paragraph: `Use the button below to choose a new password. It works once, within ${EMAILED_RESET_LINK_LIFETIME_MINUTES} minutes.`,
    buttonLabel: 'Choose a new password',
    footnote:
      'If you didn’t ask for this, ignore this email. Your password stays the same.',
  },
  es: {
    subject: 'Restablece tu contraseña',
    paragraph: `Usa el botón para elegir una contraseña nueva. Funciona una sola vez y vence en ${EMAILED_RESET_LINK_LIFETIME_MINUTES} minutos.`,
    buttonLabel: 'Elegir una contraseña nueva',
    footnote:
      'Si no lo pediste, ignora este correo. Tu contraseña sigue siendo la misma.',
  },
};

export function buildPasswordResetMail(
  { email, language }: PasswordResetRequest,
  url: string,
): MailContent {
  const { subject, paragraph, buttonLabel, footnote } =
    TEXT_BY_LANGUAGE[language];
  return {
    to: email,
    language,
    subject,
    heading: subject,
    subheading: email,
    paragraphs: [paragraph],
    button: { label: buttonLabel, url },
    footnote,
  };
}
