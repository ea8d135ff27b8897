import { randomUUID } from 'node:crypto';

import { API_URL } from './servers.ts';

const HOUR_MS = 3_600_000;

async function sendRequest(method: string, path: string, body?: object, token?: string) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}

function addHoursToNow(hourCount: number) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** A signed-in user who arranges test data through the real API. */
export class Account {
  subject: string;
  token: string;
  location: { lat: number; lng: number };
  kitchen;

  constructor(subject, token, location) {
    this.subject = subject;
    this.token = token;
    this.location = location;
  }

  static async signIn(location, subject = `e2e-${randomUUID()}`) {
    const { token } = await sendRequest('POST', '/auth/google', { idToken: `dev:${subject}` });
    return new Account(subject, token, location);
  }

  /** Returns the response body, and throws unless the status is 2xx. */
  request(method: string, path: string, body?: object) {
    return sendRequest(method, path, body, this.token);
  }

  async createKitchen(overrides = {}) {
    this.kitchen = await this.request('PUT', '/me/kitchen', {
      name: 'Cocina de Lupita',
      bio: 'Guisados de casa.',
      offersDelivery: true,
      defaultDeliveryMxn: 25,
      deliveryRadiusKm: 3,
      ...this.location,
      ...overrides,
    });
    return this.kitchen;
  }

  async publishDish({ portionsLeft = 5, ...overrides } = {}) {
    const dish = await this.request('POST', '/dishes', {
      title: 'Mole poblano',
      description: 'Con arroz y tortillas.',
      priceMxn: 80,
      photoUrls: [],
      ...overrides,
    });
    return this.request('PUT', `/dishes/${dish.id}/availability`, { portionsLeft });
  }

  /** Orders for pickup. A delivery needs `fulfilment`, `expectedTotalMxn`, `lat` and `lng`. */
  placeOrder(dish, { quantity = 1, ...overrides } = {}) {
    return this.request('POST', '/orders', {
      dishId: dish.id,
      quantity,
      fulfilment: 'pickup',
      expectedTotalMxn: dish.priceMxn * quantity,
      ...overrides,
    });
  }

  async advanceOrder(order, ...statuses: string[]) {
    for (const status of statuses) {
      await this.request('PATCH', `/orders/${order.id}/status`, { status });
    }
  }

  postCraving(overrides = {}) {
    return this.request('POST', '/cravings', {
      text: 'Unas enchiladas verdes para la cena',
      fulfilment: 'delivery',
      wantedBy: addHoursToNow(2),
      ...this.location,
      ...overrides,
    });
  }

  sendProposal(craving, overrides = {}) {
    return this.request('POST', `/cravings/${craving.id}/proposals`, {
      priceMxn: 120,
      deliveryMxn: craving.fulfilment === 'delivery' ? 20 : 0,
      readyAt: addHoursToNow(1),
      message: 'Te las preparo con gusto.',
      ...overrides,
    });
  }
}
