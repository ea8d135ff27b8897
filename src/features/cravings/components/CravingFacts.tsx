import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { spacing } from '@app/theme';
import { Icon, Text, type IconComponent } from '@components/ui';

import { FULFILMENT_ICONS } from '../cravingAppearance';
import { useCravingLabels } from '../hooks/useCravingLabels';

interface FactProps {
  icon: IconComponent;
  label: string;
  isEmphasized?: boolean;
}

function Fact({ icon, label, isEmphasized = false }: FactProps) {
  const color = isEmphasized ? 'textAccent' : 'textSecondary';

  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant={isEmphasized ? 'buttonSmall' : 'caption'} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function CravingFacts({ craving }: { craving: Craving }) {
  const labels = useCravingLabels(craving);

  return (
    <View style={styles.facts}>
      <View style={styles.column}>
        <Fact icon={Wallet} label={labels.budget} isEmphasized />
        {labels.distance ? <Fact icon={MapPin} label={labels.distance} /> : null}
      </View>
      <View style={styles.column}>
        <Fact icon={Clock} label={labels.wantedBy} />
        <Fact icon={FULFILMENT_ICONS[craving.fulfilment]} label={labels.fulfilment} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  column: { flexGrow: 1, minWidth: '42%', maxWidth: '100%', gap: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2, minHeight: 20 },
  label: { flexShrink: 1 },
});
