import { createPersistedStore } from '@app/store/createPersistedStore';

export type PushPromptReason = 'order' | 'craving' | 'kitchen';

export const usePushPromptStore = createPersistedStore<{ dismissedReasons: PushPromptReason[] }>(
  'pushPrompt',
  'account',
  { dismissedReasons: [] },
);

export function dismissPushPrompt(reason: PushPromptReason): void {
  usePushPromptStore.setState(({ dismissedReasons }) => ({
    dismissedReasons: [...dismissedReasons, reason],
  }));
}
