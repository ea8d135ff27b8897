import type { Translation } from '../../translation';
import type { chat as spanish } from '../es/chat';

export const chat: Translation<typeof spanish> = {
  title: 'Chat',
  subtitle: 'Order {{reference}} · {{title}}',
  viewOrder: 'View order',
  unseenMessages_one: '1 new message',
  unseenMessages_other: '{{count}} new messages',
  composer: {
    label: 'Message',
    placeholder: 'Write a message',
    tooLong: 'Use {{max}} characters or fewer. You have {{characterCount}}.',
  },
  empty: {
    title: 'No messages yet',
    customer: 'Ask the kitchen anything, or tell them how to find you.',
    cook: 'Say how the order is going, or ask what you need to know.',
  },
  status: { received: 'Received', queued: 'Waiting to send', sent: 'Sent', refused: 'Not sent' },
  locked: {
    notAccepted: 'The chat opens when the kitchen accepts the order.',
    closed: 'This chat is closed to new messages.',
  },
  options: { received: 'Report or block', refused: 'Send again or delete' },
  actions: { resend: 'Send again', discard: 'Delete message' },
  quickReplies: {
    arrived: "I'm here",
    comingOver: 'On my way',
    comingOut: 'Coming out now',
    howLong: 'How much longer?',
    thanks: 'Thank you!',
    almostReady: 'Almost ready',
    readyForPickup: 'Come on over',
    enjoy: 'Enjoy!',
  },
};
