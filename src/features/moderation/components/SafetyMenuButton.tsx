import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@components/ui';

import { SafetyMenu, type SafetyTarget } from './SafetyMenu';

type SafetyMenuButtonProps = SafetyTarget & Pick<IconButtonProps, 'variant' | 'style'>;

export function SafetyMenuButton({ variant, style, ...target }: SafetyMenuButtonProps) {
  const { t } = useTranslation('moderation');
  // Stores the ID rather than a flag, because FlashList reuses this instance for other rows.
  const [openTargetId, setOpenTargetId] = useState<string | null>(null);

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('menu.open')}
        variant={variant}
        style={style}
        onPress={() => setOpenTargetId(target.targetId)}
      />
      <SafetyMenu
        {...target}
        visible={openTargetId === target.targetId}
        onClose={() => setOpenTargetId(null)}
      />
    </>
  );
}
