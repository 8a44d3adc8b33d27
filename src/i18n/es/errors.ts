import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  network_error:
    'No hay conexión con el servidor. Revisa tu señal e inténtalo de nuevo.',
  storage_full:
    'El teléfono no tiene espacio. Libera un poco e inténtalo de nuevo.',
  timeout: 'El servidor tardó demasiado en responder. Inténtalo de nuevo.',
  unexpected_response:
    'No hay conexión con el servidor. Si este wifi tiene una página de acceso, ábrela o usa datos móviles.',
  unknown: 'Algo salió mal. Inténtalo de nuevo.',

  account_deactivated:
    'Esta cuenta fue desactivada. Comunícate con tu empresa.',
  building_label_in_use: 'Esta propiedad ya tiene un edificio con este nombre.',
  checksum_mismatch: 'La foto se dañó al enviarse. Envíala de nuevo.',
  email_in_use: 'Alguien ya usa este correo.',
  export_too_large:
    'Son demasiados datos para exportar de una vez. Elige menos días o una sola propiedad.',
  forbidden: 'No tienes acceso a esto.',
  id_conflict: 'Esto entra en conflicto con un registro ya guardado.',
  incorrect_password: 'Esa no es tu contraseña actual.',
  internal_error: 'El servidor tuvo un problema. Inténtalo en un momento.',
  invalid_credentials: 'Correo o contraseña incorrectos.',
  invalid_logo: 'No se puede leer esta imagen. Elige un PNG o JPEG.',
  invalid_photo: 'No se puede leer esta foto. Tómala de nuevo.',
  invalid_request:
    'Algunos datos no se aceptaron. Revísalos e inténtalo de nuevo.',
  invalid_signature: 'Este enlace venció. Actualiza e inténtalo de nuevo.',
  invalid_token: 'Tu sesión terminó. Vuelve a iniciar sesión.',
  last_admin:
    'La empresa necesita un administrador. Primero asigna ese rol a otra persona.',
  low_contrast:
    'Este color tiene poco contraste con el fondo oscuro. Elige uno más claro.',
  not_found: 'Esto ya no está disponible.',
  payload_too_large: 'Esto es demasiado grande para enviarlo.',
  photo_already_used:
    'Esta foto ya pertenece a otra recolección. Toma una nueva.',
  photo_not_found: 'La foto no llegó al servidor. Envíala de nuevo.',
  photo_required: 'Toma una foto para marcar esta unidad como recogida.',
  porter_unavailable:
    'Una de estas personas ya no es un recolector activo. Vuelve a elegir los recolectores.',
  property_archived:
    'Esta propiedad está archivada. Restáurala para cambiar sus rutas.',
  property_has_history:
    'Esta propiedad tiene historial de servicio, así que no se puede eliminar nada. Archiva o desactiva en su lugar.',
  rate_limited:
    'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
  reason_required: 'Primero elige un motivo.',
  return_visit_completed: 'El recolector ya hizo esta visita de regreso.',
  service_closed:
    'Esta noche ya terminó o se canceló, así que no se pueden cambiar sus recolectores.',
  service_unavailable:
    'El servidor no está disponible. Inténtalo en un momento.',
  sms_not_configured:
    'Los SMS no están configurados, así que no se envió nada.',
  unit_column_not_found:
    'Ninguna columna se llama “Unidad”, “Unit” o “Apt”. Elige la columna que tiene los números de unidad.',
  unit_list_damaged:
    'Este archivo está dañado o no es un libro de Excel. Expórtalo de nuevo como .xlsx o CSV.',
  unit_list_empty: 'Este archivo está vacío.',
  unit_list_invalid_quotes:
    'Hay unas comillas sin cerrar en este archivo. Quítalas o exporta el archivo de nuevo.',
  unit_list_not_utf8:
    'El texto de este archivo no está en UTF-8. Guárdalo de nuevo como “CSV UTF-8” o como libro de Excel (.xlsx).',
  unit_list_too_large:
    'Este libro supera el límite de 100 MB descomprimido o 10 millones de celdas. Copia las unidades a un archivo nuevo.',
  unit_list_too_long:
    'Esta lista supera el límite de 20,000 unidades o 200,000 filas. Divídela en archivos más pequeños.',
  unit_list_unsupported:
    'No se pueden leer PDF, archivos antiguos de Excel (.xls) ni archivos con contraseña. Exporta la lista como .xlsx o CSV.',
  unit_not_on_route:
    'Esta unidad no está en una ruta activa, así que ningún recolector vería la solicitud.',
  unit_number_in_use: 'Este edificio ya tiene una unidad con este número.',
  unsupported_media_type: 'Este tipo de archivo no es compatible.',
};
