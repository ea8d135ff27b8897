import { G, Path } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

export function Steam({ top }: { top: number }) {
  return (
    <G
      transform={`translate(0 ${top})`}
      fill="none"
      stroke={art.greenLight}
      strokeWidth={5}
      strokeLinecap="round"
      opacity={0.55}
    >
      <Path d="M78 36c-8-9 7-14 0-24" />
      <Path d="M100 32c-10-12 9-19 0-32" />
      <Path d="M122 36c-8-9 7-14 0-24" />
    </G>
  );
}
