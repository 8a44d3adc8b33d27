import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Cuenta',
  changePassword: 'Cambiar contraseña',
  version: 'Nightround {{version}}',
  language: {
    title: 'Idioma',
    automatic: 'Igual que el teléfono',
  },
  help: {
    title: 'Cómo trabajar una ruta',
    hint: 'Toques, gestos y falta de señal',
  },
  shifts: {
    title: 'Mis turnos',
    hint: 'Turnos recientes y horas',
    thisWeek: 'Esta semana',
    lastWeek: 'Semana pasada',
    recent: 'Turnos recientes',
    collected_one: '{{count, number}} recogida',
    collected_other: '{{count, number}} recogidas',
    open: 'En turno',
    autoClosed: 'Sin salida, así que no cuenta. Avisa a tu supervisor.',
    emptyTitle: 'Aún no tienes turnos',
    emptyMessage: 'Tus horas aparecerán aquí después de tu primera entrada.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Necesitarás tu contraseña y señal para volver a entrar.',
    confirm: 'Sí, cerrar sesión',
    confirmAnyway: 'Cerrar sesión de todos modos',
    unsentTitle_one: 'Falta enviar {{count, number}} registro',
    unsentTitle_other: 'Faltan {{count, number}} registros por enviar',
    unsentMessage:
      'Nadie verá este trabajo hasta que vuelvas a entrar en este teléfono.',
    openShiftTitle: 'Sigues en turno',
    openShiftMessage: 'Marca salida primero para que cuenten tus horas.',
    view: 'Ver',
  },
};
