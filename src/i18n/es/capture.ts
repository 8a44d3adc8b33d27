import type { capture as english } from '../en/capture';

export const capture: typeof english = {
  close: 'Cerrar la cámara',
  viewfinder: 'Cámara, unidad {{number}}',
  shutter: 'Tomar foto de la unidad {{number}}',
  position: '{{building}} · {{position}} de {{total}}',
  more: 'Más',
  change: 'Cambiar',
  later: 'Volver más tarde',
  laterHint: 'Déjala pendiente y continúa',
  following: 'Sigue: {{number}}',
  lastUnit: 'Última unidad',
  gpsAccuracy: 'GPS ±{{distance}}',
  noGps: 'Sin GPS, continúa',
  nextBuilding: 'Siguiente edificio',
  stillPending: 'Falta en {{building}}: {{numbers}}',
  nextUnit: 'Siguiente',
  doneByTeammate: '{{name}} ya hizo esta unidad.',
  replacesResult: 'Una foto nueva reemplaza el resultado de esta unidad.',
  cameraRequired:
    'Una unidad solo cuenta como recogida con una foto tomada en esta app.',
  lastResult: {
    collected: '{{number}} recogido',
    no_bin: '{{number}} sin bote',
    skipped: '{{number}} omitido',
  },
  exceptionPhoto: {
    no_bin: 'Toma la foto de Sin bote',
    skipped: 'Toma la foto de Omitido',
  },
  complete: {
    title: 'Ruta completa',
    message_one: 'La unidad está lista. Marca salida antes de irte del sitio.',
    message_other:
      'Las {{count, number}} unidades están listas. Marca salida antes de irte del sitio.',
  },
};
