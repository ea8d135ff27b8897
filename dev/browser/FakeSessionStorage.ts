import type { StorageService } from '@platform/types';

/** `sessionStorage` survives a reload and is separate for each tab, so two tabs are two phones. */
export class FakeSessionStorage implements StorageService {
  getItem = (key: string): string | null => sessionStorage.getItem(key);

  setItem = (key: string, value: string): void => sessionStorage.setItem(key, value);

  removeItem = (key: string): void => sessionStorage.removeItem(key);
}
