import type { residents as english } from '../en/residents';

export const residents: typeof english = {
  title: 'QR para residentes',
  setupRowDetail: 'Cartel, contactos y avisos',
  notConfigured: {
    title: 'Los SMS no están configurados',
    message:
      'Los residentes pueden registrarse, pero no se envían mensajes. Pide a quien administra tu servidor que conecte un proveedor de SMS.',
  },
  code: {
    label: 'Código QR para registrarse en {{propertyName}}',
    caption: 'Los residentes lo escanean para recibir recordatorios por SMS.',
    sharePoster: 'Imprimir o compartir cartel',
    shareLink: 'Compartir enlace',
    shareText:
      'Recibe por SMS los recordatorios de basura de {{propertyName}}: {{registrationUrl}}',
    archived:
      'Esta propiedad está archivada, así que su código no funciona hasta que la restaures.',
  },
  rotate: {
    action: 'Reemplazar código',
    title: '¿Reemplazar este código?',
    message:
      'Los carteles y enlaces con el código actual dejan de funcionar de inmediato. Quienes ya se registraron siguen en la lista.',
    confirm: 'Sí, reemplazarlo',
    done: 'Código reemplazado. Imprime un cartel nuevo.',
  },
  contacts: {
    title: 'Contactos',
    subscribedCount_one: '{{count, number}} suscrito',
    subscribedCount_other: '{{count, number}} suscritos',
    optedOutCount_one: '{{count, number}} baja',
    optedOutCount_other: '{{count, number}} bajas',
    searchPlaceholder: 'Buscar unidad o teléfono',
    emptyTitle: 'Aún no se registra nadie',
    emptyMessage: 'Coloca el cartel en la recepción y junto a los buzones.',
    showCode: 'Ver el código QR',
    noMatchTitle: 'Ningún contacto coincide',
    noMatchMessage: 'Prueba con otra unidad o con parte de un teléfono.',
    optedOut: 'Se dio de baja',
    spanish: 'Español',
    signedUpAt: 'Registro: {{date}}, {{time}}',
    remove: 'Quitar {{phone}}',
    removeTitle: '¿Quitar {{phone}}?',
    removeMessage:
      'Este número dejará de recibir mensajes de esta propiedad. Puede volver a registrarse con el código QR.',
    removeOptedOutMessage:
      'Este número respondió STOP. Seguirá de baja, aunque vuelva a registrarse, hasta que responda START.',
    removed: 'Contacto quitado',
  },
  announcements: {
    title: 'Avisos',
    detail: 'SMS a todos los residentes',
    emptyTitle: 'Aún no hay avisos',
    emptyMessage:
      'Los recordatorios y las cancelaciones se envían solos. Escribe un aviso para lo demás, como un retraso.',
    noRecipients:
      'No hay residentes suscritos a quienes avisar. Primero coloca el cartel.',
    sentCount_one: '{{count, number}} enviado',
    sentCount_other: '{{count, number}} enviados',
    queuedCount: '{{total, number}} en espera',
    failedCount_one: '{{count, number}} fallido',
    failedCount_other: '{{count, number}} fallidos',
    noneSent: 'Ninguno enviado',
  },
  compose: {
    title: 'Nuevo aviso',
    text: 'Mensaje',
    textHint:
      'Se agregan el nombre de tu empresa y «Responde STOP para darte de baja».',
    spanishText: 'Versión en español (opcional)',
    spanishTextHint:
      'Quienes se registraron en español la reciben en lugar del mensaje de arriba.',
    quietHours:
      'Los mensajes salen de 8 a.m. a 9 p.m., hora de la propiedad, así que este esperará hasta las 8 a.m.',
    review: 'Revisar y enviar',
    confirmTitle_one: '¿Enviar a {{count, number}} residente?',
    confirmTitle_other: '¿Enviar a {{count, number}} residentes?',
    confirmMessage: 'Después no podrás editarlo ni anularlo.',
    send: 'Enviar aviso',
    queued: 'El aviso va en camino',
    deferred: 'El aviso saldrá a las 8 a.m.',
    alreadySent:
      'Tu texto anterior ya se envió. Envía de nuevo solo si los residentes también necesitan este.',
  },
};
