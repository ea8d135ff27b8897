import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, motion, radii } from '@app/theme';
import { Logo } from '@components/illustrations';
import { usePlatform } from '@platform/PlatformContext';
import { resolveMediaUrl } from '@utils/urls';

interface PhotoProps {
  uri?: string | null;
  size?: number;
  radius?: number;
  contentFit?: 'cover' | 'contain';
  /** Omit it for a photo that only decorates the text beside it. */
  accessibilityLabel?: string;
  /** Replaces the logo shown when uri is missing or fails to load. */
  fallback?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  uri,
  size,
  radius = radii.thumbnail,
  contentFit = 'cover',
  accessibilityLabel,
  fallback,
  children,
  style,
}: PhotoProps) {
  const styles = useStyles();
  const { config } = usePlatform();
  // Stores the URI rather than a flag, because FlashList reuses this instance for other rows.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      accessibilityRole={accessibilityLabel ? 'image' : undefined}
      accessibilityLabel={accessibilityLabel}
      style={[styles.frame, { width: size, height: size, borderRadius: radius }, style]}
    >
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri: resolveMediaUrl(uri, config.apiUrl) }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit={contentFit}
          testID="photo-image"
          transition={motion.durationMs.image}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (fallback ?? (
          <View style={styles.logo} testID="photo-fallback">
            <Logo size="100%" />
          </View>
        ))
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryMuted,
  },
  logo: { position: 'absolute', width: '62%', height: '62%', maxWidth: 120 },
}));
