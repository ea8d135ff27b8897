import type { StorageService } from '@platform/types';

export class FakeStorage implements StorageService {
  private readonly values = new Map<string, string>();

  getItem = (key: string): string | null => this.values.get(key) ?? null;

  setItem = (key: string, value: string): void => {
    this.values.set(key, value);
  };

  removeItem = (key: string): void => {
    this.values.delete(key);
  };

  getStoredText = (): string => [...this.values.values()].join();
}
