import { Circle, G, Path, Rect } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

import { IllustrationCanvas, type IllustrationProps } from './IllustrationCanvas';

export function BellIllustration({ size }: IllustrationProps) {
  return (
    <IllustrationCanvas size={size}>
      {getFill => (
        <>
          <Path
            d="M42 80c-7 10-8 22-4 33M160 78c7 10 8 22 4 33"
            fill="none"
            stroke={art.greenLight}
            strokeWidth={5}
            strokeLinecap="round"
            opacity={0.55}
          />
          <G transform="rotate(8 100 100)">
            <Circle cx={100} cy={42} r={8} fill="none" stroke={art.orange} strokeWidth={6} />
            <Circle cx={100} cy={142} r={14} fill={art.clay} />
            <Path
              d="M54 128c10-10 10-22 10-40 0-54 72-54 72 0 0 18 0 30 10 40Z"
              fill={getFill('marigold')}
            />
            <Path
              d="M66 112l8-7 9 7 8-7 9 7 9-7 8 7 9-7 8 7"
              fill="none"
              stroke={art.cream}
              strokeWidth={3.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Rect x={46} y={124} width={108} height={16} rx={8} fill={getFill('green')} />
            <Path
              d="M76 86c0-11 4-20 13-24"
              fill="none"
              stroke={art.cream}
              strokeWidth={5}
              strokeLinecap="round"
            />
          </G>
        </>
      )}
    </IllustrationCanvas>
  );
}
