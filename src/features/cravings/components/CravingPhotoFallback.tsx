import { CazuelaIllustration } from '@components/illustrations';

export const CRAVING_PHOTO_SIZE = 72;

export function CravingPhotoFallback() {
  return <CazuelaIllustration size={CRAVING_PHOTO_SIZE} />;
}
