import Bell from 'lucide-react-native/icons/bell';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import HandPlatter from 'lucide-react-native/icons/hand-platter';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smile from 'lucide-react-native/icons/smile';
import Soup from 'lucide-react-native/icons/soup';

import type { Role, Schemas } from '@api/types';
import type { RouteTarget } from '@app/navigation/routes';
import type { IconComponent } from '@components/ui';
import type { PushMessage } from '@platform/types';

/** What a list item, a socket event and a push have in common. A newer server can add types. */
export type NotificationLink = { id?: string; type: string; refId: string; role?: Role };

const ICONS_BY_TYPE: Record<string, IconComponent> = {
  new_craving_nearby: Soup,
  new_proposal: HandPlatter,
  proposal_accepted: PartyPopper,
  order_status: ReceiptText,
  new_message: MessageCircle,
  new_review: Smile,
  menu_published: ChefHat,
} satisfies Record<Schemas['NotificationType'], IconComponent>;

export function getNotificationIcon(type: string): IconComponent {
  return ICONS_BY_TYPE[type] ?? Bell;
}

export function getNotificationTarget({ type, refId, role }: NotificationLink): RouteTarget {
  switch (type) {
    case 'new_craving_nearby':
      return { name: 'ProposalForm', params: { cravingId: refId } };
    case 'new_proposal':
      return { name: 'CravingDetail', params: { cravingId: refId } };
    case 'proposal_accepted':
    case 'order_status':
      return { name: 'OrderDetail', params: { orderId: refId } };
    case 'new_message':
      return { name: 'Chat', params: { orderId: refId } };
    case 'new_review':
      return { name: 'ReceivedReviews', params: { role } };
    case 'menu_published':
      return { name: 'KitchenDetail', params: { kitchenId: refId } };
    default:
      return { name: 'Notifications', params: undefined };
  }
}

export function parsePushMessage({ type, refId, data }: PushMessage): NotificationLink {
  const { notificationId, role } = data;
  return {
    id: typeof notificationId === 'string' ? notificationId : undefined,
    type,
    refId,
    role: role === 'customer' || role === 'cook' ? role : undefined,
  };
}

/** A push can arrive, or be tapped, after another account has signed in on the device. */
export function isPushForAnotherUser({ data }: PushMessage, userId: string): boolean {
  return data.recipientId !== undefined && data.recipientId !== userId;
}
