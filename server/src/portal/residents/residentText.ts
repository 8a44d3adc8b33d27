import type { Language } from '../../domain/languages.ts';

const english = {
  languageLink: 'View in English',
  title: 'Never miss trash night',
  formatDescription: (propertyName: string): string =>
    `Get a text before each pickup at ${propertyName}, and when service changes.`,
  unitLabel: 'Unit number',
  unitHint: 'Add your building if it has a number.',
  phoneLabel: 'Mobile number',
  phoneHint: 'We text only between 8 AM and 9 PM.',
  submit: 'Sign up for texts',
  errors: {
    unitNumber: 'Enter your unit number, such as 204.',
    phone:
      'Enter one mobile number with its area code, such as (214) 555-0142.',
    consent: 'Check the box to agree to receive texts.',
  },
  invalidFields: 'You’re not signed up yet. Check the marked fields.',
  rateLimited:
    'There have been too many sign-ups just now, so yours was not saved. Try again in an hour, or switch between Wi-Fi and mobile data.',
  success: {
    title: 'You’re signed up',
    formatMessage: (propertyName: string): string =>
      `Your number is on the list for ${propertyName}.`,
    confirmation:
      'A new number gets a confirmation text between 8 AM and 9 PM. You can close this page.',
    notConfigured:
      'Texts have not started here yet. You will get them once they do. You can close this page.',
    optOut:
      'Reply STOP to any text to opt out. If you opted out before, reply START to one of our texts to get them again.',
  },
  invalidCode: {
    title: 'This code no longer works',
    description:
      'Look for a newer poster, or ask your leasing office for the current code. If you already signed up, you don’t need to do it again.',
  },
};

const spanish: typeof english = {
  languageLink: 'Ver en español',
  title: 'Que no se te pase sacar la basura',
  formatDescription: propertyName =>
    `Recibe un mensaje antes de cada recolección en ${propertyName} y cuando cambie el servicio.`,
  unitLabel: 'Número de unidad',
  unitHint: 'Incluye tu edificio si tiene número.',
  phoneLabel: 'Número de celular',
  phoneHint: 'Solo enviamos mensajes de 8 a.m. a 9 p.m.',
  submit: 'Quiero recibir avisos',
  errors: {
    unitNumber: 'Escribe tu número de unidad, por ejemplo 204.',
    phone:
      'Escribe un solo celular con código de área, por ejemplo (214) 555-0142.',
    consent: 'Marca la casilla para aceptar los mensajes.',
  },
  invalidFields: 'Aún no te registras. Revisa los campos marcados.',
  rateLimited:
    'Hubo demasiados registros en poco tiempo y el tuyo no se guardó. Inténtalo en una hora, o cambia entre Wi-Fi y datos móviles.',
  success: {
    title: 'Ya te registraste',
    formatMessage: propertyName =>
      `Tu número está en la lista de ${propertyName}.`,
    confirmation:
      'Los números nuevos reciben un mensaje de confirmación entre las 8 a.m. y las 9 p.m. Ya puedes cerrar esta página.',
    notConfigured:
      'Aquí todavía no se envían mensajes. Los recibirás cuando empiecen. Ya puedes cerrar esta página.',
    optOut:
      'Responde STOP a cualquier mensaje para darte de baja. Si te diste de baja antes, responde START a uno de nuestros mensajes para volver a recibirlos.',
  },
  invalidCode: {
    title: 'Este código ya no funciona',
    description:
      'Busca un cartel más reciente o pide el código actual en la oficina de tu comunidad. Si ya te registraste, no tienes que hacerlo otra vez.',
  },
};

export const RESIDENT_TEXT: Record<Language, typeof english> = {
  en: english,
  es: spanish,
};
