import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '@api/useCurrentUser';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { createStyles } from '@app/theme';
import { Avatar, GradientCard, IconButton, Text } from '@components/ui';
import { formatPhone } from '@utils/phone';

export function ProfileHeader() {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const user = useCurrentUser();

  return (
    <GradientCard style={styles.card}>
      <View style={styles.row}>
        <Avatar name={user.displayName ?? ''} uri={user.avatarThumbnailUrl} size={60} ringed />
        <View style={styles.details}>
          <Text variant="heading3" color="onPrimary" numberOfLines={3}>
            {user.displayName}
          </Text>
          {user.phoneE164 ? (
            <Text color="onPrimaryMuted">{formatPhone(user.phoneE164)}</Text>
          ) : null}
        </View>
        <IconButton
          icon={Pencil}
          label={t('edit.title')}
          variant="onBrand"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
    </GradientCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xxs },
}));
