import type { CrashReporter } from '@platform/types';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  recordError = (error: unknown): void => {
    this.errors.push(error);
  };
}
