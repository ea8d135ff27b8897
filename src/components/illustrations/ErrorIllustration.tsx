import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

import { IllustrationCanvas, type IllustrationProps } from './IllustrationCanvas';
import { Steam } from './Steam';

/** A scorched tortilla. */
export function ErrorIllustration({ size }: IllustrationProps) {
  return (
    <IllustrationCanvas size={size}>
      {getFill => (
        <>
          <Steam top={20} />
          <Circle cx={100} cy={115} r={52} fill={art.toast} />
          <Circle cx={100} cy={111} r={52} fill={getFill('tortilla')} />
          <G fill={art.clayDark} opacity={0.7}>
            <Ellipse cx={78} cy={78} rx={10} ry={6} />
            <Ellipse cx={128} cy={84} rx={7} ry={5} />
            <Ellipse cx={62} cy={120} rx={5} ry={8} />
            <Ellipse cx={88} cy={150} rx={8} ry={4} />
          </G>
          <Circle cx={85} cy={106} r={4.5} fill={art.clayDark} />
          <Circle cx={115} cy={106} r={4.5} fill={art.clayDark} />
          <Path
            d="M91 128q9-8 18 0"
            fill="none"
            stroke={art.clayDark}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Circle cx={150} cy={139} r={21} fill={art.tomato} />
          <Path
            d="M150 129v11M150 149v0.1"
            stroke={art.white}
            strokeWidth={5.5}
            strokeLinecap="round"
          />
        </>
      )}
    </IllustrationCanvas>
  );
}
