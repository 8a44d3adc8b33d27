import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  appName: 'Nightround',
  signIn: {
    tagline: 'Cada puerta, cada noche, con evidencia.',
    email: 'Correo electrónico',
    emailPlaceholder: 'nombre@empresa.com',
    password: 'Contraseña',
    submit: 'Iniciar sesión',
    forgotPassword: '¿Olvidaste tu contraseña?',
    invitationHint: '¿Primera vez? Pide una invitación a tu empresa.',
    sessionExpired:
      'Tu sesión terminó. Vuelve a entrar: el trabajo sin enviar sigue guardado en este teléfono.',
  },
  signOut: 'Cerrar sesión',
  deactivated: {
    title: 'Tu cuenta fue desactivada',
    message: 'Si es un error, habla con tu supervisor.',
    unsent_one: 'Falta enviar {{count, number}} registro',
    unsent_other: 'Faltan {{count, number}} registros por enviar',
    unsentHint:
      'Deja la app abierta y con señal. Tu trabajo se acepta durante 72 horas.',
    details: 'Detalles',
    allSent: 'Todo tu trabajo se envió.',
    confirmSignOut: '¿Cerrar sesión con trabajo sin enviar?',
    confirmSignOutMessage:
      'No podrás volver a entrar para enviarlo, a menos que reactiven tu cuenta.',
    signOutAnyway: 'Cerrar sesión de todos modos',
  },
};
