import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import type { Form } from '@components/form';
import { TimeField } from '@components/TimeField';

import type { KitchenFormValues } from '../kitchenSchema';
import { formatWallTime, parseWallTime } from '../servingHours';
import { SwitchCard } from './SwitchCard';

const FIELD_NAMES = ['opensAt', 'closesAt'] as const;

export function ServingHoursFields({ form }: { form: Form<KitchenFormValues> }) {
  const { t } = useTranslation('menu');

  return (
    <SwitchCard
      icon={Clock}
      label={t('kitchen.hours')}
      description={t('kitchen.hoursHint')}
      value={form.values.hasServingHours}
      onValueChange={value => form.setValue('hasServingHours', value)}
    >
      <View style={styles.row}>
        {FIELD_NAMES.map(name => (
          <View key={name} style={styles.field}>
            <TimeField
              mode="time"
              label={t(`kitchen.${name}`)}
              value={parseWallTime(form.values[name])}
              onChange={date => form.setValue(name, formatWallTime(date))}
              error={form.getError(name)}
            />
          </View>
        ))}
      </View>
    </SwitchCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 136 },
});
