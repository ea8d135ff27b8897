import type { Craving } from '@api/endpoints/cravings';
import { radii } from '@app/theme';
import { CazuelaIllustration } from '@components/illustrations';
import { Photo } from '@components/ui';

const THUMBNAIL_SIZE = 72;

export function CravingPhotoFallback() {
  return <CazuelaIllustration size={THUMBNAIL_SIZE} />;
}

export function CravingThumbnail({ craving }: { craving: Craving }) {
  return (
    <Photo
      uri={craving.thumbnailUrl}
      size={THUMBNAIL_SIZE}
      radius={radii.field}
      fallback={<CravingPhotoFallback />}
    />
  );
}
