import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicKitchen } from '@api/endpoints/kitchens';
import { useArea } from '@app/store/locationStore';
import { createStyles } from '@app/theme';
import { FoodPattern } from '@components/illustrations';
import { Avatar, Badge, BrandGradient, Card, Rating, Text } from '@components/ui';
import { formatDistance, getDistanceMeters } from '@utils/distance';

import { canDeliverTo } from '../delivery';
import { DeliveryBadge } from './DeliveryBadge';
import { FollowButton } from './FollowButton';
import { ServingHoursBadge } from './ServingHoursBadge';

const AVATAR_SIZE = 76;

export function KitchenSummary({ kitchen }: { kitchen: PublicKitchen }) {
  const { t } = useTranslation('kitchens');
  const styles = useStyles();
  const area = useArea();
  const distance = formatDistance(getDistanceMeters(area, kitchen));

  return (
    <Card padding="none">
      <BrandGradient style={styles.cover}>
        <FoodPattern />
      </BrandGradient>
      <View style={styles.body}>
        <View style={styles.avatar}>
          <Avatar name={kitchen.name} uri={kitchen.avatarUrl} size={AVATAR_SIZE} />
        </View>
        <View style={styles.titles}>
          <Text variant="heading1">{kitchen.name}</Text>
          <Rating average={kitchen.ratingAvg} count={kitchen.ratingCount} />
        </View>
        {kitchen.bio ? <Text color="textSecondary">{kitchen.bio}</Text> : null}
        <View style={styles.badges}>
          <Badge icon={MapPin} label={t('distance', { distance })} />
          <DeliveryBadge
            costMxn={canDeliverTo(kitchen, area) ? kitchen.defaultDeliveryMxn : null}
          />
          <ServingHoursBadge kitchen={kitchen} />
        </View>
        {!kitchen.isOwn && <FollowButton kitchen={kitchen} />}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cover: { height: 92, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  avatar: {
    alignSelf: 'flex-start',
    marginTop: -AVATAR_SIZE * 0.6,
    marginBottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  titles: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
