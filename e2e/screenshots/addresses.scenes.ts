import { LONGEST_CONTENT, TYPICAL_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates } from './support/states.ts';

test('addresses', async ({ phone, runScene, createCustomer, location }) => {
  const customer = await createCustomer();

  await runScene('new address', async () => {
    await phone.openRoute(customer, 'SavedAddresses');
    await phone.capture('SavedAddresses empty');
    await phone.navigate('AddressForm');
    await phone.captureAllPages('AddressForm');
    await phone.fill('addresses:label.label', '');
    await phone.tap('common:actions.save');
    await phone.capture('AddressForm invalid');
    await phone.fill('addresses:label.label', 'Oficina');
    await captureSubmitStates(phone, 'AddressForm', 'common:actions.save');
    await phone.tap('common:actions.back');
    await phone.capture('Discard changes dialog');
  });

  await runScene('saved addresses', async () => {
    const longest = await customer.request('POST', '/me/addresses', {
      ...LONGEST_CONTENT.address,
      ...location,
    });
    await customer.request('POST', '/me/addresses', { ...TYPICAL_CONTENT.address, ...location });
    await captureQueryStates(phone, customer, 'SavedAddresses');
    await phone.tap('addresses:delete.action');
    await phone.capture('Delete address dialog');
    await captureQueryStates(phone, customer, 'AddressForm', { addressId: longest.id });
  });
});
