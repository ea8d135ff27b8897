import { moderateScale } from 'react-native-size-matters';

const SCALE_FACTOR = 0.25;

function scaleSize(size: number): number {
  return Math.round(moderateScale(size, SCALE_FACTOR));
}

export const MIN_TOUCH_SIZE = 44;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: scaleSize(8),
  md: scaleSize(12),
  lg: scaleSize(16),
  gutter: scaleSize(20),
  xl: scaleSize(24),
  xxl: scaleSize(32),
};

export const radii = {
  xs: 2,
  sm: scaleSize(8),
  thumbnail: scaleSize(12),
  field: scaleSize(16),
  card: scaleSize(24),
  sheet: scaleSize(32),
  pill: 999,
};

export const shadows = {
  elevation1: { boxShadow: '0 1px 3px rgba(13, 30, 25, 0.08)' },
  elevation2: { boxShadow: '0 2px 10px rgba(13, 30, 25, 0.07)' },
  elevation3: { boxShadow: '0 6px 16px rgba(13, 30, 25, 0.12)' },
  elevation4: { boxShadow: '0 10px 28px rgba(13, 30, 25, 0.18)' },
  bottomBar: { boxShadow: '0 -4px 16px rgba(13, 30, 25, 0.07)' },
  glow: { boxShadow: '0 8px 18px rgba(18, 134, 95, 0.3)' },
};
