import type { StyleProp, ViewStyle } from 'react-native';

import {
  dismissPushPrompt,
  usePushPromptStore,
  type PushPromptReason,
} from '../store/pushPromptStore';
import { PushPermissionPrompt } from './PushPermissionPrompt';

interface PushPermissionCardProps {
  reason: PushPromptReason;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing once permission is granted, or after the user dismisses it for `reason`. */
export function PushPermissionCard({ reason, style }: PushPermissionCardProps) {
  const isDismissed = usePushPromptStore(state => state.dismissedReasons.includes(reason));
  return isDismissed ? null : (
    <PushPermissionPrompt
      reason={reason}
      onDismiss={() => dismissPushPrompt(reason)}
      style={style}
    />
  );
}
