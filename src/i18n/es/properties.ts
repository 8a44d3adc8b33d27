import type { properties as english } from '../en/properties';

export const properties: typeof english = {
  list: {
    title: 'Propiedades',
    searchPlaceholder: 'Nombre, dirección o región',
    status: 'Estado',
    statuses: {
      active: 'Activas',
      archived: 'Archivadas',
    },
    empty: {
      active: {
        title: 'Agrega tu primera propiedad.',
        message: 'Solo necesitas su dirección y un punto en el mapa.',
      },
      archived: {
        title: 'No hay nada archivado',
        message:
          'Cuando termine un contrato, archiva la propiedad para conservar sus fotos e informes.',
      },
      search: {
        title: 'Ninguna propiedad coincide',
        message: 'Revisa lo que escribiste o prueba con la calle o la región.',
      },
    },
  },
  checklist: {
    done: 'Listo',
    property: {
      title: 'Agrega tu primera propiedad.',
      message: 'Tres pasos y empiezas esta noche.',
      step: 'Agrega una propiedad',
      detail: 'Dirección y geocerca',
      action: 'Agregar propiedad',
    },
    units: {
      title: 'Ahora agrega sus unidades.',
      message: 'Dos pasos más y empiezas esta noche.',
      step: 'Agrega sus unidades',
      detail: 'Importa una lista o escribe un rango',
      action: 'Agregar unidades',
    },
    porter: {
      title: 'Invita a tu primer recolector.',
      message: 'Recibirá un enlace para crear su contraseña.',
      step: 'Invita a un recolector',
      detail: 'Luego asigna una ruta',
      action: 'Invitar recolector',
    },
    route: {
      title: 'Crea la primera ruta.',
      message: 'Elige noches y horario. Agrega a tu recolector cuando acepte.',
      step: 'Asigna una ruta',
      detail: 'Edificios, noches y recolector',
      action: 'Crear una ruta',
    },
  },
  gaps: {
    openRoutes: 'Rutas',
    noUnits: {
      title: 'Aún sin unidades',
      message: 'Importa una lista o escribe un rango.',
      action: 'Agregar unidades',
    },
    noRoute: {
      title: 'Aún sin ruta',
      message: 'No se programa nada hasta que haya una ruta.',
      action: 'Crear una ruta',
    },
    unroutedBuildings: {
      title_one: '{{count, number}} edificio sin ruta',
      title_other: '{{count, number}} edificios sin ruta',
      message: 'Los recolectores solo van a los edificios de una ruta.',
      action: 'Agregar a una ruta',
    },
  },
  setup: {
    title: 'Propiedad',
    buildings: 'Edificios y unidades',
    progress: 'Avance y fotos',
    progressDetail: 'Esta noche y las anteriores',
    inviteManager: 'Invitar a un gerente',
    inviteManagerDetail: 'Para los informes y el portal',
    noManagerDetail: 'Ningún gerente recibe sus informes',
    details: 'Detalles',
    region: 'Región',
    accessNotes: 'Notas de acceso',
    archivedTitle: 'Archivada',
    archivedMessage:
      'No hay noches programadas. Sus fotos e informes se conservan.',
  },
  form: {
    newTitle: 'Nueva propiedad',
    editTitle: 'Editar propiedad',
    name: 'Nombre de la propiedad',
    address: 'Dirección',
    addressPlaceholder: 'Calle, ciudad y estado',
    timezoneHint: 'El horario de servicio sigue esta zona horaria.',
    region: 'Región (opcional)',
    managers: 'Gerentes',
    managersHint:
      'Reciben los informes de cada noche y los avisos de incidencias.',
    noManagers: 'Ninguno todavía',
    managersEmpty:
      'Aún no hay gerentes con cuenta. Guarda la propiedad y luego invita a uno desde su página.',
    managersFailed: 'No se cargó. Toca para reintentar.',
    accessNotes: 'Notas de acceso (opcional)',
    accessNotesPlaceholder:
      'Código del portón, estacionamiento, dónde está el compactador',
    accessNotesHint:
      'Solo las ven los administradores y los recolectores de esa noche.',
    save: 'Guardar propiedad',
    saved: 'Propiedad guardada',
  },
  geofence: {
    title: 'Geocerca',
    instructions:
      'Marca el centro de la propiedad: usa tu ubicación, pega desde una app de mapas o toca el mapa.',
    instructionsWithoutMap:
      'Marca el centro de la propiedad: usa tu ubicación o pega desde una app de mapas.',
    map: 'Mapa de la geocerca',
    center: 'Centro',
    coordinates: 'Coordenadas o enlace de mapa',
    coordinatesPlaceholder: 'Latitud, longitud',
    radius: 'Radio de entrada',
    radiusHint: 'Debe cubrir todos los edificios y el estacionamiento.',
    meters: '{{radiusM, number}} m',
    decreaseRadius: 'Reducir el radio',
    increaseRadius: 'Aumentar el radio',
    errors: {
      required: 'Marca dónde está la propiedad.',
      invalid:
        'Escribe la latitud y luego la longitud, como 32.7767, -96.7970.',
      link: 'Este enlace no tiene coordenadas. En la app de mapas, mantén presionado el lugar y copia sus números.',
    },
  },
  location: {
    use: 'Usar mi ubicación',
    openSettings: 'Ajustes',
    problems: {
      permission: 'Permite el acceso a la ubicación o pega las coordenadas.',
      approximate: 'Activa la ubicación precisa o pega las coordenadas.',
      services_off: 'Activa la ubicación del teléfono o pega las coordenadas.',
      weak_signal:
        'La señal de GPS es muy débil aquí. Sal al exterior e inténtalo de nuevo.',
    },
  },
  actions: {
    archive: {
      label: 'Archivar propiedad',
      detail: 'Detiene el servicio y conserva el historial',
      title: '¿Archivar {{name}}?',
      message:
        'Sus próximas noches salen del calendario, también la de hoy si nadie ha marcado entrada. Las fotos y los informes se conservan, y puedes restaurarla después.',
      confirm: 'Archivar',
      result: 'Se archivó {{name}}',
    },
    restore: {
      label: 'Restaurar propiedad',
      detail: 'Vuelve a programar sus rutas',
      title: '¿Restaurar {{name}}?',
      message:
        'Sus rutas se reanudan en la próxima noche de servicio, con sus recolectores habituales.',
      confirm: 'Restaurar',
      result: 'Se restauró {{name}}',
    },
    delete: {
      label: 'Eliminar propiedad',
      detail: 'Solo mientras no tenga historial',
      title: '¿Eliminar {{name}}?',
      message:
        'También se eliminan sus edificios, unidades y rutas. No se puede deshacer.',
      confirm: 'Eliminar',
      result: 'Se eliminó {{name}}',
    },
  },
};
