import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportTargetType } from '@api/endpoints/moderation';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Divider, ListRow, Sheet } from '@components/ui';

import { BlockActions, BlockEffects } from './BlockConfirmation';

export interface SafetyTarget {
  targetType: ReportTargetType;
  targetId: string;
  /** The target's author. Without it, only a `user` target can be blocked. */
  userId?: string | null;
  userName?: string | null;
  onBlocked?: () => void;
}

interface SafetyMenuProps extends SafetyTarget {
  visible: boolean;
  onClose: () => void;
}

/** Confirms inside the same sheet, since iOS cannot present a modal while another one closes. */
export function SafetyMenu({
  targetType,
  targetId,
  userId = targetType === 'user' ? targetId : null,
  userName,
  visible,
  onClose,
  onBlocked,
}: SafetyMenuProps) {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = userName || t('unnamedUser');

  function closeMenu(): void {
    setIsConfirming(false);
    onClose();
  }

  function openReport(): void {
    closeMenu();
    navigation.navigate('Report', { targetType, targetId });
  }

  function handleBlocked(): void {
    closeMenu();
    onBlocked?.();
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeMenu}
      title={isConfirming ? t('block.title', { name }) : t('menu.title')}
      footer={
        isConfirming && userId ? (
          <BlockActions
            userId={userId}
            userName={userName}
            onBlocked={handleBlocked}
            onCancel={closeMenu}
          />
        ) : null
      }
    >
      {isConfirming ? (
        <BlockEffects />
      ) : (
        <View>
          <ListRow
            icon={Flag}
            tone="warning"
            title={t(`report.titles.${targetType}`)}
            subtitle={t('menu.reportHint')}
            onPress={openReport}
          />
          {userId ? (
            <>
              <Divider />
              <ListRow
                icon={Ban}
                tone="error"
                title={t('menu.block', { name })}
                subtitle={t('menu.blockHint')}
                onPress={() => setIsConfirming(true)}
              />
            </>
          ) : null}
        </View>
      )}
    </Sheet>
  );
}
