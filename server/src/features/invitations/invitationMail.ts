import { INVITATION_LIFETIME_DAYS } from '../../domain/accounts.ts';
import type { MailContent } from '../../emails/mailContent.ts';
import type { InvitationRow } from './queries.ts';

const TEXT_BY_LANGUAGE = {
  en: {
    formatSubject: (companyName: string) =>
      `You’re invited to join ${companyName}`,
    formatGreeting: (name: string) => `Hi ${name},`,
    roleDescriptions: {
      porter:
        'Create your porter account to see your routes, clock in and record pickups in the Nightround app.',
      admin:
        'Create your admin account to set up properties and routes and follow each night in the Nightround app.',
      manager:
        'Create your account to follow valet trash service at your properties: live progress, photo proof and a report every morning.',
    },
    buttonLabel: 'Create your account',
    footnote: `This link works once and expires in ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
  },
  es: {
    formatSubject: (companyName: string) =>
      `Te invitaron a unirte a ${companyName}`,
    formatGreeting: (name: string) => `Hola, ${name}:`,
    roleDescriptions: {
      porter:
        'Crea tu cuenta de recolector para ver tus rutas, marcar entrada y registrar recolecciones en la app Nightround.',
      admin:
        'Crea tu cuenta de administrador para configurar propiedades y rutas y seguir cada noche en la app Nightround.',
      manager:
        'Crea tu cuenta para seguir el servicio de recolección en tus propiedades: avance en vivo, fotos de cada puerta y un informe cada mañana.',
    },
    buttonLabel: 'Crear tu cuenta',
    footnote: `Este enlace funciona una sola vez y vence en ${INVITATION_LIFETIME_DAYS} días. Si no lo esperabas, puedes ignorar este correo.`,
  },
};

export function buildInvitationMail(
  invitation: InvitationRow,
  companyName: string,
  url: string,
): MailContent {
  const text = TEXT_BY_LANGUAGE[invitation.language];
  const subject = text.formatSubject(companyName);
  return {
    to: invitation.email,
    language: invitation.language,
    subject,
    heading: subject,
    paragraphs: [
      text.formatGreeting(invitation.displayName),
      text.roleDescriptions[invitation.role],
    ],
    button: { label: text.buttonLabel, url },
    footnote: text.footnote,
  };
}
