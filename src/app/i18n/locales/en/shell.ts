import type { Translation } from '../../translation';
import type { shell as spanish } from '../es/shell';

export const shell: Translation<typeof spanish> = {
  tabs: {
    Map: 'Map',
    Orders: 'Orders',
    Cravings: 'Cravings',
    Dishes: 'Dishes',
    Profile: 'Profile',
  },
  errors: {
    network: "We couldn't connect. Check your internet and try again.",
    timeout: 'This is taking too long. Try again.',
    tooLarge: 'What you sent is too large.',
    server: "Itacate isn't responding right now. Try again in a moment.",
  },
  offline: {
    title: "You're offline",
    message: "This will load as soon as you're back online.",
  },
  unavailableTitle: "We can't show this",
  leaveUnavailable: 'Keep browsing',
  refreshFailed: "We couldn't refresh. Showing what we last saved.",
  crash: {
    title: 'We burnt the tortilla',
    message: 'Something broke in the app. Your orders and account are safe.',
    restart: 'Start again',
  },
};
