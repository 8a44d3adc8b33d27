import type { routeRun as english } from '../en/routeRun';

export const routeRun: typeof english = {
  timer: 'En turno {{hours}}:{{minutes}}',
  progressTotal: ' / {{unitCount, number}} listas',
  timeLeft: 'Aprox. {{duration}} más',
  report: 'Reportar',
  photoNext: 'Foto {{number}}',
  building: {
    complete: '{{name}}, completo',
    remaining_one: '{{name}}, falta {{count}} unidad',
    remaining_other: '{{name}}, faltan {{count}} unidades',
  },
  row: {
    next: 'Siguiente',
    returnVisit: 'Regresar',
    cameraHint: 'Abre la cámara',
    detailsHint: 'Muestra el resultado y permite cambiarlo',
    moreActions: 'Más acciones',
  },
  unit: {
    photo: 'Foto de la unidad {{number}}',
    takePhoto: 'Tomar foto',
    retake: 'Repetir foto',
    clear: 'Borrar resultado',
    report: 'Reportar incidencia',
    syncState: {
      local: 'Guardado en el teléfono',
      uploading: 'Enviando',
      failed: 'No se pudo enviar',
      synced: 'Enviado',
    },
  },
  returnVisit: {
    title: 'Regresa a {{number}} · {{building}}',
    photoRequired:
      'Una visita de regreso necesita foto, aunque no haya nada en la puerta.',
  },
  reason: {
    title: {
      no_bin: 'Sin bote en {{number}}',
      skipped: 'Omitir {{number}}',
    },
    subtitle: 'Elige un motivo',
    addPhoto: 'Agregar una foto',
    required: 'Elige un motivo de arriba o escribe uno.',
    other: 'Otro motivo',
  },
  search: {
    open: 'Buscar una unidad',
    close: 'Cerrar búsqueda',
    placeholder: 'Número de unidad',
    emptyTitle: 'Ninguna unidad coincide con “{{searchText}}”',
    emptyMessage: 'Revisa el número de la puerta.',
  },
  options: {
    title: 'Opciones de la lista',
    pendingOnly: 'Solo pendientes',
    pendingOnlyHint: 'Oculta las unidades que ya están listas',
    reverse: 'Invertir el recorrido',
    reverseHint: 'Empieza por la última puerta',
  },
  nothingPending: {
    title: 'No queda nada pendiente',
    message: 'Marca salida cuando termines.',
  },
  clockOut: {
    action: 'Marcar salida',
    shortAction: 'Salida',
    title: '¿Marcar salida ahora?',
    confirm: 'Marcar salida de todos modos',
    cancel: 'Seguir trabajando',
    pendingTitle_one: 'Queda {{count, number}} unidad pendiente',
    pendingTitle_other: 'Quedan {{count, number}} unidades pendientes',
    pendingMessage_one: 'Aparecerá sin servicio si nadie la termina.',
    pendingMessage_other: 'Aparecerán sin servicio si nadie las termina.',
    offSiteTitle: 'Estás a {{distance}} del sitio',
    offSiteMessage: 'Tu supervisor verá que marcaste salida fuera del sitio.',
  },
  ended: {
    header: 'Ruta',
    title: 'Este turno terminó',
    message:
      'Se cerró automáticamente o en otro teléfono. Todo lo que registraste está guardado.',
    action: 'Volver a tus rutas',
  },
  summary: {
    title: 'Turno terminado',
    complete: 'No faltó ninguna puerta. Buen trabajo.',
    clockIn: 'Entrada',
    clockOut: 'Salida',
    duration: 'Tiempo en turno',
    sentTitle: 'Todo está enviado',
    sentMessage: 'Ya puedes guardar el teléfono.',
    unsentTitle_one: 'Falta enviar {{count, number}} registro',
    unsentTitle_other: 'Faltan {{count, number}} registros por enviar',
    unsentMessage:
      'Tu trabajo está guardado en el teléfono. Deja la app abierta cuando tengas señal.',
    failedTitle_one: 'No se pudo enviar {{count, number}} registro',
    failedTitle_other: 'No se pudieron enviar {{count, number}} registros',
    failedMessage: 'Revisa el motivo antes de irte.',
    viewQueue: 'Ver',
  },
  introduction: {
    position: 'Paso {{position}} de {{total}}',
    next: 'Continuar',
    finish: 'Entendido',
    photo: {
      title: 'Un toque por puerta',
      message:
        'Toma la foto y la cámara pasa a la siguiente unidad. ¿No hay nada? Toca Sin bote. ¿Puerta equivocada? Toca Cambiar.',
    },
    gestures: {
      title: 'Desliza o presiona',
      message:
        'En la lista, desliza a la derecha para Sin bote y a la izquierda para omitir. Mantén presionado para ver más.',
    },
    offline: {
      title: '¿Sin señal? Sigue adelante',
      message:
        'Tu trabajo se guarda en el teléfono y se envía solo. El indicador de arriba cuenta lo que falta por enviar.',
    },
  },
};
