import type { Schemas } from '@api/types';

import { createId } from './ids';

export function buildReview(
  overrides: Partial<Schemas['ReviewDetail']> = {},
): Schemas['ReviewDetail'] {
  const authorId = createId();
  return {
    id: createId(),
    targetType: 'kitchen',
    targetId: createId(),
    orderId: null,
    authorId,
    author: { id: authorId, name: 'Mateo Ruiz', avatarThumbnailUrl: null },
    dishTitle: 'Mole poblano',
    emojiScore: 5,
    comment: 'Como el de mi abuela.',
    photoUrl: null,
    thumbnailUrl: null,
    createdAt: new Date().toISOString(),
    isOwn: false,
    ...overrides,
  };
}
