import type { analytics as english } from '../en/analytics';

export const analytics: typeof english = {
  title: 'Análisis',
  measures: {
    completionPct: 'Tasa de recolección',
    averageRouteMs: 'Ruta promedio',
    unitsPerHour: 'Unidades por hora',
  },
  dimensions: {
    property: {
      singular: 'Propiedad',
      plural: 'Propiedades',
      all: 'Todas las propiedades',
    },
    porter: {
      singular: 'Recolector',
      plural: 'Recolectores',
      all: 'Todos los recolectores',
    },
    region: {
      singular: 'Región',
      plural: 'Regiones',
      all: 'Todas las regiones',
    },
  },
  range: {
    title: 'Periodo',
    weeks_one: '{{count}} semana',
    weeks_other: '{{count}} semanas',
  },
  chart: {
    nightly: 'Por noche',
    trend: 'Tendencia',
    nextWeek: 'Próxima semana: {{value}}',
    noTrend: 'La tendencia necesita dos noches recientes.',
    projectedDate: '{{date}}, proyección',
    noSelection: 'Ninguna noche seleccionada',
    summary:
      '{{measure}}, {{range}}: {{total}} en total. Noche más baja: {{lowest}}; más alta: {{highest}}.',
    show: '{{measure}}: {{value}}. Ver gráfica',
  },
  change: {
    points: '{{points}} pts',
    up: 'Subió {{amount}}',
    down: 'Bajó {{amount}}',
    none: 'Sin cambio',
    period_one: 'vs. la noche anterior',
    period_other: 'vs. {{count}} noches previas',
  },
  basis: {
    completion: '{{collectedCount, number}} de {{expectedCount, number}}',
    completionDetail:
      '{{collectedCount, number}} de {{expectedCount, number}} recogidas · {{noBinCount, number}} sin bote',
    routes_one: '{{count, number}} ruta',
    routes_other: '{{count, number}} rutas',
    routesDetail_one: 'Según {{count, number}} ruta con salida marcada',
    routesDetail_other: 'Según {{count, number}} rutas con salida marcada',
  },
  breakdown: {
    titles: {
      property: '{{measure}} por propiedad',
      porter: '{{measure}} por recolector',
      region: '{{measure}} por región',
    },
    groupBy: 'Comparar por',
    sortAscending: 'Ordenar de menor a mayor',
    sortDescending: 'Ordenar de mayor a menor',
    noRegion: 'Sin región',
    noPorters: 'No hubo recolectores asignados en estas noches.',
    showMore: 'Ver más (quedan {{remainingCount, number}})',
  },
  export: {
    title: 'Exportar CSV',
    date: 'Por noche',
    property: 'Por propiedad',
    porter: 'Por recolector',
    region: 'Por región',
  },
  empty: {
    title: 'No hay noches recientes',
    message: 'Cada noche aparece aquí cuando termina su horario de servicio.',
  },
  noMatches: {
    title: 'Ninguna noche coincide',
    message: 'Prueba con otras fechas o quita un filtro.',
    action: 'Quitar filtros',
  },
  hours: {
    title: 'Horas',
    subtitle: 'En la hora de la empresa',
    previousWeek: 'Semana anterior',
    nextWeek: 'Semana siguiente',
    chooseWeek: 'Elige una semana',
    search: 'Buscar recolectores',
    totalHours: 'Horas trabajadas',
    totalShifts: 'Turnos',
    autoClosedNotice_one:
      '{{count}} turno se cerró automáticamente y no suma horas. Revísalo antes de la nómina.',
    autoClosedNotice_other:
      '{{count}} turnos se cerraron automáticamente y no suman horas. Revísalos antes de la nómina.',
    shiftCount_one: '{{count}} turno',
    shiftCount_other: '{{count}} turnos',
    autoClosedCount_one: '{{count}} cierre automático',
    autoClosedCount_other: '{{count}} cierres automáticos',
    flaggedCount_one: '{{count}} con alerta',
    flaggedCount_other: '{{count}} con alerta',
    openCount_one: '{{count}} abierto',
    openCount_other: '{{count}} abiertos',
    autoClosed: 'Cierre automático',
    open: 'Abierto',
    clockedIn: 'Entrada: {{time}}',
    lastActivity: 'Última actividad: {{time}}',
    export: {
      porter: {
        label: 'Totales para nómina',
        description: 'Una fila por recolector, en horas decimales',
      },
      shift: {
        label: 'Todos los turnos',
        description: 'Entrada, salida, estado y alertas',
      },
    },
    empty: {
      title: 'No hay turnos esta semana',
      message:
        'Las horas aparecen cuando un recolector marca entrada. Usa las flechas para ver otras semanas.',
    },
  },
};
