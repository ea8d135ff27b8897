import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { spacing } from '@app/theme';
import { ComalIllustration, TacosIllustration } from '@components/illustrations';
import { PagedList } from '@components/PagedList';
import { EmptyState, Screen, SegmentedControl, TabHeader, useIsWindowShort } from '@components/ui';
import { PausedKitchenNotice } from '@features/menu/components/PausedKitchenNotice';
import { useOwnKitchen } from '@features/menu/hooks/useOwnKitchen';
import { NotificationBell } from '@features/notifications/components/NotificationBell';

import { CookCravingCard } from '../components/CookCravingCard';
import { CookGreetingCard } from '../components/CookGreetingCard';
import { useAppliedCravings, useNearbyCravings } from '../hooks/useCookCravings';

const LIST_NAMES = ['nearby', 'applied'] as const;

function renderCraving({ item }: { item: Craving }) {
  return <CookCravingCard craving={item} />;
}

export function CookCravingsScreen() {
  const { t } = useTranslation('cravings');
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('nearby');
  const { data: kitchen } = useOwnKitchen();
  const { query: nearbyQuery, openCravings } = useNearbyCravings();
  const appliedQuery = useAppliedCravings();
  const isPaused = kitchen?.active === false;
  // The paused notice takes the illustration's space.
  const hasIllustration = !(useIsWindowShort() && isPaused);

  const header = (
    <View style={styles.header}>
      <PausedKitchenNotice
        title={t('cook.pausedTitle')}
        message={t('cook.pausedMessage')}
        resumeLabel={t('cook.resume')}
      />
      <SegmentedControl
        options={LIST_NAMES.map(value => ({ value, label: t(`cook.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
      {listName === 'nearby' && kitchen?.active && openCravings.length > 0 && (
        <CookGreetingCard
          kitchenName={kitchen.name}
          openCount={openCravings.length}
          isCountPartial={nearbyQuery.hasNextPage}
        />
      )}
    </View>
  );

  return (
    <Screen header={<TabHeader title={t('cook.title')} actions={<NotificationBell />} />}>
      {listName === 'nearby' ? (
        <PagedList
          query={nearbyQuery}
          rows={openCravings}
          contentContainerStyle={styles.list}
          header={header}
          renderItem={renderCraving}
          empty={
            <EmptyState
              illustration={hasIllustration && <ComalIllustration />}
              isCompact
              title={t('cook.emptyNearbyTitle')}
              message={isPaused ? undefined : t('cook.emptyNearbyMessage')}
            />
          }
        />
      ) : (
        <PagedList
          query={appliedQuery}
          contentContainerStyle={styles.list}
          header={header}
          renderItem={renderCraving}
          empty={
            <EmptyState
              illustration={hasIllustration && <TacosIllustration />}
              isCompact
              title={t('cook.emptyAppliedTitle')}
              message={t('cook.emptyAppliedMessage')}
              action={{
                label: t('cook.showNearby'),
                variant: 'secondary',
                onPress: () => setListName('nearby'),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the segments with those of the Orders tab.
  list: { paddingTop: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
