export const addresses = {
  title: 'Mis direcciones',
  add: 'Agregar dirección',
  new: 'Nueva dirección',
  edit: 'Editar dirección',
  deleted: 'Esta dirección ya no existe',
  selectorLabel: 'Tus direcciones',
  pinOnly: 'Punto en el mapa',
  pinHint: 'Pon el pin en tu puerta',
  pinUnconfirmed: 'Solo conocemos tu código postal. Toca el mapa para marcar tu puerta.',
  label: {
    label: 'Nombre de la dirección',
    placeholder: 'Casa, oficina, con mi mamá…',
    suggestion: 'Casa',
  },
  details: {
    label: 'Calle, número y señas (opcional)',
    placeholder: 'Uxmal 214, depto. 3, portón verde',
    hint: 'La cocina solo lo ve cuando acepta tu pedido.',
  },
  empty: {
    title: 'Guarda tu primera dirección',
    message: 'Márcala una vez y pide a domicilio sin volver a escribirla.',
  },
  delete: {
    action: 'Eliminar {{label}}',
    title: '¿Eliminar «{{label}}»?',
    message: 'Tus pedidos en curso no cambian.',
  },
} as const;
