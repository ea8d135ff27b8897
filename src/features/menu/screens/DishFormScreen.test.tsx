import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildMenuDish } from '../../../../dev/api/builders/menu';
import { pressControl } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

function fillField(label, text) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

async function renderNewDish() {
  const environment = await renderScreen('DishForm', { role: 'cook' });
  await fillField('Dish name', ' Tinga ');
  await fillField('Price', '$1,200.50');
  return environment;
}

async function renderSavedDish(dish) {
  const options = { role: 'cook', menuDishes: [dish], params: { dishId: dish.id } };
  const environment = await renderScreen('DishForm', options);
  await screen.findByLabelText('Dish name');
  return environment;
}

async function submitForm(name) {
  await pressControl('button', name);
  await waitFor(() => expect(getCurrentRoute().name).not.toBe('DishForm'));
}

test('publishes a new dish with a photo in one request', async () => {
  const { api } = await renderNewDish();
  await fillField('Portions', '7');
  await pressControl('button', 'Add photo');
  await pressControl('button', /Choose from library/);
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Publish for today' })).toBeEnabled(),
  );

  await submitForm('Publish for today');

  expect(api.getRequests('post', '/dishes').map(({ body }) => body)).toMatchObject([
    {
      title: 'Tinga',
      priceMxn: 1200.5,
      portionsLeft: 7,
      photoUrls: [expect.stringContaining('/media/')],
    },
  ]);
});

test('asks for no portions when the dish is saved for another day', async () => {
  const { database } = await renderNewDish();
  await fillField('Portions', '');

  await pressControl('switch', 'Available today');
  expect(screen.queryByLabelText('Portions')).not.toBeOnTheScreen();
  await submitForm('Save');

  expect(database.menuDishes).toMatchObject([{ status: 'not_today' }]);
});

test('shows the errors of all invalid fields together', async () => {
  await renderNewDish();
  await fillField('Price', '5001');
  await fillField('Portions', '2.5');

  await pressControl('button', 'Publish for today');

  expect(screen.getByText(/\$5,000/)).toBeOnTheScreen();
  expect(screen.getByText(/whole number/)).toBeOnTheScreen();
});

test('retries a timed-out creation with the same key', async () => {
  const { api } = await renderNewDish();
  const recover = api.fail('post', '/dishes', 'timeout');
  await pressControl('button', 'Publish for today');
  await screen.findByRole('alert');

  recover();
  await submitForm('Publish for today');

  const keys = api.getRequests('post', '/dishes').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('saves choices, allergens and tags', async () => {
  const { database } = await renderNewDish();
  await pressControl('button', 'More details');

  await pressControl('button', 'Soup');
  await pressControl('radio', 'Serve by default: Chicken broth');
  await pressControl('button', 'Dairy');
  await pressControl('button', 'Very spicy');
  await pressControl('switch', 'Vegetarian');
  await submitForm('Publish for today');

  expect(database.menuDishes[0]).toMatchObject({
    choiceGroups: [
      { name: 'Soup', options: ['Noodle soup', 'Chicken broth'], defaultOption: 'Chicken broth' },
    ],
    allergens: ['dairy'],
    spiceLevel: 3,
    isVegetarian: true,
  });
});

test('offers no fourth choice group', async () => {
  await renderNewDish();
  await pressControl('button', 'More details');

  for (const name of ['Soup', 'Side', 'Drink']) await pressControl('button', name);

  expect(screen.queryByRole('button', { name: 'Another group' })).not.toBeOnTheScreen();
});

test('shows what an incomplete choice group lacks', async () => {
  await renderNewDish();
  await pressControl('button', 'More details');
  await pressControl('button', 'Another group');
  await fillField('Name of group 1', 'Salsa');

  await pressControl('button', 'Publish for today');

  expect(screen.getByText('Write at least two options.')).toBeOnTheScreen();
});

test('editing a dish on sale leaves its portions alone', async () => {
  const dish = buildMenuDish({ portionsLeft: 5 });
  await renderSavedDish(dish);
  expect(screen.queryByLabelText('Portions')).not.toBeOnTheScreen();
  dish.portionsLeft = 2;

  await fillField('Price', '90');
  await submitForm('Save');

  expect(dish).toMatchObject({ priceMxn: 90, portionsLeft: 2 });
});

test('publishes a saved dish with its last count', async () => {
  const dish = buildMenuDish({ status: 'not_today', initialPortionCount: 18 });
  await renderSavedDish(dish);

  await pressControl('switch', 'Available today');
  await submitForm('Publish for today');

  expect(dish).toMatchObject({ status: 'available', portionsLeft: 18 });
});

test('takes a dish off sale', async () => {
  const dish = buildMenuDish();
  await renderSavedDish(dish);

  await pressControl('switch', 'Available today');
  await submitForm('Save');

  expect(dish.status).toBe('sold_out');
});

test('deletes a dish that has unsaved edits and leaves the form', async () => {
  const { database } = await renderSavedDish(buildMenuDish());
  await fillField('Price', '90');

  await pressControl('button', 'Delete dish');
  await submitForm('Delete');

  expect(database.menuDishes).toEqual([]);
});

test('restores the draft after the process is killed in the background', async () => {
  const { services, restartApp } = await renderNewDish();
  await act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener('background');
    }
  });
  // A killed process runs no cleanup, unlike the unmount in restartApp.
  jest.spyOn(services.storage, 'removeItem').mockImplementation(() => undefined);

  await restartApp();

  expect(await screen.findByLabelText('Dish name')).toHaveDisplayValue(' Tinga ');
});
