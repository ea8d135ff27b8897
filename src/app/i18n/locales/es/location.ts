export const location = {
  gate: {
    title: '¿Por dónde andas?',
    message:
      'Con tu ubicación te mostramos qué se está cocinando hoy a menos de 3\u00a0km. Si no quieres compartirla, basta tu código postal.',
    fallbackMessage: 'Dinos tu zona para ver qué hay cerca.',
    retryLocation: 'Intentar con mi ubicación',
  },
  failures: {
    denied: 'No tenemos permiso para ver tu ubicación. Con tu código postal también funciona.',
    approximate:
      'Tu ubicación es aproximada. Activa la ubicación precisa o escribe tu código postal.',
    servicesDisabled:
      'La ubicación de tu teléfono está apagada. Enciéndela o escribe tu código postal.',
    timeout: 'No logramos ubicarte. Inténtalo otra vez o escribe tu código postal.',
  },
  postalCode: {
    label: 'Código postal',
    placeholder: '5 dígitos',
    invalid: 'Escribe los 5 dígitos de tu código postal.',
    placePin: 'Marcar mi zona en el mapa',
    search: 'Buscar',
  },
  pin: {
    title: 'Marca tu zona',
    hint: 'Mueve el pin a tu zona',
    confirm: 'Buscar aquí',
  },
  pickerTitle: 'Cambiar de zona',
} as const;
