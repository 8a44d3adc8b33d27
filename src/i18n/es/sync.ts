import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Envíos',
  badge: {
    synced: 'Al día',
    unsent_one: '{{count, number}} por enviar',
    unsent_other: '{{count, number}} por enviar',
    failed_one: '{{count, number}} con error',
    failed_other: '{{count, number}} con error',
    unreadable_one: '{{count, number}} ilegible',
    unreadable_other: '{{count, number}} ilegibles',
    hint: 'Muestra lo que falta por enviar',
  },
  empty: {
    title: 'Todo está enviado',
    message:
      'Lo que registres sin señal espera aquí y se envía solo cuando vuelves a tener conexión.',
  },
  summary: {
    waiting_one: '{{count, number}} registro por enviar',
    waiting_other: '{{count, number}} registros por enviar',
    sending: 'Enviando ahora.',
    noSignal: 'Sin señal.',
    captivePortal:
      'No hay conexión con el servidor. Si este wifi pide iniciar sesión, hazlo o usa datos móviles.',
    serverProblem: 'El servidor no puede recibirlo por ahora.',
    blocked: 'En espera de un registro que no fue aceptado.',
    saved: 'Tu trabajo está guardado en este teléfono.',
  },
  unreadable: {
    title_one: 'No se puede leer {{count, number}} registro guardado',
    title_other: 'No se pueden leer {{count, number}} registros guardados',
    message:
      'No se borró nada. Actualiza la app y avisa a tu supervisor si este mensaje sigue aquí.',
  },
  sections: {
    failed: 'No aceptados',
    waiting: 'Por enviar',
  },
  itemTypes: {
    clock_in: 'Entrada',
    clock_out: 'Salida',
    issue: 'Incidencia',
    message: 'Mensaje',
  },
  itemStates: {
    waiting: 'En espera',
    sending: 'Enviando',
    failed: 'Con error',
  },
  clearedPickup: 'Resultado borrado',
  reasons: {
    internal_error: 'El servidor tuvo un problema.',
    invalid_request: 'El servidor no aceptó los datos. Avisa a tu supervisor.',
    not_found:
      'El servidor no encuentra la ruta o la propiedad. Avisa a tu supervisor.',
    photo_missing: 'La foto ya no está en este teléfono. Tómala de nuevo.',
  },
  nextRetry: 'Próximo intento en {{countdown}}',
  sendNow: 'Enviar ahora',
  retryAll: 'Reintentar todo',
  discard: {
    action: 'Descartar',
    confirm: 'Descartar registro',
    keep: 'Conservar',
    title: '¿Descartar este registro?',
    message:
      'Se borrará de este teléfono, junto con sus fotos, y nunca se enviará. No se puede deshacer.',
    dependentsTitle: 'También se pierde el resto del turno',
    pickups_one: 'Se borrará {{count, number}} recolección.',
    pickups_other: 'Se borrarán {{count, number}} recolecciones.',
    clockOut: 'Se borrará la salida.',
    done: 'Registro descartado',
  },
};
