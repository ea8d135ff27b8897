import { useEffect } from 'react';

import { navigateToTarget } from '@app/navigation/pendingRoute';
import { usePlatform } from '@platform/PlatformContext';

import { readDraft, writeDraft } from '../formDraft';

/** Returns the user to the form that was open when the app was killed in the background. */
export function useReopenDraftForm(canNavigate: boolean): void {
  const { storage } = usePlatform();

  useEffect(() => {
    const draft = canNavigate ? readDraft(storage) : null;
    // Only once, so that a draft which crashes its form cannot crash every start.
    if (draft && !draft.isReopened) {
      writeDraft(storage, { ...draft, isReopened: true });
      navigateToTarget(draft.route);
    }
  }, [canNavigate, storage]);
}
