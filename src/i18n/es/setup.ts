import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  title: 'Ajustes',
  signedInAs: 'Sesión de {{name}}',
  reportTime: 'Informes: {{time}}',
  sections: {
    operations: 'Operación',
    records: 'Registros',
    company: 'Empresa',
  },
  rows: {
    Properties: {
      title: 'Propiedades',
      subtitle: 'Edificios, unidades y rutas',
    },
    Schedule: { title: 'Calendario', subtitle: 'Asignar y cancelar noches' },
    People: { title: 'Personas', subtitle: 'Invitaciones, roles y acceso' },
    Hours: { title: 'Horas', subtitle: 'Turnos semanales y nómina' },
    PhotoArchive: {
      title: 'Archivo de fotos',
      subtitle: 'Fotos por unidad y noche',
    },
    NightlyReports: {
      title: 'Informes nocturnos',
      subtitle: 'PDF, envíos y cumplimiento',
    },
    CompanySettings: {
      title: 'Datos de la empresa',
      subtitle: 'Nombre, zona horaria e informes',
    },
    Branding: { title: 'Marca', subtitle: 'Tu logo y tus colores' },
    PhotoRetention: {
      title: 'Conservación de fotos',
      subtitle: 'Cuánto tiempo se guardan',
    },
    AccountSettings: {
      title: 'Cuenta',
      subtitle: 'Idioma, contraseña y cerrar sesión',
    },
  },
  retention: {
    heading: 'Guardar las fotos',
    unlimited: 'Sin límite de tiempo',
    period: 'Por {{period}}',
    days: '{{dayCount}} días',
    years_one: '{{count}} año',
    years_other: '{{count}} años',
    hint: 'Incluye las fotos de recolecciones, incidencias y mensajes. Los registros, las cifras y los informes en PDF se guardan siempre.',
    confirmTitle: '¿Guardar las fotos por {{period}}?',
    confirmMessage:
      'Desde ahora se borrarán las fotos de más de {{period}}. No se podrán recuperar.',
    confirm: 'Borrar fotos antiguas',
    saved: 'Plazo de conservación guardado',
  },
  company: {
    name: 'Nombre de la empresa',
    nameHint: 'Aparece en el portal, los correos y los informes.',
    timezoneHint:
      'Se usa para los informes y las propiedades nuevas. Las que ya existen conservan la suya.',
    reports: 'Informes nocturnos',
    reportSendTime: 'Hora de envío',
    reportSendTimeHint:
      'A esta hora, los gerentes reciben el PDF de la noche anterior.',
    saved: 'Datos de la empresa guardados',
  },
};
