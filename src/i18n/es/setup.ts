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
    People: { title: 'Personas', subtitle: 'Invitaciones, roles y acceso' },
    Hours: { title: 'Horas', subtitle: 'Turnos semanales y nómina' },
    PhotoArchive: {
      title: 'Archivo de fotos',
      subtitle: 'Fotos por unidad y noche',
    },
    CompanySettings: {
      title: 'Datos de la empresa',
      subtitle: 'Nombre, zona horaria e informes',
    },
    Branding: { title: 'Marca', subtitle: 'Tu logo y tus colores' },
    AccountSettings: {
      title: 'Cuenta',
      subtitle: 'Idioma, contraseña y cerrar sesión',
    },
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
