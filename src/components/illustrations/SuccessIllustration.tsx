import { Circle, Path } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

import { IllustrationCanvas, type IllustrationProps } from './IllustrationCanvas';

const PETAL_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

export function SuccessIllustration({ size }: IllustrationProps) {
  return (
    <IllustrationCanvas size={size}>
      {getFill => (
        <>
          {PETAL_ANGLES.map(angle => (
            <Circle
              key={angle}
              cx={100}
              cy={46}
              r={15}
              fill={art.orange}
              transform={`rotate(${angle + 15} 100 95)`}
            />
          ))}
          {PETAL_ANGLES.map(angle => (
            <Circle
              key={angle}
              cx={100}
              cy={51}
              r={13}
              fill={art.marigold}
              transform={`rotate(${angle} 100 95)`}
            />
          ))}
          <Circle cx={100} cy={95} r={45} fill={art.cream} />
          <Circle cx={100} cy={95} r={40} fill={getFill('green')} />
          <Path
            d="M82 96l13 13 24-27"
            fill="none"
            stroke={art.white}
            strokeWidth={10}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
    </IllustrationCanvas>
  );
}
