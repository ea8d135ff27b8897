import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import type { BlockedUser } from '@api/endpoints/moderation';
import { flattenPages } from '@api/pagination';
import { useIsOffline } from '@api/useIsOffline';
import { useFormatters } from '@app/i18n';
import { spacing } from '@app/theme';
import { PagedList } from '@components/PagedList';
import {
  AppBar,
  Avatar,
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  ListRow,
  Screen,
  useToast,
} from '@components/ui';

import { useBlockedUsers, useUnblockUser } from '../hooks/useBlocks';

export function BlockedUsersScreen() {
  const { t } = useTranslation('moderation');
  const query = useBlockedUsers();
  const [selectedUser, setSelectedUser] = useState<BlockedUser | null>(null);
  const rows = useMemo(
    () => flattenPages(query.data).map(user => ({ ...user, id: user.userId })),
    [query.data],
  );

  return (
    <Screen header={<AppBar title={t('blocked.title')} />}>
      <PagedList<BlockedUser & { id: string }>
        query={query}
        rows={rows}
        renderItem={({ item }) => <BlockedUserCard user={item} onUnblock={setSelectedUser} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
      {selectedUser && <UnblockDialog user={selectedUser} onClose={() => setSelectedUser(null)} />}
    </Screen>
  );
}

interface BlockedUserCardProps {
  user: BlockedUser;
  onUnblock: (user: BlockedUser) => void;
}

function BlockedUserCard({ user, onUnblock }: BlockedUserCardProps) {
  const { t } = useTranslation('moderation');
  const format = useFormatters();
  const isOffline = useIsOffline();

  return (
    <Card padding="small" style={styles.card}>
      <ListRow
        leading={<Avatar name={user.name} size={44} />}
        title={user.name ?? t('blocked.unnamedAccount')}
        subtitle={t('blocked.since', { date: format.date(user.createdAt) })}
        style={styles.identity}
      />
      <Button
        label={t('blocked.unblock')}
        accessibilityLabel={t('blocked.unblockLabel', { name: user.name ?? t('unnamedUser') })}
        variant="secondary"
        size="small"
        disabled={isOffline}
        onPress={() => onUnblock(user)}
        style={styles.unblock}
      />
    </Card>
  );
}

function UnblockDialog({ user, onClose }: { user: BlockedUser; onClose: () => void }) {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const unblock = useUnblockUser();
  const name = user.name ?? t('unnamedUser');

  function handleSuccess(): void {
    showToast({ tone: 'success', message: t('blocked.done', { name }) });
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      title={t('blocked.confirmTitle', { name })}
      message={t('blocked.confirmMessage')}
      confirmLabel={t('blocked.unblock')}
      loading={unblock.isPending}
      error={unblock.error && getErrorMessage(unblock.error)}
      onConfirm={() => unblock.mutate(user.userId, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  // On a narrow screen or with large text, the button wraps below the name and fills its line.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  identity: { flexGrow: 100, flexShrink: 1, flexBasis: 180, paddingVertical: 0 },
  unblock: { flexGrow: 1 },
});
