import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  title: 'Mensajes',
  you: 'Tú',
  list: {
    search: 'Buscar propiedades',
    unreadCount_one: '{{count, number}} sin leer',
    unreadCount_other: '{{count, number}} sin leer',
    photoCount_one: 'Foto',
    photoCount_other: '{{count}} fotos',
    waitingCount_one: '{{count}} mensaje por enviar',
    waitingCount_other: '{{count}} mensajes por enviar',
    failedCount_one: '{{count}} mensaje no enviado',
    failedCount_other: '{{count}} mensajes no enviados',
    empty: {
      title: 'Aún no hay conversaciones',
      admin:
        'Cada propiedad tiene su conversación. Agrega una propiedad en Ajustes para empezar.',
      manager:
        'Verás una conversación cuando tu empresa de recolección te vincule a una propiedad.',
      porter:
        'Puedes escribir al equipo de una propiedad los días que la tengas asignada.',
    },
  },
  thread: {
    today: 'Hoy',
    yesterday: 'Ayer',
    newMessages: 'Mensajes nuevos',
    empty: {
      title: 'Aún no hay mensajes',
      message: 'Escribe abajo para hablar con el equipo de esta propiedad.',
    },
  },
  readers: {
    title: 'Quién puede leer esto',
    explanation:
      'Los administradores, los gerentes de esta propiedad y los recolectores los días que la tengan asignada. Todos ven también los mensajes anteriores.',
    summary: 'Visible para {{names}}',
    onlyYou: 'Aún no hay nadie más',
  },
  composer: { label: 'Mensaje', addPhoto: 'Agregar una foto', send: 'Enviar' },
  link: {
    pickup: 'Registro de recolección',
    unit: 'Historial de la unidad',
    remove: 'Quitar el enlace',
    loading: 'Cargando el enlace…',
    unavailable: 'No se pudo cargar el enlace',
  },
  status: {
    sending: 'Enviando…',
    waiting: 'Por enviar',
    failed: 'No se envió. {{cause}}',
    writtenAt: 'Escrito el {{time}}',
  },
  discard: {
    action: 'Descartar',
    title: '¿Descartar este mensaje?',
    message: 'Se borrará de este teléfono, con sus fotos, y no se enviará.',
    confirm: 'Descartar mensaje',
  },
};
