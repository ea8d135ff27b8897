import { Circle, Path } from 'react-native-svg';

import { artworkColors as art } from '@app/theme';

import { IllustrationCanvas, type IllustrationProps } from './IllustrationCanvas';

export function ChatIllustration({ size }: IllustrationProps) {
  return (
    <IllustrationCanvas size={size}>
      {getFill => (
        <>
          <Path
            d="M54 48h58a26 26 0 0 1 26 26v14a26 26 0 0 1-26 26H62l-20 15q-4 2-4-2v-19a26 26 0 0 1-10-20V74a26 26 0 0 1 26-26Z"
            fill={getFill('green')}
          />
          {[62, 83, 104].map(x => (
            <Circle key={x} cx={x} cy={79} r={6.5} fill={art.white} />
          ))}
          <Path
            d="M110 96h42a22 22 0 0 1 22 22v8a22 22 0 0 1-8 17v15q0 4-4 2l-16-12h-36a22 22 0 0 1-22-22v-8a22 22 0 0 1 22-22Z"
            fill={getFill('corn')}
          />
          <Path d="M131 137c-26-16-13-35 0-23 13-12 26 7 0 23Z" fill={art.tomato} />
        </>
      )}
    </IllustrationCanvas>
  );
}
