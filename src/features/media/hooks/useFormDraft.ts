import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useSessionStore } from '@app/store/sessionStore';
import { usePlatform } from '@platform/PlatformContext';

/** One slot for all forms: only the form on screen can lose its input to a process kill. */
const STORAGE_KEY = 'formDraft';
const MAX_AGE_MS = 60 * 60 * 1000;

interface StoredDraft<Values> {
  key: string;
  savedAt: number;
  values: Values;
}

export interface FormDraft<Values> {
  key: string;
  restoredValues: Values | null;
}

/** Tags each `Date`, so that text which merely looks like a date is restored as text. */
function encodeDate(this: Record<string, unknown>, name: string, value: unknown): unknown {
  return this[name] instanceof Date ? { $date: value } : value;
}

function decodeDate(_name: string, value: unknown): unknown {
  const isTagged = typeof value === 'object' && value !== null && '$date' in value;
  return isTagged ? new Date(String(value.$date)) : value;
}

/**
 * Android can kill the process while the photo library or another app is in front. This returns
 * the values that `useDraftAutosave` stored for `formKey` before that happened.
 */
export function useFormDraft<Values>(formKey: string): FormDraft<Values> {
  const { storage } = usePlatform();
  const userId = useSessionStore(state => state.session?.user.id);
  const key = `${userId}:${formKey}`;

  const [restoredValues] = useState(() => {
    const json = storage.getItem(STORAGE_KEY);
    const draft = json === null ? null : (JSON.parse(json, decodeDate) as StoredDraft<Values>);
    return draft?.key === key && Date.now() - draft.savedAt < MAX_AGE_MS ? draft.values : null;
  });

  return { key, restoredValues };
}

/** Stores `values` while the app is in the background and deletes them when it returns. */
export function useDraftAutosave<Values>({ key }: FormDraft<Values>, values: Values): void {
  const { storage } = usePlatform();

  const saveDraft = useEffectEvent(() => {
    const draft: StoredDraft<Values> = { key, savedAt: Date.now(), values };
    storage.setItem(STORAGE_KEY, JSON.stringify(draft, encodeDate));
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      state === 'active' ? storage.removeItem(STORAGE_KEY) : saveDraft(),
    );
    return () => {
      subscription.remove();
      storage.removeItem(STORAGE_KEY);
    };
  }, [storage]);
}
