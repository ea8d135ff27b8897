import { defineRoute, requireRecord } from '../routes';

export const accountRoutes = [
  defineRoute('post', '/auth/google', ({ database }) => ({
    token: 'google-session',
    user: database.user,
  })),
  defineRoute('post', '/auth/apple', ({ database }) => ({
    token: 'apple-session',
    user: database.user,
  })),
  defineRoute('post', '/auth/sign-out', () => undefined),
  defineRoute('get', '/me', ({ database }) => database.user),
  defineRoute('patch', '/me', ({ database, body }) => Object.assign(database.user, body)),
  defineRoute('get', '/me/deletion-preview', () => ({
    orders: [],
    openCravingCount: 0,
    pendingProposalCount: 0,
  })),
  defineRoute('delete', '/me', () => undefined),
  defineRoute('get', '/postal-codes/nearest', ({ database }) =>
    requireRecord(database.postalCodes[0]),
  ),
  defineRoute('get', '/postal-codes/{cp}', ({ database, params }) =>
    requireRecord(database.postalCodes.find(({ postalCode }) => postalCode === params.cp)),
  ),
];
