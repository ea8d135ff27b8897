import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { spacing } from '@app/theme';
import { Chip } from '@components/ui';

const REPLY_KEYS = {
  customer: {
    pickup: ['comingOver', 'arrived', 'howLong', 'thanks'],
    delivery: ['howLong', 'comingOut', 'thanks'],
  },
  cook: {
    pickup: ['almostReady', 'readyForPickup', 'enjoy'],
    delivery: ['almostReady', 'comingOver', 'arrived', 'enjoy'],
  },
} as const;

interface QuickRepliesProps {
  order: Order;
  /** The chat's last message when it is the user's own. A double tap must not repeat it. */
  lastSentBody: string | undefined;
  onSend: (body: string) => void;
}

export function QuickReplies({ order, lastSentBody, onSend }: QuickRepliesProps) {
  const { t } = useTranslation('chat');
  const replies = REPLY_KEYS[order.role][order.fulfilment].map(key => t(`quickReplies.${key}`));

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      style={styles.scroll}
    >
      {replies.map(reply => (
        <Chip
          key={reply}
          label={reply}
          disabled={reply === lastSentBody}
          onPress={() => onSend(reply)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
