import type { units as english } from '../en/units';

export const units: typeof english = {
  actions: {
    rename: 'Cambiar nombre',
    deactivate: 'Desactivar',
    deactivateDetail: 'Se omite en las noches que no han empezado',
    reactivate: 'Reactivar',
    reactivateDetail: 'Vuelve en las noches que no han empezado',
    delete: 'Eliminar',
  },
  buildings: {
    title: 'Edificios y unidades',
    emptyTitle: 'Agrega las unidades.',
    emptyMessage:
      'Importa la lista de la oficina de arrendamiento o agrega cada edificio con un rango como 101-124.',
    add: 'Agregar edificio',
    import: 'Importar',
    newTitle: 'Nuevo edificio',
    save: 'Guardar edificio',
    added: 'Se agregó {{building}}',
    addedToRoute: 'Se agregó {{building}} al final de la ruta',
  },
  building: {
    title: 'Edificio',
    label: 'Nombre o número del edificio',
    labelPlaceholder: '4, B o Torre Norte',
    menu: 'Opciones del edificio',
    renameTitle: 'Cambiar el nombre del edificio',
    inactive: 'Inactivo',
    inactiveMessage:
      'Los recolectores omiten este edificio hasta que lo reactives.',
    unrouted: 'Sin ruta',
    deactivate: {
      title: '¿Desactivar {{label}}?',
      message:
        'Sus unidades se omiten en las noches que no han empezado. Las noches anteriores conservan sus cifras y fotos.',
      result: 'Se desactivó {{label}}',
    },
    reactivate: {
      title: '¿Reactivar {{label}}?',
      message:
        'Sus unidades vuelven a contar en las noches que no han empezado, siempre que una ruta lo incluya.',
      result: 'Se reactivó {{label}}',
    },
    delete: {
      title: '¿Eliminar {{label}}?',
      message: 'También se eliminan sus unidades. No se puede deshacer.',
      result: 'Se eliminó {{label}}',
    },
  },
  unit: {
    add: 'Agregar unidades',
    save: 'Guardar unidades',
    added_one: 'Se agregó {{count, number}} unidad',
    added_other: 'Se agregaron {{count, number}} unidades',
    noneAdded: 'El edificio ya tiene estas unidades',
    emptyTitle: 'Aún no hay unidades',
    emptyMessage: 'Agrégalas con un rango como 101-124.',
    inactive: 'Inactiva',
    number: 'Número de unidad',
    renameTitle: 'Cambiar el número de unidad',
    renameHint: 'Conserva sus fotos y su historial.',
    history: 'Fotos e historial',
    results: {
      deactivate: 'Se desactivó {{label}}',
      reactivate: 'Se reactivó {{label}}',
      delete: 'Se eliminó {{label}}',
    },
  },
  ranges: {
    label: 'Números de unidad',
    hint: 'Rangos y unidades sueltas, separados por comas.',
    result_one: '{{count, number}} unidad: {{sample}}',
    result_other: '{{count, number}} unidades: {{sample}}',
    errors: {
      empty: 'Escribe una unidad o un rango como 101-124.',
      descending: 'En “{{entry}}”, pon primero el número menor.',
      too_long:
        '“{{entry}}” tiene más de {{maxLength}} caracteres. Separa las unidades con comas.',
      too_many:
        '“{{entry}}” supera el límite de {{maxCount, number}} unidades.',
    },
  },
  order: {
    open: 'Ordenar',
    unitsTitle: 'Orden de recorrido',
    buildingsTitle: 'Orden de los edificios',
    buildingsSubtitle: 'Cada ruta conserva su propio orden',
    natural: 'Por número',
    reverse: 'Invertir',
    instructions:
      'Usa las flechas, o toca una fila y luego el lugar al que debe ir.',
    chooseTarget: 'Toca su nuevo lugar',
    moveUp: 'Subir {{title}}',
    moveDown: 'Bajar {{title}}',
    save: 'Guardar orden',
    saved: 'Orden guardado',
  },
  import: {
    title: 'Importar una lista',
    introTitle: 'Todo de una vez',
    introMessage:
      'Usa la lista de rentas o de unidades tal como la exporta la oficina.',
    facts: {
      formats: {
        title: 'Excel (.xlsx) o CSV',
        detail: 'Hasta {{maxMegabytes}} MB y {{maxUnitCount, number}} unidades',
      },
      review: {
        title: 'Primero la revisas',
        detail: 'No se agrega nada hasta que confirmes',
      },
      privacy: {
        title: 'Solo edificios y unidades',
        detail: 'Nunca se guardan nombres ni rentas',
      },
    },
    chooseFile: 'Elegir un archivo',
    chooseOtherFile: 'Elegir otro archivo',
    tooLarge: 'Este archivo supera el límite de {{maxMegabytes}} MB.',
    refused: 'No se pudo leer el archivo',
    columnNeeded: '¿Qué columna tiene las unidades?',
    chooseColumn: 'Elegir la columna',
    reviewTitle: 'Revisa la importación',
    units: 'Unidades',
    buildings: 'Edificios',
    found: 'Contenido del archivo',
    moreUnits: '+{{hiddenCount, number}} más',
    existing_one: '{{count, number}} unidad ya existe y se queda como está.',
    existing_other:
      '{{count, number}} unidades ya existen y se quedan como están.',
    repeated_one:
      '{{count, number}} fila repite un número de unidad. Si es de otro edificio, cambia cómo se separan los edificios.',
    repeated_other:
      '{{count, number}} filas repiten un número de unidad. Si son de otros edificios, cambia cómo se separan los edificios.',
    noUnitsTitle: 'No hay unidades en esta columna',
    noUnitsMessage: 'Elige arriba otra columna de unidades.',
    confirm_one: 'Importar {{count, number}} unidad',
    confirm_other: 'Importar {{count, number}} unidades',
    nothingNew: 'No hay nada nuevo que importar',
    column: 'Columna {{letters}}',
    unitColumn: 'Columna de unidades',
    buildingSource: 'Separar edificios por',
    buildingColumn: 'Columna de edificios',
    defaultBuilding: 'Nombre del edificio',
    defaultBuildingHint:
      'Para las unidades que no tienen edificio en el archivo.',
    sources: {
      column: {
        label: 'Columna',
        example: 'Cada fila indica su edificio',
      },
      headings: {
        label: 'Encabezados',
        example: 'Un nombre sobre cada grupo de unidades',
      },
      sheets: {
        label: 'Hojas',
        example: 'Una hoja por edificio',
      },
      separator: {
        label: 'Guion',
        example: '12-001 es edificio 12, unidad 001',
      },
      letter_prefix: {
        label: 'Letra',
        example: 'A101 es edificio A, unidad 101',
      },
      thousands: {
        label: 'Millares',
        example: '1101 es edificio 1, unidad 101',
      },
      hundreds: {
        label: 'Centenas',
        example: '418 es edificio 4, unidad 418',
      },
      none: {
        label: 'No separar',
        example: 'Todas están en un solo edificio',
      },
    },
    ignored: {
      title: 'Filas omitidas',
      count_one: '{{count, number}} fila omitida',
      count_other: '{{count, number}} filas omitidas',
      seeWhy: 'Mira cuáles y por qué',
      toCheck_one: '{{count, number}} podría ser una unidad. Revísala.',
      toCheck_other: '{{count, number}} podrían ser unidades. Revísalas.',
      rows_one: 'Fila {{rowNumbers}}',
      rows_other: 'Filas {{rowNumbers}}',
      sheets: 'Hojas sin columna de unidades',
      reasons: {
        unrecognized: 'Podría ser una unidad: si lo es, agrégala',
        duplicate: 'Repite una unidad anterior',
        no_unit: 'Sin unidad, como una línea de cargo',
        summary: 'Totales y resúmenes',
        heading: 'Títulos y encabezados',
      },
    },
  },
};
