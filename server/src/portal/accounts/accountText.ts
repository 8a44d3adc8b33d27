import { EMAILED_RESET_LINK_LIFETIME_MINUTES } from '../../domain/accounts.ts';
import type { Language } from '../../domain/languages.ts';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../domain/limits.ts';

const english = {
  emailLabel: 'Email',
  emailError: 'Enter an email address, like name@example.com.',
  nameLabel: 'Your name',
  nameError: 'Enter your name.',
  passwordLabel: 'New password',
  passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`,
  passwordError: `Use between ${MIN_PASSWORD_LENGTH} and ${MAX_PASSWORD_LENGTH} characters.`,
  confirmationLabel: 'Repeat the password',
  confirmationError: 'The two passwords don’t match.',
  signIn: 'Sign in to the portal',
  backToSignIn: 'Back to sign-in',
  formatAppInstruction: (email: string): string =>
    `Open the Nightround app on your phone and sign in as ${email}.`,
  formatPortalInstruction: (email: string): string =>
    `Sign in as ${email}, here or in the Nightround app.`,
  expiredLinkTitle: 'This link no longer works',
  invitation: {
    formatTitle: (companyName: string): string => `Join ${companyName}`,
    descriptions: {
      porter: 'Choose a password for your porter account.',
      admin: 'Choose a password for your admin account.',
      manager: 'Choose a password for your property manager account.',
    },
    submit: 'Create account',
    successTitle: 'Your account is ready',
    expired:
      'It has expired or was already used. If you have created your account, sign in to the Nightround app or, as a manager, to the portal. Otherwise, ask the person who invited you for a new link.',
    emailInUseTitle: 'You already have an account',
    emailInUse:
      'This email address belongs to an existing account. Ask the person who invited you to use another address.',
  },
  forgotPassword: {
    title: 'Forgot your password?',
    description:
      'Enter your email and we’ll send you a link to choose a new one.',
    submit: 'Send reset link',
    successTitle: 'Check your email',
    formatSuccess: (email: string): string =>
      `If ${email} has an account, a reset link is on its way. It works for ${EMAILED_RESET_LINK_LIFETIME_MINUTES} minutes.`,
    rateLimited:
      'Too many requests. Look for a link in your inbox and spam folder, or try again in an hour.',
  },
  resetPassword: {
    title: 'Choose a new password',
    description: 'You’ll be signed out on all your devices.',
    submit: 'Save password',
    successTitle: 'Password changed',
    expired: 'It has expired or was already used.',
    requestLink: 'Get a new link',
  },
};

const spanish: typeof english = {
  emailLabel: 'Correo electrónico',
  emailError: 'Escribe un correo, como nombre@ejemplo.com.',
  nameLabel: 'Tu nombre',
  nameError: 'Escribe tu nombre.',
  passwordLabel: 'Contraseña nueva',
  passwordHint: `Al menos ${MIN_PASSWORD_LENGTH} caracteres. Puedes usar varias palabras.`,
  passwordError: `Usa entre ${MIN_PASSWORD_LENGTH} y ${MAX_PASSWORD_LENGTH} caracteres.`,
  confirmationLabel: 'Repite la contraseña',
  confirmationError: 'Las dos contraseñas no coinciden.',
  signIn: 'Iniciar sesión en el portal',
  backToSignIn: 'Volver a iniciar sesión',
  formatAppInstruction: email =>
    `Abre la app Nightround en tu teléfono e inicia sesión con ${email}.`,
  formatPortalInstruction: email =>
    `Inicia sesión con ${email}, aquí o en la app Nightround.`,
  expiredLinkTitle: 'Este enlace ya no funciona',
  invitation: {
    formatTitle: companyName => `Únete a ${companyName}`,
    descriptions: {
      porter: 'Elige una contraseña para tu cuenta de recolector.',
      admin: 'Elige una contraseña para tu cuenta de administrador.',
      manager: 'Elige una contraseña para tu cuenta de gerente.',
    },
    submit: 'Crear cuenta',
    successTitle: 'Tu cuenta está lista',
    expired:
      'Venció o ya se usó. Si ya creaste tu cuenta, inicia sesión en la app Nightround o, si eres gerente, en el portal. Si no, pide un enlace nuevo a quien te invitó.',
    emailInUseTitle: 'Ya tienes una cuenta',
    emailInUse:
      'Este correo pertenece a otra cuenta. Pide a quien te invitó que use un correo distinto.',
  },
  forgotPassword: {
    title: '¿Olvidaste tu contraseña?',
    description:
      'Escribe tu correo y te enviaremos un enlace para elegir una nueva.',
    submit: 'Enviar enlace',
    successTitle: 'Revisa tu correo',
    formatSuccess: email =>
      `Si ${email} tiene una cuenta, el enlace va en camino. Vence en ${EMAILED_RESET_LINK_LIFETIME_MINUTES} minutos.`,
    rateLimited:
      'Demasiadas solicitudes. Busca el enlace en tu bandeja de entrada y en spam, o inténtalo de nuevo en una hora.',
  },
  resetPassword: {
    title: 'Elige una contraseña nueva',
    description: 'Se cerrará tu sesión en todos tus dispositivos.',
    submit: 'Guardar contraseña',
    successTitle: 'Contraseña cambiada',
    expired: 'Venció o ya se usó.',
    requestLink: 'Pedir un enlace nuevo',
  },
};

export const ACCOUNT_TEXT: Record<Language, typeof english> = {
  en: english,
  es: spanish,
};
