import type { Translation } from '../../translation';
import type { map as spanish } from '../es/map';

export const map: Translation<typeof spanish> = {
  mapLabel: 'Map of nearby kitchens',
  unnamedArea: 'Near you',
  changeArea: 'Change area: {{area}}',
  areaCenter: 'Your area',
  locate: 'Go to my location',
  craving: "I'm craving…",
  pin: '{{name}}, from {{price}}',
  cluster: '{{count}} kitchens. Zoom in',
  pinsError: "We couldn't show the kitchens on the map.",
  sheet: {
    title: 'Cooking near you',
    dishCount_one: '{{count}} dish',
    dishCount_other: '{{count}} dishes',
    kitchenCount_one: '{{count}} kitchen',
    kitchenCount_other: '{{count}} kitchens',
    expand: 'Expand the list',
    collapse: 'Show the map',
  },
  search: {
    label: 'Search dishes',
    placeholder: 'Mole, tacos, pozole…',
    close: 'Close search',
  },
  filters: {
    deliversToMe: 'Delivers to me',
    vegetarian: 'Vegetarian',
    maxPrice: 'Up to {{price}}',
    clear: 'Clear filters',
  },
  empty: {
    title: 'Nothing cooking nearby today',
    message: 'Post a craving and let the kitchens around you make an offer.',
  },
  noResults: {
    title: 'No one has “{{query}}” today',
    filteredTitle: 'Nothing matches those filters',
    action: 'Post it as a craving',
    cravingText: "I'm craving {{query}}",
  },
};
