export const auth = {
  signIn: {
    tagline: 'Comida casera, a unas cuadras',
    title: 'Hoy comes como en casa',
    message:
      'Pídeles a las cocinas de tu colonia o vende lo que guisas. Trato directo y sin comisiones.',
    continueWith: 'Continuar con {{provider}}',
    providerError: 'No pudimos entrar con {{provider}}. Inténtalo otra vez.',
    sessionExpired: 'Tu sesión terminó. Vuelve a entrar para seguir.',
    accountDeleted: 'Eliminamos tu cuenta. Gracias por comer con nosotros.',
    legal: 'Al continuar aceptas los términos y el aviso de privacidad.',
    links: { terms: 'Términos', privacy: 'Privacidad', 'account-deletion': 'Eliminar cuenta' },
  },
  legal: {
    terms: 'Términos de uso',
    privacy: 'Aviso de privacidad',
    'account-deletion': 'Cómo borrar tus datos',
  },
  setup: {
    title: '¿Cómo te llamas?',
    message: 'Así te van a conocer tus vecinos.',
    otherAccount: 'Usar otra cuenta',
  },
  fields: {
    name: 'Nombre',
    namePlaceholder: 'Nombre y apellido',
    phonePlaceholder: '10 dígitos',
    phone: 'Número de WhatsApp',
    phoneHint: 'Solo se comparte cuando se acepta un pedido.',
  },
  progress: 'Paso {{step}} de {{stepCount}}',
} as const;
