import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import { es as spanishLocale } from 'date-fns/locale/es';
import type { Language } from '../../domain/languages.ts';
import { isBuildingCode } from '../../domain/names.ts';
import { formatServiceDate } from '../../formatting/dates.ts';

/** Returns "buildings 1, 2" for codes, and names such as "North House" without the noun. */
function formatBuildingList(noun: string, labels: string[]): string {
  const list = labels.join(', ');
  return labels.every(isBuildingCode)
    ? `${noun}${labels.length > 1 ? 's' : ''} ${list}`
    : list;
}

const english = {
  formatConsent: (companyName: string): string =>
    `I agree to receive automated text messages about trash service from ${companyName} at this number. Message frequency varies, usually one per service night. Message and data rates may apply. Reply STOP to opt out or HELP for help. Consent is not a condition of service.`,
  formatDate: (serviceDate: string): string => formatServiceDate(serviceDate),
  formatBuildings: (labels: string[]): string =>
    formatBuildingList('building', labels),
  formatConfirmation: (propertyName: string): string =>
    `You're signed up for trash service texts at ${propertyName}. Usually 1 msg per service night. Msg & data rates may apply. Reply HELP for help.`,
  formatReminder: (propertyName: string, date: string, time: string): string =>
    `Trash pickup at ${propertyName} is on ${date}. Please set your bin out by ${time}.`,
  formatExclusion: (buildings: string): string => `No pickup for ${buildings}.`,
  formatCancellation: (location: string, date: string): string =>
    `Trash pickup at ${location} is canceled for ${date}. Please keep your bin inside.`,
  help: 'Trash service texts. For help, contact your leasing office. Msg & data rates may apply. Reply START to resume.',
  optOut: 'Reply STOP to opt out.',
};
export type SmsWording = typeof english;

const spanish: SmsWording = {
  formatConsent: companyName =>
    `Acepto recibir en este número mensajes de texto automáticos de ${companyName} sobre el servicio de basura. La frecuencia varía; normalmente es un mensaje por noche de servicio. Pueden aplicarse tarifas de mensajes y datos. Responde STOP para darte de baja o HELP para obtener ayuda. Aceptar no es condición para recibir el servicio.`,
  formatDate: serviceDate =>
    format(new TZDate(new Date(serviceDate), 'UTC'), "EEEE d 'de' MMMM", {
      locale: spanishLocale,
    }),
  formatBuildings: labels => formatBuildingList('edificio', labels),
  formatConfirmation: propertyName =>
    `Te registraste para recibir avisos del servicio de basura de ${propertyName}. Normalmente 1 mensaje por noche de servicio. Pueden aplicarse tarifas de mensajes y datos. Responde HELP para obtener ayuda.`,
  formatReminder: (propertyName, date, time) =>
    `Recogemos la basura en ${propertyName} el ${date}. Hora de inicio: ${time}. Saca tu bote antes.`,
  formatExclusion: buildings => `Sin servicio: ${buildings}.`,
  formatCancellation: (location, date) =>
    `No recogeremos la basura en ${location} el ${date}. Deja tu bote adentro.`,
  help: 'Avisos del servicio de basura. Si necesitas ayuda, contacta a la oficina de tu comunidad. Pueden aplicarse tarifas de mensajes y datos. Responde START para reanudar.',
  optOut: 'Responde STOP para darte de baja.',
};

export const SMS_WORDING: Record<Language, SmsWording> = {
  en: english,
  es: spanish,
};
