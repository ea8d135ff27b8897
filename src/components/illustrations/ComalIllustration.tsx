import { Ellipse, G, Path } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

import { IllustrationCanvas, type IllustrationProps } from './IllustrationCanvas';
import { Steam } from './Steam';

export function ComalIllustration({ size }: IllustrationProps) {
  return (
    <IllustrationCanvas size={size}>
      {getFill => (
        <>
          <Steam top={32} />
          {[72, 100, 128].map(x => (
            <G key={x} transform={`translate(${x} ${x === 100 ? 166 : 162})`}>
              <Path d="M0 0c-15 0-16-18-4-34 2 8 16 12 16 22C12-5 7 0 0 0Z" fill={art.tomato} />
              <Path d="M0-2c-7 0-7-8-1-16 2 4 7 7 7 11 0 3-3 5-6 5Z" fill={art.marigold} />
            </G>
          ))}
          <Path
            d="M34 98c-22 2-22 22 0 22M166 98c22 2 22 22 0 22"
            fill="none"
            stroke={art.ironLight}
            strokeWidth={6}
            strokeLinecap="round"
          />
          <Ellipse cx={100} cy={113} rx={72} ry={29} fill={art.iron} />
          <Ellipse cx={100} cy={107} rx={72} ry={28} fill={art.ironLight} />
          <Ellipse cx={100} cy={107} rx={65} ry={23} fill={getFill('iron')} />
          {[
            { x: 122, y: 100 },
            { x: 80, y: 108 },
          ].map(({ x, y }) => (
            <G key={x} transform={`translate(${x} ${y})`}>
              <Ellipse cy={3} rx={35} ry={15} fill={art.toast} />
              <Ellipse rx={35} ry={15} fill={getFill('tortilla')} />
              <Ellipse cx={-14} cy={-2} rx={5} ry={2} fill={art.toast} />
              <Ellipse cx={8} cy={-6} rx={3.5} ry={1.5} fill={art.toast} />
              <Ellipse cx={4} cy={6} rx={4} ry={1.7} fill={art.toast} />
              <Ellipse cx={20} cy={1} rx={3} ry={1.3} fill={art.toast} />
            </G>
          ))}
          <Path d="M118 123c12 4 26 0 33-9l-6-4c-6 8-15 12-27 13Z" fill={art.tomato} />
          <Path d="M148 112l5-6" stroke={art.greenLight} strokeWidth={3.5} strokeLinecap="round" />
        </>
      )}
    </IllustrationCanvas>
  );
}
