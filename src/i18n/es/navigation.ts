import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  tabs: {
    Account: 'Cuenta',
    Analytics: 'Análisis',
    Issues: 'Incidencias',
    Live: 'En vivo',
    Messages: 'Mensajes',
    Reports: 'Informes',
    Setup: 'Ajustes',
    Tonight: 'Esta noche',
  },
};
