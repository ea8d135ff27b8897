import { createPersistedStore } from '@app/store/createPersistedStore';

export const useChatDraftStore = createPersistedStore<{ draftsByOrderId: Record<string, string> }>(
  'chatDrafts',
  'account',
  { draftsByOrderId: {} },
);

export function setDraft(orderId: string, draft: string): void {
  const draftsByOrderId = { ...useChatDraftStore.getState().draftsByOrderId, [orderId]: draft };
  if (!draft) {
    delete draftsByOrderId[orderId];
  }
  useChatDraftStore.setState({ draftsByOrderId });
}
