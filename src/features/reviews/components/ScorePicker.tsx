import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createStyles, MIN_TOUCH_SIZE, motion } from '@app/theme';
import { PressableScale, RatingFace, SCORES, triggerHaptic } from '@components/ui';

import { getScoreKey, type ReviewTargetType } from '../scores';

const SELECTED_SCALE = 1.04;
const UNSELECTED_SCALE = 0.8;

interface ScorePickerProps {
  label: string;
  targetType: ReviewTargetType;
  value: number | null;
  faceSize?: number;
  onChange: (score: number) => void;
}

export function ScorePicker({
  label,
  targetType,
  value,
  faceSize = 38,
  onChange,
}: ScorePickerProps) {
  const styles = useStyles();
  const { t } = useTranslation('reviews');

  function selectScore(score: number): void {
    triggerHaptic('selection');
    onChange(score);
  }

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={styles.row}>
      {SCORES.map(score => (
        <PressableScale
          key={score}
          accessibilityRole="radio"
          accessibilityLabel={t('scoreLabel', {
            score,
            meaning: t(getScoreKey(targetType, score)),
          })}
          aria-checked={score === value}
          pressedScale={motion.pressedScale.icon}
          onPress={() => selectScore(score)}
          style={styles.option}
        >
          <Face score={score} size={faceSize} selectedScore={value} />
        </PressableScale>
      ))}
    </View>
  );
}

interface FaceProps {
  score: number;
  size: number;
  selectedScore: number | null;
}

function Face({ score, size, selectedScore }: FaceProps) {
  const styles = useStyles();
  const isSelected = score === selectedScore;
  const isDimmed = selectedScore !== null && !isSelected;
  const animatedStyle = useAnimatedStyle(() => {
    const restingScale = isDimmed ? UNSELECTED_SCALE : 1;
    const scale = withSpring(isSelected ? SELECTED_SCALE : restingScale, motion.releaseSpring);
    return { transform: [{ scale }] };
  });
  const diameter = size * 1.4;

  return (
    <Animated.View
      style={[
        styles.face,
        { width: diameter, height: diameter },
        isSelected && styles.selected,
        isDimmed && styles.dimmed,
        animatedStyle,
      ]}
    >
      <RatingFace score={score} size={size} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row' },
  option: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selected: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryMuted },
  dimmed: { opacity: 0.55 },
}));
