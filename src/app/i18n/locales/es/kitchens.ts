export const kitchens = {
  title: 'Cocina',
  hours: '{{start}} a {{end}}',
  distance: 'A {{distance}}',
  delivery: {
    cost: 'Envío {{cost}}',
    free: 'Envío gratis',
    pickupOnly: 'Solo para recoger',
  },
  follow: {
    action: 'Seguir',
    following: 'Siguiendo',
    confirmation: 'Te avisamos cuando publique su menú.',
  },
  menu: {
    title: 'Hoy en su cocina',
    empty: 'Hoy no ha publicado platillos.',
    paused: 'Esta cocina está en pausa por ahora.',
    closed: 'Por hoy ya terminó de servir.',
  },
  followed: {
    title: 'Cocinas que sigo',
    dishCount_one: '{{count}} platillo hoy',
    dishCount_other: '{{count}} platillos hoy',
    priceFrom: 'desde\u00A0{{price}}',
    noMenu: 'Sin menú por ahora',
    paused: 'En pausa',
    emptyTitle: 'Aún no sigues ninguna cocina',
    emptyMessage: 'Sigue tus favoritas y te avisamos, una vez al día, cuando publiquen su menú.',
    explore: 'Ver qué hay cerca',
  },
} as const;
