import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@app/theme';

import { Icon } from './Icon';
import { PulsingHalo } from './PulsingHalo';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';

const MARKER_SIZE = 28;

export interface TimelineStep {
  key: string;
  title: string;
  description?: string;
  time?: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

function StepMarker({ state }: Pick<TimelineStep, 'state'>) {
  const styles = useStyles();

  if (state === 'current') {
    return (
      <PulsingHalo size={MARKER_SIZE}>
        <View style={styles.core} />
      </PulsingHalo>
    );
  }
  return (
    <View style={[styles.marker, styles[state]]}>
      {state !== 'upcoming' && (
        <Icon icon={state === 'done' ? Check : X} size={16} color="onPrimary" />
      )}
    </View>
  );
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View>
      {steps.map(({ key, title, description, time, state }, index) => {
        const isLast = index === steps.length - 1;
        const label = [title, t(`timeline.${state}`), time, description].filter(Boolean).join(', ');
        return (
          <View key={key} accessible accessibilityLabel={label} style={styles.step}>
            <View style={styles.rail}>
              <StepMarker state={state} />
              {!isLast && <View style={[styles.line, state === 'done' && styles.done]} />}
            </View>
            <View style={[styles.content, !isLast && styles.spaced]}>
              <View style={styles.titles}>
                <TitleBlock
                  title={title}
                  subtitle={description}
                  variant="title"
                  color={state === 'upcoming' ? 'textSecondary' : 'textPrimary'}
                />
              </View>
              {time ? (
                <Text variant="caption" color="textSecondary" style={styles.time}>
                  {time}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.primary },
  failed: { backgroundColor: colors.errorSolid },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  core: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: colors.textAccent },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  // With large text the time moves under the title instead of breaking its words.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingTop: 3,
  },
  titles: { flexDirection: 'row', flexGrow: 1, flexBasis: '65%' },
  spaced: { paddingBottom: spacing.gutter },
  time: { paddingTop: 3 },
}));
