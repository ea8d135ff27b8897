import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

import { IllustrationCanvas, type IllustrationProps } from './IllustrationCanvas';
import { Steam } from './Steam';

export function CazuelaIllustration({ size }: IllustrationProps) {
  return (
    <IllustrationCanvas size={size}>
      {getFill => (
        <>
          <Steam top={30} />
          <Path
            d="M42 106c-26-8-28 22 4 22M158 106c26-8 28 22-4 22"
            fill="none"
            stroke={art.clay}
            strokeWidth={8}
            strokeLinecap="round"
          />
          <Path d="M36 96h128c0 44-20 69-64 69s-64-25-64-69Z" fill={getFill('clay')} />
          <Path
            d="M38 104c24 20 100 20 124 0l-1 11c-26 17-96 17-122 0Z"
            fill={art.clayDark}
            opacity={0.22}
          />
          <Ellipse cx={100} cy={95} rx={68} ry={21} fill={art.clayLight} />
          <Ellipse cx={100} cy={94} rx={59} ry={15} fill={art.clayDark} />
          <Path d="M45 99c12-16 98-16 110 0-18 13-92 13-110 0Z" fill={art.tomato} />
          <Path
            d="M137 62l-17 35"
            stroke={art.toast}
            strokeWidth={7}
            strokeLinecap="round"
            transform="rotate(14 120 97)"
          />
          <Ellipse cx={72} cy={98} rx={8} ry={3.6} fill={art.marigold} />
          <Ellipse cx={108} cy={102} rx={7} ry={3} fill={art.cream} />
          <Ellipse cx={136} cy={99} rx={6} ry={2.8} fill={art.marigold} />
          <Path
            d="M94 97c-8 0-12-4-12-8 7-1 11 2 12 8 1-7 6-10 13-9-1 6-6 9-13 9Z"
            fill={art.greenLight}
          />
          <G fill={art.cream}>
            {[0, 60, 120].map(angle => (
              <Ellipse
                key={angle}
                cx={100}
                cy={144}
                rx={12}
                ry={3.6}
                transform={`rotate(${angle} 100 144)`}
              />
            ))}
            <Circle cx={56} cy={133} r={2.6} />
            <Circle cx={144} cy={133} r={2.6} />
          </G>
          <Circle cx={100} cy={144} r={4.2} fill={art.marigold} />
          <Path
            d="M84 145c-9 4-18 0-21-8 9-3 17 1 21 8ZM116 145c9 4 18 0 21-8-9-3-17 1-21 8Z"
            fill={art.mint}
          />
        </>
      )}
    </IllustrationCanvas>
  );
}
