import { View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { createStyles } from '@app/theme';
import { Rating, Text } from '@components/ui';

import { useCravingLabels } from '../hooks/useCravingLabels';

export function CustomerLine({ craving }: { craving: Craving }) {
  const styles = useStyles();
  const { customerName } = useCravingLabels(craving);

  return (
    <View style={styles.line}>
      <Text color="textSecondary" numberOfLines={1} style={styles.name}>
        {customerName}
      </Text>
      <Rating average={craving.customer.ratingAvg} count={craving.customer.ratingCount} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
}));
