import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

/** The knotted cloth bundle. assets/logo.svg holds the same drawing for the app icons. */
export function Logo({ size = 64 }: { size?: number | '100%' }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path d="M47 33C33 35 20 27 17 11c17-3 30 6 32 19Z" fill={art.marigold} />
        <Path d="M53 33c15 1 26-10 27-27-17-1-29 10-29 24Z" fill={art.marigold} />
        <Path
          d="M46 31c-5-6-10-10-17-13 4 7 9 11 17 13ZM54 31c4-7 9-13 16-17-3 8-8 14-16 17Z"
          fill={art.orange}
        />
        <Path
          d="M43 35C25 42 10 55 10 71c0 16 16 23 40 23s40-7 40-23c0-16-15-29-33-36Z"
          fill={art.marigold}
        />
        <Path
          d="M45 38c-9 6-15 13-18 23 7-8 14-14 21-22ZM55 38c9 6 15 13 18 23-7-8-14-14-21-22ZM50 38c-3 7-3 13 0 20 3-7 3-13 0-20Z"
          fill={art.orange}
        />
        <Path
          d="M10.6 65.5C32 74 68 74 89.4 65.5q1.7 8-1.9 15C66 89 34 89 12.5 80.5q-3.6-7-1.9-15Z"
          fill={art.tomato}
        />
        <G
          fill="none"
          stroke={art.cream}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M17 77.5l9-3.5 7 7.5 9-5 8 6 8-6 9 5 7-7.5 9 3.5" />
        </G>
        <Rect x={39} y={27} width={22} height={14} rx={7} fill={art.tomato} />
      </Svg>
    </View>
  );
}
