import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { createStyles } from '@app/theme';
import { Badge, Button, Card, Divider, PressableScale, Text } from '@components/ui';
import { formatMoney } from '@utils/money';

import { OUTCOME_APPEARANCES } from '../cravingAppearance';
import { getCookOutcome } from '../cravingRules';
import { useCravingLabels } from '../hooks/useCravingLabels';
import { CravingFacts } from './CravingFacts';
import { CravingThumbnail } from './CravingThumbnail';
import { CustomerLine } from './CustomerLine';
import { TimeLeftBadge } from './TimeLeftBadge';

export const CookCravingCard = memo(function CookCravingCard({ craving }: { craving: Craving }) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const labels = useCravingLabels(craving);
  const outcome = getCookOutcome(craving);
  const [proposal] = craving.proposals;

  function openCraving(): void {
    if (craving.orderId) navigation.navigate('OrderDetail', { orderId: craving.orderId });
    else navigation.navigate('ProposalForm', { cravingId: craving.id });
  }

  return (
    <Card style={styles.stack}>
      <PressableScale
        accessibilityLabel={[labels.text, labels.budget, labels.distance, labels.wantedBy].join(
          ', ',
        )}
        onPress={openCraving}
        style={styles.stack}
      >
        <View style={styles.row}>
          <CravingThumbnail craving={craving} />
          <View style={styles.texts}>
            <Text variant="title" numberOfLines={3}>
              {labels.text}
            </Text>
            <CustomerLine craving={craving} />
          </View>
        </View>
        <CravingFacts craving={craving} />
      </PressableScale>
      <Divider />
      <View style={styles.footer}>
        {outcome ? (
          <Badge {...OUTCOME_APPEARANCES[outcome]} label={t(`outcome.${outcome}.label`)} />
        ) : (
          <TimeLeftBadge expiresAt={craving.expiresAt} />
        )}
        {craving.canPropose && (
          <Button
            label={t('cook.apply')}
            size="small"
            disabled={isOffline}
            onPress={openCraving}
            style={styles.apply}
          />
        )}
        {!craving.canPropose && proposal && (
          <Text variant="buttonSmall">
            {t('cook.offered', { total: formatMoney(proposal.totalMxn) })}
          </Text>
        )}
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  apply: { minWidth: 104 },
}));
