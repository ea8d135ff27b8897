import {
  dismissPushPrompt,
  usePushPromptStore,
  type PushPromptReason,
} from '../store/pushPromptStore';
import { PushPermissionPrompt } from './PushPermissionPrompt';

/** Renders nothing once permission is granted, or after the user dismisses it for `reason`. */
export function PushPermissionCard({ reason }: { reason: PushPromptReason }) {
  const isDismissed = usePushPromptStore(state => state.dismissedReasons.includes(reason));
  return isDismissed ? null : (
    <PushPermissionPrompt reason={reason} onDismiss={() => dismissPushPrompt(reason)} />
  );
}
