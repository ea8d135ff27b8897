export const chat = {
  title: 'Chat',
  subtitle: 'Pedido {{reference}} · {{title}}',
  viewOrder: 'Ver pedido',
  unseenMessages_one: '1 mensaje nuevo',
  unseenMessages_other: '{{count}} mensajes nuevos',
  composer: {
    label: 'Mensaje',
    placeholder: 'Escribe un mensaje',
    tooLong: 'Usa máximo {{max}} caracteres. Llevas {{characterCount}}.',
  },
  empty: {
    title: 'Aún no hay mensajes',
    customer: 'Pregúntale a la cocina lo que necesites o dile cómo llegar.',
    cook: 'Cuéntale cómo va su pedido o pregúntale lo que necesites.',
  },
  status: { received: 'Recibido', queued: 'Por enviar', sent: 'Enviado', refused: 'No se envió' },
  locked: {
    notAccepted: 'El chat se abre cuando la cocina acepta el pedido.',
    closed: 'Este chat ya se cerró.',
  },
  options: { received: 'Reportar o bloquear', refused: 'Enviar otra vez o borrar' },
  actions: { resend: 'Enviar otra vez', discard: 'Borrar mensaje' },
  quickReplies: {
    arrived: 'Ya llegué',
    comingOver: 'Voy para allá',
    comingOut: 'Ahorita salgo',
    howLong: '¿Cuánto falta?',
    thanks: '¡Gracias!',
    almostReady: 'Ya casi está',
    readyForPickup: 'Ya puedes pasar',
    enjoy: '¡Provecho!',
  },
} as const;
