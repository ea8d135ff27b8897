export const reviews = {
  scores: {
    kitchen: {
      veryBad: 'Muy mal',
      bad: 'Le faltó',
      fair: 'Estuvo bien',
      good: '¡Muy rico!',
      excellent: '¡Me encantó!',
    },
    customer: {
      veryBad: 'Muy mal',
      bad: 'Pudo ser mejor',
      fair: 'Todo bien',
      good: '¡Muy amable!',
      excellent: '¡Un gustazo!',
    },
  },
  scoreLabel: '{{score}} de 5: {{meaning}}',
  deletedAuthor: 'Cuenta eliminada',
  ownReview: 'Tu reseña',
  cravingOrder: 'Antojo a pedido',
  openPhoto: 'Ver la foto de {{name}}',
  photoTitle: 'Foto de {{name}}',
  summary: {
    count_one: '{{count}} reseña',
    count_other: '{{count}} reseñas',
    row_one: '{{score}} de 5: {{count}} reseña',
    row_other: '{{score}} de 5: {{count}} reseñas',
  },
  section: {
    title: 'Lo que dicen los vecinos',
    emptyTitle: 'Aún no tiene reseñas',
    emptyMessage: 'Pide y cuéntales a tus vecinos qué tal estuvo.',
    offline: 'Conéctate para ver las reseñas.',
  },
  prompt: {
    title: '¿Cómo te fue con {{name}}?',
    titleWithoutName: '¿Cómo te fue?',
    message: 'Elige una carita para calificar.',
  },
  form: {
    title: 'Califica tu pedido',
    editTitle: 'Edita tu reseña',
    orderLabel: 'Pedido {{reference}}',
    question: { kitchen: '¿Qué tal estuvo la comida?', customer: '¿Cómo te fue con tu cliente?' },
    scoreHint: 'Toca una carita',
    comment: 'Comentario (opcional)',
    commentPlaceholder: {
      kitchen: 'El sazón, la porción, el trato…',
      customer: 'La puntualidad, el trato, el pago…',
    },
    photo: 'Foto (opcional)',
    uploadFailed: 'Reintenta subir la foto o quítala para continuar.',
    audience: {
      kitchen: 'Tus vecinos verán tu reseña con tu nombre. Puedes editarla los primeros 7 días.',
      customer:
        'Tu cliente verá tu reseña. Otras cocinas solo verán su promedio. Puedes editarla los primeros 7 días.',
    },
    submit: 'Enviar reseña',
    save: 'Guardar cambios',
    created: '¡Gracias por tu reseña!',
    updated: 'Guardamos tus cambios.',
    lockedTitle: 'Ya calificaste este pedido',
    lockedMessage: 'Esta reseña ya no se puede editar.',
    unavailableTitle: 'No puedes calificar este pedido',
    unavailableMessage:
      'Solo se califican los pedidos entregados, mientras la otra cuenta siga activa.',
  },
  received: {
    title: 'Reseñas recibidas',
    customerTab: 'Como cliente',
    kitchenTab: 'Mi cocina',
    emptyTitle: 'Aún no tienes reseñas',
    emptyMessage: {
      kitchen: 'Cuando tus clientes califiquen sus pedidos, lo verás aquí.',
      customer: 'Al completar un pedido, la cocina puede calificarte. Lo verás aquí.',
    },
  },
} as const;
