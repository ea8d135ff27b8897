import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Craving, Proposal } from '@api/endpoints/cravings';
import { createStyles, radii } from '@app/theme';
import { DirectionsButton } from '@components/DirectionsButton';
import { PinMap } from '@components/PinMap';
import {
  Celebration,
  Notice,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  StickyBar,
} from '@components/ui';
import { PushPermissionCard } from '@features/notifications/components/PushPermissionCard';

import { OUTCOME_APPEARANCES } from '../cravingAppearance';
import { getCravingPin } from '../cravingRules';
import { useWithdrawProposal } from '../hooks/useProposalMutations';
import { ConfirmedAction } from './ConfirmedAction';
import { CravingSummary } from './CravingSummary';
import { ProposalHeader } from './ProposalHeader';
import { SentProposalCard } from './SentProposalCard';
import { TimeLeftBadge } from './TimeLeftBadge';

const MAP_HEIGHT = 200;

interface PendingProposalProps {
  craving: Craving;
  proposal: Proposal;
  isJustSent: boolean;
  isFetching: boolean;
  onRetry: () => void;
}

export function PendingProposal({
  craving,
  proposal,
  isJustSent,
  isFetching,
  onRetry,
}: PendingProposalProps) {
  const { t } = useTranslation(['cravings', 'common']);
  const styles = useStyles();
  const withdrawProposal = useWithdrawProposal(proposal.id);
  const pin = getCravingPin(craving);
  const confirmation = { title: t('offer.sentTitle'), message: t('offer.sentMessage') };

  return (
    <Screen
      scroll
      header={<ProposalHeader craving={craving} />}
      footer={
        pin && (
          <StickyBar>
            <DirectionsButton destination={pin} variant="primary" size="large" />
          </StickyBar>
        )
      }
    >
      {isJustSent ? (
        <Celebration {...confirmation} style={styles.celebration} />
      ) : (
        <Notice {...confirmation} tone="primary" icon={OUTCOME_APPEARANCES.pending.icon} />
      )}
      <View style={styles.location}>
        <View style={styles.heading}>
          <SectionHeader title={t('offer.pin')} style={styles.title} />
          <TimeLeftBadge expiresAt={craving.expiresAt} />
        </View>
        {pin && (
          <PinMap coordinates={pin} accessibilityLabel={t('offer.pin')} height={MAP_HEIGHT} />
        )}
        {!pin && isFetching && (
          <SkeletonGroup>
            <Skeleton height={MAP_HEIGHT} radius={radii.card} />
          </SkeletonGroup>
        )}
        {!pin && !isFetching && (
          <Notice
            tone="neutral"
            message={t('offer.pinUnavailable')}
            action={{ label: t('common:actions.retry'), onPress: onRetry }}
          />
        )}
      </View>
      <CravingSummary craving={craving} />
      <SentProposalCard craving={craving} proposal={proposal} />
      <PushPermissionCard reason="kitchen" />
      <ConfirmedAction action="withdraw" mutation={withdrawProposal} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  celebration: { gap: spacing.xs, paddingTop: 0, paddingBottom: spacing.md },
  location: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
