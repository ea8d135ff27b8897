export const moderation = {
  unnamedUser: 'esta persona',
  contactRevoked:
    'Este pedido ya no tiene chat, teléfono ni dirección. Si no pueden completarlo, se cierra solo.',
  menu: {
    open: 'Reportar o bloquear',
    title: '¿Algo no está bien?',
    reportHint: 'No sabrá que fuiste tú.',
    block: 'Bloquear a {{name}}',
    blockHint: 'Dejarán de verse y de escribirse.',
  },
  report: {
    titles: {
      user: 'Reportar cuenta',
      dish: 'Reportar platillo',
      craving: 'Reportar antojo',
      review: 'Reportar reseña',
      message: 'Reportar mensaje',
    },
    question: '¿Qué pasó?',
    privacy: 'No le diremos a la otra persona quién la reportó.',
    reasons: {
      food_safety: {
        title: 'Comida que hace daño',
        description: 'En mal estado o con alérgenos sin avisar',
      },
      harassment: {
        title: 'Acoso o amenazas',
        description: 'Insultos, intimidación o discriminación',
      },
      offensive_content: { title: 'Contenido ofensivo', description: 'Sexual, violento o ilegal' },
      fraud: { title: 'Fraude o engaño', description: 'Cobros de más o datos falsos' },
      spam: { title: 'Spam', description: 'Publicidad o algo que no es comida' },
      other: { title: 'Otra cosa', description: 'Cuéntanos con tus palabras' },
    },
    details: 'Detalles',
    detailsPlaceholder: 'Cuéntanos un poco más',
    reasonRequired: 'Elige un motivo.',
    detailsRequired: 'Cuéntanos qué pasó.',
    emergency: 'Si alguien está en peligro, llama al 911.',
    submit: 'Enviar reporte',
    sentTitle: 'Gracias por avisarnos',
    sentMessage:
      'Revisaremos tu reporte en las próximas 24 horas. Así cuidamos entre todos la colonia.',
  },
  block: {
    title: '¿Bloquear a {{name}}?',
    visibility: 'Ya no verás sus platillos ni sus antojos, ni verá los tuyos.',
    orders:
      'Se cancelan los pedidos sin aceptar y las propuestas pendientes. Los pedidos aceptados siguen.',
    contact: 'Se cierra el chat y se ocultan teléfonos y direcciones.',
    undo: 'No le avisaremos. Puedes deshacerlo en tu Perfil.',
    confirm: 'Bloquear',
    done: 'Bloqueaste a {{name}}.',
  },
  blocked: {
    title: 'Personas bloqueadas',
    unnamedAccount: 'Cuenta sin nombre',
    since: 'Desde el {{date}}',
    emptyTitle: 'No has bloqueado a nadie',
    emptyMessage:
      'Si alguien te incomoda, bloquéalo desde el menú de su cocina, antojo, pedido o chat.',
    unblock: 'Desbloquear',
    unblockLabel: 'Desbloquear a {{name}}',
    confirmTitle: '¿Desbloquear a {{name}}?',
    confirmMessage: 'Podrán volver a verse, pedir y escribirse. Lo que se canceló no se recupera.',
    done: 'Desbloqueaste a {{name}}.',
  },
} as const;
