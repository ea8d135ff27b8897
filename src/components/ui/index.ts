export { Button, type ButtonAction, type ButtonProps } from './Button';
export { BrandGradient, Gradient } from './Gradient';
export { triggerHaptic } from './haptics';
export { Icon, IconTile, type IconComponent } from './Icon';
export { OfflineBanner, OfflineContext } from './OfflineBanner';
export { PressableScale } from './PressableScale';
export { Screen } from './Screen';
export { Text, type TextProps } from './Text';
export { useBottomPadding, useTabBarHeight } from './useBottomPadding';
