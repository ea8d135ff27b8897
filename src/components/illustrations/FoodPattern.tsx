import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { artworkColors } from '@app/theme';

// Each drawing is centred on the origin and about 48 units wide.
const DRAWINGS = {
  taco: 'M-22 12a22 23 0 0 1 44 0ZM-23 3q-5-7 3-10-1-9 8-8 3-8 12-4 9-4 12 4 9-1 8 8 8 3 3 10M-8 4h1M2-2h1M9 6h1',
  cazuela:
    'M-21-2h42M-18-2c0 26 36 26 36 0M-18 2c-9 0-8 9 3 8M18 2c9 0 8 9-3 8M-10 7l5 3 5-3 5 3 5-3M-6-9c-4-4 3-7 0-12M6-9c-4-4 3-7 0-12',
  chili: 'M7-12C2 2-4 12-20 18-2 24 18 12 19-7c0-8-9-10-12-5ZM14-14c0-5 2-8 7-9M7-11q4 7 12 4',
  avocado: 'M0-22c-10 0-9 12-14 21-12 30 40 30 28 0C9-10 10-22 0-22ZM0 0a7 8 0 1 0 0.1 0Z',
  lime: 'M-20-7a20 21 0 0 0 40 0ZM-15-7a15 16 0 0 0 30 0M0-7V9M0-7l-10 11M0-7l10 11',
  corn: 'M-8 2c-3-34 19-34 16 0M0 22C-12 20-11 6-18-3-6-2 0 8 0 22 0 8 6-2 18-3 11 6 12 20 0 22ZM0-23V4M-7-14H7M-8-6H8',
  concha: 'M-21 11c-2-32 44-32 42 0ZM0 11v-24M-4 11q-9-8-7-20M4 11q9-8 7-20',
};

const COLUMN_COUNT = 5;
const ROW_COUNT = 6;
const CELL_SIZE = 84;
const ROTATIONS = [-18, 12, -6, 22];

const PATHS = Object.values(DRAWINGS);
const CELLS = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
  const row = Math.floor(index / COLUMN_COUNT);
  const x = ((index % COLUMN_COUNT) + (row % 2 === 0 ? 0.25 : 0.75)) * CELL_SIZE;
  const y = (row + 0.4) * CELL_SIZE;
  return {
    path: PATHS[index % PATHS.length],
    transform: `translate(${x} ${y}) rotate(${ROTATIONS[index % ROTATIONS.length]})`,
  };
});

/** White line drawings that fill their parent, for use over the brand gradient. */
export function FoodPattern({ opacity = 0.14 }: { opacity?: number }) {
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COLUMN_COUNT * CELL_SIZE} ${ROW_COUNT * CELL_SIZE}`}
        preserveAspectRatio="xMidYMin slice"
      >
        <G
          fill="none"
          stroke={artworkColors.white}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          opacity={opacity}
        >
          {CELLS.map(({ path, transform }) => (
            <Path key={transform} d={path} transform={transform} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
