import CirclePause from 'lucide-react-native/icons/circle-pause';

import { useIsOffline } from '@api/useIsOffline';
import { Notice } from '@components/ui';
import { useErrorToast } from '@components/useErrorToast';

import { useOwnKitchen, useSetKitchenActivity } from '../hooks/useOwnKitchen';

interface PausedKitchenNoticeProps {
  title?: string;
  /** What the pause means for the enclosing screen. */
  message: string;
  resumeLabel: string;
}

/** Renders nothing while the kitchen is active. */
export function PausedKitchenNotice({ title, message, resumeLabel }: PausedKitchenNoticeProps) {
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const { data: kitchen } = useOwnKitchen();
  const { mutate: setActivity, isPending } = useSetKitchenActivity();

  if (!kitchen || kitchen.active) return null;

  return (
    <Notice
      tone="warning"
      icon={CirclePause}
      title={title}
      message={message}
      action={{
        label: resumeLabel,
        disabled: isOffline || isPending,
        onPress: () => setActivity(true, { onError: showError }),
      }}
    />
  );
}
