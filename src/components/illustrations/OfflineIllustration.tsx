import { Circle, G, Path } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

import { IllustrationCanvas, type IllustrationProps } from './IllustrationCanvas';

export function OfflineIllustration({ size }: IllustrationProps) {
  return (
    <IllustrationCanvas size={size}>
      {getFill => (
        <>
          <Path
            d="M62 140a29 29 0 0 1-3-58 42 42 0 0 1 81-3 31 31 0 0 1-2 61Z"
            fill={getFill('tortilla')}
            stroke={art.corn}
            strokeWidth={2}
          />
          <G fill="none" stroke={art.clayDark} strokeWidth={4} strokeLinecap="round">
            <Path d="M73 98q6 6 13 0M110 98q6 6 13 0M91 118q7-6 14 0" />
          </G>
          <Circle cx={70} cy={111} r={6} fill={art.tomato} opacity={0.3} />
          <Circle cx={126} cy={111} r={6} fill={art.tomato} opacity={0.3} />
          <Circle cx={150} cy={139} r={21} fill={art.marigold} />
          <Path
            d="M138 136q12-11 24 0M143 143q7-6 14 0M150 149v0.1M140 128l20 22"
            fill="none"
            stroke={art.ink}
            strokeWidth={3.2}
            strokeLinecap="round"
          />
        </>
      )}
    </IllustrationCanvas>
  );
}
