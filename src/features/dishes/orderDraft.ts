import { z } from 'zod';

import type { DishDetail } from '@api/endpoints/dishes';
import type { Schemas } from '@api/types';
import { optionalText } from '@components/form';
import { canDeliverTo } from '@features/kitchens/delivery';
import { calculateTotal } from '@utils/money';

export const MAX_QUANTITY = 50;
export const MAX_NOTE_LENGTH = 200;

export type OrderChoice = Schemas['OrderChoice'];

const destinationSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  addressDetails: z.string().nullable(),
  /** Null for a destination that is not a saved address. */
  label: z.string().nullable(),
});

// Portions, hours and cash are checked by the server alone. A retry after a lost response must
// reach it unchanged, although the first attempt has already taken the portions.
export const orderDraftSchema = z.object({
  quantity: z.number(),
  choices: z.array(z.object({ name: z.string(), option: z.string() })),
  fulfilment: z.enum(['pickup', 'delivery']),
  destination: destinationSchema.nullable(),
  scheduledAt: z.date().nullable(),
  paymentMethod: z.enum(['cash', 'transfer']).nullable(),
  cashAmountMxn: z.number().nullable(),
  customerNote: optionalText(MAX_NOTE_LENGTH),
});

export type Destination = z.infer<typeof destinationSchema>;
export type OrderDraft = z.input<typeof orderDraftSchema>;

export function createOrderDraft(dish: DishDetail, destination: Destination | null): OrderDraft {
  return {
    quantity: 1,
    choices: [],
    fulfilment: destination && canDeliverTo(dish.kitchen, destination) ? 'delivery' : 'pickup',
    destination,
    scheduledAt: null,
    paymentMethod: null,
    cashAmountMxn: null,
    customerNote: '',
  };
}

export function getSelectedOption(group: Schemas['ChoiceGroup'], choices: OrderChoice[]): string {
  return choices.find(choice => choice.name === group.name)?.option ?? group.defaultOption;
}

export function calculateOrderTotal(
  dish: DishDetail,
  { quantity, fulfilment }: Pick<OrderDraft, 'quantity' | 'fulfilment'>,
): number {
  const deliveryMxn = fulfilment === 'delivery' ? dish.kitchen.defaultDeliveryMxn : 0;
  return calculateTotal(dish.priceMxn, quantity, deliveryMxn);
}

export function buildOrderRequest(
  dish: DishDetail,
  draft: z.output<typeof orderDraftSchema>,
): Schemas['OrderCreate'] {
  const destination = draft.fulfilment === 'delivery' ? draft.destination : null;
  return {
    dishId: dish.id,
    quantity: draft.quantity,
    choices: dish.choiceGroups.map(group => ({
      name: group.name,
      option: getSelectedOption(group, draft.choices),
    })),
    fulfilment: draft.fulfilment,
    lat: destination?.lat,
    lng: destination?.lng,
    addressDetails: destination?.addressDetails,
    scheduledAt: dish.kitchen.servingWindow ? draft.scheduledAt?.toISOString() : undefined,
    paymentMethod: draft.paymentMethod,
    cashAmountMxn: draft.paymentMethod === 'cash' ? draft.cashAmountMxn : null,
    customerNote: draft.customerNote,
    expectedTotalMxn: calculateOrderTotal(dish, draft),
  };
}
