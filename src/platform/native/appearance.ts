import { Appearance } from 'react-native';

import type { AppearanceService } from '../types';

export const appearanceService: AppearanceService = {
  setColorScheme: scheme => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
};
