import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  unread: 'Sin leer',
  markAllRead: 'Marcar todas como leídas',
  emptyTitle: 'Aún no hay notificaciones',
  emptyMessage: 'Aquí verás las novedades que necesiten tu atención.',
  permission: {
    message: 'Activa las notificaciones para enterarte al momento.',
    allow: 'Activar',
    openSettings: 'Ajustes',
  },
  titles: {
    issue_reported: 'Nueva incidencia',
    issue_no_manager: 'Sin gerente a quien avisar',
    issue_undelivered: 'Incidencia sin entregar',
    message_received: 'Nuevo mensaje',
    assignment_added: 'Ruta asignada',
    assignment_removed: 'Ruta retirada',
    route_changed: 'Cambio de horario',
    service_cancelled: 'Servicio cancelado',
    service_restored: 'Servicio restablecido',
    late_start: 'Aún no marcan entrada',
    service_missed: 'No atendida',
    report_ready: 'Informe nocturno',
    report_failed: 'Informe sin enviar',
    return_visit_requested: 'Visita de regreso solicitada',
    return_visit_completed: 'Visita de regreso realizada',
  },
  bodies: {
    issue_reported: '{{issue}}',
    issue_no_manager:
      '{{issue}}. Vincula un gerente a esta propiedad para enviarla.',
    issue_undelivered:
      '{{issue}}. Ningún gerente la ha recibido aún. Contáctalos directamente.',
    message_received: '{{senderName}}: {{messageBody}}',
    message_without_text: '{{senderName}} envió un archivo adjunto.',
    assignment_added: 'Tienes esta ruta el {{date}}.',
    assignment_removed: 'Ya no tienes esta ruta el {{date}}.',
    route_changed:
      'Tus noches aquí: {{weekdays}}, {{window}} (desde el {{date}}).',
    route_without_weekdays:
      'Desde el {{date}}, esta ya no es una de tus rutas habituales.',
    service_cancelled: 'No habrá servicio el {{date}}: {{reason}}',
    service_restored: 'El servicio del {{date}} se hará como estaba previsto.',
    late_start:
      'No ha llegado ninguna entrada del {{date}}. Puede que el recolector vaya tarde o no tenga señal.',
    service_missed:
      'El horario del {{date}} terminó y no ha llegado ninguna entrada.',
    report_ready: 'El informe del {{date}} está listo.',
    report_failed: 'No se pudo enviar el informe del {{date}} a los gerentes.',
    return_visit_requested:
      'La unidad {{unitNumber}} necesita otra recolección. {{note}}',
    return_visit_completed: 'El recolector volvió a la unidad {{unitNumber}}.',
  },
};
