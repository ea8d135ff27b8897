import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, toneColors, useTheme, type Tone } from '@app/theme';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  primary: CircleCheck,
  info: Info,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, title, tone = 'info', icon, action, style }: NoticeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isError = tone === 'error';

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        <View
          accessible
          accessibilityRole={isError ? 'alert' : undefined}
          aria-live={isError ? 'polite' : 'off'}
        >
          {title ? (
            <Text variant="buttonSmall" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
        </View>
        {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md - 2,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  content: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start', borderWidth: 0 },
}));
