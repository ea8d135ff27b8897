import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@api/useIsOffline';
import { Button, type ButtonProps } from '@components/ui';

import { useLastMenu } from '../hooks/useLastMenu';
import { RepeatMenuSheet } from './RepeatMenuSheet';

/** Renders nothing when there is no menu to repeat. */
export function RepeatMenuButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation('menu');
  const isOffline = useIsOffline();
  const { data: lastMenu } = useLastMenu();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  if (!lastMenu) return null;
  return (
    <>
      <Button
        label={t('repeat.action')}
        icon={Repeat}
        variant={variant}
        size="small"
        disabled={isOffline}
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && (
        <RepeatMenuSheet lastMenu={lastMenu} onClose={() => setIsPreviewOpen(false)} />
      )}
    </>
  );
}
