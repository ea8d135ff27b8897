import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';

import { findInaccessibleControls } from './accessibility';

test.each([
  [
    'a pressable without a role',
    <Pressable onPress={jest.fn()}>
      <Text>Order</Text>
    </Pressable>,
  ],
  ['a button without a label', <Pressable role="button" onPress={jest.fn()} />],
  ['a text input without a label', <TextInput />],
  ['a switch without a label', <Switch />],
])('finds %s', async (_description, control) => {
  await render(control);

  expect(findInaccessibleControls()).toHaveLength(1);
});

test('accepts a button that its text labels', async () => {
  await render(
    <Pressable role="button" onPress={jest.fn()}>
      <Text>Order</Text>
    </Pressable>,
  );

  expect(findInaccessibleControls()).toEqual([]);
});
