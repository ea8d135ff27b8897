import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles } from '@app/theme';
import { FoodPattern, Logo } from '@components/illustrations';
import { BrandGradient, Gradient, Photo } from '@components/ui';

interface PhotoCarouselProps {
  title: string;
  urls: string[];
  height: number;
}

function BrandedCover({ height }: { height: number }) {
  const styles = useStyles();

  return (
    <BrandGradient style={[styles.cover, { height }]}>
      <FoodPattern />
      <Logo size={height * 0.4} />
    </BrandGradient>
  );
}

export function PhotoCarousel({ title, urls, height }: PhotoCarouselProps) {
  const { t } = useTranslation('dishes');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);

  if (urls.length === 0) {
    return <BrandedCover height={height} />;
  }
  return (
    <View style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, index) => (
          <Photo
            key={url}
            uri={url}
            radius={0}
            fallback={<BrandedCover height={height} />}
            accessibilityLabel={t('photo', { title, number: index + 1, total: urls.length })}
            style={{ width, height }}
          />
        ))}
      </ScrollView>
      <Gradient name="photoTop" style={styles.scrim} />
      {urls.length > 1 && (
        <View style={styles.dots}>
          {urls.map((url, index) => (
            <View key={url} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cover: { width: '100%', alignItems: 'center', justifyContent: 'center' },
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, height: 120, pointerEvents: 'none' },
  dots: {
    position: 'absolute',
    bottom: radii.sheet + spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoOverlay,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
    opacity: 0.6,
  },
  activeDot: { width: 20, opacity: 1 },
}));
