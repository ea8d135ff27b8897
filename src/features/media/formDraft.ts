import type { RouteTarget } from '@app/navigation/routes';
import { useSessionStore } from '@app/store/sessionStore';
import type { StorageService } from '@platform/types';

/** One slot for all forms: only the form on screen can lose its input to a process kill. */
const STORAGE_KEY = 'formDraft';
/** Increment when a form's values change shape. A draft of another version is discarded. */
const DRAFT_VERSION = 1;
const MAX_AGE_MS = 60 * 60 * 1000;

export interface FormDraft {
  route: RouteTarget;
  values: unknown;
  /** True once a start of the app has opened the form for this draft. */
  isReopened: boolean;
}

interface StoredDraft extends FormDraft {
  version: number;
  userId: string | undefined;
  savedAt: number;
}

/** Tags each `Date`, so that text which merely looks like a date is restored as text. */
function encodeDate(this: Record<string, unknown>, name: string, value: unknown): unknown {
  return this[name] instanceof Date ? { $date: value } : value;
}

function decodeDate(_name: string, value: unknown): unknown {
  const isTagged = typeof value === 'object' && value !== null && '$date' in value;
  return isTagged ? new Date(String(value.$date)) : value;
}

function getUserId(): string | undefined {
  return useSessionStore.getState().session?.user.id;
}

export function writeDraft(storage: StorageService, draft: FormDraft): void {
  const storedDraft: StoredDraft = {
    ...draft,
    version: DRAFT_VERSION,
    userId: getUserId(),
    savedAt: Date.now(),
  };
  storage.setItem(STORAGE_KEY, JSON.stringify(storedDraft, encodeDate));
}

/** Returns null when the draft is older than `MAX_AGE_MS`, or of another account or version. */
export function readDraft(storage: StorageService): FormDraft | null {
  const json = storage.getItem(STORAGE_KEY);
  if (json === null) {
    return null;
  }
  const draft = JSON.parse(json, decodeDate) as StoredDraft;
  const isCurrent = draft.version === DRAFT_VERSION && Date.now() - draft.savedAt < MAX_AGE_MS;
  return isCurrent && draft.userId === getUserId() ? draft : null;
}

export function removeDraft(storage: StorageService): void {
  storage.removeItem(STORAGE_KEY);
}
