import type { Translation } from '../../translation';
import type { reviews as spanish } from '../es/reviews';

export const reviews: Translation<typeof spanish> = {
  scores: {
    kitchen: {
      veryBad: 'Very bad',
      bad: 'Not great',
      fair: 'It was fine',
      good: 'Very tasty!',
      excellent: 'Loved it!',
    },
    customer: {
      veryBad: 'Very bad',
      bad: 'Could be better',
      fair: 'All fine',
      good: 'Very kind!',
      excellent: 'A pleasure!',
    },
  },
  scoreLabel: '{{score}} of 5: {{meaning}}',
  deletedAuthor: 'Deleted account',
  ownReview: 'Your review',
  cravingOrder: 'Made-to-order craving',
  openPhoto: 'View the photo by {{name}}',
  photoTitle: 'Photo by {{name}}',
  summary: {
    count_one: '{{count}} review',
    count_other: '{{count}} reviews',
    row_one: '{{score}} of 5: {{count}} review',
    row_other: '{{score}} of 5: {{count}} reviews',
  },
  section: {
    title: 'What neighbours say',
    emptyTitle: 'No reviews yet',
    emptyMessage: 'Order and tell your neighbours how it was.',
    offline: 'Go online to see the reviews.',
  },
  prompt: {
    title: 'How did it go with {{name}}?',
    titleWithoutName: 'How did it go?',
    message: 'Pick a face to leave a review.',
  },
  form: {
    title: 'Review your order',
    editTitle: 'Edit your review',
    orderLabel: 'Order {{reference}}',
    question: { kitchen: 'How was the food?', customer: 'How was your customer?' },
    scoreHint: 'Tap a face',
    comment: 'Comment (optional)',
    commentPlaceholder: {
      kitchen: 'The flavour, the portion, the service…',
      customer: 'Punctuality, manners, payment…',
    },
    photo: 'Photo (optional)',
    uploadFailed: 'Retry the photo or remove it to continue.',
    audience: {
      kitchen:
        'Neighbours will see your review with your name. You can edit it for the first 7 days.',
      customer:
        'Your customer will see your review, and other kitchens only their average. You can edit it for the first 7 days.',
    },
    submit: 'Submit review',
    save: 'Save changes',
    created: 'Thanks for your review!',
    updated: 'Your changes are saved.',
    lockedTitle: 'You already reviewed this order',
    lockedMessage: 'This review can no longer be edited.',
    unavailableTitle: "You can't review this order",
    unavailableMessage: 'Only completed orders can be reviewed, while the other account is active.',
  },
  received: {
    title: 'Reviews received',
    customerTab: 'As a customer',
    kitchenTab: 'My kitchen',
    emptyTitle: 'No reviews yet',
    emptyMessage: {
      kitchen: 'When your customers review their orders, you will see it here.',
      customer: 'Once an order is completed, the kitchen can review you. You will see it here.',
    },
  },
};
