import type { camera as english } from '../en/camera';

export const camera: typeof english = {
  viewfinder: 'Cámara, {{subject}}',
  takePhoto: 'Tomar foto',
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  captureFailed: 'La cámara no pudo tomar la foto. Inténtalo de nuevo.',
  access: {
    requestTitle: 'Permite el uso de la cámara',
    title: 'Sin acceso a la cámara',
    message: 'Las fotos se toman en la app para que sirvan como prueba.',
    allow: 'Permitir la cámara',
    openSettings: 'Abrir ajustes',
  },
  error: {
    title: 'La cámara no se inició',
    message:
      'Cierra cualquier otra app que la esté usando e inténtalo de nuevo.',
  },
  attachments: {
    add: 'Agregar foto',
    photo: 'Foto {{position}}',
    remove: 'Quitar foto',
  },
};
