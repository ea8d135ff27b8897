import type { Translation } from '../../translation';
import type { moderation as spanish } from '../es/moderation';

export const moderation: Translation<typeof spanish> = {
  unnamedUser: 'this person',
  contactRevoked:
    "This order no longer has a chat, phone number or address. If you can't complete it, it closes by itself.",
  menu: {
    open: 'Report or block',
    title: 'Is something wrong?',
    reportHint: "They won't know it was you.",
    block: 'Block {{name}}',
    blockHint: 'You will stop seeing and messaging each other.',
  },
  report: {
    titles: {
      user: 'Report account',
      dish: 'Report dish',
      craving: 'Report craving',
      review: 'Report review',
      message: 'Report message',
    },
    question: 'What happened?',
    privacy: "We won't tell the other person who reported them.",
    reasons: {
      food_safety: { title: 'Unsafe food', description: 'Spoiled, or with undeclared allergens' },
      harassment: {
        title: 'Harassment or threats',
        description: 'Insults, intimidation or discrimination',
      },
      offensive_content: { title: 'Offensive content', description: 'Sexual, violent or illegal' },
      fraud: { title: 'Fraud or deception', description: 'Wrong charges or false information' },
      spam: { title: 'Spam', description: "Advertising, or something that isn't food" },
      other: { title: 'Something else', description: 'Tell us in your own words' },
    },
    details: 'Details',
    detailsPlaceholder: 'Anything that helps us understand',
    reasonRequired: 'Choose a reason.',
    detailsRequired: 'Tell us what happened.',
    emergency: 'If someone is in danger, call 911.',
    submit: 'Send report',
    sentTitle: 'Thanks for telling us',
    sentMessage:
      "We will review your report within 24 hours. You're helping keep the neighbourhood safe.",
  },
  block: {
    title: 'Block {{name}}?',
    visibility: "You won't see each other's dishes or cravings.",
    orders: 'Unaccepted orders and pending proposals are cancelled. Accepted orders continue.',
    contact: 'Chat closes, and phone numbers and addresses are hidden.',
    undo: "We won't tell them. You can undo this in Profile.",
    confirm: 'Block',
    done: 'You blocked {{name}}.',
  },
  blocked: {
    title: 'Blocked people',
    unnamedAccount: 'Unnamed account',
    since: 'Since {{date}}',
    emptyTitle: "You haven't blocked anyone",
    emptyMessage:
      'If someone bothers you, block them from the menu on their kitchen, craving, order or chat.',
    unblock: 'Unblock',
    unblockLabel: 'Unblock {{name}}',
    confirmTitle: 'Unblock {{name}}?',
    confirmMessage:
      'You will be able to see, order from and message each other again. What was cancelled stays cancelled.',
    done: 'You unblocked {{name}}.',
  },
};
