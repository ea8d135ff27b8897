import { defineRoute, paginate } from '../routes';

export const notificationRoutes = [
  defineRoute('get', '/notifications', ({ database, query }) =>
    paginate(database.notifications, query),
  ),
  defineRoute('get', '/notifications/unread-count', ({ database }) => ({
    unreadCount: database.notifications.filter(({ read }) => !read).length,
  })),
  defineRoute('post', '/notifications/read', ({ database, body }) => {
    for (const notification of database.notifications) {
      notification.read ||=
        (body?.notificationIds?.includes(notification.id) ?? true) &&
        (!body?.createdUntil || notification.createdAt <= body.createdUntil);
    }
    return undefined;
  }),
  defineRoute('put', '/me/push-token', () => undefined),
];
