import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import { useIsOffline } from '@api/useIsOffline';
import { createStyles, type Tone } from '@app/theme';
import { QueryState } from '@components/QueryState';
import {
  AppBar,
  Button,
  Card,
  ConfirmDialog,
  IconTile,
  ListSkeleton,
  Screen,
  StickyBar,
  Text,
  type IconComponent,
} from '@components/ui';

import { DeletionEffects } from '../components/DeletionEffects';
import { useDeleteAccount, useDeletionPreview } from '../hooks/useAccountDeletion';

const REMOVED_DATA = ['identity', 'content', 'kitchen', 'lists'] as const;
const KEPT_DATA = ['scores', 'orders', 'reports'] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const isOffline = useIsOffline();
  const previewQuery = useDeletionPreview();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <Screen
      scroll
      header={<AppBar title={t('deletion.title')} />}
      footer={
        <StickyBar>
          <Button
            label={t('deletion.action')}
            variant="danger"
            disabled={isOffline || !previewQuery.data}
            onPress={() => setIsConfirming(true)}
          />
        </StickyBar>
      }
    >
      <QueryState query={previewQuery} skeleton={<ListSkeleton count={3} />}>
        {preview => (
          <>
            <DeletionEffects preview={preview} />
            <DataList
              title={t('deletion.removedTitle')}
              icon={X}
              tone="error"
              items={REMOVED_DATA.map(key => t(`deletion.removed.${key}`))}
            />
            <DataList
              title={t('deletion.keptTitle')}
              icon={Check}
              tone="neutral"
              items={KEPT_DATA.map(key => t(`deletion.kept.${key}`))}
            />
          </>
        )}
      </QueryState>
      <ConfirmDialog
        visible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        destructive
        loading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={closeDialog}
      />
    </Screen>
  );
}

interface DataListProps {
  title: string;
  icon: IconComponent;
  tone: Tone;
  items: string[];
}

function DataList({ title, icon, tone, items }: DataListProps) {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      <Text variant="heading4">{title}</Text>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <IconTile icon={icon} tone={tone} size={28} shape="circle" />
          <Text style={styles.itemText}>{item}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  itemText: { flex: 1 },
}));
