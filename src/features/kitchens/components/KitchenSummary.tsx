import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { KitchenDetail } from '@api/endpoints/kitchens';
import { useArea } from '@app/store/locationStore';
import { createStyles } from '@app/theme';
import { FoodPattern } from '@components/illustrations';
import { Avatar, Badge, BrandGradient, Card, Photo, Rating, Text } from '@components/ui';
import { formatDistance, getDistanceMeters } from '@utils/distance';

import { canDeliverTo } from '../delivery';
import { DeliveryBadge } from './DeliveryBadge';
import { FollowButton } from './FollowButton';
import { ServingHoursBadge } from './ServingHoursBadge';

const AVATAR_SIZE = 76;

export function KitchenSummary({ kitchen }: { kitchen: KitchenDetail }) {
  const { t } = useTranslation('kitchens');
  const styles = useStyles();
  const area = useArea();
  const distance = formatDistance(getDistanceMeters(area, kitchen));
  const coverUrl = kitchen.dishes.flatMap(dish => dish.photoUrls)[0];

  return (
    <Card padding="none">
      <Photo
        uri={coverUrl}
        radius={0}
        fallback={
          <BrandGradient style={StyleSheet.absoluteFill}>
            <FoodPattern />
          </BrandGradient>
        }
        style={styles.cover}
      />
      <View style={styles.body}>
        <View style={styles.avatarRow}>
          <View style={styles.avatar}>
            <Avatar name={kitchen.name} uri={kitchen.avatarUrl} size={AVATAR_SIZE} />
          </View>
          {!kitchen.isOwn && <FollowButton kitchen={kitchen} />}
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
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cover: { height: 120, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  avatarRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: -spacing.xl,
    marginBottom: -spacing.xs,
  },
  avatar: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  titles: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
