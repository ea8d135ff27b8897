import { Circle, Ellipse, Path } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

import { IllustrationCanvas, type IllustrationProps } from './IllustrationCanvas';

export function MapPinIllustration({ size }: IllustrationProps) {
  return (
    <IllustrationCanvas size={size}>
      {getFill => (
        <>
          <Path
            d="M44 116l38-9 38 9 36-9 20 50-50 9-50-10-52 10Z"
            fill={art.cream}
            stroke={art.corn}
            strokeWidth={4}
            strokeLinejoin="round"
          />
          <Path d="M82 105l38 9 6 55-50-10Z" fill={art.corn} />
          <Path
            d="M46 120l22-5-5 17-23 5ZM138 146l24-5 6 13-27 5Z"
            fill={art.mint}
            stroke={art.mint}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Path
            d="M44 154c16-12 30-2 52-12"
            fill="none"
            stroke={art.tomato}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeDasharray="1 8"
          />
          <Circle cx={42} cy={155} r={5} fill={art.tomato} />
          <Ellipse cx={100} cy={141} rx={15} ry={4.5} fill={art.toast} />
          <Path
            d="M96 138C80 118 58 98 58 70a42 42 0 0 1 84 0c0 28-22 48-38 68q-4 5-8 0Z"
            fill={getFill('green')}
          />
          <Circle cx={100} cy={70} r={28} fill={art.cream} />
          <Path d="M82 71h36c0 11-7 17-18 17s-18-6-18-17Z" fill={getFill('clay')} />
          <Path d="M80 71h40" stroke={art.clay} strokeWidth={4} strokeLinecap="round" />
          <Path
            d="M94 63c-4-4 3-6 0-11M106 63c-4-4 3-6 0-11"
            fill="none"
            stroke={art.orange}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </>
      )}
    </IllustrationCanvas>
  );
}
