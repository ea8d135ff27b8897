import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { spacing } from '@app/theme';
import { Badge } from '@components/ui';

import { FULFILMENT_ICONS } from '../cravingAppearance';
import { useCravingLabels } from '../hooks/useCravingLabels';

export function CravingFacts({ craving }: { craving: Craving }) {
  const labels = useCravingLabels(craving);

  return (
    <View style={styles.facts}>
      <Badge tone="primary" icon={Wallet} label={labels.budget} />
      {labels.distance ? <Badge icon={MapPin} label={labels.distance} /> : null}
      <Badge icon={Clock} label={labels.wantedBy} />
      <Badge icon={FULFILMENT_ICONS[craving.fulfilment]} label={labels.fulfilment} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
});
