import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';

import { io } from 'socket.io-client';

import type { Account } from '../../support/Account.ts';
import { API_URL } from '../../support/servers.ts';

const PICTURE_DIRECTORY = 'server/dev/seed/pictures';
const FILLER_TEXT =
  'Guadalupe Hernández prepara enchiladas potosinas con chicharrón prensado y quesillo ';

export function buildText(length: number, prefix = '') {
  return `${`${prefix}${FILLER_TEXT.repeat(length)}`.slice(0, length - 1)}s`;
}

export const TYPICAL_CONTENT = {
  customerName: 'Ana Torres',
  kitchen: {
    name: 'Cocina de Lupita',
    bio: 'Guisados poblanos como los hacía mi abuela.',
    addressDetails: 'Petén 48, zaguán azul',
    opensAt: '00:00',
    closesAt: '23:59',
  },
  dish: {
    title: 'Mole poblano',
    description: 'Pierna de pollo en mole de la casa, con ajonjolí y tortillas hechas a mano.',
    priceMxn: 95,
    portionsLeft: 40,
    spiceLevel: 1,
    allergens: ['peanuts', 'sesame'],
    choiceGroups: [{ name: 'Guarnición', options: ['Arroz', 'Frijoles'], defaultOption: 'Arroz' }],
  },
  address: { label: 'Casa', addressDetails: 'Uxmal 214, depto. 3, portón verde' },
  quantity: 2,
  note: 'Sin cebolla, por favor.',
  comment: 'Sabe como el de mi abuela, y llegó calientito.',
  craving: { text: 'Unos chilaquiles verdes con pollo, para dos', budgetMxn: 180 },
  proposal: { priceMxn: 140, message: 'Te los preparo con crema y queso fresco.' },
};

/** Every text at the API's maximum length, with the widest amounts. */
export const LONGEST_CONTENT = {
  customerName: buildText(60),
  kitchen: {
    name: buildText(60, 'Fonda '),
    bio: buildText(300),
    addressDetails: buildText(200),
    defaultDeliveryMxn: 199.5,
  },
  dish: {
    title: buildText(80, 'Mole '),
    description: buildText(500),
    priceMxn: 4999.5,
    portionsLeft: 500,
    spiceLevel: 3,
    isVegetarian: true,
    allergens: ['gluten', 'dairy', 'egg', 'peanuts', 'nuts', 'soy', 'sesame', 'fish', 'shellfish'],
    choiceGroups: ['Sopa ', 'Guisado ', 'Agua '].map(prefix => ({
      name: buildText(40, prefix),
      options: [buildText(40, 'Con '), buildText(40, 'Sin ')],
      defaultOption: buildText(40, 'Con '),
    })),
  },
  address: { label: buildText(40), addressDetails: buildText(200) },
  quantity: 50,
  note: buildText(200),
  comment: buildText(300),
  craving: { text: buildText(280), budgetMxn: 4999.5 },
  proposal: { priceMxn: 4999.5, deliveryMxn: 199.5, message: buildText(200) },
};

/** Uploads a seed picture and returns its URL. */
export async function uploadPicture(account: Account, pictureName: string) {
  const body = new FormData();
  body.set(
    'file',
    await openAsBlob(`${PICTURE_DIRECTORY}/${pictureName}.jpg`, { type: 'image/jpeg' }),
    'photo.jpg',
  );
  const response = await fetch(`${API_URL}/media`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.token}` },
    body,
  });
  if (!response.ok) {
    throw new Error(`POST /media returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()).url;
}

export async function sendChatMessage(account: Account, order, body: string) {
  const socket = io(API_URL, {
    transports: ['websocket'],
    forceNew: true,
    auth: { token: account.token },
  });
  await socket
    .timeout(15_000)
    .emitWithAck('chat:send', { orderId: order.id, body, clientId: randomUUID() });
  socket.close();
}

/** Creates a cook with a published dish and a customer 800 m away. */
export async function createNeighbours({ createCook, createCustomer }, content = TYPICAL_CONTENT) {
  const cook: Account = await createCook({ kitchen: content.kitchen });
  const customer: Account = await createCustomer({ displayName: content.customerName });
  const dish = await cook.publishDish({
    ...content.dish,
    photoUrls: [await uploadPicture(cook, 'mole-poblano')],
  });

  /** Places a delivery order, which the cook advances through `statuses`. */
  async function placeOrder(...statuses: string[]) {
    const order = await customer.placeOrder(dish, {
      quantity: content.quantity,
      fulfilment: 'delivery',
      expectedTotalMxn: dish.priceMxn * content.quantity + cook.kitchen.defaultDeliveryMxn,
      choices: dish.choiceGroups.map(group => ({ name: group.name, option: group.defaultOption })),
      customerNote: content.note,
      paymentMethod: 'cash',
      addressDetails: content.address.addressDetails,
      ...customer.location,
    });
    await cook.advanceOrder(order, ...statuses);
    return order;
  }

  async function completeOrder() {
    const order = await placeOrder('accepted', 'preparing', 'on_the_way');
    await customer.advanceOrder(order, 'completed');
    return order;
  }

  async function reviewOrder(emojiScore = 5) {
    const order = await completeOrder();
    const review = { orderId: order.id, emojiScore, comment: content.comment };
    await customer.request('POST', '/reviews', {
      ...review,
      photoUrl: await uploadPicture(customer, 'mole-poblano'),
    });
    return order;
  }

  async function postCraving() {
    return customer.postCraving({
      ...content.craving,
      addressDetails: content.address.addressDetails,
      photoUrl: await uploadPicture(customer, 'chilaquiles-verdes'),
    });
  }

  function saveAddress() {
    return customer.request('POST', '/me/addresses', { ...content.address, ...customer.location });
  }

  return { cook, customer, dish, placeOrder, completeOrder, reviewOrder, postCraving, saveAddress };
}

export type Neighbours = Awaited<ReturnType<typeof createNeighbours>>;
