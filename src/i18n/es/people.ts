import type { people as english } from '../en/people';

export const people: typeof english = {
  title: 'Personas',
  searchPlaceholder: 'Buscar por nombre o correo',
  name: 'Nombre',
  role: 'Rol',
  properties: 'Propiedades',
  status: 'Estado',
  statuses: {
    active: 'Activas',
    invited: 'Invitadas',
    deactivated: 'Inactivas',
  },
  roleFilters: {
    all: 'Todos',
    porter: 'Recolectores',
    admin: 'Admins',
    manager: 'Gerentes',
  },
  shortRoles: { porter: 'Recolector', admin: 'Admin', manager: 'Gerente' },
  roleDescriptions: {
    porter: 'Hace las rutas, toma las fotos y reporta incidencias.',
    admin: 'Ve todo y administra los ajustes y las personas.',
    manager: 'Tu cliente. Solo ve sus propiedades.',
  },
  empty: {
    active: {
      title: 'Todavía no hay nadie',
      message: 'Invita a tus recolectores y a los gerentes.',
    },
    invited: {
      title: 'No hay invitaciones pendientes',
      message: 'Quienes invites aparecen aquí hasta que crean su cuenta.',
    },
    deactivated: {
      title: 'No hay cuentas inactivas',
      message:
        'Si alguien se va, desactiva su cuenta desde su perfil. Su trabajo se conserva.',
    },
    filtered: {
      title: 'Sin resultados',
      message: 'Prueba con otro nombre, rol o estado.',
    },
  },
  invite: {
    title: 'Invitar a alguien',
    propertiesHint: 'Puedes cambiarlas después.',
    language: 'Idioma del correo',
    languages: { en: 'Inglés', es: 'Español' },
    submit: 'Enviar invitación',
    sentTitle: 'Invitaste a {{name}}',
    sentMessage:
      'Va un correo en camino a {{email}}. El enlace vence en {{days}} días.',
    another: 'Invitar a alguien más',
  },
  invitation: {
    expires: 'Vence el {{date}}',
    expired: 'Venció. Envíala de nuevo.',
    share: 'Compartir el enlace',
    shareHint: 'Por mensaje de texto u otra app',
    resend: 'Reenviar el correo',
    resent: 'Va una invitación nueva en camino a {{email}}',
    revoke: 'Anular la invitación',
    revokeTitle: '¿Anular esta invitación?',
    revokeMessage:
      'Los enlaces enviados a {{name}} dejarán de funcionar. Puedes enviarle otra invitación después.',
    revokeConfirm: 'Anular',
    revoked: 'Invitación anulada',
  },
  sharedMessages: {
    invitation:
      '{{name}}, te invitamos a unirte a {{companyName}}. Crea tu cuenta aquí: {{url}}',
    passwordReset:
      '{{name}}, elige aquí una contraseña nueva para tu cuenta de {{companyName}}: {{url}}',
  },
  person: {
    title: 'Perfil',
    active: 'Activo',
    deactivated: 'Inactivo',
    deactivatedSince: 'Sin acceso desde el {{time}}',
    self: 'Esta es tu cuenta',
    upcomingAssignments_one: '{{count, number}} asignación pendiente',
    upcomingAssignments_other: '{{count, number}} asignaciones pendientes',
    editName: 'Editar nombre',
    nameSaved: 'Nombre guardado',
    changeRole: 'Cambiar rol',
    roleSaved: 'Rol cambiado',
    noProperties: 'Ninguna todavía. Elige las que administra.',
    propertiesSaved: 'Propiedades guardadas',
    access: 'Acceso',
    assignmentsWarning_one:
      'Se le quitará {{count, number}} asignación pendiente. Reasígnala en el calendario.',
    assignmentsWarning_other:
      'Se le quitarán {{count, number}} asignaciones pendientes. Asigna otro recolector a sus rutas.',
    selfWarning:
      'Es tu propia cuenta. Solo otro administrador puede deshacerlo.',
  },
  access: {
    shareResetLink: 'Restablecer su contraseña',
    shareResetLinkHint:
      'Comparte un enlace de un solo uso, válido por {{hours}} horas',
    deactivate: 'Desactivar cuenta',
    deactivateHint: 'Su trabajo anterior se conserva',
    deactivateTitle: '¿Desactivar a {{name}}?',
    deactivateMessage:
      'Perderá el acceso de inmediato. Puedes reactivar su cuenta cuando quieras.',
    deactivatePorterMessage:
      'Perderá el acceso de inmediato. El trabajo ya guardado en su teléfono podrá enviarse durante {{hours}} horas.',
    deactivateConfirm: 'Desactivar',
    deactivated: 'Desactivaste la cuenta de {{name}}',
    reactivate: 'Reactivar cuenta',
    reactivateHint: 'Entrará con la misma contraseña',
    reactivated: '{{name}} ya puede iniciar sesión',
  },
  changePassword: {
    title: 'Cambiar contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    newPasswordHint:
      'Al menos {{minLength}} caracteres. Puedes usar varias palabras.',
    confirmation: 'Repite la contraseña nueva',
    mismatch: 'Las dos contraseñas no coinciden.',
    signOutNotice:
      'Tu sesión sigue abierta en este teléfono y se cierra en los demás dispositivos.',
    submit: 'Guardar contraseña',
    saved: 'Contraseña cambiada',
  },
  forgotPassword: {
    title: 'Restablecer contraseña',
    description:
      'Escribe tu correo y te enviaremos un enlace para elegir una contraseña nueva.',
    submit: 'Enviar enlace',
    supervisorHint:
      '¿No puedes entrar a tu correo? Tu supervisor puede enviarte el enlace por mensaje.',
    sentTitle: 'Revisa tu correo',
    sentMessage:
      'Si {{email}} tiene una cuenta, el enlace va en camino. Vence en {{minutes}} minutos.',
    backToSignIn: 'Volver a iniciar sesión',
  },
};
