export const media = {
  photo: {
    add: 'Agregar foto',
    addHint: 'Tómala o elígela de tu galería',
    addShort: 'Agregar',
    change: 'Cambiar foto',
    count: '{{count}} de {{maxCount}}',
    label: 'Foto {{position}}',
    remove: 'Quitar foto {{position}}',
    removeAvatar: 'Quitar foto',
    uploading: 'Subiendo foto',
    uploadingHint: 'Estamos subiendo tu foto…',
    uploadFailed: 'No se subió la foto',
    uploadFailedHint: '{{reason}} También puedes quitarla.',
    unreadable: 'No pudimos leer esa foto.',
  },
  source: {
    title: 'Agrega una foto',
    camera: 'Tomar foto',
    cameraHint: 'Sale mejor con luz natural',
    library: 'Elegir de la galería',
    libraryHint: 'Usa una que ya tengas',
  },
  issue: {
    cameraDenied:
      'No tenemos permiso para usar la cámara. Elige una foto de tu galería o sigue sin foto.',
    libraryDenied:
      'No tenemos permiso para ver tus fotos. Toma una con la cámara o sigue sin foto.',
    cameraFailed: 'La cámara no respondió. Inténtalo otra vez o elige una foto de tu galería.',
    libraryFailed: 'No pudimos abrir tu galería. Inténtalo otra vez o toma una foto.',
  },
  camera: {
    capture: 'Tomar la foto',
    flip: 'Cambiar de cámara',
    retake: 'Repetir',
    confirm: 'Usar foto',
    preview: 'La foto que tomaste',
  },
  map: {
    pickerLabel: 'Mapa para elegir la ubicación',
    pin: 'Ubicación elegida',
    hint: 'Toca el mapa o arrastra el pin',
    locate: 'Usar mi ubicación',
    unavailable: 'El mapa no está disponible',
    positionFailure: {
      denied: 'No tenemos permiso para ver tu ubicación. Puedes poner el pin a mano.',
      approximate: 'Tu ubicación es solo aproximada. Activa la precisa o pon el pin a mano.',
      servicesDisabled: 'La ubicación de tu teléfono está apagada. Enciéndela o pon el pin a mano.',
      timeout: 'No te encontramos. Inténtalo otra vez o pon el pin a mano.',
    },
  },
  pushChannels: { default: 'Avisos y mensajes', newOrders: 'Pedidos nuevos' },
  time: {
    offset: 'En {{duration}}',
    custom: 'Otra hora',
    choose: 'Elegir hora',
  },
} as const;
