import { useIsFocused } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { useSocketEvent } from '@api/useSocket';
import { useOrderTexts } from '@features/orders/hooks/useOrderTexts';

/** The open chat shows no banner, so a screen reader would not notice an incoming message. */
export function useMessageAnnouncements(order: Order): void {
  const isFocused = useIsFocused();
  const { counterpartName } = useOrderTexts(order);

  useSocketEvent('chat:message', ({ orderId, senderId, body }) => {
    if (isFocused && orderId === order.id && senderId === order.counterpart.userId) {
      AccessibilityInfo.announceForAccessibility(`${counterpartName}: ${body}`);
    }
  });
}
