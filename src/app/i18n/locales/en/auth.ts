import type { Translation } from '../../translation';
import type { auth as spanish } from '../es/auth';

export const auth: Translation<typeof spanish> = {
  signIn: {
    tagline: 'Home cooking, a few blocks away',
    title: 'Eat home-cooked today',
    message:
      'Order from kitchens in your neighbourhood or sell what you cook. Direct deals, no fees.',
    continueWith: 'Continue with {{provider}}',
    providerError: "We couldn't sign you in with {{provider}}. Try again.",
    sessionExpired: 'Your session ended. Sign in again to continue.',
    accountDeleted: 'Your account was deleted. Thanks for eating with us.',
    legal: 'By continuing you accept the terms and privacy notice.',
    links: { terms: 'Terms', privacy: 'Privacy', 'account-deletion': 'Account deletion' },
  },
  legal: {
    terms: 'Terms of use',
    privacy: 'Privacy notice',
    'account-deletion': 'How to erase your data',
  },
  setup: {
    title: "What's your name?",
    message: "It's how neighbours will know you.",
    otherAccount: 'Use another account',
  },
  fields: {
    name: 'Name',
    namePlaceholder: 'First and last name',
    phonePlaceholder: '10 digits',
    phone: 'WhatsApp number',
    phoneHint: 'Shared only when an order is accepted.',
  },
  progress: 'Step {{step}} of {{stepCount}}',
};
