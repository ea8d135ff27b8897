import type { Translation } from '../../translation';
import type { profile as spanish } from '../es/profile';

export const profile: Translation<typeof spanish> = {
  title: 'Profile',
  roles: { customer: 'Customer', cook: 'Kitchen' },
  groups: { account: 'Your account', settings: 'Settings', legal: 'Legal' },
  rows: {
    kitchen: 'My kitchen',
    kitchenHint: 'Name, location, hours and delivery',
    openKitchen: 'Open your kitchen',
    openKitchenHint: 'Sell to your neighbours, with no fees',
    addresses: 'Saved addresses',
    followedKitchens: 'Kitchens I follow',
    reviews: 'Reviews I received',
    blockedUsers: 'Blocked people',
    notifications: 'Notification settings',
  },
  language: { title: 'Language', system: 'Automatic', es: 'Español', en: 'English' },
  theme: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    confirm: 'Yes, sign out',
    title: 'Sign out?',
    message: 'You’ll stop getting order alerts on this phone.',
  },
  edit: { title: 'Edit profile', saved: 'Your changes were saved' },
  deletion: {
    title: 'Delete account',
    ordersTitle: 'Orders in progress',
    noOrders: 'You have no orders in progress.',
    orderCancelled: 'Cancels',
    orderContinues: 'Continues',
    ordersNote: 'We’ll tell the other person in each order.',
    removedTitle: 'What is removed',
    removed: {
      identity: 'Your name, phone and addresses',
      content: 'Your photos, messages and comments',
      kitchen: 'Your kitchen, cravings and proposals',
      lists: 'Your notifications, follows and blocks',
    },
    keptTitle: 'What is kept, without your name',
    kept: {
      scores: 'The scores you gave',
      orders: 'Each order’s dish and amounts',
      reports: 'Safety reports',
    },
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This can’t be undone. If you come back, you’ll start with a new account.',
    confirm: 'Yes, delete',
  },
};
