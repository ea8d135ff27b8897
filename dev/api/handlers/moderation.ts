import { buildBlockedUser } from '../builders/moderation';
import { defineRoute, paginate } from '../routes';

export const moderationRoutes = [
  defineRoute('post', '/reports', () => undefined),
  defineRoute('get', '/me/blocks', ({ database, query }) => paginate(database.blockedUsers, query)),
  defineRoute('post', '/me/blocks', ({ database, body }) => {
    database.blockedUsers.unshift(
      buildBlockedUser({ userId: body.userId, name: body.name ?? null }),
    );
    return undefined;
  }),
  defineRoute('delete', '/me/blocks/{user_id}', ({ database, params }) => {
    database.blockedUsers = database.blockedUsers.filter(({ userId }) => userId !== params.user_id);
    return undefined;
  }),
];
