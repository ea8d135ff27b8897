import { renderHook } from '@testing-library/react-native';

import { useIdempotencyKey } from './useIdempotencyKey';

async function collectKeys(attempts) {
  const { result } = await renderHook(useIdempotencyKey);
  const keys = [];
  for (const { quantity, isSuccessful } of attempts) {
    await Promise.allSettled([
      result.current({ quantity }, key => {
        keys.push(key);
        return isSuccessful ? Promise.resolve() : Promise.reject(new Error('timeout'));
      }),
    ]);
  }
  return keys;
}

test('reuses the key when an unchanged submission is retried', async () => {
  const [firstKey, secondKey] = await collectKeys([{ quantity: 1 }, { quantity: 1 }]);

  expect(firstKey).toMatch(/^[0-9a-f-]{36}$/);
  expect(secondKey).toBe(firstKey);
});

test('uses a new key when the submission changes', async () => {
  const [firstKey, secondKey] = await collectKeys([{ quantity: 1 }, { quantity: 2 }]);

  expect(secondKey).not.toBe(firstKey);
});

test('uses a new key after a success', async () => {
  const [firstKey, secondKey] = await collectKeys([
    { quantity: 1, isSuccessful: true },
    { quantity: 1 },
  ]);

  expect(secondKey).not.toBe(firstKey);
});
