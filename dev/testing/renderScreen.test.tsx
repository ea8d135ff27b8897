import { screen } from '@testing-library/react-native';
import { Pressable, Text } from 'react-native';

import { buildDishDetail } from '../api/builders/discovery';
import { drainInaccessibleControls, renderScreen } from './renderScreen';

function MarkerWithoutRole({ onPress }) {
  return onPress ? (
    <Pressable onPress={onPress}>
      <Text>Pin</Text>
    </Pressable>
  ) : null;
}

test('audits a control that appears after the screen has mounted', async () => {
  let releaseResponse;
  await renderScreen('Map', {
    dishes: [buildDishDetail()],
    prepare: ({ api, services }) => {
      releaseResponse = api.delay('get', '/kitchens');
      services.map = { ...services.map, Marker: MarkerWithoutRole };
    },
  });
  expect(drainInaccessibleControls()).toEqual([]);

  releaseResponse();
  await screen.findByText('Pin');
  await screen.unmount();

  expect(drainInaccessibleControls()).toEqual([expect.stringContaining('Pin')]);
});
