import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Craving, Proposal } from '@api/endpoints/cravings';
import { useIsOffline } from '@api/useIsOffline';
import { useFormatters } from '@app/i18n';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { createStyles } from '@app/theme';
import { Avatar, Button, Card, Icon, PressableScale, Rating, Text } from '@components/ui';
import { formatDistance } from '@utils/distance';
import { formatMoney } from '@utils/money';

import type { Criterion } from '../proposalRanking';
import { ProposalBadges } from './ProposalBadges';

interface ProposalCardProps {
  craving: Craving;
  proposal: Proposal;
  leadingCriteria: Criterion[];
  isFirst: boolean;
  onAccept: () => void;
}

export function ProposalCard({
  craving,
  proposal,
  leadingCriteria,
  isFirst,
  onAccept,
}: ProposalCardProps) {
  const { t } = useTranslation('cravings');
  const format = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { kitchen, priceMxn, deliveryMxn } = proposal;
  const breakdown =
    deliveryMxn > 0
      ? t('proposal.withDelivery', {
          price: formatMoney(priceMxn),
          delivery: formatMoney(deliveryMxn),
        })
      : t('proposal.freeDelivery');

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PressableScale
          accessibilityLabel={t('proposal.openKitchen', { kitchen: kitchen.name })}
          onPress={() => navigation.navigate('KitchenDetail', { kitchenId: kitchen.id })}
          style={[styles.row, styles.fill]}
        >
          <Avatar name={kitchen.name} uri={kitchen.avatarUrl} />
          <View style={styles.fill}>
            <Text variant="title" numberOfLines={2}>
              {kitchen.name}
            </Text>
            <View style={styles.facts}>
              <Rating average={kitchen.ratingAvg} count={kitchen.ratingCount} />
              {proposal.distanceMeters !== null && (
                <Text variant="caption" color="textSecondary">
                  {formatDistance(proposal.distanceMeters)}
                </Text>
              )}
            </View>
          </View>
        </PressableScale>
        <Text variant="heading2" accessibilityRole="text">
          {formatMoney(proposal.totalMxn)}
        </Text>
      </View>
      <ProposalBadges craving={craving} proposal={proposal} leadingCriteria={leadingCriteria} />
      {proposal.message ? <Text style={styles.message}>{proposal.message}</Text> : null}
      <View style={styles.row}>
        <View style={styles.terms}>
          <View style={styles.readyTime}>
            <Icon icon={Clock} size={15} color="textAccent" />
            <Text variant="buttonSmall" style={styles.fill}>
              {format.dateTime(proposal.readyAt)}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {craving.fulfilment === 'delivery' ? breakdown : t('fulfilment.pickup')}
          </Text>
        </View>
        <Button
          label={t('proposal.accept')}
          accessibilityLabel={t('proposal.acceptFrom', { kitchen: kitchen.name })}
          variant={isFirst ? 'primary' : 'secondary'}
          size="small"
          disabled={isOffline}
          onPress={onAccept}
          style={styles.accept}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  message: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderTopLeftRadius: radii.xs,
    backgroundColor: colors.surfaceMuted,
  },
  terms: { flex: 1, gap: spacing.xxs },
  readyTime: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  accept: { minWidth: 104 },
}));
