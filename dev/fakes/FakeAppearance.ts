import type { AppearanceService } from '@platform/types';

type ColorScheme = Parameters<AppearanceService['setColorScheme']>[0];

export class FakeAppearance implements AppearanceService {
  colorScheme: ColorScheme = 'system';

  setColorScheme = (colorScheme: ColorScheme): void => {
    this.colorScheme = colorScheme;
  };
}
