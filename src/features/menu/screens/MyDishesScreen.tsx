import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuDish } from '@api/endpoints/menu';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme';
import { CazuelaIllustration } from '@components/illustrations';
import { PagedList } from '@components/PagedList';
import { EmptyState, IconButton, Screen, SectionHeader, TabHeader } from '@components/ui';
import { NotificationBell } from '@features/notifications/components/NotificationBell';

import { DeleteDishDialog } from '../components/DeleteDishDialog';
import { MenuDishRow } from '../components/MenuDishRow';
import { MenuOverview } from '../components/MenuOverview';
import { PauseSwitch } from '../components/PauseSwitch';
import { PublishDishSheet } from '../components/PublishDishSheet';
import { RepeatMenuButton } from '../components/RepeatMenuButton';
import { useOwnDishes, useRefetchMenu } from '../hooks/useOwnDishes';
import { buildMenuRows, type MenuListRow } from '../menuSections';

export function MyDishesScreen() {
  const { t } = useTranslation('menu');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { query, dishes } = useOwnDishes();
  const refetchMenu = useRefetchMenu();
  const rows = useMemo(() => buildMenuRows(dishes), [dishes]);
  const [dishToPublish, setDishToPublish] = useState<MenuDish | null>(null);
  const [dishToDelete, setDishToDelete] = useState<MenuDish | null>(null);
  const addAction = {
    label: t('addDish'),
    icon: Plus,
    disabled: isOffline,
    onPress: () => navigation.navigate('DishForm'),
  };

  function renderRow({ item: row }: { item: MenuListRow }) {
    return row.type === 'dish' ? (
      <MenuDishRow dish={row.dish} onPublish={setDishToPublish} onDelete={setDishToDelete} />
    ) : (
      <View style={styles.heading}>
        <SectionHeader
          title={t(`sections.${row.id}`)}
          subtitle={t(row.id === 'today' ? 'sections.todayHint' : 'sections.otherHint')}
        />
        {row.id === 'other' && <RepeatMenuButton variant="secondary" />}
      </View>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          actions={
            <>
              <IconButton {...addAction} variant="primary" />
              <NotificationBell />
            </>
          }
        />
      }
    >
      <PagedList
        query={query}
        rows={rows}
        refetch={refetchMenu}
        renderItem={renderRow}
        getItemType={row => row.type}
        header={dishes.length > 0 && <MenuOverview dishes={dishes} />}
        empty={
          <>
            <EmptyState
              illustration={<CazuelaIllustration />}
              title={t('empty.title')}
              message={t('empty.message')}
              action={addAction}
            />
            <PauseSwitch />
          </>
        }
      />
      {dishToPublish && (
        <PublishDishSheet dish={dishToPublish} onClose={() => setDishToPublish(null)} />
      )}
      {dishToDelete && (
        <DeleteDishDialog
          dish={dishToDelete}
          onDeleted={() => setDishToDelete(null)}
          onCancel={() => setDishToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.md, paddingTop: spacing.sm } });
