import type { Translation } from '../../translation';
import type { kitchens as spanish } from '../es/kitchens';

export const kitchens: Translation<typeof spanish> = {
  title: 'Kitchen',
  hours: '{{start}} to {{end}}',
  distance: '{{distance}} away',
  delivery: {
    cost: '{{cost}} delivery',
    free: 'Free delivery',
    pickupOnly: 'Pickup only',
  },
  follow: {
    action: 'Follow',
    following: 'Following',
    confirmation: "We'll tell you when it posts its menu.",
  },
  menu: {
    title: "Today's dishes",
    empty: 'No dishes posted today.',
    paused: 'This kitchen is paused for now.',
    closed: 'This kitchen is done for today.',
  },
  followed: {
    title: 'Kitchens I follow',
    dishCount_one: '{{count}} dish today',
    dishCount_other: '{{count}} dishes today',
    priceFrom: 'from\u00A0{{price}}',
    noMenu: 'No menu right now',
    paused: 'Paused',
    emptyTitle: 'No favourites yet',
    emptyMessage: "Follow a kitchen and we'll tell you, once a day, when its menu is up.",
    explore: "See what's nearby",
  },
};
