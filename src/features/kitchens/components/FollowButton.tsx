import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import type { PublicKitchen } from '@api/endpoints/kitchens';
import { useIsOffline } from '@api/useIsOffline';
import { Button, useToast } from '@components/ui';
import { useErrorToast } from '@components/useErrorToast';

import { useSetFollowed } from '../hooks/useFollows';

export function FollowButton({ kitchen: { id, isFollowed } }: { kitchen: PublicKitchen }) {
  const { t } = useTranslation('kitchens');
  const isOffline = useIsOffline();
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutate: setFollowed, isPending } = useSetFollowed(id);

  function toggleFollow(): void {
    setFollowed(!isFollowed, {
      onSuccess: () => {
        if (!isFollowed) showToast({ message: t('follow.confirmation'), tone: 'success' });
      },
      onError: showError,
    });
  }

  return (
    <Button
      label={t(isFollowed ? 'follow.following' : 'follow.action')}
      icon={isFollowed ? Check : Heart}
      variant={isFollowed ? 'secondary' : 'primary'}
      size="small"
      loading={isPending}
      disabled={isOffline}
      onPress={toggleFollow}
    />
  );
}
