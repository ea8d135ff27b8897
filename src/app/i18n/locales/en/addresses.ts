import type { Translation } from '../../translation';
import type { addresses as spanish } from '../es/addresses';

export const addresses: Translation<typeof spanish> = {
  title: 'Saved addresses',
  add: 'Add address',
  new: 'New address',
  edit: 'Edit address',
  deleted: 'This address no longer exists',
  selectorLabel: 'Your addresses',
  pinOnly: 'Pin on the map',
  pinHint: 'Put the pin on your door',
  pinUnconfirmed: 'We only know your postal code. Tap the map to mark your door.',
  label: {
    label: 'Address name',
    placeholder: "Home, office, mum's…",
    suggestion: 'Home',
  },
  details: {
    label: 'Address details (optional)',
    placeholder: 'Uxmal 214, apt. 3, green gate',
    hint: 'The kitchen sees this once it accepts your order.',
  },
  empty: {
    title: 'Save your first address',
    message: 'Pin it once and order delivery without typing it again.',
  },
  delete: {
    action: 'Delete {{label}}',
    title: 'Delete “{{label}}”?',
    message: "Your orders in progress won't change.",
  },
};
