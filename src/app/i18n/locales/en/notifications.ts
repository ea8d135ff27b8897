import type { Translation } from '../../translation';
import type { notifications as spanish } from '../es/notifications';

export const notifications: Translation<typeof spanish> = {
  title: 'Notifications',
  unreadCount: '{{unreadCount}} unread',
  unread: 'Unread',
  empty: {
    title: 'All quiet here',
    message: 'News about your orders, proposals, messages and reviews shows up here.',
  },
  permission: {
    order: {
      title: 'Know right away',
      message: "We'll tell you when your order is accepted and when it's ready.",
    },
    craving: {
      title: "Don't miss a proposal",
      message: "We'll tell you as soon as a kitchen answers.",
    },
    kitchen: {
      title: "Don't miss an order",
      message: "We'll tell you about every order and craving, even with the app closed.",
    },
    settings: {
      title: 'Turn on notifications on this phone',
      message: 'That way they reach you even with the app closed.',
    },
    enable: 'Turn on',
    dismiss: 'Not now',
    deniedTitle: 'Notifications are off on this phone',
    deniedMessage:
      "You still see them inside Itacate. Turn them on in your phone's settings to get them with the app closed.",
  },
  settings: {
    title: 'Notification settings',
    note: 'What you turn off stays silent, but is still listed.',
    groups: { orders: 'Orders', customer: 'When you order', cook: 'When you cook' },
    types: {
      order_status: { label: 'Order status', description: 'New orders and every change' },
      new_message: { label: 'Messages', description: 'When someone writes in the chat' },
      new_review: { label: 'Reviews', description: 'When someone rates you' },
      new_proposal: { label: 'Proposals', description: 'When a kitchen answers your craving' },
      menu_published: { label: "Today's menu", description: 'From the kitchens you follow' },
      new_craving_nearby: { label: 'Nearby cravings', description: 'Within 1 km of your kitchen' },
      proposal_accepted: {
        label: 'Accepted proposals',
        description: 'When your kitchen is chosen',
      },
    },
  },
};
