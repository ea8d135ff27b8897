import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@app/theme';

import { Button, type ButtonAction } from './Button';
import { TitleBlock } from './TitleBlock';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, subtitle, action, style }: SectionHeaderProps) {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      <TitleBlock title={title} subtitle={subtitle} variant="heading3" />
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { maxWidth: '50%', marginRight: -spacing.md },
}));
