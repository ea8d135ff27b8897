import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

import { IllustrationCanvas, type IllustrationProps } from './IllustrationCanvas';

const TACO_TRANSFORMS = [
  'translate(120 126) rotate(10) scale(0.92)',
  'translate(84 143) rotate(-5)',
];
const FILLINGS = [
  { angle: -76, radius: 9, color: art.greenLight },
  { angle: -55, radius: 11, color: art.clay },
  { angle: -14, radius: 11, color: art.clayDark },
  { angle: 30, radius: 11, color: art.clay },
  { angle: 72, radius: 9, color: art.clayDark },
  { angle: -34, radius: 10, color: art.greenLight },
  { angle: 8, radius: 9, color: art.tomato },
  { angle: 52, radius: 10, color: art.green },
  { angle: -62, radius: 5.5, color: art.tomato },
  { angle: -18, radius: 5, color: art.white },
  { angle: 24, radius: 6, color: art.lime },
  { angle: 40, radius: 4.5, color: art.white },
];

export function TacosIllustration({ size }: IllustrationProps) {
  return (
    <IllustrationCanvas size={size}>
      {getFill => (
        <>
          <Ellipse cx={100} cy={146} rx={80} ry={22} fill={art.green} />
          <Ellipse cx={100} cy={141} rx={80} ry={22} fill={art.white} />
          <Ellipse
            cx={100}
            cy={141}
            rx={71}
            ry={17}
            fill="none"
            stroke={art.greenLight}
            strokeWidth={3}
            strokeDasharray="0.1 8"
            strokeLinecap="round"
          />
          {TACO_TRANSFORMS.map(transform => (
            <G key={transform} transform={transform}>
              {FILLINGS.map(({ angle, radius, color }) => (
                <Circle
                  key={angle}
                  cy={-50}
                  r={radius}
                  fill={color}
                  transform={`rotate(${angle})`}
                />
              ))}
              <Path
                d="M-42 3c-5 0-7-3-7-7 2-60 96-60 98 0 0 4-2 7-7 7Z"
                fill={getFill('corn')}
                stroke={art.toast}
                strokeWidth={1.5}
              />
              <Path
                d="M-24-14h4M-6-31h3M14-20h5M-2-9h2M30-9h2"
                stroke={art.toast}
                strokeWidth={3.5}
                strokeLinecap="round"
              />
            </G>
          ))}
          <G transform="translate(151 141) rotate(-18)">
            <Path d="M-19-4a19 18 0 0 0 38 0Z" fill={art.green} />
            <Path d="M-15-4a15 14 0 0 0 30 0Z" fill={art.lime} />
            <Path
              d="M0-3v11M0-3l-9 7M0-3l9 7"
              stroke={art.cream}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          </G>
        </>
      )}
    </IllustrationCanvas>
  );
}
