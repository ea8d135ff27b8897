import { setLanguagePreference } from '@app/i18n';

import { buildAddress } from '../../../dev/api/builders/addresses';
import { buildDishDetail, buildPublicKitchen } from '../../../dev/api/builders/discovery';
import { buildOrder } from '../../../dev/api/builders/orders';
import { createReorderDraft, describeReorderChanges } from './reorder';

const SOUP = { name: 'Sopa', options: ['Fideo', 'Lentejas'], defaultOption: 'Fideo' };
const DELIVERY = {
  fulfilment: 'delivery',
  deliveryMxn: 25,
  lat: 19.4,
  lng: -99.155,
  addressDetails: 'Xola 5',
};

beforeAll(() => setLanguagePreference('en'));

test.each([
  ['nothing', {}, DELIVERY, []],
  [
    'a removed option',
    { choiceGroups: [SOUP] },
    { choices: [{ name: 'Sopa', option: 'Tortilla' }] },
    ['Sopa: Tortilla is gone; it comes with Fideo.'],
  ],
  ['a new group', { choiceGroups: [SOUP] }, {}, ['New choice, Sopa: it comes with Fideo.']],
  [
    'a removed group',
    {},
    { choices: [{ name: 'Sopa', option: 'Fideo' }] },
    ['It no longer includes Sopa (Fideo).'],
  ],
  [
    'fewer portions',
    { portionsLeft: 2 },
    { quantity: 3 },
    ["You ordered 3, but today there's only enough for 2."],
  ],
  ['the delivery cost', {}, { ...DELIVERY, deliveryMxn: 20 }, ['Delivery went from $20 to $25.']],
  [
    'the end of delivery',
    { kitchen: buildPublicKitchen({ offersDelivery: false }) },
    DELIVERY,
    ["It no longer delivers to your address, so it's set to pickup."],
  ],
])('reports %s', (_, dishOverrides, orderOverrides, expectedChanges) => {
  const dish = buildDishDetail(dishOverrides);
  const order = buildOrder(orderOverrides);

  expect(describeReorderChanges(dish, order, createReorderDraft(dish, order, []))).toEqual(
    expectedChanges,
  );
});

test("delivers to the order's address, not to the last used one", () => {
  const draft = createReorderDraft(buildDishDetail(), buildOrder(DELIVERY), [buildAddress()]);

  expect(draft.destination).toMatchObject({ lat: 19.4, addressDetails: 'Xola 5' });
});

test('drops a cash note that no longer covers the total', () => {
  const order = buildOrder({ paymentMethod: 'cash', cashAmountMxn: 100 });

  const draft = createReorderDraft(buildDishDetail({ priceMxn: 120 }), order, []);

  expect(draft).toMatchObject({ paymentMethod: 'cash', cashAmountMxn: null });
});
