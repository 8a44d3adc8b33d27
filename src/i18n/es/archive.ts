import type { archive as english } from '../en/archive';

export const archive: typeof english = {
  title: 'Archivo de fotos',
  search: 'Busca una unidad, como 204',
  property: 'Propiedad',
  allProperties: 'Todas las propiedades',
  allDates: 'Todas las noches',
  noRecord: 'Sin recolección registrada',
  attachToMessage: 'Adjuntar a un mensaje',
  start: {
    title: 'Encuentra la foto de cada puerta',
    message:
      'Escribe un número de unidad o elige una propiedad para ver sus fotos.',
    action: 'Elegir una propiedad',
  },
  noUnits: {
    title: 'No hay una unidad “{{unitNumber}}”',
    message: 'Escribe el número completo de la unidad, sin el edificio.',
  },
  noPhotos: {
    title: 'Aún no hay fotos',
    dateTitle: 'No hay fotos de esa noche',
    message: 'Las fotos aparecen aquí cuando los recolectores las envían.',
    action: 'Ver todas las noches',
  },
  results: {
    all: 'Unidades',
    flagged: 'Recolecciones con alerta',
    exceptions: 'Sin bote u omitidas',
    pending: 'Unidades pendientes',
    notStarted: {
      title: 'El servicio no ha empezado',
      message:
        'Las unidades aparecen cuando empieza el horario o un recolector marca entrada.',
    },
    noMatches: {
      title: 'No quedan unidades aquí',
      message: 'Regresa para ver las unidades de cada edificio.',
    },
  },
  pickup: {
    title: 'Recolección',
    photo: 'Foto de la puerta',
    openPhoto: 'Abrir la foto en pantalla completa',
    noPhoto: 'No se tomó foto',
    reason: 'Motivo',
    taken: 'Tomada',
    recorded: 'Registrada',
    location: 'Ubicación',
    coordinates: 'GPS',
    onSite: 'En el sitio',
    distance: 'A {{distance}}',
    noLocation: 'No registrada',
    porter: 'Recolector',
    received: 'Recibida',
    earlierDates: 'Noches anteriores',
    fullHistory: 'Historial completo de la unidad',
    superseded:
      'Otro registro es el resultado de esa noche. Este se conserva como historial.',
    cleared: 'El recolector borró su registro anterior de esta unidad.',
  },
  history: {
    title: 'Historial de la unidad',
    sections: {
      pickups: 'Registros',
      issues: 'Incidencias',
      returnVisits: 'Visitas',
    },
    dates: 'Noches',
    latest: 'Recientes',
    cleared: 'Borrada',
    otherPickups_one: 'Otro registro de esa noche',
    otherPickups_other: 'Otros registros de esa noche',
    unscheduled: 'No estaba en la ruta de esa noche, así que no se cuenta.',
    inactive: 'Esta unidad ya no recibe servicio. Su historial se conserva.',
    empty: {
      title: 'No hay noches que mostrar',
      message: 'Cada noche aparece aquí cuando empieza su servicio.',
    },
    noIssues: {
      title: 'No hay incidencias en esta unidad',
      message:
        'Aquí aparecen las infracciones y los desechos que reportan los recolectores.',
    },
  },
  returnVisit: {
    report: 'Reportar basura sin recoger',
    explanation:
      'La unidad se resalta en la ruta actual o en la próxima del recolector. Recibirás su foto cuando termine.',
    note: 'Nota para el recolector',
    notePlaceholder: 'Aún hay dos bolsas en la puerta.',
    submit: 'Solicitar visita de regreso',
    requested: 'Visita de regreso solicitada',
    requestedBy: 'Solicitada por {{name}} · {{time}}',
    openTitle: 'Visitas de regreso pendientes',
    openNotice:
      'Hay una visita de regreso en la ruta actual o en la próxima del recolector.',
    status: {
      open: 'Esperando al recolector',
      completed: 'Realizada',
    },
    empty: {
      title: 'No hay visitas de regreso',
      message:
        'Si quedó basura sin recoger, repórtalo y el recolector regresará.',
    },
    withdraw: {
      action: 'Retirar solicitud',
      title: '¿Retirar esta solicitud?',
      message: 'El recolector ya no la verá en su ruta.',
      confirm: 'Retirar',
      done: 'Solicitud retirada',
    },
  },
};
