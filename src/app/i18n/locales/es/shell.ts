export const shell = {
  tabs: {
    Map: 'Mapa',
    Orders: 'Pedidos',
    Cravings: 'Antojos',
    Dishes: 'Platillos',
    Profile: 'Perfil',
  },
  errors: {
    network: 'No pudimos conectarnos. Revisa tu internet e inténtalo otra vez.',
    timeout: 'Está tardando demasiado. Inténtalo otra vez.',
    tooLarge: 'Lo que enviaste pesa demasiado.',
    server: 'Itacate no responde por ahora. Inténtalo en un momento.',
  },
  offline: {
    title: 'No tienes conexión',
    message: 'Esto se cargará solito en cuanto vuelva tu internet.',
  },
  unavailableTitle: 'No podemos mostrarlo',
  leaveUnavailable: 'Seguir explorando',
  refreshFailed: 'No pudimos actualizar. Te mostramos lo último que guardamos.',
  crash: {
    title: 'Se nos quemó la tortilla',
    message: 'Algo falló en la app. Tus pedidos y tu cuenta están a salvo.',
    restart: 'Volver a empezar',
  },
} as const;
