import type { SavedAddress } from '@api/endpoints/addresses';
import type { DishDetail } from '@api/endpoints/dishes';
import type { Order } from '@api/endpoints/orders';
import { i18n } from '@app/i18n';
import { isSamePin } from '@features/addresses/addressFields';
import { formatMoney } from '@utils/money';

import {
  calculateOrderTotal,
  createOrderDraft,
  type Destination,
  type OrderChoice,
  type OrderDraft,
} from './orderDraft';

function findDestination(
  { lat, lng, addressDetails }: Order,
  addresses: SavedAddress[],
): Destination | null {
  if (lat === null || lng === null) {
    return addresses[0] ?? null;
  }
  const savedAddress = addresses.find(address => isSamePin(address, { lat, lng }));
  return savedAddress ?? { lat, lng, addressDetails, label: null };
}

function isChoiceOffered(dish: DishDetail, { name, option }: OrderChoice): boolean {
  return dish.choiceGroups.some(group => group.name === name && group.options.includes(option));
}

/** Repeats as much of `order` as `dish` allows today. */
export function createReorderDraft(
  dish: DishDetail,
  order: Order,
  addresses: SavedAddress[],
): OrderDraft {
  const defaults = createOrderDraft(dish, findDestination(order, addresses));
  const quantity = Math.max(1, Math.min(order.quantity, dish.portionsLeft));
  const fulfilment = order.fulfilment === 'delivery' ? defaults.fulfilment : 'pickup';
  const isCashEnough =
    (order.cashAmountMxn ?? 0) >= calculateOrderTotal(dish, { quantity, fulfilment });

  return {
    ...defaults,
    quantity,
    fulfilment,
    choices: order.choices.filter(choice => isChoiceOffered(dish, choice)),
    paymentMethod: order.paymentMethod,
    cashAmountMxn: isCashEnough ? order.cashAmountMxn : null,
    customerNote: order.customerNote ?? '',
  };
}

function describeChoiceChanges(dish: DishDetail, order: Order): string[] {
  const changes: string[] = [];
  for (const { name, options, defaultOption: current } of dish.choiceGroups) {
    const previous = order.choices.find(choice => choice.name === name)?.option;
    if (previous === undefined) {
      changes.push(i18n.t('dishes:reorder.choiceAdded', { name, current }));
    } else if (!options.includes(previous)) {
      changes.push(i18n.t('dishes:reorder.choiceReplaced', { name, previous, current }));
    }
  }
  for (const { name, option: previous } of order.choices) {
    if (!dish.choiceGroups.some(group => group.name === name)) {
      changes.push(i18n.t('dishes:reorder.choiceRemoved', { name, previous }));
    }
  }
  return changes;
}

/** One sentence for each difference between `order` and the `draft` that repeats it. */
export function describeReorderChanges(
  dish: DishDetail,
  order: Order,
  draft: OrderDraft,
): string[] {
  const changes = describeChoiceChanges(dish, order);
  const deliveryMxn = dish.kitchen.defaultDeliveryMxn;

  if (dish.priceMxn !== order.unitPriceMxn) {
    changes.unshift(
      i18n.t('dishes:reorder.price', {
        previous: formatMoney(order.unitPriceMxn),
        current: formatMoney(dish.priceMxn),
      }),
    );
  }
  if (draft.quantity !== order.quantity) {
    changes.push(
      i18n.t('dishes:reorder.quantity', { previous: order.quantity, current: draft.quantity }),
    );
  }
  if (draft.fulfilment !== order.fulfilment) {
    changes.push(i18n.t('dishes:reorder.noDelivery'));
  } else if (draft.fulfilment === 'delivery' && deliveryMxn !== order.deliveryMxn) {
    changes.push(
      i18n.t('dishes:reorder.deliveryCost', {
        previous: formatMoney(order.deliveryMxn),
        current: formatMoney(deliveryMxn),
      }),
    );
  }
  return changes;
}
