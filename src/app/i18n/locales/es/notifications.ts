export const notifications = {
  title: 'Avisos',
  unreadCount: '{{unreadCount}} sin leer',
  unread: 'Sin leer',
  empty: {
    title: 'Todo tranquilo por aquí',
    message: 'Aquí te avisamos de tus pedidos, propuestas, mensajes y reseñas.',
  },
  permission: {
    order: {
      title: 'Entérate al momento',
      message: 'Te avisamos cuando acepten tu pedido y cuando esté listo.',
    },
    craving: {
      title: 'Que no se te pase ninguna propuesta',
      message: 'Te avisamos en cuanto una cocina te responda.',
    },
    kitchen: {
      title: 'Que no se te vaya ningún pedido',
      message: 'Te avisamos de cada pedido y antojo, aunque tengas la app cerrada.',
    },
    settings: {
      title: 'Activa los avisos en tu teléfono',
      message: 'Así te llegan aunque tengas la app cerrada.',
    },
    enable: 'Activar avisos',
    dismiss: 'Ahora no',
    deniedTitle: 'Tu teléfono tiene los avisos apagados',
    deniedMessage:
      'Los sigues viendo dentro de Itacate. Préndelos en los ajustes para que te lleguen con la app cerrada.',
  },
  settings: {
    title: 'Ajustes de avisos',
    note: 'Lo que apagues ya no suena, pero lo sigues viendo en tu lista de avisos.',
    groups: { orders: 'Pedidos', customer: 'Cuando pides', cook: 'Cuando cocinas' },
    types: {
      order_status: { label: 'Estado del pedido', description: 'Cada vez que hay novedades' },
      new_message: { label: 'Mensajes', description: 'Cuando te escriben en el chat' },
      new_review: { label: 'Reseñas', description: 'Cuando alguien te califica' },
      new_proposal: { label: 'Propuestas', description: 'Cuando responden a tu antojo' },
      menu_published: { label: 'Menú del día', description: 'De las cocinas que sigues' },
      new_craving_nearby: { label: 'Antojos cerca', description: 'A menos de 1 km de tu cocina' },
      proposal_accepted: { label: 'Propuestas aceptadas', description: 'Cuando eligen tu cocina' },
    },
  },
} as const;
