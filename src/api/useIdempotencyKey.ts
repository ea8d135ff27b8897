import { uuid } from 'expo';
import { useCallback, useRef } from 'react';

export function buildIdempotencyHeader(idempotencyKey: string): { 'Idempotency-Key': string } {
  return { 'Idempotency-Key': idempotencyKey };
}

/**
 * Returns a function that runs `send` with an idempotency key. The key stays the same while an
 * equal `submission` is retried, and changes after a success or when `submission` changes.
 */
export function useIdempotencyKey() {
  const lastAttempt = useRef<{ fingerprint: string; key: string } | null>(null);

  return useCallback(
    async <Result>(
      submission: unknown,
      send: (idempotencyKey: string) => Promise<Result>,
    ): Promise<Result> => {
      const fingerprint = JSON.stringify(submission);
      if (lastAttempt.current?.fingerprint !== fingerprint) {
        lastAttempt.current = { fingerprint, key: uuid.v4() };
      }
      const attempt = lastAttempt.current;
      const result = await send(attempt.key);
      if (lastAttempt.current === attempt) {
        lastAttempt.current = null;
      }
      return result;
    },
    [],
  );
}
