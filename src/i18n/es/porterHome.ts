import type { porterHome as english } from '../en/porterHome';

export const porterHome: typeof english = {
  greeting: 'Hola, {{name}}',
  periods: {
    past: 'Anoche',
    current: 'Esta noche',
    upcoming: 'Próxima noche',
  },
  notificationRequest:
    'Recibe avisos de visitas de regreso, mensajes y cambios de ruta.',
  routeCount_one: '{{count}} ruta',
  routeCount_other: '{{count}} rutas',
  navigate: 'Navegar',
  navigateFailed: 'No se pudo abrir una app de mapas en este teléfono.',
  clockIn: 'Marcar entrada',
  resume: 'Continuar',
  teammates: 'Con {{names}}',
  progress: '{{doneCount, number}} / {{unitCount, number}} listas',
  moreReturnVisits_one: '{{count}} visita de regreso más',
  moreReturnVisits_other: '{{count}} visitas de regreso más',
  status: {
    on_site: 'En el sitio',
    clocked_in: 'En turno',
    done: 'Terminada',
    in_progress: 'En curso',
    not_started: 'Sin empezar',
    cancelled: 'Cancelada',
    reassigned: 'Reasignada',
  },
  lastShift: {
    open: 'Entrada: {{time}}',
    closed: 'Salida: {{time}}',
    auto_closed: 'Sin salida desde {{time}}',
  },
  presence: {
    no_fix: {
      title: 'Buscando tu ubicación…',
      hint: 'Marca entrada a menos de {{radius}}',
    },
    stale_fix: {
      title: 'Tu ubicación no está al día',
      hint: 'Sal a un lugar abierto y revisa que la hora del teléfono sea correcta.',
    },
    low_accuracy: {
      title: 'Esperando mejor señal de GPS',
      hint: 'Aléjate de muros y techos.',
    },
    outside: {
      title: 'A {{distance}} del sitio',
      hint: 'Marca entrada a menos de {{radius}}',
    },
  },
  location: {
    undetermined: {
      title: 'Comparte tu ubicación',
      message:
        'Confirma que estás en el sitio y acompaña cada foto. Solo se lee en esta pantalla y durante el turno, nunca con la app cerrada.',
      action: 'Continuar',
    },
    denied: {
      title: 'Sin acceso a la ubicación',
      message: 'Lo necesitas para marcar entrada y trabajar una ruta.',
      action: 'Permitir ubicación',
    },
    blocked: {
      title: 'Sin acceso a la ubicación',
      message:
        'Lo necesitas para marcar entrada y trabajar una ruta. En los ajustes, permite la ubicación mientras usas la app.',
      action: 'Abrir ajustes',
    },
    approximate: {
      title: 'Ubicación precisa desactivada',
      message:
        'Una ubicación aproximada no confirma que estás en el sitio. Activa la ubicación precisa en los ajustes.',
      action: 'Abrir ajustes',
    },
    services_off: {
      title: 'La ubicación está apagada',
      message:
        'Enciende la ubicación del teléfono para marcar entrada y agregar el GPS a tus fotos.',
      action: 'Abrir ajustes',
    },
  },
  change: {
    cancelled: 'Se canceló el servicio',
    reassigned: 'Se reasignó esta ruta',
    clockOut: 'Tu trabajo está guardado. Marca salida al parar.',
    noVisit: 'No necesitas ir.',
  },
  early: {
    title: 'Esta ruta es de la próxima noche',
    message: 'Lo que registres contará para esta fecha, no para anoche.',
    confirm: 'Marcar entrada de todos modos',
  },
  conflict: {
    title: 'Un turno a la vez',
    message: 'Sigues en turno en {{propertyName}}. Primero marca salida ahí.',
    action: 'Ir al turno abierto',
  },
  empty: {
    title: 'No tienes rutas asignadas.',
    message: 'Cuando tu supervisor te asigne una ruta, aparecerá aquí.',
    action: 'Volver a revisar',
  },
};
