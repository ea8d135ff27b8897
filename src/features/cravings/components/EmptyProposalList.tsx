import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme';
import { MapPinIllustration } from '@components/illustrations';
import { EmptyState, Icon, PulsingHalo } from '@components/ui';

import { getCravingPin } from '../cravingRules';
import { useCravingReach } from '../hooks/useCravingReach';

const ILLUSTRATION_SIZE = 120;

export function EmptyProposalList({ craving }: { craving: Craving }) {
  const { t } = useTranslation('cravings');
  const navigation = useAppNavigation();
  const kitchenCount = useCravingReach(getCravingPin(craving)).data?.kitchenCount;

  if (kitchenCount === 0) {
    return (
      <EmptyState
        illustration={<MapPinIllustration size={ILLUSTRATION_SIZE} />}
        title={t('reach.noneTitle')}
        message={t('detail.noKitchensMessage')}
        action={{
          label: t('reach.browseDishes'),
          variant: 'secondary',
          onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
        }}
        isCompact
      />
    );
  }
  return (
    <EmptyState
      illustration={
        <View style={styles.halo}>
          <PulsingHalo>
            <Icon icon={Radar} size={32} color="textAccent" />
          </PulsingHalo>
        </View>
      }
      title={t('detail.waitingTitle')}
      message={
        kitchenCount
          ? t('detail.waitingCount', { count: kitchenCount })
          : t('detail.waitingMessage')
      }
      isCompact
    />
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.md },
});
