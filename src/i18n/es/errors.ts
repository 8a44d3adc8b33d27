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
  photo_required: 'Toma una foto para marcar esta unidad como recolectada.',
  rate_limited:
    'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
  reason_required: 'Primero elige un motivo.',
  return_visit_completed: 'El recolector ya hizo esta nueva visita.',
  service_unavailable:
    'El servidor no está disponible. Inténtalo en un momento.',
  unit_not_on_route:
    'Esta unidad no está en una ruta activa, así que ningún recolector vería la solicitud.',
  unsupported_media_type: 'Este tipo de archivo no es compatible.',
};
