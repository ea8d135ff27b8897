import { useTranslation } from 'react-i18next';

import type { Order } from '@api/endpoints/orders';
import { Button, Card, Sheet, Text } from '@components/ui';
import { SafetyMenu } from '@features/moderation/components/SafetyMenu';

import type { TimelineEntry } from '../chatTimeline';
import { removeQueuedMessage, setRefusalMessage } from '../store/chatQueueStore';

interface MessageOptionsProps {
  order: Order;
  entry: TimelineEntry;
  onClose: () => void;
}

/** Report and block for a received message; resend and delete for a refused one. */
export function MessageOptions({ order, entry, onClose }: MessageOptionsProps) {
  const { t } = useTranslation('chat');

  function resendMessage(): void {
    onClose();
    setRefusalMessage(entry.clientId, null);
  }

  function discardMessage(): void {
    onClose();
    removeQueuedMessage(entry.clientId);
  }

  if (entry.messageId) {
    const { userId, name } = order.counterpart;
    return (
      <SafetyMenu
        targetType="message"
        targetId={entry.messageId}
        userId={userId}
        userName={name}
        visible
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('status.refused')}
      error={entry.refusalMessage}
      footer={
        <>
          {order.canChat && <Button label={t('actions.resend')} onPress={resendMessage} />}
          <Button label={t('actions.discard')} variant="dangerOutline" onPress={discardMessage} />
        </>
      }
    >
      <Card tone="neutral">
        <Text variant="bodyLarge" selectable>
          {entry.body}
        </Text>
      </Card>
    </Sheet>
  );
}
