import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { ApiError } from '@api/ApiError';
import { setLanguagePreference } from '@app/i18n';
import { AppBar, Button, FormScreen, Text, TextField } from '@components/ui';
import { PlatformProvider } from '@platform/PlatformContext';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { DiscardChangesDialog, moneyField, useForm } from '.';

const Stack = createNativeStackNavigator();
const schema = z.object({ price: moneyField({ min: 1, max: 5000 }) });

function PriceForm({ onSubmit, navigation }) {
  const form = useForm({
    schema,
    initialValues: { price: '' },
    onSubmit: async parsed => {
      await onSubmit(parsed);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      header={<AppBar title="Dish" />}
      error={form.submitError}
      footer={<Button label="Save" onPress={form.submit} />}
    >
      <TextField label="Price" {...form.getFieldProps('price')} />
      <DiscardChangesDialog when={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

async function renderForm(onSubmit = jest.fn()) {
  const navigationRef = createNavigationContainerRef();
  const services = createFakeServices();
  await render(
    <PlatformProvider services={services}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">{() => <Text>Dishes</Text>}</Stack.Screen>
          <Stack.Screen name="Form">
            {({ navigation }) => <PriceForm onSubmit={onSubmit} navigation={navigation} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </PlatformProvider>,
  );
  await act(async () => navigationRef.navigate('Form'));
  return services;
}

function enterPrice(text) {
  return fireEvent.changeText(screen.getByLabelText('Price'), text);
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

async function submitPrice(text) {
  await enterPrice(text);
  await pressButton('Save');
}

function rejectWith(status, body) {
  return jest.fn().mockRejectedValue(new ApiError(status, { code: 'rejected', ...body }));
}

beforeEach(() => setLanguagePreference('en'));

test('submits parsed values', async () => {
  const onSubmit = jest.fn();
  await renderForm(onSubmit);

  await submitPrice(' $1,200.50');

  expect(onSubmit).toHaveBeenCalledWith({ price: 1200.5 });
});

test('shows a validation error instead of submitting', async () => {
  const onSubmit = jest.fn();
  await renderForm(onSubmit);

  await pressButton('Save');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('ignores a second press while submitting', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await renderForm(onSubmit);

  await submitPrice('80');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('shows a server field error until the field changes', async () => {
  await renderForm(rejectWith(422, { message: 'Invalid', fieldErrors: { price: 'Too low' } }));
  await submitPrice('80');
  expect(await screen.findByText('Too low')).toBeOnTheScreen();

  await enterPrice('90');

  expect(screen.queryByText('Too low')).not.toBeOnTheScreen();
});

test('shows a server error for a field that the form does not display', async () => {
  await renderForm(rejectWith(422, { message: 'Invalid', fieldErrors: { lat: 'Move the pin' } }));

  await submitPrice('80');

  expect(await screen.findByText('Move the pin')).toBeOnTheScreen();
});

test('keeps the input when the server refuses it', async () => {
  await renderForm(rejectWith(409, { message: 'The kitchen is closed' }));

  await submitPrice('80');

  expect(await screen.findByText('The kitchen is closed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('80');
});

test('reports a failure that is not an API error', async () => {
  const error = new TypeError('dish is undefined');
  const { crashReporter } = await renderForm(jest.fn().mockRejectedValue(error));

  await submitPrice('80');

  expect(crashReporter.errors).toEqual([error]);
});

test('leaves without a confirmation after a successful submission', async () => {
  await renderForm();

  await submitPrice('80');

  await waitFor(() => expect(screen.queryByLabelText('Price')).not.toBeOnTheScreen());
});

test('keeps the input when discarding is declined', async () => {
  await renderForm();
  await enterPrice('80');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('80');
});

test('leaves when discarding is confirmed', async () => {
  await renderForm();
  await enterPrice('80');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Price')).not.toBeOnTheScreen();
});
