import { Appearance } from 'react-native';

import { appearanceService } from './appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('applies the scheme %s as %s', (scheme, expectedOverride) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearanceService.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedOverride);
});
