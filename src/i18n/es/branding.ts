import type { branding as english } from '../en/branding';

export const branding: typeof english = {
  title: 'Marca',
  subtitle: 'App, portal, correos e informes',
  preview: {
    title: 'Vista previa',
    status: 'Activo',
    action: 'Marcar entrada',
  },
  logo: {
    add: 'Agrega tu logo',
    replace: 'Cambiar logo',
    remove: 'Quitar logo',
    hint: 'PNG, JPEG o WebP, hasta {{maxMegabytes}} MB',
    tooLarge:
      'Esta imagen pesa más de {{maxMegabytes}} MB. Elige una más ligera.',
  },
  primaryColor: 'Principal',
  accentColor: 'Acento',
  presets: {
    orange: 'Naranja',
    green: 'Verde',
    sky: 'Celeste',
    violet: 'Violeta',
    yellow: 'Amarillo',
    pink: 'Rosa',
  },
  hue: 'Tono',
  shade: 'Brillo',
  hex: 'Código hexadecimal',
  hexShort: 'Hex',
  invalidHex: 'Escribe un código de seis caracteres, como #34D27B.',
  contrast: {
    passing: 'Legible',
    failing: 'Oscuro',
    message: 'El contraste es {{ratio}}:1. Necesita {{minRatio}}:1 o más.',
    useSuggestion: 'Aclarar a {{suggestedColor}}',
  },
  saved: 'Marca guardada',
  notSaved: 'No se guardó. {{reason}}',
};
