import { createId } from '../builders/ids';
import { defineRoute } from '../routes';

export const mediaRoutes = [
  defineRoute('post', '/media', () => {
    const baseUrl = `http://api.test/media/${createId()}`;
    return { url: `${baseUrl}.jpg`, thumbnailUrl: `${baseUrl}-thumbnail.jpg` };
  }),
];
