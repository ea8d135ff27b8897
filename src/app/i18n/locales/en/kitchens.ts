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
    closed: 'It has finished serving for today.',
  },
  followed: {
    title: 'Followed kitchens',
    dishCount_one: '{{count}} dish today',
    dishCount_other: '{{count}} dishes today',
    priceFrom: 'from {{price}}',
    noMenu: 'No menu right now',
    paused: 'Paused',
    emptyTitle: "You don't follow any kitchen yet",
    emptyMessage:
      "Follow your favourites and we'll tell you, once a day, when they post their menu.",
    explore: "See what's nearby",
  },
};
