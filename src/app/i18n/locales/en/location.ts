import type { Translation } from '../../translation';
import type { location as spanish } from '../es/location';

export const location: Translation<typeof spanish> = {
  gate: {
    title: 'Where are you?',
    message:
      "We'll show you what's cooking today within 3\u00a0km. Rather not share your location? A postal code works too.",
    fallbackMessage: "Tell us your area and we'll show what's cooking nearby.",
    retryLocation: 'Try my location',
  },
  failures: {
    denied: "We don't have permission to see your location. Your postal code works too.",
    approximate:
      'Your location is approximate. Turn on precise location or enter your postal code.',
    servicesDisabled: 'Location is off on your phone. Turn it on or enter your postal code.',
    timeout: "We couldn't find you. Try again or enter your postal code.",
  },
  postalCode: {
    label: 'Postal code',
    placeholder: '5 digits',
    invalid: 'Enter the 5 digits of your postal code.',
    placePin: 'Mark my area on the map',
    search: 'Search',
  },
  pin: {
    title: 'Mark your area',
    hint: 'Move the pin to your area',
    confirm: 'Search here',
  },
  pickerTitle: 'Change area',
};
