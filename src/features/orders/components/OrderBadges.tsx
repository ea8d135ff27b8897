import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import type { Order } from '@api/endpoints/orders';
import { useFormatters } from '@app/i18n';
import { Badge, useNow, type BadgeTone } from '@components/ui';

import { useOrderTexts } from '../hooks/useOrderTexts';
import { STATUS_APPEARANCES } from '../orderStatus';

const TICK_INTERVAL_MS = 10_000;
const URGENCY_THRESHOLD_MS = 10 * 60_000;

export function StatusBadge({ order, tone }: { order: Order; tone?: BadgeTone }) {
  const appearance = STATUS_APPEARANCES[order.status];
  return (
    <Badge
      label={useOrderTexts(order).status}
      icon={appearance.icon}
      tone={tone ?? appearance.tone}
    />
  );
}

export function UnreadBadge({ order }: { order: Order }) {
  const { unreadMessages } = useOrderTexts(order);
  return unreadMessages ? (
    <Badge label={unreadMessages} icon={MessageCircle} tone="accent" />
  ) : null;
}

export function ResponseDeadlineBadge({
  deadlineAt,
  tone,
}: {
  deadlineAt: string;
  tone?: BadgeTone;
}) {
  const { t } = useTranslation('orders');
  const format = useFormatters();
  const remainingMs = Date.parse(deadlineAt) - useNow(TICK_INTERVAL_MS);
  const label =
    remainingMs > 0
      ? t('queue.timeToAnswer', { duration: format.duration(remainingMs) })
      : t('queue.answerOverdue');

  return (
    <Badge
      label={label}
      icon={AlarmClock}
      tone={tone ?? (remainingMs <= URGENCY_THRESHOLD_MS ? 'error' : 'warning')}
    />
  );
}
