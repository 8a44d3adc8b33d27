import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  network_error:
    'No hay conexión con el servidor. Revisa tu señal e inténtalo de nuevo.',
  timeout: 'El servidor tardó demasiado en responder. Inténtalo de nuevo.',
  unknown: 'Algo salió mal. Inténtalo de nuevo.',
};
