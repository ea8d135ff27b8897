import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatters } from '@app/i18n';
import { createStyles, MIN_TOUCH_SIZE, type ColorToken } from '@app/theme';
import { Badge, Icon, Text, type IconComponent } from '@components/ui';

import type { MessageStatus, TimelineEntry } from '../chatTimeline';

type Appearance = { textColor: ColorToken; detailColor: ColorToken; icon?: IconComponent };

const APPEARANCES: Record<MessageStatus, Appearance> = {
  received: { textColor: 'textPrimary', detailColor: 'textSecondary' },
  sent: { textColor: 'onPrimary', detailColor: 'onPrimary', icon: Check },
  queued: { textColor: 'onPrimary', detailColor: 'onPrimary', icon: Clock },
  refused: { textColor: 'textPrimary', detailColor: 'error', icon: CircleAlert },
};

interface MessageRowProps extends TimelineEntry {
  onShowOptions: (entryKey: string) => void;
}

export const MessageRow = memo(function MessageRow({
  entryKey,
  body,
  timestamp,
  status,
  startsDay,
  onShowOptions,
}: MessageRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const format = useFormatters();
  const { textColor, detailColor, icon } = APPEARANCES[status];
  const statusLabel = t(`status.${status}`);
  const time = format.time(timestamp);
  const isStored = status === 'received' || status === 'sent';
  const hasOptions = status === 'received' || status === 'refused';
  const optionsLabel = hasOptions ? t(`options.${status}`) : undefined;
  const showOptions = hasOptions ? () => onShowOptions(entryKey) : undefined;

  return (
    <View style={styles.row}>
      {startsDay && <Badge label={format.day(timestamp)} tone="neutral" style={styles.day} />}
      <Pressable
        accessibilityRole={hasOptions ? 'button' : 'text'}
        accessibilityLabel={`${body}, ${statusLabel}, ${time}`}
        accessibilityHint={optionsLabel}
        accessibilityActions={hasOptions ? [{ name: 'activate', label: optionsLabel }] : undefined}
        onAccessibilityAction={showOptions}
        // VoiceOver's double tap does not trigger the `activate` action, as TalkBack's does.
        onAccessibilityTap={showOptions}
        // A stray tap while reading must not open the report menu.
        onPress={status === 'refused' ? showOptions : undefined}
        onLongPress={showOptions}
        style={({ pressed }) => [
          styles.bubble,
          status !== 'received' && styles.own,
          styles[status],
          pressed && hasOptions && styles.pressed,
        ]}
        testID="chat-message"
      >
        <Text variant="bodyLarge" color={textColor} style={styles.body}>
          {body}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color={detailColor}>
            {isStored ? time : statusLabel}
          </Text>
          {icon && <Icon icon={icon} size={13} color={detailColor} />}
        </View>
      </Pressable>
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  day: { alignSelf: 'center', marginTop: spacing.sm, marginBottom: spacing.md },
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    maxWidth: '82%',
    minHeight: MIN_TOUCH_SIZE,
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: radii.xs },
  received: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: radii.xs,
    backgroundColor: colors.surfaceRaised,
  },
  sent: { backgroundColor: colors.primary },
  queued: { backgroundColor: colors.primary },
  refused: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.errorMuted },
  pressed: { opacity: 0.7 },
  body: { flexShrink: 1, maxWidth: '100%' },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
}));
