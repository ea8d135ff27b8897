import { View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { createStyles } from '@app/theme';
import { Rating, Text } from '@components/ui';

import { useCravingLabels } from '../hooks/useCravingLabels';

export function CustomerLine({ craving }: { craving: Craving }) {
  const styles = useStyles();
  const { customerName } = useCravingLabels(craving);
  const { displayName, ratingAvg, ratingCount } = craving.customer;

  return (
    <View style={styles.line}>
      <Text color="textSecondary" numberOfLines={1} style={styles.name}>
        {customerName}
      </Text>
      {displayName ? <Rating average={ratingAvg} count={ratingCount} /> : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
}));
