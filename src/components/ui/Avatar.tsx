import { View } from 'react-native';

import { createStyles, radii } from '@app/theme';
import { getInitials } from '@utils/text';

import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  name?: string | null;
  uri?: string | null;
  size?: number;
  ringed?: boolean;
}

export function Avatar({ name, uri, size = 46, ringed = false }: AvatarProps) {
  const styles = useStyles();
  const initials = name ? (
    <Text
      variant="button"
      color="textAccent"
      allowFontScaling={false}
      style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
    >
      {getInitials(name)}
    </Text>
  ) : undefined;

  return (
    <View aria-hidden style={ringed && styles.ring}>
      <Photo uri={uri} size={size} radius={radii.pill} fallback={initials} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: { padding: 3, borderWidth: 2, borderColor: colors.accent, borderRadius: radii.pill },
}));
